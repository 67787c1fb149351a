// Tells a date that ends at its year or month from one whose next part OCR has damaged.
import { KANJI_DIGITS, KANJI_TENS } from './numerals';
import { COUNTER } from './patternParts';

const KANJI_NUMERAL = `[${KANJI_DIGITS}${KANJI_TENS}〇○]`;
const NUMERAL = `(?:\\d|${KANJI_NUMERAL})`;
const STRAY_NUMBER = new RegExp(`^[/.,]?${NUMERAL}{1,2}(?!${NUMERAL}|,\\d{3}|${COUNTER}|日間)`);
/** One kanji numeral after Arabic digits starts a word (5月九州, 5月一杯) or is a misread 〜. */
const WORD_START = new RegExp(`^${KANJI_NUMERAL}(?!${KANJI_NUMERAL})`);

const PARTICLES = 'のはにもをでとがや';
const MISREAD_MONTH = new RegExp(`^[^\\n。、分度~${PARTICLES}]{0,3}月(?![額次間極分])`);
/** Before 日, these make a word rather than a misread day: 4月吉日, 4月の日曜日. */
const DAY_WORD_PREFIXES = `吉某分期同当毎本休平祝祭来訪在連終後翌前各全今明昨第、。${PARTICLES}`;
const MISREAD_NUMBER = `[!-'*-}○〇]{0,3}|[^\\n${DAY_WORD_PREFIXES}]${NUMERAL}{0,2}|${NUMERAL}{3,4}`;
const MISREAD_DAY = new RegExp(`^(?:${MISREAD_NUMBER})[日曰晶](?![本割額常程間曜])`);

function startsWithStrayNumber(textAfter: string, previousNumeral: string): boolean {
  return (
    STRAY_NUMBER.test(textAfter) && !(/\d/.test(previousNumeral) && WORD_START.test(textAfter))
  );
}

export function hasDamagedMonth(textAfterYear: string, yearNumeral: string): boolean {
  return MISREAD_MONTH.test(textAfterYear) || startsWithStrayNumber(textAfterYear, yearNumeral);
}

export function hasDamagedDay(textAfterMonth: string, monthNumeral: string): boolean {
  return MISREAD_DAY.test(textAfterMonth) || startsWithStrayNumber(textAfterMonth, monthNumeral);
}
