import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordDetail } from '@/components/record/RecordDetail';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useContainer } from '@/hooks/record/useContainer';

import type { ScreenProps } from '../navigation/routes';

export function RecordDetailScreen({ navigation, route }: ScreenProps<'RecordDetail'>): ReactNode {
  const { t } = useTranslation();
  const { containerId } = route.params;
  const query = useContainer(containerId);

  if (query.data) {
    return (
      <RecordDetail
        key={containerId}
        record={query.data}
        onBack={navigation.goBack}
        onReprint={(labelNo) => navigation.navigate('PrintLabels', { labelNos: [labelNo] })}
      />
    );
  }
  return (
    <Screen title={t('record.title')} onBack={navigation.goBack}>
      {query.data === null ? (
        <EmptyState icon="cube-outline" tone="neutral" title={t('record.notFound')}>
          <Button label={t('common.back')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
