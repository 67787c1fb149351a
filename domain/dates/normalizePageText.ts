/** Anything but printable ASCII, kana, kanji and the symbols that need no replacement. */
const UNCOMMON_CHARACTERS = /[^\n -~\u2502-\u27ff\u3001-\u301b\u3031-\u9fff]+/g;
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[\r\v\f\u0085\u2028\u2029]/, '\n'],
  [/[\u2010-\u2015\u2212\u2500\u2501]/, '-'],
  [/[\u301c\u3030\u223c\u223e]/, '~'],
  [/[\t\p{Zs}]/u, ' '],
  [/[\p{Cc}\p{Cf}\p{Cs}\ufe00-\ufe0f\ufffd]/u, ''],
];
/**
 * OCR without vertical support returns a column as one line per character. Two digits set
 * upright (縦中横) count as one.
 */
const COLUMN_OF_CHARACTERS = /\n(?:(?:.|\d\d)\n){2,500}(?:.|\d\d)(?=\n)/g;

function replaceCharacter(character: string): string {
  return REPLACEMENTS.find(([pattern]) => pattern.test(character))?.[1] ?? character;
}

/** Keeps one blank line, which separates columns. */
function collapseWhitespace(whitespace: string): string {
  return whitespace.replace(/ /g, '').slice(0, 2) || ' ';
}

/** NFKC with one form of dash and tilde, single spaces, and trimmed, non-empty lines. */
export function normalizePageText(text: string): string {
  return `\n${text}\n`
    .normalize('NFKC')
    .replace(/\r\n/g, '\n')
    .replace(UNCOMMON_CHARACTERS, (run) => Array.from(run, replaceCharacter).join(''))
    .replace(/[ \n]{2,}/g, collapseWhitespace)
    .replace(COLUMN_OF_CHARACTERS, (column) => `\n${column.replace(/\n/g, '')}`)
    .replace(/\n\n/g, '\n')
    .trim();
}

/** Keeps only the spaces between two ASCII characters, where they separate words or numbers. */
export function removeJapaneseSpaces(normalizedText: string): string {
  return normalizedText.replace(/ (?!(?<=[!-~] )[!-~])/g, '');
}
