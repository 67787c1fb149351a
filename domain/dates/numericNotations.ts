import { getDaysInMonth } from './calendarDate';
import type { DateParts } from './dateParts';
import type { MatchContext, MatchGroups, NotationFamily } from './notation';
import { parseNumeral } from './numerals';
import {
  COUNTER,
  DATE_LABEL,
  ERA_START,
  ERA_NAME,
  ERA_YEAR,
  LAST_DAY,
  SMALL_NUMBER,
  WESTERN_YEAR,
} from './patternParts';
import { readFullDate, readYear } from './readYear';
import { followsAddress, hasCodeLabel, isPartOfCode } from './referenceCodes';

const NUMBER = '(?:\\d[\\dOo]?|[Oo]\\d)';
const SEPARATOR = '[/.\\-・,、ー_\\\\]';
/** OCR drops the 〜 of a range, so that a year may directly follow the previous date. */
const YEAR_START = '(?:(?<![\\dA-Za-z])|(?<=\\d{4}[/.]\\d\\d?[/.]\\d\\d?))';
const NUMBER_END = '(?:(?!\\d)|(?=[12]\\d{3}[/.]\\d))';
const YEAR = `(?:(?<era>${ERA_NAME})[ .]?(?<eraYear>元|${NUMBER})|${YEAR_START}(?<westernYear>[12][\\dOo]{3}))`;
/** The same year in another calendar: 2019(H31).4.15. */
const YEAR_GLOSS = `\\((?:${ERA_NAME}${ERA_YEAR}|\\d{4})\\)`;
const MONTH = `(?:年? ?(?<monthSeparator>${SEPARATOR}) ?|年(?=\\d\\d?[/.]\\d))(?<month>${NUMBER})(?!\\d)`;
/** A following 2018/6 is the end of a month range, not a day. */
const NO_RANGE_END = '(?! ?[-ー、,] ?\\d{1,4}[/.]\\d\\d?(?![\\d,]))';
const DAY_SEPARATOR = `(?:月/?| ?(?<daySeparator>${SEPARATOR}) ?|(?=末))`;
const DAY = `${NO_RANGE_END}${DAY_SEPARATOR}(?:(?<day>${NUMBER})${NUMBER_END}日?|(?<lastDay>${LAST_DAY}))`;

const ENDS_WITH_DATE_LABEL = new RegExp(`${DATE_LABEL}$`, 'i');
const DAMAGED_DAY = /^(?: ?[/.・,]|[A-Za-z]| \d\d?(?![\d,]))/;
const QUANTITY_SUFFIX = new RegExp(`^(?!分)${COUNTER}`);
/** The second digit of a day that a stray space has split: R8.4.3 0. */
const SPLIT_DIGIT = /^ \d(?:$|\n|~(?!\d\d?時))/;
const TIME_OR_PARTICLE = /^(?:T\d{4}| \d\d:\d\d|に|から|まで|付|現在| ?[~-] ?[12]\d{7}(?!\d))/;
const COMPACT_RANGE_START = /(?:(?<!\d)[12]\d{7} ?[~-]|から) ?$/;

/** OCR confuses the small marks with each other, and ー with a hyphen. */
function classifySeparator(separator: string): string {
  return ',、・'.includes(separator) ? '.' : separator.replace('ー', '-');
}

function isWholeText({ before, after }: MatchContext): boolean {
  return before === '' && after === '';
}

function isPlausibleYearMonth(groups: MatchGroups, context: MatchContext): boolean {
  const { after } = context;
  if (groups.monthMark || (groups.westernYear && isWholeText(context))) return true;
  if (DAMAGED_DAY.test(after) || QUANTITY_SUFFIX.test(after) || hasCodeLabel(context)) return false;
  const isLetterEra = groups.era?.length === 1;
  // H2-1 is a room or a part, and 2018-4 is a lot number.
  if (groups.monthSeparator === '-') return !isLetterEra && groups.month?.length === 2;
  if (isLetterEra) return /^[RHS]$/.test(groups.era ?? '');
  return groups.era !== undefined || /[/.]/.test(groups.monthSeparator ?? '');
}

