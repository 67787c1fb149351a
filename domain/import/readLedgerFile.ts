import isEqual from 'fast-deep-equal';

import { groupItemsBy } from '@/domain/collections';
import { CONTAINER_SHEET, INVENTORY_SHEET } from '@/domain/export/exportTable';

import { isTable } from './detectLayout';
import { LedgerFileError, MAX_COLUMN_COUNT } from './ledgerFileError';
import type { LedgerSheet } from './ledgerTypes';
import { readTextFile } from './readTextFile';
import { isWorkbook, readWorkbook } from './readWorkbook';

/** Also removes NUL, which is invisible in a spreadsheet and cannot be stored. */
function trimRow(row: readonly (string | undefined)[]): string[] {
  const cells = Array.from(row, (cell = '') => cell.replaceAll('\0', '').trim());
  while (cells.at(-1) === '') cells.pop();
  if (cells.length > MAX_COLUMN_COUNT) throw new LedgerFileError('tableTooLarge');
  return cells;
}

/** The second sheet of the app's own workbook holds the first one's lines, not containers. */
function attachInventorySheet(sheets: LedgerSheet[]): LedgerSheet[] {
  const containerSheet = sheets.find(({ name }) => name === CONTAINER_SHEET.name);
  const expectedHeaders = INVENTORY_SHEET.columns.map(({ header }) => header);
  const inventorySheet = sheets.find(({ rows }) => isEqual(rows[0], expectedHeaders));
  if (!containerSheet || !inventorySheet) return sheets;

  const rowsByLabelNo = groupItemsBy(inventorySheet.rows.slice(1), ([labelNo = '']) => labelNo);
  const lineTextsByLabelNo = new Map(
    Array.from(rowsByLabelNo, ([labelNo, rows]) => [labelNo, rows.map(([, , text = '']) => text)]),
  );
  return sheets
    .filter((sheet) => sheet !== inventorySheet)
    .map((sheet) => (sheet === containerSheet ? { ...sheet, lineTextsByLabelNo } : sheet));
}

/** Returns the sheets that hold a table. Throws a `LedgerFileError` when there is none. */
export function readLedgerFile(bytes: Uint8Array): [LedgerSheet, ...LedgerSheet[]] {
  const rawSheets = isWorkbook(bytes)
    ? readWorkbook(bytes)
    : [{ name: '', rows: readTextFile(bytes) }];
  const sheets = rawSheets.map(({ name, rows }) => ({ name, rows: rows.map(trimRow) }));
  const [firstSheet, ...otherSheets] = attachInventorySheet(sheets).filter(isTable);
  if (!firstSheet) throw new LedgerFileError('notATable');
  return [firstSheet, ...otherSheets];
}
