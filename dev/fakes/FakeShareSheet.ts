import type { ShareSheet } from '@/services/appServices';

import type { FakeTemporaryFiles } from './FakeTemporaryFiles';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export class FakeShareSheet implements ShareSheet {
  isSharingAvailable = true;

  constructor(
    private readonly temporaryFiles: FakeTemporaryFiles,
    private readonly onShare: (file: SharedFile) => void,
  ) {}

  async isAvailable(): Promise<boolean> {
    return this.isSharingAvailable;
  }

  async shareFile(uri: string, mimeType: string): Promise<void> {
    if (!this.isSharingAvailable) throw new Error('shareFile was called while unavailable');
    const { fileName, chunks } = this.temporaryFiles.getFile(uri);
    this.onShare({ fileName, mimeType, bytes: concatenateChunks(chunks) });
  }
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
