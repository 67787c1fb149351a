import { EXPORT_COLUMNS } from '@/domain/export/exportTable';

import { normalizeHeader, SUBHEADER_SEPARATOR, suggestTargets } from './columnTargets';
import type { LedgerSheet, SheetLayout } from './ledgerTypes';

export const NO_HEADER_INDEX = -1;

/** How many non-empty rows are considered for the header. */
const HEADER_SEARCH_ROW_COUNT = 30;
/** One known word also occurs in a title row such as "保管場所：本社". */
const MIN_KNOWN_HEADER_COUNT = 2;

function countValues(cells: readonly string[] = []): number {
  return cells.filter(Boolean).length;
}

function countKnownHeaders(headers: readonly string[]): number {
  return suggestTargets(headers).filter((target) => target !== 'ignored').length;
}

function flattenHeader(cell: string): string {
  return cell.replace(/\s*\n\s*/g, '');
}

/** An upper cell also covers the empty cells to its right, as a merged cell does. */
function combineHeaderRows(upperRow: readonly string[], lowerRow: readonly string[]): string[] {
  let groupHeader = '';
  return Array.from({ length: Math.max(upperRow.length, lowerRow.length) }, (_, columnIndex) => {
    const [upperCell = '', lowerCell = ''] = [upperRow[columnIndex], lowerRow[columnIndex]];
    if (lowerCell === '' || lowerCell === upperCell) {
      groupHeader = '';
      return upperCell;
    }
    groupHeader = upperCell || groupHeader;
    return groupHeader ? groupHeader + SUBHEADER_SEPARATOR + lowerCell : lowerCell;
  });
}

/** The row at `rowIndex`, then the nearest non-empty row above it. */
export function listHeaderRows({ rows }: LedgerSheet, rowIndex: number): string[][] {
  const nonEmptyRows = rows.slice(0, rowIndex + 1).filter((row) => row.length > 0);
  return nonEmptyRows.slice(-2).reverse();
}

/** The headers that end in a row: that row alone, or together with the one above. */
function readHeaders(sheet: LedgerSheet, rowIndex: number): string[] {
  const [lowerRow = [], upperRow = []] = listHeaderRows(sheet, rowIndex).map((row) =>
    row.map(flattenHeader),
  );
  const combinedRow = combineHeaderRows(upperRow, lowerRow);
  // Cells merged over both rows repeat in the lower one.
  const hasMergedCells = lowerRow.some((cell, index) => cell !== '' && cell === upperRow[index]);
  const lowerCount = countKnownHeaders(lowerRow);
  const isTwoRowHeader =
    lowerCount > 0 && (hasMergedCells || countKnownHeaders(combinedRow) > lowerCount);
  return isTwoRowHeader ? combinedRow : lowerRow;
}

/** The indexes of the rows that can be the header. */
export function listHeaderCandidates({ rows }: LedgerSheet): number[] {
  const rowIndexes: number[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    if (row.length > 0) rowIndexes.push(rowIndex);
    if (rowIndexes.length === HEADER_SEARCH_ROW_COUNT) break;
  }
  return rowIndexes;
}

/** The first item with the highest score. */
function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** The row with the most known headers, or else the first one that is as wide as a data row. */
function findHeaderRowIndex(sheet: LedgerSheet): number {
  const rowIndexes = listHeaderCandidates(sheet);
  const getScore = (rowIndex: number): number => countKnownHeaders(readHeaders(sheet, rowIndex));
  const bestRowIndex = findBest(rowIndexes, getScore) ?? NO_HEADER_INDEX;
  if (getScore(bestRowIndex) >= MIN_KNOWN_HEADER_COUNT) return bestRowIndex;

  const widths = rowIndexes.map((rowIndex) => countValues(sheet.rows[rowIndex]));
  return (
    rowIndexes[widths.findIndex((width) => width > Math.max(...widths) / 2)] ?? NO_HEADER_INDEX
  );
}

function countSheetHeaders(sheet: LedgerSheet): number {
  return countKnownHeaders(readHeaders(sheet, findHeaderRowIndex(sheet)));
}

export function isTable(sheet: LedgerSheet): boolean {
  const wideRowIndexes = listHeaderCandidates(sheet).filter(
    (rowIndex) => countValues(sheet.rows[rowIndex]) > 1,
  );
  return wideRowIndexes.length > 1 || countSheetHeaders(sheet) > 0;
}

/** The sheet that looks most like a ledger, so that a cover sheet is passed over. */
export function findLedgerSheet(sheets: readonly [LedgerSheet, ...LedgerSheet[]]): LedgerSheet {
  return findBest(sheets, countSheetHeaders) ?? sheets[0];
}

/** `updatedAt` is not required, because the file of rejected rows leaves it out. */
function hasExportHeaders(headers: readonly string[]): boolean {
  const normalizedHeaders = new Set(headers.map(normalizeHeader));
  return EXPORT_COLUMNS.every(
    (column) => column === 'updatedAt' || normalizedHeaders.has(normalizeHeader(column)),
  );
}

export function detectLayout(
  sheet: LedgerSheet,
  headerRowIndex = findHeaderRowIndex(sheet),
): SheetLayout {
  const headers = readHeaders(sheet, headerRowIndex);
  const targets = suggestTargets(headers);
  const samples: (string | undefined)[] = [];
  for (const row of sheet.rows.slice(headerRowIndex + 1)) {
    row.forEach((cell, columnIndex) => (samples[columnIndex] ||= cell));
  }

  const columns = Array.from({ length: Math.max(headers.length, samples.length) }, (_, index) => ({
    header: headers[index] ?? '',
    sample: samples[index] ?? '',
    target: targets[index] ?? 'ignored',
  }));
  return { headerRowIndex, columns, isOwnExport: hasExportHeaders(headers) };
}
