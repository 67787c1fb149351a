import type { Recognizer } from '@/services/appServices';

import { useSimulationStore } from '../preview/simulationStore';
import { findPageIdByUri } from '../samplePages/pageImages';
import { SAMPLE_PAGES, type SamplePage } from '../samplePages/samplePages';

const READ_DURATION_MS = 500;

export const previewRecognizer: Recognizer = {
  getMethod: () => useSimulationStore.getState().recognitionMethod,
  warmUp: async () => {},
  read: async (uri) => {
    do {
      await new Promise((resolve) => setTimeout(resolve, READ_DURATION_MS));
    } while (useSimulationStore.getState().isReadingPaused);

    const page: SamplePage = SAMPLE_PAGES[findPageIdByUri(uri)];
    if (page.isBlurred) throw new Error('Simulated recognition failure');
    const isLayoutSupported =
      page.layout === 'horizontal' || previewRecognizer.getMethod() === 'extended';
    return isLayoutSupported ? page.lines.join('\n') : '';
  },
};
