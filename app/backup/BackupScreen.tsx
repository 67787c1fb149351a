import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupOverview } from '@/components/backup/BackupOverview';
import { RefusedFileView } from '@/components/backup/RefusedFileView';
import { RestorePreviewView } from '@/components/backup/RestorePreviewView';
import { RestoreResultView } from '@/components/backup/RestoreResultView';
import { ProgressPanel } from '@/components/ui/ProgressPanel';
import { Screen } from '@/components/ui/Screen';
import { useBackupCreation } from '@/hooks/backup/useBackupCreation';
import { useRestore } from '@/hooks/backup/useRestore';

import type { ScreenProps } from '../navigation/routes';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const creation = useBackupCreation();
  const restore = useRestore();
  const { step } = restore;
  // The back swipe and Android's back key return from a restore to the overview.
  usePreventRemove(step !== null, restore.reset);

  if (creation.progress !== null) {
    return (
      <Screen title={t('backup.title')} onBack={creation.cancel}>
        <ProgressPanel
          icon="shield-outline"
          title={t('backup.creating')}
          fraction={creation.progress}
          onCancel={creation.cancel}
        />
      </Screen>
    );
  }

  if (restore.progress !== null) {
    const isWriting = restore.confirm.isRunning;
    return (
      <Screen title={t('backup.restore.title')} onBack={restore.cancel}>
        <ProgressPanel
          icon={isWriting ? 'download-outline' : 'document-outline'}
          title={t(isWriting ? 'backup.restore.restoring' : 'backup.restore.checking')}
          message={isWriting ? t('backup.restore.restoringDetail') : undefined}
          fraction={restore.progress}
          onCancel={restore.cancel}
        />
      </Screen>
    );
  }

  switch (step?.name) {
    case 'refused':
      return (
        <RefusedFileView
          problem={step.problem}
          onChooseFile={restore.chooseFile.run}
          onBack={restore.reset}
        />
      );
    case 'preview':
      return (
        <RestorePreviewView
          fileName={step.fileName}
          preview={step.preview}
          revivesDeleted={restore.revivesDeleted}
          onChangeRevivesDeleted={restore.setRevivesDeleted}
          onConfirm={() => restore.confirm.run(step.fileBytes)}
          onBack={restore.reset}
        />
      );
    case 'result':
      return <RestoreResultView result={step.result} onDone={restore.reset} />;
    default:
      return (
        <BackupOverview
          onCreateBackup={creation.createBackup.run}
          onChooseFile={restore.chooseFile.run}
          onBack={navigation.goBack}
        />
      );
  }
}
