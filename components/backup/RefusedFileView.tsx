import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { BackupFileProblem } from '@/domain/backup/backupFileError';
import { BACKUP_LIMITS, BYTES_PER_MEGABYTE } from '@/domain/backup/backupLimits';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface RefusedFileViewProps {
  problem: BackupFileProblem;
  onChooseFile: () => void;
  onBack: () => void;
}

export function RefusedFileView({
  problem,
  onChooseFile,
  onBack,
}: RefusedFileViewProps): ReactNode {
  const { t } = useTranslation();
  const maxMegabytes = BACKUP_LIMITS.fileSize / BYTES_PER_MEGABYTE;
  const title = t(`backup.problems.${problem}.title`);
  const advice = t(`backup.problems.${problem}.message`, { maxMegabytes });
  useAnnouncement(title);

  return (
    <Screen
      title={t('backup.restore.title')}
      onBack={onBack}
      footer={<Button label={t('backup.restore.chooseAnother')} isLarge onPress={onChooseFile} />}
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={title}
        message={`${advice}\n${t('backup.problems.unchanged')}`}
      />
    </Screen>
  );
}
