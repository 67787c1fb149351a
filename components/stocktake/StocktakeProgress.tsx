import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BAR_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import type { ItemCounts } from '@/domain/stocktake/stocktake';

import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { formatProgress } from './stocktakeText';

export function StocktakeProgress({ counts }: { counts: ItemCounts }): ReactNode {
  const { t } = useTranslation();
  const { found, missing } = counts;
  const label = formatProgress(counts, t);
  return (
    <View style={styles.progress}>
      <View style={styles.bar}>
        <ProgressBar
          tone="success"
          fraction={missing === 0 ? 1 : found / (found + missing)}
          label={label}
        />
      </View>
      <AppText variant="label" aria-hidden maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
});
