import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/layout';
import { useRuntime } from '@/contexts/RuntimeContext';
import { getServerHost } from '@/domain/sync/serverSettings';
import { isKeyFailure } from '@/domain/sync/syncFailure';
import { getSyncState, type SyncStatus } from '@/domain/sync/syncStatus';
import { useResumeSync } from '@/hooks/sync/useServerConnection';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';

import { SyncProgressView } from './SyncProgressView';
import { SYNC_STATE_STYLES } from './syncStateStyles';

interface SyncStatusCardProps {
  serverUrl: string;
  onEnterKey: () => void;
}

function StatusDetail({ status }: { status: SyncStatus }): ReactNode {
  const { t } = useTranslation();
  const state = getSyncState(status);
  if (state === 'offline') return <Notice message={t('sync.offlineHint')} />;
  if (status.progress) {
    return <SyncProgressView progress={status.progress} pendingCount={status.pendingCount} />;
  }
  if (!status.failure) return null;
  const tone = state === 'stopped' ? 'error' : 'warning';
  return <Notice tone={tone} message={t(`sync.failures.${status.failure}`)} />;
}

function StatusFigure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

function StatusAction({ serverUrl, onEnterKey }: SyncStatusCardProps): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useRuntime();
  const { failure, isSyncing } = useSyncStatus();
  const resumeSync = useResumeSync(serverUrl, onEnterKey);

  if (isKeyFailure(failure)) {
    return (
      <>
        <Button icon="key-outline" label={t('sync.enterKey')} onPress={onEnterKey} />
        {failure === 'keyRefused' && (
          <Button
            variant="text"
            label={t('common.retry')}
            isLoading={resumeSync.isRunning}
            onPress={resumeSync.run}
          />
        )}
      </>
    );
  }
  if (failure === 'databaseChanged') {
    return (
      <Button label={t('sync.resume')} isLoading={resumeSync.isRunning} onPress={resumeSync.run} />
    );
  }
  return (
    <Button
      variant="outline"
      icon="sync"
      label={t('sync.syncNow')}
      isLoading={isSyncing}
      onPress={() => void syncEngine.syncNow()}
    />
  );
}

export function SyncStatusCard(props: SyncStatusCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useTimestampFormat();
  const status = useSyncStatus();
  const state = getSyncState(status);

  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite" style={styles.header}>
        <IconTile {...SYNC_STATE_STYLES[state]} size={36} isRound />
        <View style={styles.headerText}>
          <AppText variant="rowTitle">{t(`sync.states.${state}`)}</AppText>
          <AppText variant="caption" tone="muted">
            {getServerHost(props.serverUrl)}
          </AppText>
        </View>
      </View>
      <StatusDetail status={status} />
      <View style={styles.figures}>
        <StatusFigure
          label={t('sync.pendingCount')}
          value={t('sync.changeCount', { count: status.pendingCount })}
        />
        <StatusFigure
          label={t('sync.lastSync')}
          value={status.lastSyncAt ? formatDateTime(status.lastSyncAt) : t('sync.neverSynced')}
        />
      </View>
      <StatusAction {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.row, padding: SPACING.row },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.row },
  headerText: { flex: 1 },
  figures: { flexDirection: 'row', gap: SPACING.sm },
  figure: { flex: 1 },
});
