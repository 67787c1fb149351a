import { z } from 'zod';

import { getServerOrigin, type ServerSettings } from '@/domain/sync/serverSettings';

import type { KeyValueStorage } from '../appServices';

const STORAGE_KEY = 'accessKey';

// The keychain and the register are not written, backed up or removed together. The origin is
// therefore stored with the key, so that no mismatch between them sends it to another server.
const storedKeySchema = z.object({ origin: z.string(), accessKey: z.string() });

/** Resolves to `null` unless the stored key was entered for the origin of `serverUrl`. */
export async function readAccessKey(
  secureStorage: KeyValueStorage,
  serverUrl: string,
): Promise<string | null> {
  const storedText = await secureStorage.getItem(STORAGE_KEY);
  if (storedText === null) return null;
  const { origin, accessKey } = storedKeySchema.parse(JSON.parse(storedText));
  return origin === getServerOrigin(serverUrl) ? accessKey : null;
}

export function saveAccessKey(
  secureStorage: KeyValueStorage,
  { serverUrl, accessKey }: ServerSettings,
): Promise<void> {
  const origin = getServerOrigin(serverUrl);
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify({ origin, accessKey }));
}

export function removeAccessKey(secureStorage: KeyValueStorage): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}
