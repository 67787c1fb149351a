import { Directory, Paths } from 'expo-file-system';

import { deleteIfPresent } from './fileOperations';
import { recoverStagedPhotos } from './photoStorage';

/** Where Expo's modules put their output. The adapters move or delete each file after use. */
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', 'DocumentPicker', 'Print'];

/** Deals with the files of operations that a crash interrupted. Call it before any new one. */
export function cleanUpFiles(): void {
  try {
    recoverStagedPhotos();
    for (const name of CACHE_DIRECTORY_NAMES) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  } catch {
    // Ignored: the register must open regardless, and the next launch repeats the clean-up.
  }
}
