import type { PhotoStorage } from '@/services/appServices';

import type { FakeDisk } from '../fakes/FakeDisk';
import { findPageIdByUri, getPageImageUri } from '../samplePages/pageImages';
import { SAMPLE_PAGE_IDS } from '../samplePages/samplePages';

const KEY_PREFIX = 'photo:';

/** Every photo is a sample page, so a file is a localStorage item that holds the page's id. */
export function createPreviewPhotoStorage(disk: FakeDisk): PhotoStorage {
  return {
    saveFile: async (sourceUri, fileName) => {
      disk.assertWritable();
      localStorage.setItem(KEY_PREFIX + fileName, findPageIdByUri(sourceUri));
    },
    // A vector image has no pixel dimensions to reduce.
    downsizeFile: async () => {},
    deleteFile: async (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
    getUri: (fileName) => {
      const storedId = localStorage.getItem(KEY_PREFIX + fileName);
      const pageId = SAMPLE_PAGE_IDS.find((candidateId) => candidateId === storedId);
      // An absent file still has a URI, which fails to load.
      return pageId ? getPageImageUri(pageId) : 'data:,';
    },
  };
}
