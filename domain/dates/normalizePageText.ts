const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const INVISIBLE_CHARACTER = /[\p{Cf}\p{Cs}\ufe00-\ufe0f\ufffd]|(?![\n\t])\p{Cc}/gu;
const DASH = /[\u2010-\u2015\u2212\u2500\u2501]/g;
const TILDE = /[\u301c\u3030\u223c\u223e]/g;
const MIN_COLUMN_LENGTH = 3;

/** OCR without vertical support returns a column as one line per character. */
function joinSingleCharacterLines(lines: readonly string[]): string[] {
  const joinedLines: string[] = [];
  let column: string[] = [];
  const flushColumn = (): void => {
    joinedLines.push(...(column.length >= MIN_COLUMN_LENGTH ? [column.join('')] : column));
    column = [];
  };

  lines.forEach((line, index) => {
    // Two digits set upright in a column (縦中横) count as one character.
    const isUprightNumber =
      /^\d\d$/.test(line) && (column.length > 0 || lines[index + 1]?.length === 1);
    if (line.length === 1 || isUprightNumber) {
      column.push(line);
      return;
    }
    flushColumn();
    if (line !== '') joinedLines.push(line);
  });
  flushColumn();
  return joinedLines;
}

/** NFKC with one form of dash and tilde, single spaces, and trimmed, non-empty lines. */
export function normalizePageText(text: string): string {
  const lines = text
    .normalize('NFKC')
    .replace(LINE_BREAK, '\n')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(DASH, '-')
    .replace(TILDE, '~')
    .replace(/[^\S\n]+/g, ' ')
    .split('\n')
    .map((line) => line.trim());
  return joinSingleCharacterLines(lines).join('\n');
}

/** Keeps only the spaces between two ASCII characters, where they separate words or numbers. */
export function removeJapaneseSpaces(normalizedText: string): string {
  return normalizedText.replace(/ (?![!-~])|(?<![!-~]) /g, '');
}
