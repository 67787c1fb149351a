import { isInLabelRange, type LabelRange, listLabelNos } from '@/domain/labels/labelRange';

import type { SqlExecutor } from '../database/sqlTypes';
import { findOverlappingPrintedRanges, findSavedLabelNos } from './printedLabelQueries';

export interface UsedLabelNoCounts {
  /** Numbers of live or deleted records. */
  savedCount: number;
  /** Numbers that have been printed and that no record has. */
  printedCount: number;
}

export async function countUsedLabelNos(
  executor: SqlExecutor,
  range: LabelRange,
): Promise<UsedLabelNoCounts> {
  const savedLabelNos = await findSavedLabelNos(executor, range);
  const printedRanges = await findOverlappingPrintedRanges(executor, range);
  const printedLabelNos = listLabelNos(range).filter(
    (labelNo) =>
      !savedLabelNos.has(labelNo) &&
      printedRanges.some((printedRange) => isInLabelRange(labelNo, printedRange)),
  );
  return { savedCount: savedLabelNos.size, printedCount: printedLabelNos.length };
}
