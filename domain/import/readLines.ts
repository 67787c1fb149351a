import { formatInventoryCell, LINE_SEPARATOR } from '@/domain/export/exportTable';

import { removePlaceholder } from './cellMarks';
import type { ColumnTarget } from './columnTargets';
import { readLabelNo } from './groupRows';
import type { LedgerRow, LedgerSheet, LedgerValues, RowGroup, SheetLayout } from './ledgerTypes';
import { getCell } from './sheetLayout';

export interface SourcedLine {
  text: string;
  rowNumber: number;
}

export function splitCellLines(cell: string): string[] {
  return cell
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

function collectLines(
  layout: SheetLayout,
  rows: readonly LedgerRow[],
  readCell: (cell: string, target: ColumnTarget, header: string) => readonly string[],
): SourcedLine[] {
  return rows.flatMap(({ rowNumber, cells }) =>
    layout.columns.flatMap(({ target, header }, index) => {
      const cell = cells[index];
      return cell ? readCell(cell, target, header).map((text) => ({ text, rowNumber })) : [];
    }),
  );
}

/** The workbook's second sheet has the exact lines, unless the first sheet's cell was edited. */
export function readExportedLines(
  sheet: LedgerSheet,
  layout: SheetLayout,
  { rows, labelNo }: RowGroup,
): SourcedLine[] {
  const sheetLines = sheet.lineTextsByLabelNo?.get(labelNo ?? '') ?? [];
  return collectLines(layout, rows, (cell, target) => {
    if (target !== 'inventory') return [];
    const lines =
      formatInventoryCell(sheetLines) === cell ? sheetLines : cell.split(LINE_SEPARATOR);
    return lines.map((line) => line.trim()).filter(Boolean);
  });
}

/** The contents cells, and each heading, type or property that the container's fields lack. */
export function readLedgerLines(
  layout: SheetLayout,
  { rows }: RowGroup,
  values: LedgerValues,
): SourcedLine[] {
  const titles = rows.flatMap(({ cells }) => splitCellLines(getCell(layout, cells, 'title')));
  const hasSeveralTitles = new Set(titles).size > 1;
  return collectLines(layout, rows, (cell, target) => {
    if (target === 'inventory') return splitCellLines(removePlaceholder(cell));
    if (target === 'title') return hasSeveralTitles ? splitCellLines(cell) : [];
    if (target !== 'docType' && target !== 'propertyName') return [];
    const text = splitCellLines(cell).join(' ');
    return text === values[target] ? [] : [text];
  });
}

/** The old numbers and the kept columns, each after its header: `箱番号: A-12`. */
export function readLabelledLines(layout: SheetLayout, { rows }: RowGroup): SourcedLine[] {
  return collectLines(layout, rows, (cell, target, header) => {
    const isOldNumber = (target === 'labelNo' || target === 'oldNumber') && !readLabelNo(cell);
    if (!isOldNumber && target !== 'note') return [];
    const lines = splitCellLines(removePlaceholder(cell));
    return header ? lines.map((line) => `${header}: ${line}`) : lines;
  });
}
