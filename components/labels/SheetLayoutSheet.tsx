import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import {
  MAX_OFFSET,
  OFFSET_STEP,
  PAPER_TYPES,
  type SheetLayout,
} from '@/domain/labels/labelGeometry';
import { useAlignmentSheetPrinting } from '@/hooks/labels/useAlignmentSheetPrinting';

import { formatOffsetX, formatOffsetY } from './formatLabelText';
import { Stepper } from './Stepper';

interface SheetLayoutSheetProps {
  layout: SheetLayout;
  onChange: (layout: SheetLayout) => void;
  onClose: () => void;
}

const OFFSET_LIMITS = { min: -MAX_OFFSET, max: MAX_OFFSET, step: OFFSET_STEP };

export function SheetLayoutSheet({ layout, onChange, onClose }: SheetLayoutSheetProps): ReactNode {
  const { t } = useTranslation();
  const printAlignmentSheet = useAlignmentSheetPrinting(layout);

  return (
    <Sheet
      title={t('labels.layout.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} isLarge onPress={onClose} />}
    >
      <View>
        <ChipRow isWrapping>
          {PAPER_TYPES.map((paperType) => (
            <Chip
              key={paperType}
              label={t(`labels.layout.papers.${paperType}`)}
              isActive={paperType === layout.paperType}
              onPress={() => onChange({ ...layout, paperType })}
            />
          ))}
        </ChipRow>
        <AppText variant="caption" tone="muted">
          {t(`labels.layout.products.${layout.paperType}`)}
        </AppText>
      </View>
      <Stepper
        {...OFFSET_LIMITS}
        label={t('labels.layout.offsetX')}
        value={layout.offsetX}
        valueText={formatOffsetX(layout.offsetX, t)}
        decreaseButton={{ icon: 'arrow-back', label: t('labels.layout.moveLeft') }}
        increaseButton={{ icon: 'arrow-forward', label: t('labels.layout.moveRight') }}
        onChange={(offsetX) => onChange({ ...layout, offsetX })}
      />
      <Stepper
        {...OFFSET_LIMITS}
        label={t('labels.layout.offsetY')}
        value={layout.offsetY}
        valueText={formatOffsetY(layout.offsetY, t)}
        decreaseButton={{ icon: 'arrow-up', label: t('labels.layout.moveUp') }}
        increaseButton={{ icon: 'arrow-down', label: t('labels.layout.moveDown') }}
        onChange={(offsetY) => onChange({ ...layout, offsetY })}
      />
      <View style={styles.testSheet}>
        <Button
          variant="outline"
          icon="grid-outline"
          label={t('labels.layout.printTestSheet')}
          isLoading={printAlignmentSheet.isRunning}
          onPress={printAlignmentSheet.run}
        />
        <AppText variant="caption" tone="muted">
          {t('labels.layout.testSheetHint')}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  testSheet: { gap: SPACING.xs, marginTop: SPACING.xs },
});
