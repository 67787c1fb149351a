import { StorageFullError } from '../storageFullError';
import { mapStorageErrors } from './storageErrors';

it.each([
  'Error code 13: database or disk is full',
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
])('maps "%s" to StorageFullError', async (message) => {
  await expect(mapStorageErrors(() => Promise.reject(new Error(message)))).rejects.toThrow(
    StorageFullError,
  );
});

it('rethrows any other error unchanged', async () => {
  const error = new Error('Error code 19: UNIQUE constraint failed');

  await expect(mapStorageErrors(() => Promise.reject(error))).rejects.toBe(error);
});
