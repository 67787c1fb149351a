import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { countSheets, type LabelBatch } from '@/domain/labels/labelBatch';
import type { SheetLayout } from '@/domain/labels/labelGeometry';

import { LabelDrawing } from './LabelDrawing';
import { SheetDrawing } from './SheetDrawing';

interface BatchPreviewProps {
  batch: LabelBatch;
  layout: SheetLayout;
}

/** The first sheet, beside its first label and the totals. */
export function BatchPreview({ batch, layout }: BatchPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [firstLabelNo] = batch.labelNos;

  return (
    <View style={styles.panel}>
      <SheetDrawing batch={batch} layout={layout} style={styles.sheet} />
      {firstLabelNo === undefined ? (
        <AppText variant="secondary" tone="muted" style={styles.emptyHint}>
          {t('labels.previewHint')}
        </AppText>
      ) : (
        <View style={styles.summary}>
          <LabelDrawing labelNo={firstLabelNo} />
          <View accessible>
            <AppText variant="section">
              {t('labels.labelCount', { count: batch.labelNos.length })}
            </AppText>
            <AppText variant="secondary" tone="muted">
              {t('labels.sheetCount', { count: countSheets(batch) })}
            </AppText>
          </View>
          <AppText variant="caption" style={styles.note}>
            {t('labels.scaleNote')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  sheet: { width: '44%', maxWidth: 200, alignSelf: 'flex-start' },
  summary: { flex: 1, maxWidth: 240, gap: SPACING.sm },
  emptyHint: { flex: 1, alignSelf: 'center' },
  note: { marginTop: 'auto' },
}));
