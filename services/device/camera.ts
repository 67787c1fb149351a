import { Camera as ExpoCamera, type PermissionResponse } from 'expo-camera';

import type { Camera, CameraPermission } from '../appServices';
import { CameraPreview } from './CameraPreview';

/** Android prompts again after one refusal, although it reports the status as denied. */
function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const camera: Camera = {
  async getPermission(): Promise<CameraPermission> {
    return toCameraPermission(await ExpoCamera.getCameraPermissionsAsync());
  },

  async requestPermission(): Promise<CameraPermission> {
    return toCameraPermission(await ExpoCamera.requestCameraPermissionsAsync());
  },

  Preview: CameraPreview,
};
