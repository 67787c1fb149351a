import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';
import type { DeletedContainer } from '@/services/deleted/deletedQueries';

import { ContainerRow } from '../containers/ContainerRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface DeletedRowProps {
  container: DeletedContainer;
  onRestore: () => void;
}

export function DeletedRow({ container, onRestore }: DeletedRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useTimestampFormat();
  const { labelNo, observedAt, remainingPhotoDays } = container;

  return (
    <ContainerRow container={container} icon="trash-outline" tone="neutral">
      <View style={styles.footer}>
        <View style={styles.dates}>
          <AppText variant="caption" tone="muted">
            {t('storeroom.deleted.deletedOn', { date: formatDate(observedAt) })}
          </AppText>
          {remainingPhotoDays > 0 && (
            <AppText variant="caption" tone="warning">
              {t('storeroom.deleted.daysLeft', { count: remainingPhotoDays })}
            </AppText>
          )}
        </View>
        <Button
          variant="outline"
          label={t('storeroom.deleted.restore')}
          accessibilityLabel={t('storeroom.deleted.restoreNumber', { labelNo })}
          onPress={onRestore}
        />
      </View>
    </ContainerRow>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  dates: { flex: 1 },
});
