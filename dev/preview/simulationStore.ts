import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { CameraPermission, RecognitionMethod } from '@/services/appServices';

import type { SamplePageId } from '../samplePages/samplePages';

/** The state of the simulated device. It survives a reload. */
export interface Simulation {
  cameraPermission: CameraPermission;
  /** The page in front of the camera. */
  pageId: SamplePageId;
  recognitionMethod: RecognitionMethod;
  isReadingPaused: boolean;
  isStorageFull: boolean;
  isOffline: boolean;
  isSharingUnavailable: boolean;
  isDatabaseUnavailable: boolean;
}

export const useSimulationStore = create<Simulation>()(
  persist(
    (): Simulation => ({
      cameraPermission: 'undetermined',
      pageId: 'lease302',
      recognitionMethod: 'extended',
      isReadingPaused: false,
      isStorageFull: false,
      isOffline: false,
      isSharingUnavailable: false,
      isDatabaseUnavailable: false,
    }),
    { name: 'simulation' },
  ),
);

// The toolbar and the app run in different frames and share this state through localStorage.
window.addEventListener('storage', () => void useSimulationStore.persist.rehydrate());
