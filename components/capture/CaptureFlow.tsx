import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { CAPTURE_STEPS } from '@/domain/capture/captureDraft';
import { useCaptureDraft } from '@/hooks/capture/useCaptureDraft';
import { useCaptureSteps } from '@/hooks/capture/useCaptureSteps';
import { useDraftDiscard } from '@/hooks/capture/useDraftDiscard';
import { type DraftCallbacks, useDraftSubmission } from '@/hooks/capture/useDraftSubmission';
import { useKeyboardVisibility } from '@/hooks/capture/useKeyboardVisibility';
import { useLastLocationChange } from '@/hooks/capture/useLastLocationChange';
import { useAction } from '@/hooks/useAction';
import type { OpenedDraft } from '@/services/capture/createCaptureService';

import { LocationFields } from '../containers/LocationFields';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen, ScreenScroll } from '../ui/Screen';
import { StepHeader } from '../ui/StepHeader';
import { CaptureFooter } from './CaptureFooter';
import { DraftSummary } from './DraftSummary';
import { LabelNoStep } from './LabelNoStep';
import { PhotoStep } from './PhotoStep';
import { ReasonSheet } from './ReasonSheet';

interface CaptureFlowProps extends DraftCallbacks {
  opened: OpenedDraft;
  /** The container that this screen saved last. */
  previousContainerId?: string;
  /** For the tab: shows "Start over", and is called when this draft is to be replaced. */
  onStartOver?: () => void;
  /** For a pushed screen: shows the back button. Leaving discards the draft. */
  onBack?: () => void;
}

/** The three steps for one draft. Give it the draft's `containerId` as its key. */
export function CaptureFlow({
  opened,
  previousContainerId,
  onStartOver,
  onBack,
  ...callbacks
}: CaptureFlowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useCaptureDraft(opened.draft);
  const { draft } = editor;
  const submission = useDraftSubmission(editor, callbacks);
  const steps = useCaptureSteps(editor, submission);
  const { hasInput, discardDraft } = useDraftDiscard(draft, opened);
  const [isChoosingReason, setIsChoosingReason] = useState(false);
  const isKeyboardVisible = useKeyboardVisibility();
  const isUnchanged = draft === opened.draft;

  const save = useAction(submission.saveDraft);
  const chooseReason = useAction(async () => {
    if (await submission.validateDraft()) setIsChoosingReason(true);
  });
  const discard = useAction(async (onDiscarded: () => void) => {
    if (await discardDraft()) onDiscarded();
  });
  usePreventRemove(onBack !== undefined && !isUnchanged, ({ data }) => {
    void discard.run(() => navigation.dispatch(data.action));
  });
  useLastLocationChange(opened.draft, () => {
    if (isUnchanged && !opened.isRestored) onStartOver?.();
  });

  return (
    <Screen
      title={t('common.tabs.capture')}
      onBack={onBack}
      headerActions={
        onStartOver &&
        hasInput && (
          <Button
            variant="text"
            label={t('capture.startOver')}
            onPress={() => discard.run(onStartOver)}
          />
        )
      }
      footer={
        <CaptureFooter
          step={draft.step}
          isCameraNext={steps.isCameraNext}
          isKeyboardVisible={isKeyboardVisible}
          isDisabled={editor.isLabelNoPending}
          isSaving={save.isRunning}
          onNext={steps.advance.run}
          onSave={() => save.run(null)}
          onUndecided={chooseReason.run}
        />
      }
    >
      <StepHeader
        titles={CAPTURE_STEPS.map((step) => t(`capture.steps.${step}`))}
        currentIndex={steps.stepIndex}
        onSelect={steps.selectStep}
      />
      {opened.isRestored && isUnchanged && !isKeyboardVisible && (
        <View style={styles.notice}>
          <Notice tone="primary" icon="time-outline" message={t('capture.restored')} />
        </View>
      )}
      {draft.step === 'labelNo' && (
        <LabelNoStep
          editor={editor}
          previousContainerId={previousContainerId}
          refusal={submission.labelNoRefusal}
          onSubmit={steps.advance.run}
          onLabelScanned={steps.submitScannedLabel.run}
          onOpenRecord={callbacks.onOpenRecord}
        />
      )}
      {draft.step === 'location' && (
        <ScreenScroll>
          <DraftSummary labelNoText={editor.labelNoText} />
          <LocationFields form={editor.locationForm} />
        </ScreenScroll>
      )}
      {draft.step === 'photos' && (
        <PhotoStep
          editor={editor}
          isCameraInitiallyOpen={steps.isCameraRequested}
          showsErrors={submission.showsDetailErrors}
        />
      )}
      {isChoosingReason && (
        <ReasonSheet onSave={save.run} onClose={() => setIsChoosingReason(false)} />
      )}
      {submission.restoreSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
