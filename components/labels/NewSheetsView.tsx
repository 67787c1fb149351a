import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { BRAND_FONT_FAMILY } from '@/constants/typography';
import { MAX_SHEET_COUNT } from '@/domain/labels/labelBatch';
import type { SheetLayout } from '@/domain/labels/labelGeometry';
import { useLabelPrinting } from '@/hooks/labels/useLabelPrinting';
import { useNewSheetsForm } from '@/hooks/labels/useNewSheetsForm';

import { BatchPreview } from './BatchPreview';
import { PrintLabelsFrame } from './PrintLabelsFrame';
import { PrintOptions } from './PrintOptions';
import { Stepper } from './Stepper';

interface NewSheetsViewProps {
  nextLabelNo: string | null;
  layout: SheetLayout;
  onBack: () => void;
}

/** Prints whole sheets of consecutive numbers. */
export function NewSheetsView({ nextLabelNo, layout, onBack }: NewSheetsViewProps): ReactNode {
  const { t } = useTranslation();
  const form = useNewSheetsForm(nextLabelNo);
  const printing = useLabelPrinting(layout);
  const { batch, range } = form;

  return (
    <PrintLabelsFrame
      batch={batch}
      printing={printing}
      onPrint={() => range && printing.print.run(batch, range)}
      onBack={onBack}
    >
      <View style={styles.row}>
        <View style={styles.startNumber}>
          <TextField
            label={t('labels.startNumber')}
            value={form.startText}
            onChangeText={form.setStartText}
            error={form.error}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            style={styles.input}
          />
        </View>
        <View style={styles.sheets}>
          <Stepper
            label={t('labels.sheets')}
            value={form.sheetCount}
            min={1}
            max={MAX_SHEET_COUNT}
            onChange={form.setSheetCount}
          />
        </View>
      </View>
      <BatchPreview batch={batch} layout={layout} />
      <PrintOptions batch={batch} layout={layout} onChangeSkippedCount={form.setSkippedCount} />
    </PrintLabelsFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.row },
  startNumber: { flex: 1 },
  sheets: { width: 136 },
  input: { fontFamily: BRAND_FONT_FAMILY },
});
