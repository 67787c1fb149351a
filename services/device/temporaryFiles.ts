import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { TemporaryFiles, TemporaryFileWriter } from '../appServices';
import { ensureDirectory, listFiles, runFileOperation } from './fileOperations';

const DIRECTORY_NAME = 'exports';

/** The OS may empty the cache directory at any time, so the directory is checked each time. */
export function prepareTemporaryFile(fileName: string): File {
  return new File(ensureDirectory(Paths.cache, DIRECTORY_NAME), fileName);
}

function openWriter(fileName: string): TemporaryFileWriter {
  const file = prepareTemporaryFile(fileName);
  file.create({ overwrite: true });
  // On iOS, `File.write` with `append` raises an Objective-C exception when the disk is full.
  const handle = file.open(FileMode.WriteOnly);
  return {
    uri: file.uri,
    append: (bytes: Uint8Array): Promise<void> => runFileOperation(() => handle.writeBytes(bytes)),
    close: (): Promise<void> => runFileOperation(() => handle.close()),
  };
}

export const temporaryFiles: TemporaryFiles = {
  createFile(fileName: string): Promise<TemporaryFileWriter> {
    return runFileOperation(() => openWriter(fileName));
  },

  async deleteFilesOlderThan(ageMs: number): Promise<void> {
    const cutoffMs = Date.now() - ageMs;
    for (const file of listFiles(new Directory(Paths.cache, DIRECTORY_NAME))) {
      if ((file.lastModified ?? 0) <= cutoffMs) file.delete();
    }
  },
};
