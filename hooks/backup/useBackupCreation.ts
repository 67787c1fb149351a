import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { BACKUP_FILE_TYPE } from '@/domain/backup/backupFormat';
import { type BackupSnapshot, recordBackup } from '@/services/backup/backupState';
import { writeBackup } from '@/services/backup/writeBackup';
import { requestConfirmation } from '@/stores/dialogStore';

import { type Action, useAction } from '../useAction';
import { type FileSharing, useFileSharing } from '../useFileSharing';

export interface BackupCreation extends Pick<FileSharing, 'progress' | 'cancel'> {
  createBackup: Action<[]>;
}

export function useBackupCreation(): BackupCreation {
  const { t } = useTranslation();
  const { register, services } = useRuntime();
  const { shareFile, progress, cancel } = useFileSharing();

  /** Resolves to `null` after a cancellation or a failure. */
  async function shareBackup(): Promise<BackupSnapshot | null> {
    let snapshot: BackupSnapshot | null = null;
    const isShared = await shareFile({
      baseName: 'tanafuda-backup',
      ...BACKUP_FILE_TYPE,
      writeContent: async (append, reportProgress) => {
        const createdAt = services.clock.now().toISOString();
        snapshot = await writeBackup(register.database, { createdAt, append, reportProgress });
      },
    });
    return isShared ? snapshot : null;
  }

  const createBackup = useAction(async () => {
    const snapshot = await shareBackup();
    if (!snapshot) return;
    // The share sheet does not report a cancellation, and an unsaved file must not end the reminder.
    const isSaved = await requestConfirmation({
      title: t('backup.saved.title'),
      message: t('backup.saved.message'),
      confirmLabel: t('backup.saved.confirm'),
      cancelLabel: t('backup.saved.cancel'),
    });
    if (isSaved) await register.write((transaction) => recordBackup(transaction, snapshot));
  });

  return { createBackup, progress, cancel };
}
