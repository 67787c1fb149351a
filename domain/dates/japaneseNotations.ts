import { getDaysInMonth } from './calendarDate';
import { hasDamagedDay, hasDamagedMonth } from './damagedDates';
import type { DateParts } from './dateParts';
import type { MatchContext, MatchGroups, NotationFamily } from './notation';
import { KANJI_DIGITS, KANJI_TENS, parseNumeral } from './numerals';
import {
  DAY_MARK,
  ERA_START,
  ERA_NAME,
  ERA_YEAR,
  FIRST_DAY,
  GAP,
  LAST_DAY,
  SMALL_NUMBER,
  WEEKDAY,
  WESTERN_YEAR,
} from './patternParts';
import { readYear } from './readYear';

const TRADITIONAL_MONTHS = '睦月 如月 弥生 卯月 皐月 水無月 文月 葉月 長月 神無月 霜月 師走'.split(
  ' ',
);

const YEAR = `(?:(?<era>${ERA_NAME})[.)]?${GAP}(?<eraYear>${ERA_YEAR})|(?<westernYear>${WESTERN_YEAR}))`;
/** The same year in another calendar: 令和6(2024)年, 2020年(令和2年). */
const YEAR_GLOSS = ` ?[(\\[〔【] ?(?:西暦)?(?:(?<glossEra>${ERA_NAME})(?<glossEraYear>${ERA_YEAR})|(?<glossWesternYear>${WESTERN_YEAR}))(?:年度?)? ?[)\\]〕】]`;
/** The year in the sixty-year cycle, which old deeds add: 昭和五年庚午. */
const CYCLE_YEAR = '(?:\\(?[甲乙丙丁戊己庚辛壬癸][子丑寅卯辰巳午未申酉戌亥]\\)?)?';
const HAS_YEAR_MARK = `(?=${GAP}年| ?[(\\[〔【][^\\n]{2,10}[)\\]〕】]年)`;
const YEAR_MARK = `${CYCLE_YEAR}${HAS_YEAR_MARK}(?:${GAP}年(?<fiscalMark>度)?)?(?:${YEAR_GLOSS}(?:年(?<glossFiscalMark>度)?)?)?${CYCLE_YEAR}`;

const YEAR_START = `(?:${ERA_START}|[12一二壱弐千阡ニー])`;

const RANGE_MARK = ' ?(?:[~\\-・、]|から) ?';
const TRADITIONAL_MONTH = `(?<traditionalMonth>${TRADITIONAL_MONTHS.join('|')})(?=$|\\n|.{1,3}日)`;
const MONTH = `[/.,、の]?${GAP}(?:(?<month>正|${SMALL_NUMBER})${GAP}月|${TRADITIONAL_MONTH})`;
/** The start of 2018年4~6月. */
const UNMARKED_MONTH = `の?(?<unmarkedMonth>${SMALL_NUMBER})(?=${RANGE_MARK}${SMALL_NUMBER}月)`;

const NUMBERED_DAY = `(?<day>${SMALL_NUMBER})${GAP}${DAY_MARK}(?!間(?![取に近違])|あたり|当たり)`;
const NAMED_DAY = `(?<lastDay>${LAST_DAY})|(?<firstDay>${FIRST_DAY})`;
/** The start of 4月1~7日, or a typed day without its 日 before what only follows a day. */
const UNMARKED_DAY = `(?<unmarkedDay>${SMALL_NUMBER})(?=$|${RANGE_MARK}${SMALL_NUMBER}日| ?~|に|まで|${WEEKDAY}| \\d\\d:\\d\\d)`;
const DAY = `[/.の]?${GAP}(?:${NUMBERED_DAY}|${NAMED_DAY}|${UNMARKED_DAY})`;
const NEW_YEAR_DAYS = 'の?(?:(?<newYearsDay>元日|元旦)|(?<newYearsEve>大晦日|大みそか))';

const TRUE_KANJI_DIGIT = new RegExp(`(?!ー)[${KANJI_DIGITS}${KANJI_TENS}]`);
/** Without a month these are no era: 政令3年, 公平1年. */
const AMBIGUOUS_ERA = /^[^A-Z]$/;
const DURATION_SUFFIX = /^(?:間|保証|以内|代(?![表理金]))/;

