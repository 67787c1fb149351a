import { getDaysInMonth } from './calendarDate';
import type { DateNotation, DateParts, MatchContext, MatchGroups } from './dateParts';
import { convertEraYear, findEra } from './eras';
import { KANJI_DIGITS, KANJI_TENS, parseNumeral } from './numerals';
import {
  COUNTER,
  DAY_MARK,
  ERA_NAME,
  ERA_YEAR,
  FIRST_DAY,
  GAP,
  LAST_DAY,
  SMALL_NUMBER,
  WESTERN_YEAR,
} from './patternParts';

const YEAR = `(?:(?<era>${ERA_NAME})\\.?${GAP}(?<eraYear>${ERA_YEAR})|(?<westernYear>${WESTERN_YEAR}))`;
/** The same year in another calendar: 令和6(2024)年, 2020年(令和2年). */
const YEAR_GLOSS = ` ?[(\\[〔] ?(?:西暦)?(?:(?<glossEra>${ERA_NAME})(?<glossEraYear>${ERA_YEAR})|(?<glossWesternYear>${WESTERN_YEAR}))(?:年度?)? ?[)\\]〕]`;
/** The lookahead requires 年 before or after the gloss. */
const YEAR_MARK = `(?=${GAP}年| ?[(\\[〔][^\\n]{2,10}[)\\]〕]年)(?:${GAP}年(?<fiscalMark>度)?)?(?:${YEAR_GLOSS}(?:年(?<glossFiscalMark>度)?)?)?`;
const MONTH = `[/.,、の]?${GAP}(?<month>正|${SMALL_NUMBER})${GAP}月`;
const NUMBERED_DAY = `(?<day>${SMALL_NUMBER})${GAP}${DAY_MARK}(?!間(?!取)|あたり|当たり)`;
/** The start of 4月1~7日, or a typed date without its last character. */
const UNMARKED_DAY = `(?<unmarkedDay>${SMALL_NUMBER})(?=$| ?[~\\-・、,] ?${SMALL_NUMBER}日| ?~)`;
const NAMED_DAY = `(?<lastDay>${LAST_DAY})|(?<firstDay>${FIRST_DAY})`;
const DAY = `[/.の]?${GAP}(?:${NUMBERED_DAY}|${NAMED_DAY}|${UNMARKED_DAY})`;
/** The start of 2018年4~6月. */
const UNMARKED_MONTH = `(?<unmarkedMonth>${SMALL_NUMBER})(?= ?[~\\-・、て] ?${SMALL_NUMBER}月)`;
const NEW_YEAR_DAYS = '(?<newYearsDay>元日|元旦)|(?<newYearsEve>大晦日)';

const TRUE_KANJI_DIGIT = new RegExp(`(?!ー)[${KANJI_DIGITS}${KANJI_TENS}]`);
const NUMERAL = `[0-9${KANJI_DIGITS}${KANJI_TENS}〇○]`;
const STRAY_NUMBER = `[/.,]?(?![ニー一][ァ-ヶ般部式括戸覧斉時])${NUMERAL}{1,2}(?!${NUMERAL}|,\\d{3}|${COUNTER}|日間)`;
const DAMAGED_MONTH = new RegExp(`^(?:${STRAY_NUMBER}|[^\\n。、分度の~]{0,3}月(?![額次間極分]))`);
/** Before 日, these make a word rather than a misread day: 4月吉日, 4月の日曜日. */
const DAY_WORD_PREFIX = '吉某分期同当毎本休平祝の';
const MISREAD_DAY = `[!-'*-}○〇]{0,3}|[^\\n。、${DAY_WORD_PREFIX}]${NUMERAL}{0,2}|${NUMERAL}{3,4}`;
const DAMAGED_DAY = new RegExp(`^(?:${STRAY_NUMBER}|(?:${MISREAD_DAY})[日曰晶](?![本割額常程間]))`);

