import type { Container } from '@/domain/containers/container';
import { formatLocation } from '@/domain/containers/location';

import { getNumberKey } from './importKey';
import type { LedgerEntry } from './ledgerTypes';

export type RecordIdentity = Pick<
  Container,
  'id' | 'labelNo' | 'importKey' | 'title' | 'site' | 'shelf' | 'position' | 'deleted'
>;

export interface RecordMatch {
  record: RecordIdentity;
  /** The record was imported from this very row, whatever was edited in the app since. */
  isSameRow: boolean;
}

/** The first record of each key. A record whose key is `null` is left out. */
function indexRecords(
  records: readonly RecordIdentity[],
  getKey: (record: RecordIdentity) => string | null,
): Map<string | null, RecordIdentity> {
  const recordByKey = new Map<string | null, RecordIdentity>();
  for (const record of records) {
    const key = getKey(record);
    if (key !== null && !recordByKey.has(key)) recordByKey.set(key, record);
  }
  return recordByKey;
}

/** Returns a function that finds the record of `records` that an entry stands for. */
function createLookup(
  records: readonly RecordIdentity[],
  entries: readonly LedgerEntry[],
  isNumberSufficient: boolean,
): (entry: LedgerEntry) => RecordMatch | null {
  const byImportKey = indexRecords(records, ({ importKey }) => importKey);
  const byLabelNo = indexRecords(records, ({ labelNo }) => labelNo);

  // A record that belongs to one row of the file is not another row with the same old number.
  const fileKeys = new Set(entries.map(({ importKey }) => importKey));
  const indexByOldNumber = (getDetail: (record: RecordIdentity) => string): typeof byLabelNo =>
    indexRecords(records, (record) =>
      record.importKey === null || fileKeys.has(record.importKey)
        ? null
        : `${getNumberKey(record.importKey)}\n${getDetail(record)}`,
    );
  const byNumberAndLocation = indexByOldNumber(formatLocation);
  const byNumberAndTitle = indexByOldNumber(({ title }) => title);
  const byNumber = indexByOldNumber(() => '');

  function findByNumber({ labelNo, importKey, values }: LedgerEntry): RecordIdentity | undefined {
    if (labelNo) return byLabelNo.get(labelNo);
    const numberKey = getNumberKey(importKey);
    if (numberKey === '') return undefined;
    return (
      byNumberAndLocation.get(`${numberKey}\n${formatLocation(values)}`) ??
      byNumberAndTitle.get(`${numberKey}\n${values.title}`) ??
      (isNumberSufficient ? byNumber.get(`${numberKey}\n`) : undefined)
    );
  }

  return (entry) => {
    const sameRowRecord = byImportKey.get(entry.importKey);
    const record = sameRowRecord ?? findByNumber(entry);
    return record ? { record, isSameRow: sameRowRecord !== undefined } : null;
  };
}

/**
 * Returns a function that finds an entry's record, a live one before a deleted one. A deleted
 * record must share more than the old number, so that another ledger does not inherit its label.
 */
export function createRecordMatcher(
  records: readonly RecordIdentity[],
  entries: readonly LedgerEntry[],
): (entry: LedgerEntry) => RecordMatch | null {
  const findLive = createLookup(
    records.filter(({ deleted }) => !deleted),
    entries,
    true,
  );
  const findDeleted = createLookup(
    records.filter(({ deleted }) => deleted),
    entries,
    false,
  );
  return (entry) => {
    const [liveMatch, deletedMatch] = [findLive(entry), findDeleted(entry)];
    // The row's own deleted record outranks another ledger's box with the same old number.
    const isOwnRecordDeleted = !entry.labelNo && deletedMatch?.isSameRow && !liveMatch?.isSameRow;
    return isOwnRecordDeleted ? deletedMatch : (liveMatch ?? deletedMatch);
  };
}
