import type { FilePicker, PickedFile } from '@/services/appServices';

export class FakeFilePicker implements FilePicker {
  private readonly queuedFiles: PickedFile[] = [];

  /** With no file queued, the user cancels. */
  async pickFile() {
    return this.queuedFiles.shift() ?? null;
  }

  /** A string is encoded as UTF-8. `sizeBytes` lets a small file claim a large size. */
  queueFile(name: string, content: Uint8Array | string, sizeBytes?: number) {
    const bytes = new Uint8Array(typeof content === 'string' ? Buffer.from(content) : content);
    this.queuedFiles.push({
      name,
      sizeBytes: sizeBytes ?? bytes.length,
      readBytes: async () => bytes,
    });
  }
}