function readYear(eraName?: string, eraYear?: string, westernYear?: string): DateParts | null {
  if (westernYear) return { year: parseNumeral(westernYear) };
  const era = eraName === undefined ? undefined : findEra(eraName);
  return era && eraYear ? { era, year: convertEraYear(era, parseNumeral(eraYear)) } : null;
}

/** ー stands for 一 among kanji numerals. Anywhere else it is a dash in a blank form. */
function isDashedBlank({ eraYear, westernYear, month, day }: MatchGroups): boolean {
  const numerals = `${eraYear ?? westernYear}${month ?? ''}${day ?? ''}`;
  return numerals.includes('ー') && !TRUE_KANJI_DIGIT.test(numerals);
}

function readDay(groups: MatchGroups, year: number, month: number): number | undefined {
  if (groups.lastDay) return getDaysInMonth(year, month);
  if (groups.firstDay) return 1;
  const numeral = groups.day ?? groups.unmarkedDay;
  return numeral === undefined ? undefined : parseNumeral(numeral);
}

function readJapaneseDate(groups: MatchGroups, { after }: MatchContext): DateParts | null {
  const yearParts = readYear(groups.era, groups.eraYear, groups.westernYear);
  const glossParts = readYear(groups.glossEra, groups.glossEraYear, groups.glossWesternYear);
  if (!yearParts || isDashedBlank(groups)) return null;
  if (glossParts && glossParts.year !== yearParts.year) return null;
  if (groups.newYearsDay) return { ...yearParts, month: 1, day: 1 };
  if (groups.newYearsEve) return { ...yearParts, month: 12, day: 31 };

  const isFiscalYear = Boolean(groups.fiscalMark ?? groups.glossFiscalMark);
  // 一 or ー before an Arabic digit or an era is a misread 〜, not the start of a damaged part.
  const remainder = /^[一ー](?:\d{1,4}[年月]|[令平昭RHS])/.test(after) ? '' : after;
  const monthNumeral = groups.month ?? groups.unmarkedMonth;
  if (monthNumeral === undefined) {
    if (isFiscalYear) return { ...yearParts, isFiscalYear };
    // A one-character era needs a month: 政令3年 and 公平1年 are not dates.
    const isAmbiguousEra = /^[令平昭a-z]$/.test(groups.era ?? '');
    const isDuration = /^(?:間|保証|以内|代(?![表理金]))/.test(after);
    return isAmbiguousEra || isDuration || DAMAGED_MONTH.test(remainder) ? null : yearParts;
  }

  const month = parseNumeral(monthNumeral);
  // January to March of a fiscal year fall in the next calendar year.
  const year = yearParts.year + (isFiscalYear && month <= 3 ? 1 : 0);
  const day = readDay(groups, year, month);
  if (day === undefined && groups.month && DAMAGED_DAY.test(remainder)) return null;
  return { era: yearParts.era, year, month, day };
}

/** 令和8年5月20日, 二〇〇九年十月, 平成30年度 and the like. */
export const JAPANESE_NOTATION: DateNotation = {
  hint: /年/g,
  pattern: new RegExp(
    `${YEAR}${YEAR_MARK}(?:${MONTH}(?:${DAY})?|${NEW_YEAR_DAYS}|${UNMARKED_MONTH})?`,
    'g',
  ),
  readParts: readJapaneseDate,
};

/** The start of 平成28~30年度 or 2016~2018年, which shares the 年 of its end. */
export const YEAR_RANGE_START_NOTATION: DateNotation = {
  hint: /[\d元〇一二三四五六七八九十] ?[~\-・、][^\n年]{1,7}年/g,
  pattern: new RegExp(
    `${YEAR}(?= ?[~\\-・、] ?(?:${ERA_NAME}?${ERA_YEAR}|${WESTERN_YEAR})年(?<fiscalMark>度)?(?!${SMALL_NUMBER}月))`,
    'g',
  ),
  readParts: (groups) => {
    const yearParts = readYear(groups.era, groups.eraYear, groups.westernYear);
    return yearParts && { ...yearParts, isFiscalYear: Boolean(groups.fiscalMark) };
  },
};
