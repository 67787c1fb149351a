const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const INVISIBLE_CHARACTER = /[\p{Cf}\p{Cs}\ufe00-\ufe0f\ufffd]|(?![\n\t])\p{Cc}/gu;
const DASH = /[\u2010-\u2015\u2212\u2500\u2501]/g;
const TILDE = /[\u301c\u3030\u223c\u223e]/g;
const SPACE = /[^\S\n]/g;
/** Anything but ASCII, symbols, kana and kanji. Most pages have none and skip the slow patterns. */
const UNCOMMON_CHARACTER = /[^\n -~\u2190-\u27ff\u3001-\u9fff]/;
/**
 * OCR without vertical support returns a column as one line per character. Two digits set
 * upright (縦中横) count as one.
 */
const COLUMN_OF_CHARACTERS = /^(?:(?:.|\d\d)\n){2,500}(?:.|\d\d)$/gm;

function replaceUncommonCharacters(text: string): string {
  if (!UNCOMMON_CHARACTER.test(text)) return text;
  return text.replace(LINE_BREAK, '\n').replace(INVISIBLE_CHARACTER, '').replace(SPACE, ' ');
}

/** NFKC with one form of dash and tilde, single spaces, and trimmed, non-empty lines. */
export function normalizePageText(text: string): string {
  return replaceUncommonCharacters(text.normalize('NFKC'))
    .replace(DASH, '-')
    .replace(TILDE, '~')
    .replace(/ {2,}/g, ' ')
    .replace(/ \n ?|\n /g, '\n')
    .trim()
    .replace(COLUMN_OF_CHARACTERS, (column) => column.replace(/\n/g, ''))
    .replace(/\n{2,}/g, '\n');
}

/** Keeps only the spaces between two ASCII characters, where they separate words or numbers. */
export function removeJapaneseSpaces(normalizedText: string): string {
  return normalizedText.replace(/ (?![!-~])|(?<![!-~]) /g, '');
}
