import { isDitto, isSummaryRow } from './cellMarks';
import { isContentTarget } from './columnTargets';
import { listHeaderRows } from './detectLayout';
import type { LedgerRow, LedgerSheet, SheetLayout } from './ledgerTypes';
import { getCell } from './sheetLayout';

export const LOCATION_FIELDS = ['site', 'shelf', 'position'] as const;

/** A printed ledger repeats its header on each page. */
function isRepeatedHeader(cells: readonly string[], headerRows: readonly string[][]): boolean {
  return headerRows.some((headerRow) => {
    const matchCount = cells.filter((cell, index) => cell && cell === headerRow[index]).length;
    return matchCount > 0 && matchCount === cells.filter(Boolean).length;
  });
}

/** False for the prenumbered rows of a template, which have nothing but a number. */
function hasContent({ columns }: SheetLayout, cells: readonly string[]): boolean {
  return columns.some(({ target }, index) => cells[index] && isContentTarget(target));
}

export function hasLocation(layout: SheetLayout, cells: readonly string[]): boolean {
  return LOCATION_FIELDS.some((field) => getCell(layout, cells, field) !== '');
}

/**
 * Yields the rows below the header that describe containers, one at a time so that a refusal does
 * not wait for the rest. A ditto mark with no row above remains.
 */
export function* readDataRows(
  sheet: LedgerSheet,
  layout: SheetLayout,
  onSkip: (rowNumber: number) => void,
): Generator<LedgerRow> {
  const { headerRowIndex, columns, isOwnExport } = layout;
  const headerRows = listHeaderRows(sheet, headerRowIndex);
  let cellsAbove: readonly string[] = [];

  for (const [rowIndex, rawCells] of sheet.rows.entries()) {
    if (rowIndex <= headerRowIndex || rawCells.length === 0) continue;
    const rowNumber = rowIndex + 1;
    if (isOwnExport) {
      yield { rowNumber, cells: rawCells };
      continue;
    }
    if (isSummaryRow(rawCells) || isRepeatedHeader(rawCells, headerRows)) {
      onSkip(rowNumber);
      continue;
    }

    const cells = columns.map((_, index) => {
      const cell = rawCells[index] ?? '';
      return isDitto(cell) ? (cellsAbove[index] ?? cell) : cell;
    });
    // A row without a location continues the one above, so its empty cells hide nothing.
    cellsAbove = hasLocation(layout, cells)
      ? cells
      : cells.map((cell, index) => cell || (cellsAbove[index] ?? ''));

    if (hasContent(layout, cells)) yield { rowNumber, cells };
    else onSkip(rowNumber);
  }
}
