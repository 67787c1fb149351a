import type { Clock, TemporaryFiles, TemporaryFileWriter } from '@/services/appServices';

import type { FakeDisk } from './FakeDisk';

export interface StoredFile {
  fileName: string;
  createdAtMs: number;
  chunks: Uint8Array<ArrayBuffer>[];
}

export class FakeTemporaryFiles implements TemporaryFiles {
  readonly filesByUri = new Map<string, StoredFile>();

  constructor(
    private readonly disk: FakeDisk,
    private readonly clock: Clock,
  ) {}

  async createFile(fileName: string): Promise<TemporaryFileWriter> {
    this.disk.assertWritable();
    const uri = `file:///cache/${fileName}`;
    const file: StoredFile = { fileName, createdAtMs: this.clock.now().getTime(), chunks: [] };
    this.filesByUri.set(uri, file);
    let isClosed = false;
    return {
      uri,
      append: async (bytes) => {
        if (isClosed) throw new Error(`append was called after close on ${uri}`);
        this.disk.assertWritable();
        // The caller may reuse its buffer.
        file.chunks.push(new Uint8Array(bytes));
      },
      close: async () => {
        isClosed = true;
      },
    };
  }

  async deleteFilesOlderThan(ageMs: number): Promise<void> {
    const cutoffMs = this.clock.now().getTime() - ageMs;
    for (const [uri, file] of this.filesByUri) {
      if (file.createdAtMs < cutoffMs) this.filesByUri.delete(uri);
    }
  }

  getFile(uri: string): StoredFile {
    const file = this.filesByUri.get(uri);
    if (!file) throw new Error(`No temporary file exists at uri ${uri}`);
    return file;
  }
}
