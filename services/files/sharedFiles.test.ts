import { createTestServices } from '@/test/support/createTestServices';

import { writeTemporaryFile } from './sharedFiles';

it('frees the storage of a file that could not be completed', async () => {
  const { temporaryFiles } = createTestServices();

  const result = writeTemporaryFile(temporaryFiles, 'a.csv', async (append) => {
    await append('labelNo');
    throw new Error('disk I/O error');
  });

  await expect(result).rejects.toThrow('disk I/O error');
  expect([...temporaryFiles.filesByUri.values()]).toMatchObject([{ chunks: [] }]);
});
