import type { KeyValueStorage } from '../appServices';

const PREFERENCE_KEY = 'lastSyncAt';

// The time is for display only, so a storage error must not fail a sync or the start of the app.

export function readLastSyncAt(preferences: KeyValueStorage): Promise<string | null> {
  return preferences.getItem(PREFERENCE_KEY).catch(() => null);
}

export function saveLastSyncAt(
  preferences: KeyValueStorage,
  timestamp: string | null,
): Promise<void> {
  const write =
    timestamp === null
      ? preferences.removeItem(PREFERENCE_KEY)
      : preferences.setItem(PREFERENCE_KEY, timestamp);
  return write.catch(() => undefined);
}
