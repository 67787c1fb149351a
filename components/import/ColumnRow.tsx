import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { LedgerColumn } from '@/domain/import/ledgerTypes';
import { createExcerpt, formatColumnTarget } from '@/locales/formatImportMessages';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';

interface ColumnRowProps {
  title: string;
  column: LedgerColumn;
  onPress: () => void;
}

/** A column of the file with a sample value, and the field that it goes to. */
export function ColumnRow({
  title,
  column: { sample, target },
  onPress,
}: ColumnRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.source}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {sample ? createExcerpt(sample) : t('importing.columns.empty')}
        </AppText>
      </View>
      <View style={styles.target}>
        <Badge
          label={formatColumnTarget(target, t)}
          tone={target === 'ignored' ? 'neutral' : 'primary'}
        />
      </View>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.sm,
  },
  pressed: { backgroundColor: colors.pressed },
  source: { flex: 1 },
  target: { maxWidth: '50%' },
}));
