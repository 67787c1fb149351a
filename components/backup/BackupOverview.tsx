import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useBackupState } from '@/hooks/backup/useBackupState';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';
import type { BackupState } from '@/services/backup/backupState';

import { BackupStatusCard, type BackupStatusCardProps } from './BackupStatusCard';

interface BackupOverviewProps {
  onCreateBackup: () => void;
  onChooseFile: () => void;
  onBack: () => void;
}

export function BackupOverview({
  onCreateBackup,
  onChooseFile,
  onBack,
}: BackupOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useTimestampFormat();
  const stateQuery = useBackupState();
  const state = stateQuery.data;

  function describeState({
    lastBackupAt,
    oldestPendingChangeAt,
    changeCount,
  }: BackupState): BackupStatusCardProps {
    if (changeCount === 0) {
      const detail = t('backup.status.emptyDetail');
      return { icon: 'shield-outline', tone: 'neutral', title: t('backup.status.empty'), detail };
    }
    if (lastBackupAt === null) {
      const detail = t('backup.status.neverDetail');
      return { icon: 'shield-outline', tone: 'warning', title: t('backup.status.never'), detail };
    }
    const title = t('backup.status.last', { dateTime: formatDateTime(lastBackupAt) });
    if (oldestPendingChangeAt === null) {
      return {
        icon: 'shield-checkmark',
        tone: 'success',
        title,
        detail: t('backup.status.upToDate'),
      };
    }
    const detail = t('backup.status.pending', { date: formatDate(oldestPendingChangeAt) });
    return { icon: 'shield-half', tone: 'primary', title, detail };
  }

  if (!state) {
    return (
      <Screen title={t('backup.title')} onBack={onBack}>
        <QueryFallback query={stateQuery} />
      </Screen>
    );
  }

  const isEmpty = state.changeCount === 0;
  const footer = (
    <>
      {!isEmpty && (
        <Button label={t('backup.create')} icon="share-outline" isLarge onPress={onCreateBackup} />
      )}
      <Button
        label={t('backup.restore.choose')}
        variant={isEmpty ? 'primary' : 'text'}
        isLarge={isEmpty}
        onPress={onChooseFile}
      />
    </>
  );
  return (
    <Screen title={t('backup.title')} onBack={onBack} footer={footer}>
      <ScreenScroll>
        <BackupStatusCard {...describeState(state)} />
        <MenuGroup>
          <MenuRow
            icon="checkmark"
            tone="success"
            title={t('backup.included')}
            subtitle={t('backup.includedDetail')}
          />
          <MenuRow
            icon="eye-off-outline"
            tone="neutral"
            title={t('backup.excluded')}
            subtitle={t('backup.excludedDetail')}
          />
        </MenuGroup>
      </ScreenScroll>
    </Screen>
  );
}
