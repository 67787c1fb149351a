import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import { type StocktakeItem, UNRESOLVED_STATUSES } from '@/domain/stocktake/stocktake';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ItemRow } from './ItemRow';

interface LiveItemRowProps {
  item: StocktakeItem;
  onToggle: (item: StocktakeItem) => void;
  onAnswer: (item: StocktakeItem) => void;
}

/** An item of a stocktake in progress: a checkbox, or a scan with the correction that it offers. */
export function LiveItemRow({ item, onToggle, onAnswer }: LiveItemRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const unresolvedStatus = UNRESOLVED_STATUSES.find((status) => status === item.status);

  if (item.status === 'found') {
    return <ItemRow item={item} isSelected onPress={() => onToggle(item)} />;
  }
  if (!unresolvedStatus) {
    return (
      <ItemRow
        item={item}
        icon="cube-outline"
        tone="neutral"
        isSelected={false}
        onPress={() => onToggle(item)}
      />
    );
  }

  const answerLabel = t(`stocktake.answers.${unresolvedStatus}`);
  return (
    <ItemRow
      item={item}
      trailing={
        <IconButton
          icon="close"
          color={colors.secondaryText}
          label={t('stocktake.removeScan', { labelNo: item.labelNo })}
          onPress={() => onToggle(item)}
          style={styles.removeButton}
        />
      }
    >
      <Button
        variant="outline"
        label={answerLabel}
        accessibilityLabel={`${answerLabel}, ${item.labelNo}`}
        onPress={() => onAnswer(item)}
        style={styles.answerButton}
      />
    </ItemRow>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-start', margin: -SPACING.row },
  answerButton: { marginTop: SPACING.xs },
});
