import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { REMINDER_AGE_DAYS } from '@/domain/backup/isBackupOverdue';
import { useIsBackupOverdue } from '@/hooks/backup/useIsBackupOverdue';

/** Renders nothing unless a backup is overdue. */
export function BackupReminder({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  if (!useIsBackupOverdue()) return null;
  return (
    <Notice
      icon="shield-outline"
      message={t('backup.reminder', { dayCount: REMINDER_AGE_DAYS })}
      action={{ label: t('backup.reminderAction'), onPress }}
    />
  );
}
