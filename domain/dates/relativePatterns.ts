// Patterns for a date that follows another and omits what the two share. The group `gap` is the
// text between them.
import {
  COUNTER,
  DAY_MARK,
  GAP,
  LAST_DAY,
  SMALL_NUMBER,
  TIME_OF_DAY,
  WEEKDAY,
} from './patternParts';

const SHORT_NOTE = ' ?\\([^()\\n]{1,6}\\)';
/** What may stand between a date and its range word: (月)午前9時頃. */
const START_SUFFIX = `(?:分|付け?|[上中下初]旬|初め|半ば)?(?:[、の]?${WEEKDAY}|${SHORT_NOTE})?(?:[ の]?${TIME_OF_DAY})?(?:頃|ごろ)?`;
/** 一, ー, て, へ and an ellipsis are OCR's readings of 〜. */
const MISREAD_TILDE = '(?:[一ーてへ]|\\.{2,3})(?=[ \\n]?[\\d同翌])';
const RANGE_WORD = `(?:[~\\-→⇒]|から、?|以降(?=.{2,8}まで)|より、?|ヨリ|乃至|ないし|\\(?至\\)?る?:?|終期:?|to|through|until|${MISREAD_TILDE})`;
const LIST_WORD = '(?<listWord>[、,・とかや]|及び|および|並びに|又は|または|あるいは|もしくは)';
const CONNECTOR = `${START_SUFFIX}${GAP}(?:${RANGE_WORD}|${LIST_WORD})${GAP}`;

const RELATIVE_YEAR = '(?<relativeYear>[同仝]年|翌々?年|翌(?=\\d\\d?月))の?';
const YEAR = `(?:${RELATIVE_YEAR}|[同仝]?(?<shortYear>${SMALL_NUMBER})年(?<fiscalMark>度)?|同)`;
const MONTH = `(?:(?<month>${SMALL_NUMBER})月|(?<relativeMonth>[同仝翌]月))`;
const DAY = `(?:(?<day>${SMALL_NUMBER})${DAY_MARK}|(?<lastDay>${LAST_DAY}))`;
const END_START = `(?:${SMALL_NUMBER}|[同仝翌末晦])`;
export const JAPANESE_END = new RegExp(
  `^(?<gap>${CONNECTOR})(?=${END_START})${YEAR}?${GAP}${MONTH}?${GAP}(?:の?${DAY})?`,
);

const LONGER_NUMBER = '[\\d年月日]|[/.:,-]\\d';
const ENGLISH_MONTH_OR_TIME = ` ?[A-Z][a-z]{2}(?<!${WEEKDAY})| ?[AaPp][Mm]`;
/** から10の都市 counts things, but から4/10の予定 and から10の間 end a range. */
const COUNTING_PARTICLE = '(?<![/.]\\d\\d?)の(?!間)';
const NOT_A_DAY = `${LONGER_NUMBER}|${ENGLISH_MONTH_OR_TIME}|${COUNTING_PARTICLE}|${COUNTER}`;
const NUMERIC_MONTH = '(?:(?<shortYear>\\d\\d?)[/.])?(?<month>\\d\\d?)(?:[/.]|(?<=~ ?\\d\\d)-)';
export const NUMERIC_END = new RegExp(
  `^(?<gap>${CONNECTOR})(?:${NUMERIC_MONTH})?(?<day>\\d\\d?)(?!${NOT_A_DAY})`,
);

/** 同年5月1日 or 同月5日 further on, with no other date in between; 翌年 in the same sentence. */
export const BACK_REFERENCE = new RegExp(
  `^(?<gap>[^年月]*?(?=[同仝])|[^年月。\\n]*?(?=翌年))(?:${RELATIVE_YEAR}|(?=[同仝]月))${MONTH}${DAY}?`,
);

/** Few dates are followed by a relative one, and the hints skip the slow patterns for the rest. */
export const RANGE_END_HINT = new RegExp(`^${CONNECTOR}${END_START}`);
export const BACK_REFERENCE_HINT = /[同仝翌][年月]/;