function readSeparatedDate(groups: MatchGroups, context: MatchContext): DateParts | null {
  const { monthSeparator = groups.daySeparator ?? '/', daySeparator = monthSeparator } = groups;
  const separatorClass = classifySeparator(monthSeparator);
  if (isPartOfCode(monthSeparator, context)) return null;
  // 小平3-4-1 and 本町2007-11-2 are addresses.
  const isAbbreviatedEra = /^[^!-~]$/.test(groups.era ?? '');
  if (separatorClass === '-' && (isAbbreviatedEra || followsAddress(context))) return null;

  const { era, year } = readYear(groups);
  const month = parseNumeral(groups.month ?? '');
  if (groups.lastDay) return { era, year, month, day: getDaysInMonth(year, month) };
  if (!groups.day) return isPlausibleYearMonth(groups, context) ? { era, year, month } : null;

  // 2018/4-6 may be April to June, so it is refused rather than read as 6 April.
  if (classifySeparator(daySeparator) !== separatorClass) return null;
  if (/^[123]$/.test(groups.day) && SPLIT_DIGIT.test(context.after)) return null;
  return { era, year, month, day: parseNumeral(groups.day) };
}

/** Without separators, a date looks like any code or table row unless its context says so. */
function readUnseparatedDate(groups: MatchGroups, context: MatchContext): DateParts | null {
  const { before, after } = context;
  const isUsedAsDate = TIME_OR_PARTICLE.test(after) || COMPACT_RANGE_START.test(before);
  const isDate =
    isWholeText(context) ||
    ENDS_WITH_DATE_LABEL.test(before) ||
    (isUsedAsDate && !hasCodeLabel(context));
  return isDate ? readFullDate(groups) : null;
}

function readYearLastDate(groups: MatchGroups, context: MatchContext): DateParts | null {
  const [first, second] = [Number(groups.first), Number(groups.second)];
  const isAmbiguous = first !== second && first <= 12 && second <= 12;
  // 03-25-2019 has the shape of a short phone number or an address.
  const isUnlabelledCode = groups.separator === '-' && /[^ -~\nぁ-ん日]$/.test(context.before);
  if (isAmbiguous || isUnlabelledCode || isPartOfCode(groups.separator ?? '', context)) return null;
  return { ...readYear(groups), month: Math.min(first, second), day: Math.max(first, second) };
}

const YEAR_HINT = `[12][\\dOo]{3}|${ERA_START}[^\\d]{0,6}[\\dOo元]{1,2}`;
const AFTER_YEAR_HINT = `年? ?${SEPARATOR}|年\\d\\d?[/.]|[ :]\\d|\\d{4}|\\(`;

export const YEAR_FIRST_NOTATIONS: NotationFamily = {
  hint: new RegExp(`(?:${YEAR_HINT})(?=${AFTER_YEAR_HINT})`, 'g'),
  notations: [
    // 2026/05/20, H30.4.1, 令和3・7・18 and 2016/11
    {
      pattern: new RegExp(`${YEAR}(?:${YEAR_GLOSS})?${MONTH}(?:${DAY}|(?<monthMark>月))?`, 'y'),
      readParts: readSeparatedDate,
    },
    // 20180401 and H300401
    {
      pattern: new RegExp(
        `${YEAR}(?<=\\d\\d)(?<month>\\d\\d)(?<day>\\d\\d)(?!\\d|-\\d{1,7}\\b)`,
        'y',
      ),
      readParts: readUnseparatedDate,
    },
    // 2020 1 1 and 2019:04:15
    {
      pattern: new RegExp(`${YEAR}[ :](?<month>\\d\\d?)[ :](?<day>\\d\\d?)(?![\\d,:年月])`, 'y'),
      readParts: readUnseparatedDate,
    },
  ],
};

/** 02/22/2016 and 13.5.2015, accepted only when one order of day and month is possible. */
export const YEAR_LAST_NOTATIONS: NotationFamily = {
  hint: /[/.-](?=\d\d?[/.-][12]\d\d\d)(?<=(\d\d?).)/g,
  notations: [
    {
      pattern:
        /(?<![\dA-Za-z]|\d[/.])(?<first>\d\d?)(?<separator>[/.-])(?<second>\d\d?)\k<separator>(?<westernYear>[12]\d{3})(?!\d)/y,
      readParts: readYearLastDate,
    },
  ],
};

/** 平成三一・四・一五 and 二〇一九・四・一五, as vertical text writes them. */
export const KANJI_SEPARATED_NOTATIONS: NotationFamily = {
  hint: /[・/.](?=[〇一二三四五六七八九十]{1,3}[・/.])(?<=(.{2,5}).)/g,
  notations: [
    {
      pattern: new RegExp(
        `(?:(?<era>${ERA_NAME})(?<eraYear>${ERA_YEAR})|(?<westernYear>${WESTERN_YEAR}))[・/.](?<month>${SMALL_NUMBER})[・/.](?<day>${SMALL_NUMBER})`,
        'y',
      ),
      readParts: readFullDate,
    },
  ],
};
