import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';

interface InventoryRowProps {
  text: string;
  index: number;
  lineCount: number;
  isManual: boolean;
  isHighlighted: boolean;
  onPress?: () => void;
  /** Shows the arrows that move the line. */
  onMove?: (targetIndex: number) => void;
}

export function InventoryRow(props: InventoryRowProps): ReactNode {
  const { text, index, lineCount, isManual, isHighlighted, onPress, onMove } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFirst, isLast] = [index === 0, index === lineCount - 1];

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        isHighlighted && styles.highlighted,
      ]}
    >
      <Pressable
        role="button"
        disabled={!onPress}
        onPress={() => onPress?.()}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <AppText variant="caption" tone={isHighlighted ? 'primary' : 'muted'} style={styles.index}>
          {index + 1}
        </AppText>
        <AppText style={styles.text}>{text}</AppText>
        {isManual && !onMove && <Badge label={t('common.manual')} />}
      </Pressable>
      {onMove && (
        <>
          <IconButton
            icon="arrow-up"
            label={t('capture.inventory.moveUp', { text })}
            isDisabled={isFirst}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('capture.inventory.moveDown', { text })}
            isDisabled={isLast}
            onPress={() => onMove(index + 1)}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  highlighted: { backgroundColor: colors.primary.tint },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.row,
  },
  pressed: { backgroundColor: colors.pressed },
  index: { minWidth: 20, textAlign: 'center' },
  text: { flex: 1 },
}));
