import { removeJapaneseSpaces } from '@/domain/dates/normalizePageText';

export interface PageLine {
  /** Without stray OCR spaces, but with the spaces that separate fields where those are known. */
  text: string;
  /** Without any space beside a Japanese character. */
  compactText: string;
  /** Whether the line is set with a space after each character, as headings often are. */
  isLetterSpaced: boolean;
}

/** Headings and labelled fields are short, and the bound keeps every per-line rule linear. */
const MAX_LINE_LENGTH = 160;
const MAX_SEGMENT_LENGTH = 2;
const MIN_SEGMENTED_SHARE = 0.7;
const LETTER_SPACED_RUN = /(?<![^ ])[^ !-~](?: [^ !-~])+(?![^ :])/g;
const SPACED_DIGITS = /(?<![\d,.A-Z-])\d{1,2}(?: \d){1,3}(?= ?[号番])/g;
const MISREAD_LONG_VOWEL = /(?<=[ァ-ヶ])[一-](?=[ァ-ヶ])/g;
const SPLIT_KATAKANA = /(?<=[ァ-ヶー]) (?=[ンーッャュョァィゥェォ])/g;

/** Some engines put a space after every word, so that spaces say nothing about fields. */
function isWordSegmented(normalizedText: string): boolean {
  const tokens = normalizedText.split(/[ \n]/).filter((token) => /^[^!-~]+$/.test(token));
  const shortTokens = tokens.filter((token) => token.length <= MAX_SEGMENT_LENGTH);
  return shortTokens.join('').length >= tokens.join('').length * MIN_SEGMENTED_SHARE;
}

function repairLine(line: string, hasUnreliableSpaces: boolean): string {
  const joinedDigits = line.replace(SPACED_DIGITS, (digits) => digits.replace(/ /g, ''));
  const joinedWords = hasUnreliableSpaces
    ? removeJapaneseSpaces(joinedDigits)
    : joinedDigits.replace(LETTER_SPACED_RUN, (run) => run.replace(/ /g, ''));
  return joinedWords.replace(SPLIT_KATAKANA, '').replace(MISREAD_LONG_VOWEL, 'ー');
}

/** `normalizedText` has passed through `normalizePageText`. */
export function splitPageLines(normalizedText: string): PageLine[] {
  const hasUnreliableSpaces = isWordSegmented(normalizedText);
  return normalizedText.split('\n').map((fullLine) => {
    const line = fullLine.slice(0, MAX_LINE_LENGTH).replace(/[\ud800-\udbff]$/, '');
    const text = repairLine(line, hasUnreliableSpaces);
    return {
      text,
      compactText: removeJapaneseSpaces(text),
      isLetterSpaced: /^(?:\S ){1,30}\S$/.test(line),
    };
  });
}
