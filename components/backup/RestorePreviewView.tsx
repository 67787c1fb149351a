import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';
import type { RestorePreview } from '@/services/backup/restoreBackup';

import { RestoreTiles } from './RestoreTiles';

interface RestorePreviewViewProps {
  fileName: string;
  preview: RestorePreview;
  revivesDeleted: boolean;
  onChangeRevivesDeleted: (revivesDeleted: boolean) => void;
  onConfirm: () => void;
  onBack: () => void;
}

export function RestorePreviewView(props: RestorePreviewViewProps): ReactNode {
  const { fileName, preview, revivesDeleted, onChangeRevivesDeleted, onConfirm, onBack } = props;
  const { t } = useTranslation();
  const { formatDateTime } = useTimestampFormat();
  const { hasChanges, removedCount, addedStocktakeCount, deletedSinceIds } = preview;
  const hasDeletedSince = deletedSinceIds.length > 0;

  const footer =
    hasChanges || revivesDeleted ? (
      <Button label={t('backup.restore.confirm')} isLarge onPress={onConfirm} />
    ) : (
      <Button label={t('common.done')} variant="outline" isLarge onPress={onBack} />
    );
  return (
    <Screen title={t('backup.restore.title')} onBack={onBack} footer={footer}>
      <ScreenScroll>
        <MenuGroup>
          <MenuRow
            icon="document-outline"
            title={t('backup.restore.madeAt', {
              dateTime: formatDateTime(preview.backupCreatedAt),
            })}
            subtitle={fileName}
          />
          {addedStocktakeCount > 0 && (
            <MenuRow
              icon="clipboard-outline"
              title={t('backup.restore.stocktakes', { count: addedStocktakeCount })}
            />
          )}
        </MenuGroup>
        <RestoreTiles summary={preview} />
        {removedCount > 0 && (
          <Notice tone="warning" message={t('backup.restore.removed', { count: removedCount })} />
        )}
        {hasDeletedSince && (
          <Section title={t('backup.restore.deletedSince', { count: deletedSinceIds.length })}>
            <MenuGroup>
              <MenuRow
                title={t('backup.restore.keepDeleted')}
                isChecked={!revivesDeleted}
                onPress={() => onChangeRevivesDeleted(false)}
              />
              <MenuRow
                title={t('backup.restore.revive')}
                isChecked={revivesDeleted}
                onPress={() => onChangeRevivesDeleted(true)}
              />
            </MenuGroup>
          </Section>
        )}
        {hasChanges && (
          <AppText variant="secondary" tone="muted">
            {t('backup.restore.mergeNote')}
          </AppText>
        )}
        {!hasChanges && !hasDeletedSince && (
          <Notice tone="success" message={t('backup.restore.nothingNew')} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
