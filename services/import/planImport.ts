import { splitIntoChunks } from '@/domain/collections';
import { type Difference, findDifferences } from '@/domain/import/compareEntry';
import type { LedgerEntry } from '@/domain/import/ledgerTypes';
import { matchRecords, type RecordIdentity } from '@/domain/import/matchRecords';

import type { SqlExecutor } from '../database/sqlTypes';
import { findExportRecords, type StoredRecord } from '../export/exportQueries';
import type { ReportProgress } from '../reportProgress';

const PAGE_SIZE = 500;

/** What importing would do with one entry. Only `new` and `revived` change the register. */
export type PlannedEntry = { entry: LedgerEntry } & (
  | { outcome: 'new'; /** `null` when the next free number is assigned. */ labelNo: string | null }
  | { outcome: 'revived'; labelNo: string; containerId: string }
  | { outcome: 'present'; labelNo: string }
  | { outcome: 'different'; labelNo: string; differences: Difference[] }
  | { outcome: 'rejected' }
);

async function listRecordIdentities(executor: SqlExecutor): Promise<RecordIdentity[]> {
  const rows = await executor.query<Omit<RecordIdentity, 'deleted'> & { deleted: number }>(
    `SELECT id, labelNo, importKey, title, docType, propertyName, yearFrom, yearTo, site, shelf,
       position, deleted
     FROM containers ORDER BY updatedAt DESC, labelNo`,
  );
  return rows.map((row) => ({ ...row, deleted: row.deleted === 1 }));
}

/** A live record that came from this very row is present, whatever was edited in the app since. */
function isCompared(entry: LedgerEntry, record: RecordIdentity): boolean {
  return record.deleted || record.importKey !== entry.importKey;
}

function planLiveMatch(entry: LedgerEntry, labelNo: string, stored?: StoredRecord): PlannedEntry {
  const differences = stored ? findDifferences(entry, stored) : [];
  return differences.length > 0
    ? { entry, outcome: 'different', labelNo, differences }
    : { entry, outcome: 'present', labelNo };
}

/** A deleted record that differs from the row stays as it is, and passes on only its number. */
function planDeletedMatch(entry: LedgerEntry, stored: StoredRecord): PlannedEntry {
  const { labelNo, id: containerId, lineTexts } = stored;
  const isIdentical =
    lineTexts.length <= entry.lineTexts.length && findDifferences(entry, stored).length === 0;
  return isIdentical
    ? { entry, outcome: 'revived', labelNo, containerId }
    : { entry, outcome: 'new', labelNo };
}

/** Compares the entries with the register, with a fixed number of queries per page. */
export async function planImport(
  executor: SqlExecutor,
  entries: readonly LedgerEntry[],
  reportProgress: ReportProgress,
): Promise<PlannedEntry[]> {
  const records = await listRecordIdentities(executor);
  const recordByEntry = matchRecords(records, entries);
  const takenLabelNos = new Set([
    ...records.filter(({ deleted }) => !deleted).map(({ labelNo }) => labelNo),
    ...entries.map(({ labelNo }) => labelNo),
  ]);

  function planEntry(
    entry: LedgerEntry,
    storedById: ReadonlyMap<string, StoredRecord>,
  ): PlannedEntry {
    if (entry.errors.length > 0) return { entry, outcome: 'rejected' };
    const record = recordByEntry.get(entry);
    const stored = record && isCompared(entry, record) ? storedById.get(record.id) : undefined;
    if (record && !record.deleted) return planLiveMatch(entry, record.labelNo, stored);
    const isNumberAvailable =
      stored &&
      (entry.labelNo ? entry.labelNo === stored.labelNo : !takenLabelNos.has(stored.labelNo));
    if (!isNumberAvailable) return { entry, outcome: 'new', labelNo: entry.labelNo };
    takenLabelNos.add(stored.labelNo);
    return planDeletedMatch(entry, stored);
  }

  const plan: PlannedEntry[] = [];
  for (const page of splitIntoChunks(entries, PAGE_SIZE)) {
    const comparedIds = page.flatMap((entry) => {
      const record = recordByEntry.get(entry);
      return record && isCompared(entry, record) ? [record.id] : [];
    });
    const storedRecords = await findExportRecords(executor, comparedIds);
    const storedById = new Map(storedRecords.map((stored) => [stored.id, stored]));
    plan.push(...page.map((entry) => planEntry(entry, storedById)));
    await reportProgress(plan.length / entries.length);
  }
  return plan;
}
