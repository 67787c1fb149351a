import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { parseSearchTerms } from '@/domain/search/searchText';
import { selectMatchingTexts } from '@/domain/search/selectMatchingTexts';
import type { Selection } from '@/hooks/search/useSelection';
import type { SearchRequest, SearchResult } from '@/services/search/searchContainers';

import { ContainerRow } from '../containers/ContainerRow';
import { CardList } from '../ui/CardList';
import { Notice } from '../ui/Notice';

interface SearchResultListProps {
  request: SearchRequest;
  results: readonly SearchResult[];
  selection: Selection;
  header: ReactElement | null;
  onOpenContainer: (containerId: string) => void;
  hasNextPageFailed: boolean;
  onLoadMore: () => void;
}

/** Line 3: the inventory lines that match, or else the property. */
function selectDetail(
  { inventoryText, propertyName }: SearchResult,
  terms: readonly string[],
): string {
  const texts = [...(inventoryText?.split('\n') ?? []), propertyName];
  return selectMatchingTexts(texts, terms).join('\n') || propertyName;
}

export function SearchResultList(props: SearchResultListProps): ReactNode {
  const { request, selection, onOpenContainer, onLoadMore } = props;
  const { t } = useTranslation();
  const terms = parseSearchTerms(request.query);
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [request]);

  return (
    <CardList
      ref={listRef}
      data={props.results}
      keyExtractor={(result) => result.id}
      ListHeaderComponent={props.header}
      ListFooterComponent={
        props.hasNextPageFailed ? (
          <Notice
            tone="error"
            message={t('search.nextPageFailed')}
            action={{ label: t('common.retry'), onPress: onLoadMore }}
          />
        ) : null
      }
      ListFooterComponentStyle={styles.footer}
      onEndReached={onLoadMore}
      onEndReachedThreshold={1}
      renderItem={({ item }) => (
        <ContainerRow
          container={item}
          detail={selectDetail(item, terms)}
          terms={terms}
          isSelected={selection.selectedIds?.includes(item.id)}
          onPress={() => (selection.selectedIds ? selection.toggleId : onOpenContainer)(item.id)}
          onLongPress={() => selection.toggleId(item.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.sm },
});