/** ー stands for 一 among kanji numerals. Anywhere else it is a dash in a blank form. */
function isDashedBlank({ eraYear, westernYear, month, day }: MatchGroups): boolean {
  const numerals = `${eraYear ?? westernYear}${month ?? ''}${day ?? ''}`;
  return numerals.includes('ー') && !TRUE_KANJI_DIGIT.test(numerals);
}

function contradictsGloss(year: number, groups: MatchGroups): boolean {
  const { glossEra: era, glossEraYear: eraYear, glossWesternYear: westernYear } = groups;
  return Boolean(era ?? westernYear) && readYear({ era, eraYear, westernYear }).year !== year;
}

function readMonth({ traditionalMonth, month, unmarkedMonth }: MatchGroups): number | undefined {
  if (traditionalMonth) return TRADITIONAL_MONTHS.indexOf(traditionalMonth) + 1;
  const numeral = month ?? unmarkedMonth;
  return numeral === undefined ? undefined : parseNumeral(numeral);
}

function readDay(groups: MatchGroups, year: number, month: number): number | undefined {
  if (groups.lastDay) return getDaysInMonth(year, month);
  if (groups.firstDay) return 1;
  const numeral = groups.day ?? groups.unmarkedDay;
  return numeral === undefined ? undefined : parseNumeral(numeral);
}

function isWholeYear({ era = '', eraYear, westernYear }: MatchGroups, after: string): boolean {
  if (AMBIGUOUS_ERA.test(era) || DURATION_SUFFIX.test(after)) return false;
  return !hasDamagedMonth(after, eraYear ?? westernYear ?? '');
}

function readJapaneseDate(groups: MatchGroups, { after }: MatchContext): DateParts | null {
  const { era, year: writtenYear } = readYear(groups);
  if (isDashedBlank(groups) || contradictsGloss(writtenYear, groups)) return null;
  if (groups.newYearsDay) return { era, year: writtenYear, month: 1, day: 1 };
  if (groups.newYearsEve) return { era, year: writtenYear, month: 12, day: 31 };

  const isFiscalYear = Boolean(groups.fiscalMark ?? groups.glossFiscalMark);
  const month = readMonth(groups);
  if (month === undefined) {
    return isFiscalYear || isWholeYear(groups, after)
      ? { era, year: writtenYear, isFiscalYear }
      : null;
  }

  // January to March of a fiscal year fall in the next calendar year.
  const year = writtenYear + (isFiscalYear && month <= 3 ? 1 : 0);
  const day = readDay(groups, year, month);
  if (day === undefined && groups.month && hasDamagedDay(after, groups.month)) return null;
  return { era, year, month, day };
}

export const JAPANESE_NOTATIONS: NotationFamily = {
  hint: new RegExp(`年(?<=(${YEAR_START}[^年:]{0,13})年)`, 'g'),
  notations: [
    // 令和8年5月20日, 二〇〇九年十月 and 平成30年度
    {
      pattern: new RegExp(
        `${YEAR}${YEAR_MARK}(?:${MONTH}(?:${DAY})?|${NEW_YEAR_DAYS}|${UNMARKED_MONTH})?`,
        'y',
      ),
      readParts: readJapaneseDate,
    },
    // The start of 平成28~30年度 and 2016~2018年
    {
      pattern: new RegExp(
        `${YEAR}(?=${RANGE_MARK}(?:${ERA_NAME}?${ERA_YEAR}|${WESTERN_YEAR})年(?<fiscalMark>度)?(?!${SMALL_NUMBER}月))`,
        'y',
      ),
      readParts: (groups) => ({ ...readYear(groups), isFiscalYear: Boolean(groups.fiscalMark) }),
    },
  ],
};

/** 4月15日(2019年), as translations write it. Only a year that ends its phrase is the day's. */
export const TRAILING_YEAR_NOTATIONS: NotationFamily = {
  hint: /日(?=[、,(]?[12]\d\d\d年)(?<=(\d\d?月\d\d?)日)/g,
  notations: [
    {
      pattern:
        /(?<![\d年])(?<month>\d\d?)月(?<day>\d\d?)日[、,(]?(?<westernYear>[12]\d{3})年(?=$|[)。にで])/y,
      readParts: readJapaneseDate,
    },
  ],
};
