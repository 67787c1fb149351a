import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import type { SyncProgress } from '@/domain/sync/syncStatus';

interface SyncProgressViewProps {
  progress: SyncProgress;
  pendingCount: number;
}

export function SyncProgressView({ progress, pendingCount }: SyncProgressViewProps): ReactNode {
  const { t } = useTranslation();
  const { direction, completedCount } = progress;
  const totalCount = completedCount + pendingCount;
  const label = t(`sync.progress.${direction}`, { completedCount, totalCount });

  return (
    <View style={styles.progress}>
      {direction === 'push' && <ProgressBar fraction={completedCount / totalCount} label={label} />}
      <AppText variant="label">{label}</AppText>
      <AppText variant="caption" tone="muted">
        {t('sync.progress.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
});
