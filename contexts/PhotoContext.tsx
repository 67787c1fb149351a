import { useQueryClient } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type CaptureService, createCaptureService } from '@/services/capture/createCaptureService';
import { createPhotoLibrary, type PhotoLibrary } from '@/services/photos/createPhotoLibrary';

import { refreshQueries } from './refreshQueries';
import { useRuntime } from './RuntimeContext';
import { useRequiredContext } from './useRequiredContext';

/** Every query whose key starts with this is invalidated when a photo changes. */
export const PHOTO_QUERY_KEY = 'photos';

interface PhotoServices {
  photoLibrary: PhotoLibrary;
  captureService: CaptureService;
}

const PhotoContext = createContext<PhotoServices | null>(null);

/** Owns the photos and the Capture drafts, whose work continues whichever screen is open. */
export function PhotoProvider({ children }: PropsWithChildren): ReactNode {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const [photoServices] = useState(() => {
    const photoLibrary = createPhotoLibrary(runtime);
    return { photoLibrary, captureService: createCaptureService(runtime, photoLibrary) };
  });

  useEffect(() => {
    const { photoLibrary, captureService } = photoServices;
    const unsubscribe = photoLibrary.subscribe(
      () => void refreshQueries(queryClient, PHOTO_QUERY_KEY),
    );
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void photoLibrary.resume();
    });
    void photoLibrary.start();
    void captureService.start().then(photoLibrary.processPendingPhotos);
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [photoServices, queryClient]);

  return <PhotoContext value={photoServices}>{children}</PhotoContext>;
}

export function usePhotoServices(): PhotoServices {
  return useRequiredContext(PhotoContext, 'PhotoContext');
}
