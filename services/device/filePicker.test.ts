import { getDocumentAsync } from 'expo-document-picker';

import { readAllFiles, writeFile } from '@/test/native/fakeExpoFileSystem';

import { filePicker } from './filePicker';

jest.mock('expo-file-system', () => jest.requireActual('@/test/native/fakeExpoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function pickSampleFile() {
  const uri = 'cache/DocumentPicker/copy.csv';
  writeFile(uri, 'a,b');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: '台帳.csv', lastModified: 0 }],
  });
  return filePicker.pickFile();
}

it('resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

it('reports the size when the provider does not', async () => {
  expect(await pickSampleFile()).toMatchObject({ name: '台帳.csv', sizeBytes: 3 });
});

it('deletes the cache copy after reading it', async () => {
  await (await pickSampleFile())?.readBytes();

  expect(readAllFiles()).toEqual({});
});

it('returns the same bytes on a second read', async () => {
  const file = await pickSampleFile();
  await file?.readBytes();

  expect(await file?.readBytes()).toEqual(new TextEncoder().encode('a,b'));
});
