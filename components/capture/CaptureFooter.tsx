import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaptureStep } from '@/domain/capture/captureDraft';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface CaptureFooterProps {
  step: CaptureStep;
  isCameraNext: boolean;
  isKeyboardVisible: boolean;
  isDisabled: boolean;
  isSaving: boolean;
  onNext: () => void;
  onSave: () => void;
  onUndecided: () => void;
}

export function CaptureFooter(props: CaptureFooterProps): ReactNode {
  const {
    step,
    isCameraNext,
    isKeyboardVisible,
    isDisabled,
    isSaving,
    onNext,
    onSave,
    onUndecided,
  } = props;
  const { t } = useTranslation();
  const isLastStep = step === 'photos';
  // Above the keyboard of a small phone there is room for one row of buttons.
  const showsSaveRow = isLastStep || (step === 'location' && !isKeyboardVisible);

  return (
    <>
      {showsSaveRow && (
        <ButtonRow>
          <Button
            isLarge={isLastStep}
            variant="outline"
            label={t('capture.undecided')}
            isDisabled={isDisabled || isSaving}
            onPress={onUndecided}
          />
          <Button
            isLarge={isLastStep}
            variant={isLastStep ? 'primary' : 'outline'}
            label={t('common.save')}
            isDisabled={isDisabled}
            isLoading={isSaving}
            onPress={onSave}
          />
        </ButtonRow>
      )}
      {!isLastStep && (
        <Button
          isLarge
          icon={isCameraNext ? 'camera' : undefined}
          label={t(isCameraNext ? 'capture.takePhotos' : 'common.next')}
          isDisabled={isDisabled || isSaving}
          onPress={onNext}
        />
      )}
    </>
  );
}
