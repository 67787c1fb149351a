import { getDaysInMonth } from './calendarDate';
import type { DateNotation, DateParts, MatchContext, MatchGroups } from './dateParts';
import { convertEraYear, findEra } from './eras';
import { parseNumeral } from './numerals';
import { COUNTER, ERA_LAST_CHARACTERS, ERA_NAME, LAST_DAY } from './patternParts';

const NUMBER = '(?:\\d[\\dOo]?|[Oo]\\d)';
const SEPARATOR = '[/.\\-・,、ー]';
/** OCR drops the 〜 of a range, so that a year may directly follow the previous date. */
const YEAR_START = '(?:(?<![\\dA-Za-z])|(?<=\\d{4}[/.]\\d\\d?[/.]\\d\\d?))';
const NUMBER_END = '(?:(?!\\d)|(?=[12]\\d{3}[/.]\\d))';
const WESTERN_YEAR = `${YEAR_START}(?<westernYear>[12][\\dOo]{3})`;
const YEAR = `(?:(?<era>${ERA_NAME})[ .]?(?<eraYear>元|${NUMBER})|${WESTERN_YEAR})`;
const MONTH = `(?:年? ?(?<monthSeparator>${SEPARATOR}) ?|年(?=\\d\\d?/\\d))(?<month>${NUMBER})`;
const DAY = `(?:(?<monthMark>月)/?| ?(?<daySeparator>${SEPARATOR}) ?)(?:(?<day>${NUMBER})${NUMBER_END}日?|(?<lastDay>${LAST_DAY}))`;

