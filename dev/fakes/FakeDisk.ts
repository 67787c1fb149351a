import { StorageFullError } from '@/services/storageFullError';

/** The free space that the photo and temporary file fakes share. */
export class FakeDisk {
  isFull = false;

  assertWritable(): void {
    if (this.isFull) throw new StorageFullError();
  }
}
