import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import type { LabelBatch } from '@/domain/labels/labelBatch';
import {
  COLUMN_COUNT,
  getGridPosition,
  getLabelIndex,
  ROW_COUNT,
  type SheetLayout,
} from '@/domain/labels/labelGeometry';

import { formatSkippedLabels } from './formatLabelText';
import { SheetDrawing } from './SheetDrawing';
import { Stepper } from './Stepper';

interface StartPositionSheetProps {
  batch: LabelBatch;
  layout: SheetLayout;
  onChangeSkippedCount: (skippedCount: number) => void;
  onClose: () => void;
}

export function StartPositionSheet({
  batch,
  layout,
  onChangeSkippedCount,
  onClose,
}: StartPositionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { rowIndex, columnIndex } = getGridPosition(batch.skippedCount);

  return (
    <Sheet
      title={t('labels.start.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} isLarge onPress={onClose} />}
    >
      <View style={styles.row}>
        <SheetDrawing batch={batch} layout={layout} style={styles.drawing} />
        <View style={styles.controls}>
          <Stepper
            label={t('labels.start.row')}
            value={rowIndex + 1}
            min={1}
            max={ROW_COUNT}
            onChange={(row) =>
              onChangeSkippedCount(getLabelIndex({ rowIndex: row - 1, columnIndex }))
            }
          />
          <Stepper
            label={t('labels.start.column')}
            value={columnIndex + 1}
            min={1}
            max={COLUMN_COUNT}
            onChange={(column) =>
              onChangeSkippedCount(getLabelIndex({ rowIndex, columnIndex: column - 1 }))
            }
          />
          <AppText variant="caption" tone="muted">
            {formatSkippedLabels(batch.skippedCount, t)}
          </AppText>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  drawing: { width: '50%', maxWidth: 220 },
  controls: { flex: 1, gap: SPACING.row },
});
