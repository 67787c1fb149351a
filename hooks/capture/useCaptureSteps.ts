import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { CAPTURE_STEPS } from '@/domain/capture/captureDraft';
import { useOverlayStore } from '@/stores/overlayStore';

import { usePhotos } from '../photos/usePhotos';
import { type Action, useAction } from '../useAction';
import { useAndroidBackButton } from '../useAndroidBackButton';
import { useCameraPermission } from '../useCameraPermission';
import type { DraftEditor } from './useCaptureDraft';
import type { DraftSubmission } from './useDraftSubmission';

export interface CaptureSteps {
  stepIndex: number;
  /** Goes to any step without validation, which Save does. */
  selectStep(stepIndex: number): void;
  /** Validates the current step and goes to the next. */
  advance: Action<[]>;
  /** Fills step 1 with a scanned number, and advances when it is valid. */
  submitScannedLabel: Action<[string]>;
  /** Whether advancing from the current step opens the camera. */
  isCameraNext: boolean;
  isCameraRequested: boolean;
}

export function useCaptureSteps(
  { draft, updateDraft, labelNoText }: DraftEditor,
  { validateLabelNo, validateLocation }: DraftSubmission,
): CaptureSteps {
  const { permission } = useCameraPermission();
  const photoCount = usePhotos(draft.containerId).data?.length ?? 0;
  const [isCameraRequested, setIsCameraRequested] = useState(false);
  const stepIndex = CAPTURE_STEPS.indexOf(draft.step);
  const isCameraNext = draft.step === 'location' && photoCount === 0 && permission !== 'denied';

  function openStep(targetIndex: number, opensCamera: boolean): void {
    Keyboard.dismiss();
    setIsCameraRequested(opensCamera);
    updateDraft((current) => ({
      step: CAPTURE_STEPS[targetIndex] ?? current.step,
      // The label may already be on the container, so a moving prefill must not replace its number.
      labelNoText: current.labelNoText ?? (labelNoText || null),
    }));
  }

  const advance = useAction(async () => {
    const isValid = await (draft.step === 'labelNo'
      ? validateLabelNo(labelNoText)
      : validateLocation());
    if (isValid) openStep(stepIndex + 1, isCameraNext);
  });

  const submitScannedLabel = useAction(async (labelNo: string) => {
    updateDraft({ labelNoText: labelNo });
    if (await validateLabelNo(labelNo)) openStep(CAPTURE_STEPS.indexOf('location'), false);
  });

  const isFocused = useIsFocused();
  const hasOverlay = useOverlayStore((state) => state.openCount > 0);
  useAndroidBackButton(
    () => openStep(stepIndex - 1, false),
    isFocused && !hasOverlay && stepIndex > 0,
  );

  return {
    stepIndex,
    selectStep: (targetIndex) => openStep(targetIndex, false),
    advance,
    submitScannedLabel,
    isCameraNext,
    isCameraRequested,
  };
}
