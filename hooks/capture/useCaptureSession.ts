import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';

import { usePhotoServices } from '@/contexts/PhotoContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { OpenedDraft, ScannedLabel } from '@/services/capture/createCaptureService';

export interface CaptureSession {
  draftQuery: UseQueryResult<OpenedDraft>;
  openNextDraft(): void;
}

/** Opens the draft that a Capture screen works on: the tab's, or a new one for `scannedLabel`. */
export function useCaptureSession(scannedLabel?: ScannedLabel): CaptureSession {
  const { recognizer } = useRuntime().services;
  const { captureService } = usePhotoServices();
  const screenId = useId();
  const [draftIndex, setDraftIndex] = useState(0);

  useEffect(() => {
    // A model that cannot load also fails the first read, which is shown on the photo.
    recognizer.warmUp().catch(() => undefined);
  }, [recognizer]);

  const draftQuery = useQuery({
    queryKey: ['captureDraft', screenId, draftIndex, scannedLabel],
    queryFn: () =>
      scannedLabel ? captureService.openScannedDraft(scannedLabel) : captureService.openDraft(),
    gcTime: 0,
  });

  return { draftQuery, openNextDraft: () => setDraftIndex(draftIndex + 1) };
}
