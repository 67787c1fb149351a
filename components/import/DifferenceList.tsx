import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { UNDECIDED_REASONS } from '@/domain/containers/container';
import type { Difference } from '@/domain/import/compareEntry';

import { AppText } from '../ui/AppText';

/** What the file says beside what the register says, field by field. */
export function DifferenceList({ differences }: { differences: readonly Difference[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function formatValue(field: Difference['field'], text: string): string {
    if (field !== 'status') return text || '—';
    const reason = UNDECIDED_REASONS.find((candidate) => candidate === text);
    return reason ? t(`common.reasons.${reason}`) : t('common.statuses.confirmed');
  }

  const renderRow = (cells: readonly string[], tone: 'muted' | 'default'): ReactNode => (
    <View key={cells[0]} style={styles.row}>
      {cells.map((text, index) => (
        <AppText
          key={index}
          variant="caption"
          tone={index === 0 ? 'muted' : tone}
          numberOfLines={4}
          style={index === 0 ? styles.fieldName : styles.value}
        >
          {text}
        </AppText>
      ))}
    </View>
  );

  return (
    <View style={styles.table}>
      {renderRow(['', t('importing.preview.inFile'), t('importing.preview.inRegister')], 'muted')}
      {differences.map(({ field, fileText, recordText }) =>
        renderRow(
          [
            t(`common.fields.${field}`),
            formatValue(field, fileText),
            formatValue(field, recordText),
          ],
          'default',
        ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  fieldName: { flex: 3 },
  value: { flex: 5 },
}));
