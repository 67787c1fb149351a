import { useTranslation } from 'react-i18next';

import { usePhotoServices } from '@/contexts/PhotoContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import {
  type DetailValues,
  formatDetailTexts,
  listFilledFields,
} from '@/domain/capture/detailFields';
import { confirmContainer } from '@/services/capture/recordCommands';
import { showToast } from '@/stores/toasts';

import type { ReadPhotoSuggestions } from '../photos/usePhotos';
import { type Action, useAction } from '../useAction';
import type { ContainerWithLines } from './useContainer';
import { type PendingSuggestions, usePendingSuggestions } from './usePendingSuggestions';

export interface RecordConfirmation extends PendingSuggestions {
  /** Confirms at once, or calls `onReview` when there is a suggestion to check or no heading. */
  request: Action<[]>;
  confirmRecord(manualValues: Partial<DetailValues>): Promise<void>;
}

export function useRecordConfirmation(
  record: ContainerWithLines,
  suggestions: ReadPhotoSuggestions,
  onReview: () => void,
): RecordConfirmation {
  const { container } = record;
  const { t } = useTranslation();
  const { register } = useRuntime();
  const { photoLibrary } = usePhotoServices();
  const { changes, lineTexts } = usePendingSuggestions(record, suggestions);

  async function confirmRecord(manualValues: Partial<DetailValues>): Promise<void> {
    const confirmation = { values: suggestions.values, lineTexts, manualValues };
    await register.write((transaction) =>
      confirmContainer(transaction, container.id, confirmation),
    );
    // The record is confirmed. After a failure here, later reads are still offered as chips.
    photoLibrary.applyOtherPhotos(container.id, suggestions.readPhotoIds).catch(() => undefined);
    showToast({ message: t('record.confirmed', { labelNo: container.labelNo }), tone: 'success' });
  }

  const request = useAction(async () => {
    const hasSuggestion = lineTexts.length > 0 || listFilledFields(changes).length > 0;
    if (hasSuggestion || formatDetailTexts(container).title === '') onReview();
    else await confirmRecord({});
  });

  return { changes, lineTexts, request, confirmRecord };
}
