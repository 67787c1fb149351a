import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { Container } from '@/domain/containers/container';
import type { RecordActions } from '@/hooks/record/useRecordActions';

import { Button } from '../ui/Button';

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
    <View style={styles.row}>
      <Button
        variant="outline"
        icon={isUndecided ? undefined : 'eye-outline'}
        label={t('record.markSeen')}
        onPress={markSeen.run}
        style={styles.button}
      />
      {isUndecided && (
        <Button label={t('record.confirm')} onPress={onConfirm} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.row },
});
