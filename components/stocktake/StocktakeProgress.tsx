import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemCounts } from '@/domain/stocktake/stocktake';

import { ProgressBar } from '../ui/ProgressBar';
import { formatProgress } from './stocktakeText';

export function StocktakeProgress({ counts }: { counts: ItemCounts }): ReactNode {
  const { t } = useTranslation();
  const { found, missing } = counts;
  return (
    <ProgressBar
      tone="success"
      fraction={missing === 0 ? 1 : found / (found + missing)}
      label={formatProgress(counts, t)}
    />
  );
}
