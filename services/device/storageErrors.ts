import { StorageFullError } from '../storageFullError';

// Expo's modules give these failures no error code. SQLITE_FULL's and ENOSPC's texts are fixed.
const OUT_OF_SPACE_MESSAGE = /database or disk is full|ENOSPC|No space left on device/;

/**
 * Runs `operation`, and rethrows an out-of-space failure as `StorageFullError`. `isDiskFull`
 * identifies the failures whose message does not.
 */
export async function mapStorageErrors<Result>(
  operation: () => Result | Promise<Result>,
  isDiskFull?: () => boolean,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const isOutOfSpace = OUT_OF_SPACE_MESSAGE.test(String(error)) || isDiskFull?.();
    throw isOutOfSpace ? new StorageFullError({ cause: error }) : error;
  }
}
