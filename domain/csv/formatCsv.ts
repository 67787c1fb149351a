import Papa from 'papaparse';

import { GUARDED_CELL_PATTERN } from './formulaGuard';

export const CSV_MIME_TYPE = 'text/csv';

/** Without it, Excel in Japan reads a UTF-8 file as Shift_JIS. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

export type CsvRow = readonly string[];

/** Rows to append to a file that `formatCsv` started. Each ends with CRLF. */
export function formatCsvRows(rows: readonly CsvRow[]): string {
  if (rows.length === 0) return '';
  const options = { newline: LINE_END, escapeFormulae: GUARDED_CELL_PATTERN };
  return Papa.unparse([...rows], options) + LINE_END;
}

/** A CSV file that a spreadsheet opens without garbled text and without evaluating a cell. */
export function formatCsv(rows: readonly CsvRow[]): string {
  return BYTE_ORDER_MARK + formatCsvRows(rows);
}
