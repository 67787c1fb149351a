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

/** Reads each row's cells in the order of `targets`, whatever the order of the file's columns. */
function collectLines<Target extends ColumnTarget>(
  layout: SheetLayout,
  rows: readonly LedgerRow[],
  targets: readonly Target[],
  readCell: (cell: string, target: Target, header: string) => readonly string[],
): SourcedLine[] {
  const lines: SourcedLine[] = [];
  for (const { rowNumber, cells } of rows) {
    for (const target of targets) {
      layout.columns.forEach((column, index) => {
        const cell = cells[index];
        if (!cell || column.target !== target) return;
        for (const text of readCell(cell, target, column.header)) lines.push({ text, rowNumber });
      });
    }
  }
  return lines;
}

/** The workbook's second sheet has the exact lines, unless the first sheet's cell was edited. */
export function readExportedLines(
  sheet: LedgerSheet,
  layout: SheetLayout,
  { rows, labelNo }: RowGroup,
): SourcedLine[] {
  const sheetLines = sheet.lineTextsByLabelNo?.get(labelNo ?? '') ?? [];
  return collectLines(layout, rows, ['inventory'], (cell) => {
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
  const targets = ['title', 'docType', 'propertyName', 'inventory'] as const;
  return collectLines(layout, rows, targets, (cell, target) => {
    if (target === 'inventory') return splitCellLines(removePlaceholder(cell));
    if (target === 'title') return hasSeveralTitles ? splitCellLines(cell) : [];
    const text = splitCellLines(cell).join(' ');
    return text === values[target] ? [] : [text];
  });
}

/** The old numbers and the kept columns, each after its header: `箱番号: A-12`. */
export function readLabelledLines(layout: SheetLayout, { rows }: RowGroup): SourcedLine[] {
  return collectLines(layout, rows, ['labelNo', 'oldNumber', 'note'], (cell, target, header) => {
    if (target !== 'note' && readLabelNo(cell)) return [];
    const lines = splitCellLines(removePlaceholder(cell));
    return header ? lines.map((line) => `${header}: ${line}`) : lines;
  });
}
