import { z } from 'zod';

import type { ServerSettings } from '@/domain/sync/serverSettings';

import type { KeyValueStorage } from '../appServices';

const STORAGE_KEY = 'accessKey';

// The keychain and the register are not written, backed up or removed together. The URL is
// therefore stored with the key, so that no mismatch between them sends it to another server.
const storedKeySchema = z.object({ serverUrl: z.string(), accessKey: z.string() });

/**
 * Resolves to `null` unless the stored key was entered for `serverUrl`. The path counts, because
 * one host can serve unrelated applications under different prefixes.
 */
export async function readAccessKey(
  secureStorage: KeyValueStorage,
  serverUrl: string,
): Promise<string | null> {
  const storedText = await secureStorage.getItem(STORAGE_KEY);
  if (storedText === null) return null;
  const storedKey = storedKeySchema.parse(JSON.parse(storedText));
  return storedKey.serverUrl === serverUrl ? storedKey.accessKey : null;
}

export function saveAccessKey(
  secureStorage: KeyValueStorage,
  { serverUrl, accessKey }: ServerSettings,
): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify({ serverUrl, accessKey }));
}

export function removeAccessKey(secureStorage: KeyValueStorage): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}