const IDENTIFIER_LABEL =
  /(?:番号|コード|型式|型番|品番|品名|規格|地番|口座|電話|バージョン|版|[〒¥$#第]|\b(?:No|ID|TEL|FAX|Ver|Version|Rev|v)\b\.?) ?:? ?$/i;
const ADDRESS_PREFIX = /(?:[市区町村郡字]|丁目|(?:住所|所在地?|地番)[^\n日期]{0,24})$/;
const DATE_LABEL = /(?:日付?|期限|期間|date) ?:? ?$/i;
const FULL_DATE_AT_END = /\d[/.-]\d\d?[/.-]\d\d?[-ー]$|\d{4}[/.]\d\d?[-ー]$/;
const YEAR_AT_START = /^[-ー][12]\d{3}[/.-]/;
const STARTS_WITH_COUNTER = new RegExp(`^${COUNTER}`);

/** Whether the match is a slice of a phone number, a version or a reference number. */
function isPartOfCode(separator: string, { before, after }: MatchContext): boolean {
  if (IDENTIFIER_LABEL.test(before)) return true;
  if (/[\dA-Za-z][-ー]$|\d[./]$/.test(before) && !FULL_DATE_AT_END.test(before)) return true;
  const isContinued = after.startsWith(separator) && /^.[\dA-Z]/.test(after);
  return (isContinued && !YEAR_AT_START.test(after)) || /^(?:号|番地)/.test(after);
}

/** OCR confuses the small marks with each other, and ー with a hyphen. */
function classifySeparator(separator: string): string {
  return ',、・'.includes(separator) ? '.' : separator.replace('ー', '-');
}

function readYear({ era: eraName, eraYear, westernYear }: MatchGroups): DateParts {
  const era = findEra(eraName ?? '');
  return era
    ? { era, year: convertEraYear(era, parseNumeral(eraYear ?? '')) }
    : { year: parseNumeral(westernYear ?? '') };
}

function isWholeText({ before, after }: MatchContext): boolean {
  return before === '' && after === '';
}

function isPlausibleYearMonth(groups: MatchGroups, context: MatchContext): boolean {
  const { after } = context;
  if (groups.closingMonthMark || (groups.westernYear && isWholeText(context))) return true;
  const hasDamagedDay = /^(?: ?[/.・,]|[A-Za-z]| \d\d?(?![\d,]))/.test(after);
  if (hasDamagedDay || STARTS_WITH_COUNTER.test(after.replace(/^分/, ''))) return false;
  const isLetterEra = groups.era?.length === 1;
  // H2-1 is a room or a part, and 2018-4 is a lot number.
  if (groups.monthSeparator === '-') return !isLetterEra && groups.month?.length === 2;
  if (isLetterEra) return /^[RHS]$/.test(groups.era ?? '');
  return groups.era !== undefined || /[/.]/.test(groups.monthSeparator ?? '');
}

function readSeparatedDate(groups: MatchGroups, context: MatchContext): DateParts | null {
  const separator = groups.monthSeparator ?? '/';
  const isHyphenated = classifySeparator(separator) === '-';
  if (isPartOfCode(separator, context)) return null;
  // 小平3-4-1 and 本町2007-11-2 are addresses.
  const isAbbreviatedEra = /^[令平昭]$/.test(groups.era ?? '');
  if (isHyphenated && (isAbbreviatedEra || ADDRESS_PREFIX.test(context.before))) return null;

  const { era, year } = readYear(groups);
  const month = parseNumeral(groups.month ?? '');
  if (groups.lastDay) return { era, year, month, day: getDaysInMonth(year, month) };
  if (!groups.day) return isPlausibleYearMonth(groups, context) ? { era, year, month } : null;

  const { daySeparator = separator } = groups;
  if (classifySeparator(daySeparator) !== classifySeparator(separator)) {
    // 2018/4-6 may be April to June, so it is refused rather than read as 6 April.
    return null;
  }
  const isSplitDay = /^[123]$/.test(groups.day) && /^ \d(?:$|[\n~])/.test(context.after);
  return isSplitDay ? null : { era, year, month, day: parseNumeral(groups.day) };
}

/** A following 2018/6 is the end of a month range, not a day. */
const NO_DAY_BEFORE_RANGE_END = '(?! ?[-ー、,] ?\\d{1,4}[/.]\\d\\d?(?![\\d,]))';

/** 2026/05/20, H30.4.1, 令和3・7・18 and 2016/11. */
export const SEPARATED_NOTATION: DateNotation = {
  hint: new RegExp(
    `(?:[12][\\dOo]{3}|[A-Za-z${ERA_LAST_CHARACTERS}][ .]?[\\dOo元][\\dOo]?)(?:年? ?${SEPARATOR}|年\\d\\d?/)`,
    'g',
  ),
  pattern: new RegExp(
    `${YEAR}${MONTH}(?!\\d)(?:${NO_DAY_BEFORE_RANGE_END}${DAY}|(?<closingMonthMark>月))?`,
    'g',
  ),
  readParts: readSeparatedDate,
};

/** 02/22/2016 and 13.5.2015, accepted only when one order of day and month is possible. */
export const YEAR_LAST_NOTATION: DateNotation = {
  hint: /[/.-][12]\d\d\d/g,
  pattern:
    /(?<![\dA-Za-z]|\d[/.])(?<first>\d\d?)(?<separator>[/.-])(?<second>\d\d?)\k<separator>(?<year>[12]\d{3})(?!\d)/g,
  readParts: (groups, context) => {
    const [first, second] = [Number(groups.first), Number(groups.second)];
    const isAmbiguous = first !== second && first <= 12 && second <= 12;
    // 03-25-2019 has the shape of a short phone number or an address.
    const isUnlabelledCode = groups.separator === '-' && /[^\x20-\x7e\n日]$/.test(context.before);
    if (isAmbiguous || isUnlabelledCode || isPartOfCode(groups.separator ?? '', context)) {
      return null;
    }
    const [month, day] = [Math.min(first, second), Math.max(first, second)];
    return { year: Number(groups.year), month, day };
  },
};

function readUnseparatedDate(groups: MatchGroups, context: MatchContext): DateParts | null {
  if (!isWholeText(context) && !DATE_LABEL.test(context.before)) return null;
  return { ...readYear(groups), month: Number(groups.month), day: Number(groups.day) };
}

/** 20180401 looks like any reference number, so it needs a date label or no other text. */
export const COMPACT_NOTATION: DateNotation = {
  hint: /[12]\d\d\d[01]\d[0-3]\d/g,
  pattern: new RegExp(`${WESTERN_YEAR}(?<month>\\d\\d)(?<day>\\d\\d)(?!\\d|-\\d)`, 'g'),
  readParts: readUnseparatedDate,
};

/** 2020 1 1 looks like any table row, so it needs a date label or no other text. */
export const SPACED_NOTATION: DateNotation = {
  hint: /[ :]\d\d?[ :]\d/g,
  pattern: new RegExp(`${YEAR}[ :](?<month>\\d\\d?)[ :](?<day>\\d\\d?)(?![\\d,:年月])`, 'g'),
  readParts: readUnseparatedDate,
};
