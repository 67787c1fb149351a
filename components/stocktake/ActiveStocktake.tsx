import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useRuntime } from '@/contexts/RuntimeContext';
import { getItemKey, type StocktakeItem } from '@/domain/stocktake/stocktake';
import { type CaptureRequest, useItemAnswers } from '@/hooks/stocktake/useItemAnswers';
import { useItemToggle } from '@/hooks/stocktake/useItemToggle';
import { useFinishStocktake } from '@/hooks/stocktake/useStocktakeActions';
import { useStocktakeScanner } from '@/hooks/stocktake/useStocktakeScanner';
import { usePagedRegisterQuery } from '@/hooks/usePagedRegisterQuery';
import { useRegisterQuery } from '@/hooks/useRegisterQuery';
import {
  findLatestItem,
  listStocktakeItems,
  type StocktakeSummary,
} from '@/services/stocktake/stocktakeQueries';

import { ScannerPanel } from '../locations/ScannerPanel';
import { TypeNumberSheet } from '../locations/TypeNumberSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { CardList } from '../ui/CardList';
import { Notice } from '../ui/Notice';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { FilterTiles, type ItemFilter, STATUSES_BY_FILTER } from './FilterTiles';
import { LiveItemRow } from './LiveItemRow';
import { StocktakeProgress } from './StocktakeProgress';
import { formatScope } from './stocktakeText';

interface ActiveStocktakeProps {
  stocktake: StocktakeSummary;
  headerActions: ReactNode;
  onBack: () => void;
  onCapture: (request: CaptureRequest) => void;
}

/** The camera above the live list of a stocktake in progress. */
export function ActiveStocktake(props: ActiveStocktakeProps): ReactNode {
  const { stocktake, headerActions, onBack, onCapture } = props;
  const { id, counts } = stocktake;
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const listRef = useRef<FlashListRef<StocktakeItem>>(null);
  const [filter, setFilter] = useState<ItemFilter>('remaining');
  const [isTyping, setIsTyping] = useState(false);

  const items = usePagedRegisterQuery(['stocktakeItems', id, filter], (database, limit) =>
    listStocktakeItems(database, id, STATUSES_BY_FILTER[filter], limit),
  );
  const { data: latestItem } = useRegisterQuery(['latestStocktakeItem', id], (database) =>
    findLatestItem(database, id),
  );
  const scanner = useStocktakeScanner(id, () => {
    items.resetLimit();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  });
  const toggleItem = useItemToggle(id);
  const { answerItem, answerSheets } = useItemAnswers(stocktake, onCapture);
  const finish = useFinishStocktake(stocktake);
  useFocusEffect(useCallback(() => system.acquireWakeLock(), [system]));

  const renderRow = (item: StocktakeItem): ReactNode => (
    <LiveItemRow item={item} onToggle={toggleItem} onAnswer={answerItem} />
  );
  const renderCaption = (caption: string): ReactNode => (
    <AppText variant="caption" tone="muted">
      {caption}
    </AppText>
  );
  const isComplete = counts.missing === 0;

  return (
    <Screen
      title={formatScope(stocktake, t)}
      onBack={onBack}
      headerActions={headerActions}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t('storeroom.typing.open')}
            onPress={() => setIsTyping(true)}
          />
          <Button label={t('stocktake.finish.action')} onPress={finish.run} />
        </ButtonRow>
      }
    >
      <ScannerPanel scanner={scanner} hint={t('stocktake.scanHint')} />
      <View style={styles.progress}>
        <StocktakeProgress counts={counts} />
      </View>
      <CardList
        ref={listRef}
        data={items.query.data}
        keyExtractor={getItemKey}
        renderItem={({ item }) => <>{renderRow(item)}</>}
        onEndReached={items.loadMore}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <FilterTiles counts={counts} activeFilter={filter} onSelect={setFilter} />
            {filter === 'remaining' && latestItem && (
              <>
                {renderCaption(t('stocktake.latestScan'))}
                {renderRow(latestItem)}
              </>
            )}
            {filter === 'remaining' && !isComplete && renderCaption(t('stocktake.tickHint'))}
          </View>
        }
        ListEmptyComponent={
          items.query.data ? (
            <Notice
              tone={filter === 'remaining' ? 'success' : 'neutral'}
              message={t(`stocktake.emptyFilters.${filter}`)}
            />
          ) : (
            <QueryFallback query={items.query} />
          )
        }
      />
      {isTyping && (
        <TypeNumberSheet onSubmit={scanner.submitLabelNo} onClose={() => setIsTyping(false)} />
      )}
      {answerSheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  listHeader: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
