import { BackupFileError } from './backupFileError';

export const BYTES_PER_MEGABYTE = 1_000_000;

/** In bytes. The writer applies them too, so that it never produces a file that cannot be read. */
export const BACKUP_LIMITS = {
  /** A picked file is read into memory whole. */
  fileSize: 100 * BYTES_PER_MEGABYTE,
  /** A stocktake is one line, of about 350 bytes a container. */
  lineSize: 64 * BYTES_PER_MEGABYTE,
  uncompressedSize: 2000 * BYTES_PER_MEGABYTE,
} as const;

export function assertWithinLimit(limitName: keyof typeof BACKUP_LIMITS, byteCount: number): void {
  const limit = BACKUP_LIMITS[limitName];
  if (byteCount > limit) {
    const detail = `${limitName} must be at most ${limit} bytes, received ${byteCount}`;
    throw new BackupFileError('tooLarge', detail);
  }
}
