import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

interface ChipRowProps extends PropsWithChildren {
  /** Wraps the chips instead of scrolling them. */
  isWrapping?: boolean;
}

/** A scrolling row extends over its parent's 16-point side padding. */
export function ChipRow({ children, isWrapping = false }: ChipRowProps): ReactNode {
  if (isWrapping) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
