import type { Camera } from '@/services/appServices';

import { useSimulationStore } from '../preview/simulationStore';
import { FakeCameraPreview } from './FakeCameraPreview';

export const previewCamera: Camera = {
  getPermission: async () => useSimulationStore.getState().cameraPermission,
  requestPermission: async () => {
    if (useSimulationStore.getState().cameraPermission === 'denied') return 'denied';
    useSimulationStore.setState({ cameraPermission: 'granted' });
    return 'granted';
  },
  Preview: FakeCameraPreview,
};
