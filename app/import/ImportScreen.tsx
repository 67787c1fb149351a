import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnsStep } from '@/components/import/ColumnsStep';
import { FileStep } from '@/components/import/FileStep';
import { PreviewStep } from '@/components/import/PreviewStep';
import { ResultStep } from '@/components/import/ResultStep';
import { ProgressPanel } from '@/components/ui/ProgressPanel';
import { Screen } from '@/components/ui/Screen';
import { useImportFlow } from '@/hooks/import/useImportFlow';
import { useImportHistory } from '@/hooks/import/useImportHistory';

import type { ScreenProps } from '../navigation/routes';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const flow = useImportFlow();
  const history = useImportHistory({
    onUndone: flow.goBack,
    onPrintLabels: (labelNos) => navigation.navigate('PrintLabels', { labelNos }),
  });
  const { state, work } = flow;

  // The back button, the swipe and Android's back key stop the work or return one step.
  const hasPreviousStep = state.step === 'columns' || state.step === 'preview';
  usePreventRemove(hasPreviousStep, work ? flow.cancel : flow.goBack);

  const progressProps =
    history.undoProgress === null
      ? work && { ...work, onCancel: flow.cancel }
      : {
          activity: 'undoing' as const,
          fraction: history.undoProgress,
          onCancel: history.cancelUndo,
        };
  if (progressProps) {
    const { activity, ...panelProps } = progressProps;
    return (
      <Screen title={t('importing.title')} onBack={panelProps.onCancel}>
        <ProgressPanel
          {...panelProps}
          icon={activity === 'undoing' ? 'arrow-undo-outline' : 'download-outline'}
          title={t(`importing.activities.${activity}`)}
          message={t('importing.keepOpen')}
        />
      </Screen>
    );
  }

  switch (state.step) {
    case 'file':
      return <FileStep flow={flow} history={history} onBack={navigation.goBack} />;
    case 'columns':
      return <ColumnsStep flow={flow} ledger={state.ledger} />;
    case 'preview':
      return <PreviewStep flow={flow} ledger={state.ledger} preview={state.preview} />;
    case 'result':
      return <ResultStep {...state} flow={flow} history={history} onDone={navigation.goBack} />;
  }
}
