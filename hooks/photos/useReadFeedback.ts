import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraFeedback } from '@/components/camera/CameraGuide';
import { formatDateSpan } from '@/domain/capture/detailFields';
import { suggestFields } from '@/domain/suggestions/suggestFields';
import type { Photo } from '@/services/photos/photoQueries';

/** How the reading of `photo` stands and, once it has succeeded, what it suggested. */
export function useReadFeedback(photo: Photo | undefined): CameraFeedback | null {
  const { t } = useTranslation();
  return useMemo(() => {
    if (!photo) return null;
    if (photo.readState === 'unread') {
      return { tone: 'primary', message: t('capture.photos.reading') };
    }
    if (photo.readState === 'failed') {
      return { tone: 'error', message: t('capture.photos.readFailed') };
    }

    const fields = suggestFields(photo.ocrText);
    const lines = [fields.inventoryLines[0] ?? fields.propertyName, formatDateSpan(fields)];
    const message = lines.filter(Boolean).join('\n');
    return message
      ? { tone: 'success', message }
      : { tone: 'warning', message: t('capture.photos.nothingRead') };
  }, [photo, t]);
}
