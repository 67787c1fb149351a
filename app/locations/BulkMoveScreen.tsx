import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MoveDestination } from '@/components/locations/MoveDestination';
import { MoveSelectionList } from '@/components/locations/MoveSelectionList';
import { ScannerPanel } from '@/components/scanning/ScannerPanel';
import { TypeNumberButton } from '@/components/scanning/TypeNumberButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { StepHeader } from '@/components/ui/StepHeader';
import { useBulkMove } from '@/hooks/locations/useBulkMove';
import { useMoveSelection } from '@/hooks/locations/useMoveSelection';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

import type { ScreenProps } from '../navigation/routes';

const CONTAINERS_STEP_INDEX = 0;
const DESTINATION_STEP_INDEX = 1;

export function BulkMoveScreen({ navigation, route }: ScreenProps<'BulkMove'>): ReactNode {
  const { containerIds } = route.params;
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(
    containerIds.length > 0 ? DESTINATION_STEP_INDEX : CONTAINERS_STEP_INDEX,
  );
  const [hasMoved, setHasMoved] = useState(false);
  const confirmDiscard = useDiscardConfirmation();
  const selection = useMoveSelection(containerIds);
  const containers = selection.query.data ?? [];
  const count = containers.length;
  const move = useBulkMove(containers, () => setHasMoved(true));

  const hasUnsavedInput = selection.hasAdditions || move.form.formState.isDirty;
  usePreventRemove(hasUnsavedInput && !hasMoved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  // An effect, so that the screen closes after the render that lifts the guard above.
  useEffect(() => {
    if (hasMoved) navigation.goBack();
  }, [hasMoved, navigation]);

  const isSelecting = stepIndex === CONTAINERS_STEP_INDEX;
  const footer = isSelecting ? (
    <ButtonRow>
      <TypeNumberButton onSubmit={selection.addLabelNo} />
      <Button
        label={t('common.next')}
        isDisabled={count === 0}
        onPress={() => setStepIndex(DESTINATION_STEP_INDEX)}
      />
    </ButtonRow>
  ) : (
    <Button
      isLarge
      label={t('storeroom.move.submit', { count })}
      isDisabled={count === 0}
      isLoading={move.submit.isRunning}
      onPress={move.submit.run}
    />
  );

  return (
    <Screen title={t('storeroom.move.title')} onBack={navigation.goBack} footer={footer}>
      <StepHeader
        titles={[
          t('storeroom.move.containersStep', { containerCount: count }),
          t('storeroom.move.destinationStep'),
        ]}
        currentIndex={stepIndex}
        onSelect={setStepIndex}
      />
      {isSelecting && (
        <ScannerPanel scanner={selection.scanner} hint={t('storeroom.move.scanHint')} />
      )}
      {!selection.query.data ? (
        <QueryFallback query={selection.query} />
      ) : isSelecting ? (
        <MoveSelectionList containers={containers} onRemove={selection.removeContainer} />
      ) : (
        <MoveDestination containers={containers} move={move} />
      )}
    </Screen>
  );
}
