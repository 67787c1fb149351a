import Encoding from 'encoding-japanese';
import Papa from 'papaparse';

import { removeFormulaGuard } from '@/domain/csv/formulaGuard';
import { MAX_SHEET_ROW_COUNT } from '@/domain/export/workbookParts';

import { LedgerFileError } from './ledgerFileError';

/** What Excel in Japan writes. The library's other candidates would shadow Shift_JIS. */
const ENCODINGS: Encoding.Encoding[] = ['UTF16', 'UTF8', 'SJIS'];

/** Reads CSV or tab-separated text. */
export function readTextFile(bytes: Uint8Array): string[][] {
  const from = Encoding.detect(bytes, ENCODINGS);
  if (!from) throw new LedgerFileError('notATable');
  const text = Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' });
  if (text.includes('\0')) throw new LedgerFileError('notATable');

  // Papa Parse takes one line ending per file, and an edited file can mix them.
  const input = text.replace(/\r\n?/g, '\n');
  // Empty lines would mislead its choice of delimiter, but the row numbers must count them.
  const { delimiter } = Papa.parse(input, { newline: '\n', preview: 1, skipEmptyLines: true }).meta;
  const { data, errors } = Papa.parse<string[]>(input, {
    delimiter,
    newline: '\n',
    preview: MAX_SHEET_ROW_COUNT + 1,
  });
  if (data.length > MAX_SHEET_ROW_COUNT) throw new LedgerFileError('tableTooLarge');
  // An unclosed quote would swallow the following rows.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw new LedgerFileError('brokenQuotes', { rowNumber: (quoteError.row ?? 0) + 1 });
  }
  return data.map((row) => row.map((cell) => removeFormulaGuard(cell.trim())));
}
