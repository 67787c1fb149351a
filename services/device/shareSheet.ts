import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../appServices';

export const shareSheet: ShareSheet = {
  isAvailable: isAvailableAsync,

  // Only Android reads `mimeType`. iOS takes the type from the file's extension.
  shareFile: (uri: string, mimeType: string): Promise<void> => shareAsync(uri, { mimeType }),
};
