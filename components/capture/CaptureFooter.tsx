import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { CaptureStep } from '@/domain/capture/captureDraft';
import { useKeyboardVisibility } from '@/hooks/capture/useKeyboardVisibility';

import { Button } from '../ui/Button';

interface CaptureFooterProps {
  step: CaptureStep;
  isCameraNext: boolean;
  isSaving: boolean;
  onNext: () => void;
  onSave: () => void;
  onUndecided: () => void;
}

export function CaptureFooter(props: CaptureFooterProps): ReactNode {
  const { step, isCameraNext, isSaving, onNext, onSave, onUndecided } = props;
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardVisibility();
  const isLastStep = step === 'photos';
  // Above the keyboard of a small phone there is room for one row of buttons.
  const showsSaveRow = isLastStep || (step === 'location' && !isKeyboardVisible);

  return (
    <>
      {showsSaveRow && (
        <View style={styles.row}>
          <Button
            isLarge={isLastStep}
            variant="outline"
            label={t('capture.undecided')}
            isDisabled={isSaving}
            onPress={onUndecided}
            style={styles.undecidedButton}
          />
          <Button
            isLarge={isLastStep}
            variant={isLastStep ? 'primary' : 'outline'}
            label={t('common.save')}
            isLoading={isSaving}
            onPress={onSave}
            style={styles.saveButton}
          />
        </View>
      )}
      {!isLastStep && (
        <Button
          isLarge
          icon={isCameraNext ? 'camera' : undefined}
          label={t(isCameraNext ? 'capture.takePhotos' : 'common.next')}
          isDisabled={isSaving}
          onPress={onNext}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  undecidedButton: { flexShrink: 1, paddingHorizontal: SPACING.row },
  saveButton: { flexGrow: 1 },
});
