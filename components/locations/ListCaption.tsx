import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';

export function ListCaption({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="label" tone="muted" style={styles.caption}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { paddingBottom: SPACING.sm },
});
