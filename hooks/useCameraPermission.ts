import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { CameraPermission } from '@/services/appServices';

const QUERY_KEY = ['cameraPermission'];

export interface CameraPermissionState {
  /** `undefined` until the system has answered. */
  permission: CameraPermission | undefined;
  requestPermission(): Promise<void>;
}

/** Checks again when the app returns to the foreground, for example from system settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useRuntime().services;
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => camera.getPermission(),
    staleTime: 0,
  });

  return {
    permission: isError ? 'undetermined' : data,
    requestPermission: async () => {
      queryClient.setQueryData(QUERY_KEY, await camera.requestPermission());
    },
  };
}
