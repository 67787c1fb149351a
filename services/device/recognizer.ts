import { composePageText } from '@/domain/recognition/composePageText';
import { TextRecognition } from '@/modules/tanafuda-device';

import type { RecognitionMethod, Recognizer } from '../appServices';

export const recognizer: Recognizer = {
  getMethod: (): RecognitionMethod => TextRecognition.getMethod(),

  warmUp: (): Promise<void> => TextRecognition.warmUp(),

  async read(uri: string): Promise<string> {
    return composePageText(await TextRecognition.recognizeLines(uri));
  },
};
