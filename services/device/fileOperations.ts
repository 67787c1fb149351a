import { Directory, File, Paths } from 'expo-file-system';

import { mapStorageErrors } from './storageErrors';

/** Room for one full-size photo. */
const MIN_FREE_BYTES = 10 * 1024 * 1024;

/** iOS describes a file error in the user's language, so the free space identifies a full disk. */
export function runFileOperation<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  return mapStorageErrors(operation, () => Paths.availableDiskSpace < MIN_FREE_BYTES);
}

export function ensureDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export function listFiles(directory: Directory): File[] {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The source is deleted, also on failure. */
export function moveFile(sourceUri: string, getDestination: () => File): Promise<string> {
  return runFileOperation(async () => {
    try {
      const destination = getDestination();
      await new File(sourceUri).move(destination, { overwrite: true });
      return destination.uri;
    } finally {
      deleteIfPresent(new File(sourceUri));
    }
  });
}
