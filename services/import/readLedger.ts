import { splitIntoChunks } from '@/domain/collections';
import { createEntryBuilder, type LedgerSource } from '@/domain/import/createEntryBuilder';
import { groupRows } from '@/domain/import/groupRows';
import { LedgerFileError, MAX_FILE_MEGABYTES } from '@/domain/import/ledgerFileError';
import type { Ledger, LedgerEntry, LedgerSheet } from '@/domain/import/ledgerTypes';
import { readDataRows } from '@/domain/import/readDataRows';
import { readLedgerFile } from '@/domain/import/readLedgerFile';

import type { PickedFile } from '../appServices';
import type { ReportProgress } from '../reportProgress';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const PAGE_SIZE = 250;

/** Refuses an oversized file before reading it. */
export async function readLedgerSheets(file: PickedFile): Promise<[LedgerSheet, ...LedgerSheet[]]> {
  if (file.sizeBytes > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new LedgerFileError('fileTooLarge');
  }
  return readLedgerFile(await file.readBytes());
}

export async function readLedger(
  source: LedgerSource,
  reportProgress: ReportProgress,
): Promise<Ledger> {
  const { sheet, layout } = source;
  const skippedRowNumbers: number[] = [];
  const rows = readDataRows(sheet, layout, (rowNumber) => skippedRowNumbers.push(rowNumber));
  const groups = groupRows(layout, rows);

  const buildEntry = createEntryBuilder(source);
  const entries: LedgerEntry[] = [];
  for (const page of splitIntoChunks(groups, PAGE_SIZE)) {
    await reportProgress(entries.length / groups.length);
    entries.push(...page.map(buildEntry));
  }
  return { entries, skippedRowNumbers };
}
