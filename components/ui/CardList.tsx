import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A virtualised list of cards, with the screen's padding. */
export function CardList<Item>(listProps: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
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
