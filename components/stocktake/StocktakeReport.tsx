import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemKey, type ItemStatus } from '@/domain/stocktake/stocktake';
import { useReportSharing } from '@/hooks/stocktake/useReportSharing';
import { usePagedRegisterQuery } from '@/hooks/usePagedRegisterQuery';
import { listStocktakeItems, type StocktakeSummary } from '@/services/stocktake/stocktakeQueries';

import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { Notice } from '../ui/Notice';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { ItemRow } from './ItemRow';
import { ReportSummary } from './ReportSummary';
import { formatScope } from './stocktakeText';

interface StocktakeReportProps {
  stocktake: StocktakeSummary;
  finishedAt: string;
  headerActions: ReactNode;
  onBack: () => void;
  onOpenRecord: (containerId: string) => void;
}

export function StocktakeReport(props: StocktakeReportProps): ReactNode {
  const { stocktake, finishedAt, headerActions, onBack, onOpenRecord } = props;
  const { id, counts } = stocktake;
  const { t } = useTranslation();
  const [status, setStatus] = useState<ItemStatus>(counts.missing > 0 ? 'missing' : 'found');
  const { query, loadMore } = usePagedRegisterQuery(
    ['stocktakeReportItems', id, status],
    (database, limit) => listStocktakeItems(database, id, [status], limit),
  );
  const shareReport = useReportSharing(stocktake);

  return (
    <Screen
      title={formatScope(stocktake, t)}
      onBack={onBack}
      headerActions={headerActions}
      footer={
        <Button
          icon="share-outline"
          label={t('stocktake.report.share')}
          isLoading={shareReport.isRunning}
          onPress={shareReport.run}
        />
      }
    >
      <CardList
        data={query.data}
        keyExtractor={getItemKey}
        renderItem={({ item }) => {
          const { containerId } = item;
          return (
            <ItemRow
              item={item}
              onPress={containerId ? () => onOpenRecord(containerId) : undefined}
            />
          );
        }}
        onEndReached={loadMore}
        ListHeaderComponent={
          <ReportSummary
            counts={counts}
            finishedAt={finishedAt}
            activeStatus={status}
            onSelect={setStatus}
          />
        }
        ListEmptyComponent={
          query.data ? (
            <Notice message={t('stocktake.report.none')} />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </Screen>
  );
}
