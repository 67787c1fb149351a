import type { LabelRange } from '@/domain/labels/labelRange';
import { printedLabelRangeSchema } from '@/domain/labels/printedLabelRange';

import type { RegisterTransaction } from '../register/registerTypes';

/** Committing it also moves `nextLabelNo` past the range. */
export function recordPrintedRange(
  transaction: RegisterTransaction,
  range: LabelRange,
): Promise<void> {
  const printedRange = printedLabelRangeSchema.parse({
    id: transaction.createId(),
    ...range,
    printedAt: transaction.timestamp,
  });
  return transaction.storeEntities({ printedLabelRange: [printedRange] });
}
