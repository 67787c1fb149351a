import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContainerRow } from '@/components/containers/ContainerRow';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import type { ContainerSummary } from '@/domain/containers/container';
import { useRestoreContainer } from '@/hooks/deleted/useRestoreContainer';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';
import type { RestoreResult } from '@/services/backup/restoreBackup';

import { BackupStatusCard } from './BackupStatusCard';
import { RestoreTiles } from './RestoreTiles';

interface RestoreResultViewProps {
  result: RestoreResult;
  onDone: () => void;
}

export function RestoreResultView({ result, onDone }: RestoreResultViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useTimestampFormat();
  const { restoreContainer, restoreSheet } = useRestoreContainer();
  const [blockedContainers, setBlockedContainers] = useState(result.blockedContainers);
  const renumberedCount = result.blockedContainers.length - blockedContainers.length;
  useAnnouncement(t('backup.restore.finished'));

  const renumber = useAction(async (container: ContainerSummary) => {
    if (await restoreContainer(container)) {
      setBlockedContainers(blockedContainers.filter(({ id }) => id !== container.id));
    }
  });

  const header = (
    <View style={styles.header}>
      <BackupStatusCard
        icon="checkmark"
        tone="success"
        title={t('backup.restore.finished')}
        detail={t('backup.restore.madeAt', { dateTime: formatDateTime(result.backupCreatedAt) })}
      />
      <RestoreTiles summary={result} revivedCount={result.revivedCount + renumberedCount} />
      {blockedContainers.length > 0 && (
        <Notice
          tone="warning"
          message={t('backup.restore.blocked', { count: blockedContainers.length })}
        />
      )}
    </View>
  );
  return (
    <Screen
      title={t('backup.restore.title')}
      onBack={onDone}
      footer={<Button label={t('common.done')} isLarge onPress={onDone} />}
    >
      <CardList
        data={blockedContainers}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <ContainerRow
            container={item}
            icon="trash-outline"
            tone="neutral"
            onPress={() => renumber.run(item)}
          />
        )}
      />
      {restoreSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
});
