import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoServices } from '@/contexts/PhotoContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { MAX_PHOTO_COUNT } from '@/domain/validation/limits';
import type { CameraHandle } from '@/services/appServices';
import { PhotoLimitError } from '@/services/photos/createPhotoLibrary';
import { StorageFullError } from '@/services/storageFullError';
import { showToast } from '@/stores/toasts';

import { type Action, useAction } from '../useAction';

export interface Shutter extends Action<[]> {
  /** Whether the last attempt failed for lack of storage. */
  isStorageFull: boolean;
}

export function useShutter(
  containerId: string,
  cameraRef: RefObject<CameraHandle | null>,
): Shutter {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const { photoLibrary } = usePhotoServices();
  const [isStorageFull, setIsStorageFull] = useState(false);

  async function takePicture(): Promise<string> {
    if (!cameraRef.current) throw new Error('cameraRef has no mounted preview');
    return cameraRef.current.takePicture();
  }

  const action = useAction(async () => {
    system.triggerHaptic('selection');
    try {
      await photoLibrary.addPhoto(containerId, takePicture);
      setIsStorageFull(false);
    } catch (error) {
      system.triggerHaptic('error');
      setIsStorageFull(error instanceof StorageFullError);
      const message =
        error instanceof PhotoLimitError
          ? t('capture.photos.limit', { maxCount: MAX_PHOTO_COUNT })
          : t('capture.photos.notSaved');
      showToast({ message, tone: 'error' });
    }
  });

  return { ...action, isStorageFull };
}
