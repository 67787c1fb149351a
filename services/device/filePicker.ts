import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker, PickedFile } from '../appServices';
import { deleteIfPresent, runFileOperation } from './fileOperations';

async function readAndDeleteFile(file: File): Promise<Uint8Array> {
  try {
    return await file.bytes();
  } finally {
    deleteIfPresent(file);
  }
}

export const filePicker: FilePicker = {
  async pickFile(): Promise<PickedFile | null> {
    // Android's providers report CSV under many MIME types, so a filter would hide valid files.
    const result = await runFileOperation(() =>
      getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }),
    );
    const asset = result.assets?.[0];
    if (!asset) return null;

    const cacheCopy = new File(asset.uri);
    let bytes: Promise<Uint8Array> | undefined;
    return {
      name: asset.name,
      sizeBytes: cacheCopy.size,
      readBytes: (): Promise<Uint8Array> => (bytes ??= readAndDeleteFile(cacheCopy)),
    };
  },
};
