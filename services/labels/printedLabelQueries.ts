import { formatLabelNo, getLabelSerial } from '@/domain/labels/labelNo';
import type { LabelRange } from '@/domain/labels/labelRange';

import { queryCount } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';

/** Of the ranges that have an unused number, the one that starts lowest contains the lowest. */
const FIRST_UNFINISHED_RANGE_SQL = `
  SELECT firstLabelNo, lastLabelNo
  FROM (SELECT DISTINCT firstLabelNo, lastLabelNo FROM printed_label_ranges)
  WHERE substr(lastLabelNo, 3) - substr(firstLabelNo, 3) + 1 > (
    SELECT count(DISTINCT labelNo) FROM containers
    WHERE labelNo BETWEEN firstLabelNo AND lastLabelNo)
  ORDER BY firstLabelNo LIMIT 1`;

/** The numbers within `range` that a live or deleted record has. */
export async function findSavedLabelNos(
  executor: SqlExecutor,
  { firstLabelNo, lastLabelNo }: LabelRange,
): Promise<Set<string>> {
  const rows = await executor.query<{ labelNo: string }>(
    'SELECT labelNo FROM containers WHERE labelNo BETWEEN ? AND ?',
    [firstLabelNo, lastLabelNo],
  );
  return new Set(rows.map((row) => row.labelNo));
}

export function findOverlappingPrintedRanges(
  executor: SqlExecutor,
  { firstLabelNo, lastLabelNo }: LabelRange,
): Promise<LabelRange[]> {
  return executor.query<LabelRange>(
    `SELECT firstLabelNo, lastLabelNo FROM printed_label_ranges
     WHERE lastLabelNo >= ? AND firstLabelNo <= ?`,
    [firstLabelNo, lastLabelNo],
  );
}

/** The lowest printed number that no live or deleted record has. */
export async function findFirstUnusedPrintedLabelNo(executor: SqlExecutor): Promise<string | null> {
  const [range] = await executor.query<LabelRange>(FIRST_UNFINISHED_RANGE_SQL);
  if (!range) return null;

  const savedLabelNos = await findSavedLabelNos(executor, range);
  const lastSerial = getLabelSerial(range.lastLabelNo);
  for (let serial = getLabelSerial(range.firstLabelNo); serial <= lastSerial; serial++) {
    const labelNo = formatLabelNo(serial);
    if (!savedLabelNos.has(labelNo)) return labelNo;
  }
  // A write between the two queries took the range's last unused number.
  return findFirstUnusedPrintedLabelNo(executor);
}

export async function isPrintedAndUnused(executor: SqlExecutor, labelNo: string): Promise<boolean> {
  const rangeCount = await queryCount(
    executor,
    `SELECT count(*) AS count FROM printed_label_ranges
     WHERE ? BETWEEN firstLabelNo AND lastLabelNo
       AND NOT EXISTS (SELECT 1 FROM containers WHERE labelNo = ?)`,
    [labelNo, labelNo],
  );
  return rangeCount > 0;
}
