import { type CellObject, read, type WorkBook, type WorkSheet } from '@e965/xlsx';

import { formatCalendarDate } from '@/domain/dates/calendarDate';

import { LedgerFileError, MAX_COLUMN_COUNT } from './ledgerFileError';
import type { LedgerSheet } from './ledgerTypes';
import { prepareArchive } from './prepareArchive';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** An .xls file, or an .xlsx file with a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/** The parts of a number format that are not date codes: literals, and tags such as `[$-411]`. */
const FORMAT_LITERAL_PATTERN = /"[^"]*"|\[[^\]]*\]|\\./g;
/** SheetJS reports no format for the first cell in a built-in Japanese format. */
const FULL_DATE_FORMAT = 'yyyy-mm-dd';
/** A time of day is a date in the first days of the 1900 or 1904 system. */
const FIRST_DATE_YEAR = 1905;

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

export function isWorkbook(bytes: Uint8Array): boolean {
  return hasSignature(bytes, ZIP_SIGNATURE) || hasSignature(bytes, COMPOUND_FILE_SIGNATURE);
}

/** Keeps only the parts that the cell shows: `2018年4月` is a month, though it is stored as a day. */
function formatDateCell(date: Date, numberFormat: string): string {
  const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
  const codes = numberFormat.replace(FORMAT_LITERAL_PATTERN, '');
  if (!/[yer]/i.test(codes)) return `${month}月${day}日`;
  if (/d/i.test(codes)) return formatCalendarDate(year, month, day);
  if (/m/i.test(codes)) return `${year}年${month}月`;
  return numberFormat.includes('度') ? `${year}年度` : `${year}年`;
}

function formatCell(cell: CellObject | undefined): string {
  if (cell?.v === undefined) return '';
  const { v: value, w: displayedText, z: numberFormat = FULL_DATE_FORMAT } = cell;
  if (typeof value === 'string') return value.replace(/\r\n?/g, '\n');
  if (value instanceof Date && value.getUTCFullYear() >= FIRST_DATE_YEAR) {
    return formatDateCell(value, String(numberFormat));
  }
  // The General format abbreviates a 12-digit box number to 1.23457E+11.
  if (cell.t === 'n' && numberFormat === 'General' && Number.isInteger(value)) return String(value);
  return displayedText ?? String(value);
}

function readRows(worksheet: WorkSheet): string[][] {
  // Both levels of the array are sparse.
  const cellRows: (CellObject[] | undefined)[] = worksheet['!data'] ?? [];
  const rows = Array.from(cellRows, (cells = []) => {
    if (cells.length > MAX_COLUMN_COUNT) throw new LedgerFileError('tableTooLarge');
    return Array.from(cells, formatCell);
  });

  // A merged cell applies to each of its rows, and belongs to its first column.
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const text = rows[start.r]?.[start.c];
    if (!text) continue;
    for (const row of rows.slice(start.r + 1, end.r + 1)) row[start.c] = text;
  }
  return rows;
}

function parseWorkbook(bytes: Uint8Array): WorkBook {
  try {
    // `UTC` keeps date cells independent of the device's time zone.
    return read(hasSignature(bytes, ZIP_SIGNATURE) ? prepareArchive(bytes) : bytes, {
      type: 'array',
      dense: true,
      UTC: true,
      cellDates: true,
      cellNF: true,
      cellHTML: false,
      cellFormula: false,
    });
  } catch (cause) {
    if (cause instanceof LedgerFileError) throw cause;
    throw new LedgerFileError('unreadableWorkbook', { cause });
  }
}

/** Reads the visible sheets of an Excel file, with each cell as text. */
export function readWorkbook(bytes: Uint8Array): LedgerSheet[] {
  const { SheetNames, Sheets, Workbook } = parseWorkbook(bytes);
  return SheetNames.flatMap((name, sheetIndex) => {
    const worksheet = Sheets[name];
    const isHidden = Boolean(Workbook?.Sheets?.[sheetIndex]?.Hidden);
    return worksheet && !isHidden ? [{ name, rows: readRows(worksheet) }] : [];
  });
}
