import { Directory, File } from 'expo-file-system';

import type { PhotoStorage } from '../appServices';
import { downsizeImage } from './downsizeImage';
import {
  deleteIfPresent,
  ensureDirectory,
  listFiles,
  moveFile,
  runFileOperation,
} from './fileOperations';
import { ensurePrivateDirectory, privateDirectory } from './privateDirectory';

const photoDirectory = new Directory(privateDirectory, 'photos');

// An overwriting move is a delete and then a rename. A downsized copy waits here, under its
// photo's name, so that a crash between the two steps leaves a file to recover.
const stagingDirectory = new Directory(privateDirectory, 'staging');

function getPhotoFile(fileName: string): File {
  return new File(photoDirectory, fileName);
}

function prepareFile(directory: Directory, fileName: string): File {
  return new File(ensureDirectory(ensurePrivateDirectory(), directory.name), fileName);
}

/** Finishes or discards each replacement that a crash interrupted. Call it at start-up. */
export function recoverStagedPhotos(): void {
  for (const stagedFile of listFiles(stagingDirectory)) {
    const photoFile = getPhotoFile(stagedFile.name);
    if (photoFile.exists) stagedFile.delete();
    else stagedFile.moveSync(photoFile);
  }
}

export const photoStorage: PhotoStorage = {
  async saveFile(sourceUri: string, fileName: string): Promise<void> {
    await moveFile(sourceUri, () => prepareFile(photoDirectory, fileName));
  },

  downsizeFile(fileName: string, maxDimension: number): Promise<void> {
    return runFileOperation(async () => {
      const photoFile = getPhotoFile(fileName);
      const copyUri = await downsizeImage(photoFile.uri, maxDimension);
      if (copyUri === null) return;

      const stagedUri = await moveFile(copyUri, () => prepareFile(stagingDirectory, fileName));
      const stagedFile = new File(stagedUri);
      // No `await` may separate the check from the move: a photo deleted meanwhile stays deleted.
      if (photoFile.exists) stagedFile.moveSync(photoFile, { overwrite: true });
      else deleteIfPresent(stagedFile);
    });
  },

  async deleteFile(fileName: string): Promise<void> {
    deleteIfPresent(new File(stagingDirectory, fileName));
    deleteIfPresent(getPhotoFile(fileName));
  },

  getUri(fileName: string): string {
    return getPhotoFile(fileName).uri;
  },
};
