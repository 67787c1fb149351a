import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoServices } from '@/contexts/PhotoContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { buildDraftRecord } from '@/domain/capture/captureDraft';
import { hasDetailErrors, parseDetailEdits } from '@/domain/capture/detailFields';
import type { Container, UndecidedReason } from '@/domain/containers/container';
import { parseLabelNo } from '@/domain/labels/parseLabelNo';
import { formatErrorMessage } from '@/locales/formatMessages';
import { LabelNoInUseError } from '@/services/containers/containerErrors';
import { showToast } from '@/stores/toasts';

import type { DraftEditor } from './useCaptureDraft';
import { useLabelNoCheck } from './useLabelNoCheck';

export interface LabelNoRefusal {
  labelNoText: string;
  message: string;
  /** The live record that has the number. */
  ownerId?: string;
}

export interface DraftCallbacks {
  onSaved(container: Container): void;
  onOpenRecord(containerId: string): void;
}

/** A failed validation opens the step that has the error. */
export interface DraftSubmission {
  /** Resolves to the number that `text` means, or to `null` when it is refused. */
  validateLabelNo(text: string): Promise<string | null>;
  validateLocation(): Promise<boolean>;
  /** Validates every step, and resolves to the number, or to `null` when one is invalid. */
  validateDraft(): Promise<string | null>;
  saveDraft(undecidedReason: UndecidedReason | null): Promise<void>;
  labelNoRefusal: LabelNoRefusal | null;
  showsDetailErrors: boolean;
  restoreSheet: ReactNode;
}

export function useDraftSubmission(
  { draft, updateDraft, labelNoText, locationForm, suggestions }: DraftEditor,
  { onSaved, onOpenRecord }: DraftCallbacks,
): DraftSubmission {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const { captureService } = usePhotoServices();
  const [refusal, setRefusal] = useState<LabelNoRefusal | null>(null);
  const [showsDetailErrors, setShowsDetailErrors] = useState(false);
  const { checkLabelNo, restoreSheet } = useLabelNoCheck((containerId) => {
    updateDraft({ labelNoText: null, step: 'labelNo' });
    onOpenRecord(containerId);
  });

  function refuseLabelNo(text: string, message: string, ownerId?: string): null {
    system.triggerHaptic('error');
    setRefusal({ labelNoText: text, message, ownerId });
    updateDraft({ step: 'labelNo' });
    return null;
  }

  function refuseUsedLabelNo(text: string, error: unknown): null {
    if (!(error instanceof LabelNoInUseError)) throw error;
    return refuseLabelNo(text, formatErrorMessage(error, t), error.owner.id);
  }

  async function validateLabelNo(text: string): Promise<string | null> {
    setRefusal(null);
    const labelNo = parseLabelNo(text);
    if (!labelNo) return refuseLabelNo(text, t('common.validation.invalidLabelNo'));
    const isAccepted = await checkLabelNo(labelNo).catch((error) => refuseUsedLabelNo(text, error));
    return isAccepted ? labelNo : null;
  }

  async function validateLocation(): Promise<boolean> {
    const isValid = await locationForm.trigger(undefined, { shouldFocus: true });
    if (!isValid) updateDraft({ step: 'location' });
    return isValid;
  }

  function validateDetails(): boolean {
    if (!hasDetailErrors(parseDetailEdits(draft.edits))) return true;
    setShowsDetailErrors(true);
    updateDraft({ step: 'photos' });
    showToast({ message: t('capture.checkFields'), tone: 'error' });
    return false;
  }

  async function validateDraft(): Promise<string | null> {
    const labelNo = await validateLabelNo(labelNoText);
    return labelNo && (await validateLocation()) && validateDetails() ? labelNo : null;
  }

  async function saveDraft(undecidedReason: UndecidedReason | null): Promise<void> {
    const labelNo = await validateDraft();
    if (!labelNo) return;
    const record = buildDraftRecord(draft, suggestions, { labelNo, undecidedReason });
    const container = await captureService
      .saveRecord(draft, record, suggestions.readPhotoIds)
      .catch((error) => refuseUsedLabelNo(labelNoText, error));
    if (!container) return;
    system.triggerHaptic('success');
    onSaved(container);
  }

  return {
    validateLabelNo,
    validateLocation,
    validateDraft,
    saveDraft,
    labelNoRefusal: refusal?.labelNoText === labelNoText ? refusal : null,
    showsDetailErrors,
    restoreSheet,
  };
}
