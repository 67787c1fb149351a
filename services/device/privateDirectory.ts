import { Directory, Paths } from 'expo-file-system';

import { excludeDirectoryFromBackup } from '@/modules/tanafuda-device';

import { ensureDirectory } from './fileOperations';

const DIRECTORY_NAME = 'private';

/** Holds `private.db` and the photos. Call `ensurePrivateDirectory` before writing to it. */
export const privateDirectory = new Directory(Paths.document, DIRECTORY_NAME);

/** Throws if the exclusion fails, so that nothing private is written where it is backed up. */
export function ensurePrivateDirectory(): Directory {
  const directory = ensureDirectory(Paths.document, DIRECTORY_NAME);
  excludeDirectoryFromBackup(directory.uri);
  return directory;
}
