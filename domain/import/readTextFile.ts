import Encoding from 'encoding-japanese';
import Papa from 'papaparse';

import { removeFormulaGuard } from '@/domain/csv/formulaGuard';
import { MAX_SHEET_ROW_COUNT } from '@/domain/export/workbookParts';

import { LedgerFileError } from './ledgerFileError';

/** What Excel in Japan writes. The library's other candidates would shadow Shift_JIS. */
const ENCODINGS: Encoding.Encoding[] = ['UTF16', 'UTF8', 'SJIS'];

/** One stray NUL would be detected as UTF-16, and one ESC as not UTF-8. */
const MISLEADING_BYTES = [0x00, 0x1b];
/** A NUL in the first line, which a binary file has. */
const BINARY_START_PATTERN = /^[^\r\n\0]*\0/;
/** Ctrl-Z, with which older systems end a text file. */
const END_OF_FILE_PATTERN = /\x1A$/;

function decodeText(bytes: Uint8Array): string {
  const detectedBytes = MISLEADING_BYTES.some((byte) => bytes.includes(byte))
    ? bytes.filter((byte) => !MISLEADING_BYTES.includes(byte))
    : bytes;
  const from = Encoding.detect(detectedBytes, ENCODINGS);
  if (!from) throw new LedgerFileError('notATable');
  return Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' });
}

/** Reads CSV or tab-separated text. */
export function readTextFile(bytes: Uint8Array): string[][] {
  const text = decodeText(bytes).replace(END_OF_FILE_PATTERN, '');
  if (BINARY_START_PATTERN.test(text)) throw new LedgerFileError('notATable');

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
