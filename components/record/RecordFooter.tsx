import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Container } from '@/domain/containers/container';
import type { RecordActions } from '@/hooks/record/useRecordActions';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface RecordFooterProps {
  container: Container;
  actions: RecordActions;
  onConfirm: () => void;
}

export function RecordFooter({ container, actions, onConfirm }: RecordFooterProps): ReactNode {
  const { t } = useTranslation();
  const { markSeen, restoreRecord } = actions;
  const isUndecided = container.status === 'undecided';

  if (container.deleted) {
    return (
      <Button
        icon="arrow-undo"
        label={t('record.restore')}
        isLoading={restoreRecord.isRunning}
        onPress={restoreRecord.run}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="outline"
        icon={isUndecided ? undefined : 'eye-outline'}
        label={t('record.markSeen')}
        onPress={markSeen.run}
      />
      {isUndecided && <Button label={t('record.confirm')} onPress={onConfirm} />}
    </ButtonRow>
  );
}
