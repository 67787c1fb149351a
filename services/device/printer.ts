import { printToFileAsync } from 'expo-print';

import type { Printer } from '../appServices';
import { moveFile, runFileOperation } from './fileOperations';
import { prepareTemporaryFile } from './temporaryFiles';

/** expo-print defaults to US Letter. */
const A4_POINTS = { width: 595, height: 842 };

export const printer: Printer = {
  async createPdf(html: string, fileName: string): Promise<string> {
    const { uri } = await runFileOperation(() =>
      printToFileAsync({
        html,
        ...A4_POINTS,
        margins: { top: 0, right: 0, bottom: 0, left: 0 },
        // Android's WebView otherwise applies the system font scale.
        textZoom: 100,
      }),
    );
    // The share sheet shows the file's name, and expo-print's is a UUID.
    return moveFile(uri, () => prepareTemporaryFile(fileName));
  },
};
