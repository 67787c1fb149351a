import { Camera, type PermissionResponse } from 'expo-camera';

import { camera } from './camera';

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-file-system', () => ({}));
jest.mock('react-native', () => ({}));

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reports %j as %s', async (response, expectedPermission) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse);

  expect(await camera.getPermission()).toBe(expectedPermission);
});
