import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewSheetsView } from '@/components/labels/NewSheetsView';
import { RecordLabelsView } from '@/components/labels/RecordLabelsView';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useSheetLayout } from '@/hooks/labels/useSheetLayout';
import { useRegisterQuery } from '@/hooks/useRegisterQuery';
import { getNextLabelNo } from '@/services/labels/nextLabelNo';

import type { ScreenProps } from '../navigation/routes';

export function PrintLabelsScreen({ navigation, route }: ScreenProps<'PrintLabels'>): ReactNode {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const layoutQuery = useSheetLayout();
  const labelNoQuery = useRegisterQuery(['nextLabelNo'], () => getNextLabelNo(register));

  if (layoutQuery.data === undefined || labelNoQuery.data === undefined) {
    return (
      <Screen title={t('labels.title')} onBack={navigation.goBack}>
        <QueryFallback query={layoutQuery.isSuccess ? labelNoQuery : layoutQuery} />
      </Screen>
    );
  }

  const viewProps = { layout: layoutQuery.data, onBack: navigation.goBack };
  if (route.params) return <RecordLabelsView {...viewProps} labelNos={route.params.labelNos} />;
  return <NewSheetsView {...viewProps} nextLabelNo={labelNoQuery.data} />;
}
