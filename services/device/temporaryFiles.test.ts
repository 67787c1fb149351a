import { disk, readAllFiles, resetDisk, writeFile } from '@/test/native/fakeExpoFileSystem';

import { StorageFullError } from '../storageFullError';
import { temporaryFiles } from './temporaryFiles';

jest.mock('expo-file-system', () => jest.requireActual('@/test/native/fakeExpoFileSystem'));

beforeEach(resetDisk);

it('replaces an earlier file of the same name with the appended chunks', async () => {
  writeFile('cache/exports/register.csv', 'earlier export');

  const writer = await temporaryFiles.createFile('register.csv');
  await writer.append(Buffer.from('a,'));
  await writer.append(Buffer.from('b'));
  await writer.close();

  expect(readAllFiles()).toEqual({ [writer.uri]: 'a,b' });
});

it('rejects with StorageFullError when a chunk does not fit', async () => {
  const writer = await temporaryFiles.createFile('register.csv');
  disk.availableBytes = 0;

  await expect(writer.append(Buffer.from('a'))).rejects.toThrow(StorageFullError);
});

it('deletes only the files older than ageMs', async () => {
  writeFile('cache/exports/old.csv', 'old', 0);
  writeFile('cache/exports/new.csv', 'new');

  await temporaryFiles.deleteFilesOlderThan(3_600_000);

  expect(readAllFiles()).toEqual({ 'cache/exports/new.csv': 'new' });
});
