import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { ProgressBar } from './ProgressBar';

interface ProgressPanelProps {
  icon: IconName;
  title: string;
  message?: string;
  /** From 0 to 1. Without it, a spinner is shown. */
  fraction?: number;
  /** Shows the cancel button. */
  onCancel?: () => void;
}

/** Replaces a screen's content during long work. */
export function ProgressPanel({ fraction, onCancel, ...content }: ProgressPanelProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  useAnnouncement(content.title);
  return (
    <EmptyState {...content}>
      {fraction === undefined ? (
        <ActivityIndicator aria-label={content.title} color={colors.primary.accent} />
      ) : (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} label={content.title} />
          <AppText variant="number" tone="muted">
            {Math.floor(Math.min(fraction, 1) * 100)}%
          </AppText>
        </View>
      )}
      {onCancel && <Button variant="text" label={t('common.cancel')} onPress={onCancel} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: SPACING.sm },
});
