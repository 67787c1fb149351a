import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { isFarAhead, type LabelRange } from '@/domain/labels/labelRange';
import { countUsedLabelNos } from '@/services/labels/countUsedLabelNos';
import { getNextLabelNo } from '@/services/labels/nextLabelNo';
import { requestConfirmation } from '@/stores/dialogStore';

/**
 * Returns a function that resolves to true when a range may be printed. It asks first when the
 * range repeats numbers, or starts far past `nextLabelNo`, which printing moves for good.
 */
export function useRangeConfirmation(): (range: LabelRange) => Promise<boolean> {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const confirmLabel = t('labels.warning.confirm');

  return async (range) => {
    const { savedCount, printedCount } = await countUsedLabelNos(register.database, range);
    if (savedCount + printedCount > 0) {
      const lines = [
        savedCount > 0 && t('labels.warning.saved', { count: savedCount }),
        printedCount > 0 && t('labels.warning.printed', { count: printedCount }),
        t('labels.warning.consequence'),
      ];
      const message = lines.filter(Boolean).join('\n');
      return requestConfirmation({ title: t('labels.warning.usedTitle'), message, confirmLabel });
    }

    const nextLabelNo = await getNextLabelNo(register);
    if (nextLabelNo === null || !isFarAhead(range.firstLabelNo, nextLabelNo)) return true;
    return requestConfirmation({
      title: t('labels.warning.farAheadTitle', { labelNo: range.firstLabelNo }),
      message: t('labels.warning.farAhead', { nextLabelNo }),
      confirmLabel,
    });
  };
}
