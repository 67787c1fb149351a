import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** Fills its parent. `children` are its buttons, the primary one first. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IconTile icon={icon} tone={tone} size={88} isRound />
      <AppText variant="section" role="heading" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="secondary" tone="muted" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  text: { textAlign: 'center', maxWidth: 340 },
  title: { marginTop: SPACING.sm },
  actions: { width: '100%', maxWidth: 280, gap: SPACING.sm, marginTop: SPACING.md },
});
