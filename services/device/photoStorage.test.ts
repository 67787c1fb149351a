import { disk, readAllFiles, resetDisk, writeFile } from '@/test/native/fakeExpoFileSystem';

import { StorageFullError } from '../storageFullError';
import { cleanUpFiles } from './cleanUpFiles';
import { photoStorage } from './photoStorage';

const CAMERA_URI = 'cache/Camera/capture.jpg';
const PHOTO_URI = 'documents/private/photos/a.jpg';

const mockExcludeDirectory = jest.fn();
let mockImageSize: { width: number; height: number };

function mockManipulate() {
  let content = '';
  const image = {
    ...mockImageSize,
    release: () => {},
    async saveAsync() {
      writeFile('cache/ImageManipulator/copy.jpg', content);
      return { uri: 'cache/ImageManipulator/copy.jpg' };
    },
  };
  const context = {
    release: () => {},
    renderAsync: async () => image,
    resize(size: object) {
      content = Object.entries(size).flat().join(' ');
      return context;
    },
  };
  return context;
}

jest.mock('expo-file-system', () => jest.requireActual('@/test/native/fakeExpoFileSystem'));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo', () => ({
  requireNativeModule: () => ({ excludeDirectory: mockExcludeDirectory }),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: mockManipulate },
  SaveFormat: { JPEG: 'jpeg' },
}));

function failRenameToPhoto() {
  disk.beforeRename = (destinationUri) => {
    if (destinationUri !== PHOTO_URI) return;
    disk.beforeRename = () => {};
    throw new Error('rename failed');
  };
}

beforeEach(() => {
  resetDisk();
  mockExcludeDirectory.mockReset();
  mockImageSize = { width: 3000, height: 4000 };
});

describe('saveFile', () => {
  beforeEach(() => writeFile(CAMERA_URI, 'original'));

  it('moves the camera image out of the cache', async () => {
    await photoStorage.saveFile(CAMERA_URI, 'a.jpg');

    expect(readAllFiles()).toEqual({ [photoStorage.getUri('a.jpg')]: 'original' });
  });

  it('excludes the private directory from backup', async () => {
    await photoStorage.saveFile(CAMERA_URI, 'a.jpg');

    expect(mockExcludeDirectory).toHaveBeenCalledWith('documents/private');
  });

  it('keeps no file when the backup exclusion fails', async () => {
    mockExcludeDirectory.mockImplementation(() => {
      throw new Error('exclusion failed');
    });

    await expect(photoStorage.saveFile(CAMERA_URI, 'a.jpg')).rejects.toThrow('exclusion failed');
    expect(readAllFiles()).toEqual({});
  });

  it('reports a failure on a full disk as StorageFullError, whatever its message', async () => {
    disk.availableBytes = 0;
    failRenameToPhoto();

    await expect(photoStorage.saveFile(CAMERA_URI, 'a.jpg')).rejects.toThrow(StorageFullError);
  });
});

describe('downsizeFile', () => {
  beforeEach(() => writeFile(PHOTO_URI, 'original'));

  it.each([
    [3000, 4000, 'height 1600'],
    [4000, 3000, 'width 1600'],
    [1200, 1600, 'original'],
  ])('leaves one file for a %d × %d photo: %s', async (width, height, expectedContent) => {
    mockImageSize = { width, height };

    await photoStorage.downsizeFile('a.jpg', 1600);

    expect(readAllFiles()).toEqual({ [PHOTO_URI]: expectedContent });
  });

  it('does not restore a photo that is deleted meanwhile', async () => {
    await Promise.all([photoStorage.downsizeFile('a.jpg', 1600), photoStorage.deleteFile('a.jpg')]);

    expect(readAllFiles()).toEqual({});
  });

  it('is completed at start-up when it stopped after deleting the original', async () => {
    failRenameToPhoto();
    await expect(photoStorage.downsizeFile('a.jpg', 1600)).rejects.toThrow('rename failed');

    cleanUpFiles();

    expect(readAllFiles()).toEqual({ [PHOTO_URI]: 'height 1600' });
  });
});

describe('cleanUpFiles', () => {
  it('prefers the original to a staged copy', () => {
    writeFile(PHOTO_URI, 'original');
    writeFile('documents/private/staging/a.jpg', 'copy');

    cleanUpFiles();

    expect(readAllFiles()).toEqual({ [PHOTO_URI]: 'original' });
  });

  it('deletes a camera image that a crash left in the cache', () => {
    writeFile(CAMERA_URI, 'original');

    cleanUpFiles();

    expect(readAllFiles()).toEqual({});
  });
});

it('ignores the deletion of an absent photo', async () => {
  await expect(photoStorage.deleteFile('a.jpg')).resolves.toBeUndefined();
});
