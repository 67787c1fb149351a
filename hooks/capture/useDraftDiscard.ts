import { useTranslation } from 'react-i18next';

import { usePhotoServices } from '@/contexts/PhotoContext';
import { type CaptureDraft, hasNewInput } from '@/domain/capture/captureDraft';
import type { OpenedDraft } from '@/services/capture/createCaptureService';
import { requestConfirmation } from '@/stores/dialogStore';

import { usePhotos } from '../photos/usePhotos';

export interface DraftDiscard {
  /** Whether discarding would lose anything. */
  hasInput: boolean;
  /** Asks when there is input, and resolves to whether the draft was discarded. */
  discardDraft(): Promise<boolean>;
}

export function useDraftDiscard(draft: CaptureDraft, opened: OpenedDraft): DraftDiscard {
  const { t } = useTranslation();
  const { captureService } = usePhotoServices();
  const photoCount = usePhotos(draft.containerId).data?.length ?? 0;
  const hasInput = opened.isRestored || photoCount > 0 || hasNewInput(draft, opened.draft);

  async function discardDraft(): Promise<boolean> {
    const isConfirmed =
      !hasInput ||
      (await requestConfirmation({
        title: t('capture.discardTitle'),
        message: t('capture.discardMessage'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) await captureService.discardDraft(draft);
    return isConfirmed;
  }

  return { hasInput, discardDraft };
}
