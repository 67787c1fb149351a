import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { showDialog } from '@/stores/dialogStore';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { IconButton } from '../ui/IconButton';
import { InventoryRow } from './InventoryRow';
import type { Inventory, ListedLine } from './inventoryTypes';
import { LineSheet } from './LineSheet';

interface InventoryListProps<Line extends ListedLine> extends PropsWithChildren {
  inventory: Inventory<Line>;
  isReadOnly?: boolean;
  footer?: ReactNode;
}

/** A screen's scrolling content: `children`, then the virtualised lines, then `footer`. */
export function InventoryList<Line extends ListedLine>({
  inventory,
  isReadOnly = false,
  footer,
  children,
}: InventoryListProps<Line>): ReactNode {
  const { t } = useTranslation();
  const { lines } = inventory;
  const [sheet, setSheet] = useState<{ line: Line | null } | null>(null);
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const canReorder = lines.length > 1 && !isReadOnly;
  const isReordering = isReorderRequested && canReorder;
  const moveLine = useAction(inventory.moveLine);

  async function selectLine(line: Line): Promise<void> {
    if (!isReordering) return setSheet({ line });
    const targetIndex = await showDialog({
      title: line.text,
      actions: [
        { label: t('capture.inventory.moveToTop'), value: 0 },
        { label: t('capture.inventory.moveToBottom'), value: lines.length - 1 },
      ],
    });
    if (targetIndex !== null) await moveLine.run(line, targetIndex);
  }

  const header = (
    <View style={styles.header}>
      {children}
      <View style={styles.titleRow}>
        <AppText variant="section" role="heading">
          {t('common.fields.inventory')}
        </AppText>
        <AppText variant="secondary" tone="muted" numberOfLines={1} style={styles.count}>
          {lines.length > 0 && t('capture.inventory.lineCount', { count: lines.length })}
        </AppText>
        {isReordering && (
          <Button
            variant="text"
            label={t('common.done')}
            onPress={() => setIsReorderRequested(false)}
          />
        )}
        {canReorder && !isReordering && (
          <IconButton
            icon="swap-vertical"
            label={t('capture.inventory.reorder')}
            onPress={() => setIsReorderRequested(true)}
          />
        )}
        {!isReadOnly && !isReordering && (
          <IconButton
            icon="add"
            label={t('capture.inventory.add')}
            onPress={() => setSheet({ line: null })}
          />
        )}
      </View>
    </View>
  );

  return (
    <>
      <CardList
        data={lines}
        keyExtractor={(line) => line.id}
        ItemSeparatorComponent={null}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <AppText variant="secondary" tone="muted">
            {t('capture.inventory.empty')}
          </AppText>
        }
        ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
        renderItem={({ item: line, index }) => (
          <InventoryRow
            text={line.text}
            index={index}
            lineCount={lines.length}
            isManual={inventory.isManual(line)}
            isHighlighted={inventory.isHighlighted(line)}
            onPress={isReadOnly ? undefined : () => void selectLine(line)}
            onMove={isReordering ? (target) => void moveLine.run(line, target) : undefined}
          />
        )}
      />
      {sheet && (
        <LineSheet inventory={inventory} line={sheet.line} onClose={() => setSheet(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  titleRow: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1, marginLeft: SPACING.sm },
  footer: { gap: SPACING.row, paddingTop: SPACING.lg },
});
