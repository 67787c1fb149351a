import type { FakeDisk } from '@/dev/fakes/FakeDisk';
import type { PhotoStorage } from '@/services/appServices';

import type { PageContent } from './FakeCamera';

const PHOTO_DIRECTORY_URI = 'file:///photos/';

export class FakePhotoStorage implements PhotoStorage {
  readonly maxDimensionsByFileName = new Map<string, number>();

  constructor(
    private readonly imagesByUri: Map<string, PageContent>,
    private readonly disk: FakeDisk,
  ) {}

  async saveFile(sourceUri: string, fileName: string) {
    const content = this.imagesByUri.get(sourceUri);
    if (content === undefined) throw new Error(`No image exists at sourceUri ${sourceUri}`);
    this.imagesByUri.delete(sourceUri);
    this.disk.assertWritable();
    this.imagesByUri.set(this.getUri(fileName), content);
  }

  async downsizeFile(fileName: string, maxDimension: number) {
    if (!this.imagesByUri.has(this.getUri(fileName))) {
      throw new Error(`No photo exists with fileName ${fileName}`);
    }
    this.disk.assertWritable();
    this.maxDimensionsByFileName.set(fileName, maxDimension);
  }

  async deleteFile(fileName: string) {
    this.imagesByUri.delete(this.getUri(fileName));
  }

  async listFileNames() {
    return [...this.imagesByUri.keys()]
      .filter((uri) => uri.startsWith(PHOTO_DIRECTORY_URI))
      .map((uri) => uri.slice(PHOTO_DIRECTORY_URI.length));
  }

  getUri(fileName: string) {
    return PHOTO_DIRECTORY_URI + fileName;
  }
}
