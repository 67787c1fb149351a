import { formatLabelNo, getLabelSerial, MAX_LABEL_SERIAL } from '@/domain/labels/labelNo';

import type { KeyValueStorage } from '../appServices';
import type { SqlExecutor } from '../database/sqlTypes';
import type { Register } from '../register/registerTypes';

const PREFERENCE_KEY = 'nextLabelNo';

/** A `Register`. Inside a transaction, pass the transaction as `database`. */
export interface LabelNoSources {
  database: SqlExecutor;
  preferences: KeyValueStorage;
}

/** The serial just past the highest live or printed number. */
async function findFirstFreeSerial(database: SqlExecutor): Promise<number> {
  const [row] = await database.query<{ labelNo: string | null }>(
    `SELECT max(labelNo) AS labelNo FROM (
       SELECT max(labelNo) AS labelNo FROM containers WHERE deleted = 0
       UNION ALL SELECT max(lastLabelNo) FROM printed_label_ranges)`,
  );
  return row?.labelNo ? getLabelSerial(row.labelNo) + 1 : 1;
}

async function readStoredSerial(preferences: KeyValueStorage): Promise<number> {
  return Number(await preferences.getItem(PREFERENCE_KEY));
}

/**
 * The next `count` numbers to assign, ascending, without those of deleted records. The list is
 * shorter when it would pass D-999999.
 */
export async function listNextLabelNos(
  { database, preferences }: LabelNoSources,
  count: number,
): Promise<string[]> {
  const firstSerial = Math.max(
    await readStoredSerial(preferences),
    await findFirstFreeSerial(database),
  );
  if (firstSerial > MAX_LABEL_SERIAL) return [];

  const deletedRows = await database.query<{ labelNo: string }>(
    'SELECT labelNo FROM containers WHERE deleted = 1 AND labelNo >= ?',
    [formatLabelNo(firstSerial)],
  );
  const deletedLabelNos = new Set(deletedRows.map((row) => row.labelNo));
  const labelNos: string[] = [];
  for (let serial = firstSerial; serial <= MAX_LABEL_SERIAL && labelNos.length < count; serial++) {
    const labelNo = formatLabelNo(serial);
    if (!deletedLabelNos.has(labelNo)) labelNos.push(labelNo);
  }
  return labelNos;
}

/** Resolves to `null` once D-999999 is in use. */
export async function getNextLabelNo(sources: LabelNoSources): Promise<string | null> {
  const [labelNo] = await listNextLabelNos(sources, 1);
  return labelNo ?? null;
}

export async function advanceNextLabelNo({ database, preferences }: LabelNoSources): Promise<void> {
  const firstFreeSerial = await findFirstFreeSerial(database);
  if (firstFreeSerial > (await readStoredSerial(preferences))) {
    await preferences.setItem(PREFERENCE_KEY, String(firstFreeSerial));
  }
}

/** Moves `nextLabelNo` back after a mistyped high number has been corrected or deleted. */
export function resetNextLabelNo(register: Register): Promise<void> {
  // The write path notifies the screens that show the number.
  return register.write(async (transaction) => {
    const firstFreeSerial = await findFirstFreeSerial(transaction);
    await register.preferences.setItem(PREFERENCE_KEY, String(firstFreeSerial));
  });
}
