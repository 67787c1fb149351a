import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveStocktake } from '@/components/stocktake/ActiveStocktake';
import { StocktakeReport } from '@/components/stocktake/StocktakeReport';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useDeleteStocktake } from '@/hooks/stocktake/useStocktakeActions';
import { useRegisterQuery } from '@/hooks/useRegisterQuery';
import { findStocktake } from '@/services/stocktake/stocktakeQueries';

import type { ScreenProps } from '../navigation/routes';

export function StocktakeScreen({ navigation, route }: ScreenProps<'Stocktake'>): ReactNode {
  const { stocktakeId } = route.params;
  const { t } = useTranslation();
  const query = useRegisterQuery(['stocktake', stocktakeId], (database) =>
    findStocktake(database, stocktakeId),
  );
  const deletion = useDeleteStocktake(stocktakeId, navigation.goBack);
  const stocktake = query.data;

  if (!stocktake) {
    return (
      <Screen title={t('stocktake.title')} onBack={navigation.goBack}>
        {stocktake === null ? (
          <EmptyState icon="trash-outline" tone="neutral" title={t('stocktake.goneTitle')} />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const sharedProps = {
    stocktake,
    onBack: navigation.goBack,
    headerActions: (
      <IconButton
        icon="trash-outline"
        label={t('stocktake.deletion.action')}
        onPress={deletion.run}
      />
    ),
  };
  return stocktake.finishedAt ? (
    <StocktakeReport
      {...sharedProps}
      finishedAt={stocktake.finishedAt}
      onOpenRecord={(containerId) => navigation.navigate('RecordDetail', { containerId })}
    />
  ) : (
    <ActiveStocktake
      {...sharedProps}
      onCapture={(request) => navigation.navigate('CaptureLabel', request)}
    />
  );
}
