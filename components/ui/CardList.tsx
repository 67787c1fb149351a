import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { FormScrollView } from './FormScrollView';

interface CardListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

function renderScrollView(scrollProps: ScrollViewProps): ReactNode {
  return <FormScrollView {...scrollProps} />;
}

/** A virtualised list of cards, with the screen's padding. */
export function CardList<Item>(listProps: CardListProps<Item>): ReactNode {
  return (
    <FlashList
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={styles.content}
      // A list's header can hold text fields.
      renderScrollComponent={renderScrollView}
      keyboardDismissMode="on-drag"
      // FlashList would otherwise keep a row that is added at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  separator: { height: SPACING.sm },
});
