import { formatLabelNo, getLabelSerial, MAX_LABEL_SERIAL } from './labelNo';
import type { PrintedLabelRange } from './printedLabelRange';

const MAX_SERIAL_GAP = 2000;

/** Both ends are inclusive. */
export type LabelRange = Pick<PrintedLabelRange, 'firstLabelNo' | 'lastLabelNo'>;

/** Returns `null` when `labelCount` numbers from `firstLabelNo` would pass D-999999. */
export function createLabelRange(firstLabelNo: string, labelCount: number): LabelRange | null {
  const lastSerial = getLabelSerial(firstLabelNo) + labelCount - 1;
  if (lastSerial > MAX_LABEL_SERIAL) return null;
  return { firstLabelNo, lastLabelNo: formatLabelNo(lastSerial) };
}

export function listLabelNos({ firstLabelNo, lastLabelNo }: LabelRange): string[] {
  const firstSerial = getLabelSerial(firstLabelNo);
  const labelCount = getLabelSerial(lastLabelNo) - firstSerial + 1;
  return Array.from({ length: labelCount }, (_, index) => formatLabelNo(firstSerial + index));
}

export function isInLabelRange(labelNo: string, range: LabelRange): boolean {
  return range.firstLabelNo <= labelNo && labelNo <= range.lastLabelNo;
}

/** A number this far past `nextLabelNo` is probably mistyped, so the screens ask first. */
export function isFarAhead(labelNo: string, nextLabelNo: string): boolean {
  return getLabelSerial(labelNo) - getLabelSerial(nextLabelNo) > MAX_SERIAL_GAP;
}
