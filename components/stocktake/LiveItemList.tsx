import type { FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { getItemKey, type StocktakeItem } from '@/domain/stocktake/stocktake';
import { useItemToggle } from '@/hooks/stocktake/useItemToggle';
import { usePagedRegisterQuery } from '@/hooks/usePagedRegisterQuery';
import { useRegisterQuery } from '@/hooks/useRegisterQuery';
import {
  findLatestItem,
  listStocktakeItems,
  type StocktakeSummary,
} from '@/services/stocktake/stocktakeQueries';

import { AppText } from '../ui/AppText';
import { CardList } from '../ui/CardList';
import { Notice } from '../ui/Notice';
import { QueryFallback } from '../ui/QueryFallback';
import { FilterTiles, type ItemFilter, STATUSES_BY_FILTER } from './FilterTiles';
import { LiveItemRow } from './LiveItemRow';

export interface LiveItemListHandle {
  /** Returns to the first page and its top, where the next scan appears. */
  scrollToTop(): void;
}

interface LiveItemListProps {
  ref: Ref<LiveItemListHandle>;
  stocktake: StocktakeSummary;
  onAnswer: (item: StocktakeItem) => void;
}

/** The filter tiles, the latest scan, and the items of the active filter. */
export function LiveItemList({ ref, stocktake, onAnswer }: LiveItemListProps): ReactNode {
  const { id, counts } = stocktake;
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<StocktakeItem>>(null);
  const listHeightRef = useRef(Infinity);
  const [filter, setFilter] = useState<ItemFilter>('remaining');
  const toggleItem = useItemToggle(id);

  const { query, loadMore, resetLimit } = usePagedRegisterQuery(
    ['stocktakeItems', id, filter],
    (database, limit) => listStocktakeItems(database, id, STATUSES_BY_FILTER[filter], limit),
  );
  const { data: latestItem } = useRegisterQuery(['latestStocktakeItem', id], (database) =>
    findLatestItem(database, id),
  );

  useImperativeHandle(ref, () => ({
    scrollToTop: () => {
      resetLimit();
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    },
  }));

  /** On a short screen or with large text, the row's answer button starts below the viewport. */
  function scrollRowIntoView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const offset = layout.y + layout.height + SPACING.md - listHeightRef.current;
    if (offset > 0) listRef.current?.scrollToOffset({ offset, animated: true });
  }

  const renderRow = (item: StocktakeItem): ReactElement => (
    <LiveItemRow item={item} onToggle={toggleItem} onAnswer={onAnswer} />
  );
  const renderCaption = (caption: string): ReactElement => (
    <AppText variant="caption" tone="muted">
      {caption}
    </AppText>
  );

  return (
    <CardList
      ref={listRef}
      data={query.data}
      keyExtractor={getItemKey}
      renderItem={({ item }) => renderRow(item)}
      onEndReached={loadMore}
      onLayout={({ nativeEvent }) => {
        listHeightRef.current = nativeEvent.layout.height;
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          <FilterTiles counts={counts} activeFilter={filter} onSelect={setFilter} />
          {filter === 'remaining' && latestItem && (
            <>
              {renderCaption(t('stocktake.latestScan'))}
              {/* The key makes onLayout fire for each scan, also when the size is unchanged. */}
              <View
                key={latestItem.scanIndex}
                onLayout={latestItem.status === 'found' ? undefined : scrollRowIntoView}
              >
                {renderRow(latestItem)}
              </View>
            </>
          )}
          {filter === 'remaining' && counts.missing > 0 && renderCaption(t('stocktake.tickHint'))}
        </View>
      }
      ListEmptyComponent={
        query.data ? (
          <Notice
            tone={filter === 'remaining' ? 'success' : 'neutral'}
            message={t(`stocktake.emptyFilters.${filter}`)}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
