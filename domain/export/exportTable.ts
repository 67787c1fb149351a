import type { ContainerValues } from '@/domain/containers/container';

import { MAX_CELL_LENGTH, type SheetDefinition } from './workbookParts';

export const EXPORT_COLUMNS = [
  'labelNo',
  'title',
  'docType',
  'propertyName',
  'yearFrom',
  'yearTo',
  'site',
  'shelf',
  'position',
  'status',
  'undecidedReason',
  'inventory',
  'updatedAt',
] as const;

export const LINE_SEPARATOR = ' / ';

const COLUMN_WIDTHS: Record<(typeof EXPORT_COLUMNS)[number], number> = {
  labelNo: 11,
  title: 36,
  docType: 16,
  propertyName: 24,
  yearFrom: 12,
  yearTo: 12,
  site: 16,
  shelf: 10,
  position: 11,
  status: 11,
  undecidedReason: 21,
  inventory: 60,
  updatedAt: 26,
};

export const CONTAINER_SHEET: SheetDefinition = {
  name: 'containers',
  columns: EXPORT_COLUMNS.map((header) => ({ header, width: COLUMN_WIDTHS[header] })),
};

export const INVENTORY_SHEET: SheetDefinition = {
  name: 'inventory',
  columns: [
    { header: 'labelNo', width: COLUMN_WIDTHS.labelNo },
    { header: 'title', width: COLUMN_WIDTHS.title },
    { header: 'line', width: COLUMN_WIDTHS.inventory },
  ],
};

export interface ExportRecord extends Omit<ContainerValues, 'deleted'> {
  updatedAt: string;
  lineTexts: readonly string[];
}

function createRow(record: ExportRecord, inventory: string): string[] {
  return EXPORT_COLUMNS.map((column) =>
    column === 'inventory' ? inventory : (record[column] ?? ''),
  );
}

export function createCsvRow(record: ExportRecord): string[] {
  return createRow(record, record.lineTexts.join(LINE_SEPARATOR));
}

/** Lines that do not fit one Excel cell are replaced by a reference to the second sheet. */
export function formatInventoryCell(lineTexts: readonly string[]): string {
  const text = lineTexts.join(LINE_SEPARATOR);
  return text.length <= MAX_CELL_LENGTH
    ? text
    : `(${lineTexts.length} lines: see the "${INVENTORY_SHEET.name}" sheet)`;
}

export function createContainerSheetRow(record: ExportRecord): string[] {
  return createRow(record, formatInventoryCell(record.lineTexts));
}

export function createInventorySheetRows({ labelNo, title, lineTexts }: ExportRecord): string[][] {
  return lineTexts.map((text) => [labelNo, title, text]);
}
