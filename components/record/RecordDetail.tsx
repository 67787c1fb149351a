import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRuntime } from '@/contexts/RuntimeContext';
import { usePhotoSuggestions } from '@/hooks/photos/usePhotos';
import type { ContainerWithLines } from '@/hooks/record/useContainer';
import { useRecordActions } from '@/hooks/record/useRecordActions';
import { useRecordConfirmation } from '@/hooks/record/useRecordConfirmation';
import { useRecordInventory } from '@/hooks/record/useRecordInventory';
import { useAction } from '@/hooks/useAction';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';

import { InventoryList } from '../capture/InventoryList';
import { REASON_ICONS } from '../containers/reasonIcons';
import { PhotoSection } from '../photos/PhotoSection';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { RecordFooter } from './RecordFooter';
import { RecordSheet, type RecordSheetName } from './RecordSheet';
import { RecordTiles } from './RecordTiles';

interface RecordDetailProps {
  record: ContainerWithLines;
  onBack: () => void;
  onReprint: (labelNo: string) => void;
}

/** A deleted record is read-only, but a sheet that is open stays open and can still save. */
export function RecordDetail({ record, onBack, onReprint }: RecordDetailProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;
  const { formatDate } = useTimestampFormat();
  const { container } = record;
  const { labelNo, deleted, undecidedReason } = container;
  const [openedAt] = useState(() => clock.now().toISOString());
  const [sheetName, setSheetName] = useState<RecordSheetName | null>(null);
  const suggestions = usePhotoSuggestions(container.id);
  const inventory = useRecordInventory(record, openedAt);
  const actions = useRecordActions(container, onBack);
  const confirmation = useRecordConfirmation(record, suggestions, () => setSheetName('confirm'));
  const saveCandidate = useAction(actions.saveChanges);

  return (
    <Screen
      title={labelNo}
      titleVariant="largeNumber"
      onBack={onBack}
      headerActions={
        !deleted && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('record.moreActions')}
            onPress={() => setSheetName('menu')}
          />
        )
      }
      footer={
        <RecordFooter
          container={container}
          actions={actions}
          onConfirm={confirmation.request.run}
        />
      }
    >
      <InventoryList
        inventory={inventory}
        isReadOnly={deleted}
        footer={
          <AppText variant="caption" tone="muted" style={styles.timestamps}>
            {t('record.timestamps', {
              createdAt: formatDate(container.createdAt),
              updatedAt: formatDate(container.updatedAt),
            })}
          </AppText>
        }
      >
        {deleted && (
          <Notice tone="error" icon="trash-outline" message={t('record.deletedNotice')} />
        )}
        {undecidedReason && !deleted && (
          <Notice
            tone="warning"
            icon={REASON_ICONS[undecidedReason]}
            message={t('record.undecidedNotice', {
              reason: t(`common.reasons.${undecidedReason}`),
            })}
          />
        )}
        <PhotoSection
          containerId={container.id}
          canAddPhotos={!deleted}
          noticeStartTime={openedAt}
          emptyTitle={t('record.addPhotos')}
          emptyMessage={t('record.noPhotos')}
        />
        <RecordTiles
          container={container}
          candidates={suggestions.lastTakenAt >= openedAt ? suggestions.candidates : undefined}
          openedAt={openedAt}
          onEdit={setSheetName}
          onSelectCandidate={(field, value) => saveCandidate.run({ [field]: value })}
        />
      </InventoryList>
      {sheetName && (
        <RecordSheet
          name={sheetName}
          container={container}
          candidates={suggestions.candidates}
          actions={actions}
          confirmation={confirmation}
          onChangeSheet={setSheetName}
          onReprint={() => onReprint(labelNo)}
        />
      )}
      {actions.restoreSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  timestamps: { textAlign: 'center' },
});
