import { splitIntoChunks } from '@/domain/collections';

import { LABELS_PER_SHEET } from './labelGeometry';

export const MAX_SHEET_COUNT = 20;

/** The labels of one PDF. */
export interface LabelBatch {
  labelNos: readonly string[];
  /** How many labels at the start of the first sheet have been peeled off. */
  skippedCount: number;
}

/** The number at each label index of a sheet. A skipped label is `null`. */
export type SheetContent = readonly (string | null)[];

export function countLabels(sheetCount: number, skippedCount: number): number {
  return sheetCount * LABELS_PER_SHEET - skippedCount;
}

export function countSheets({ labelNos, skippedCount }: LabelBatch): number {
  return Math.ceil((skippedCount + labelNos.length) / LABELS_PER_SHEET);
}

/** As many of `labelNos`, from the first, as one PDF holds. */
export function createFirstBatch(labelNos: readonly string[], skippedCount: number): LabelBatch {
  return { labelNos: labelNos.slice(0, countLabels(MAX_SHEET_COUNT, skippedCount)), skippedCount };
}

export function splitIntoSheets({ labelNos, skippedCount }: LabelBatch): SheetContent[] {
  const skippedLabels = Array<null>(skippedCount).fill(null);
  return splitIntoChunks([...skippedLabels, ...labelNos], LABELS_PER_SHEET);
}
