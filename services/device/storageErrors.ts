import { StorageFullError } from '../storageFullError';

// Expo's modules give out-of-space failures no error code, so the message is all there is.
const OUT_OF_SPACE_MESSAGES = [
  /database or disk is full/, // SQLITE_FULL
  /ENOSPC|No space left on device/, // POSIX, on both platforms
  /NSCocoaErrorDomain Code=640/, // NSFileWriteOutOfSpaceError
  /there isn.t enough space|is out of space/, // Code 640, described in English
  /(空き領域|空き容量)が(足りない|不足|ない)|十分な(空き)?(領域|容量)がない/, // Code 640, in Japanese
];

function isOutOfSpaceError(error: unknown): boolean {
  return OUT_OF_SPACE_MESSAGES.some((pattern) => pattern.test(String(error)));
}

/** Runs `operation`, and rethrows an out-of-space failure as `StorageFullError`. */
export async function mapStorageErrors<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw isOutOfSpaceError(error) ? new StorageFullError({ cause: error }) : error;
  }
}
