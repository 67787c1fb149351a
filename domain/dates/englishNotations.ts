import type { DateParts } from './dateParts';
import { expandWesternYear } from './readYear';
import type { MatchGroups, NotationFamily } from './notation';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MONTH_PREFIXES = MONTH_NAMES.map((name) => name.slice(0, 3));
const UNIT_ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth'.split(' ');
/** In order from 1 to 31. */
const ORDINALS = [
  ...UNIT_ORDINALS,
  ...'tenth eleventh twelfth thirteenth fourteenth fifteenth'.split(' '),
  ...'sixteenth seventeenth eighteenth nineteenth twentieth'.split(' '),
  ...UNIT_ORDINALS.map((ordinal) => `twenty-${ordinal}`),
  'thirtieth',
  'thirty-first',
];

const MONTH_NAME = `(?:${[...MONTH_NAMES, 'sept', ...MONTH_PREFIXES].join('|')})(?![a-z])`;
const DAY_NUMBER = `(?:\\d\\d?(?!\\d)(?:st|nd|rd|th)?|${ORDINALS.join('|').replace(/-/g, '[ -]')})`;
const MONTH = `(?<month>${MONTH_NAME})`;
const DAY = `(?<day>${DAY_NUMBER})`;
const YEAR = "(?<year>[12]\\d{3}|['’]\\d\\d)(?!\\d)";
const SEPARATOR = '(?:\\.?(?: day)? of |\\.? the |\\.? ?,[ \\n]?|\\.?[ \\n]|[./-])';
/** The time that Unix tools print before the year: Apr 15 09:00:00 JST 2019. */
const CLOCK_TIME = ' \\d\\d:\\d\\d:\\d\\d(?: [a-z]{3,4})?';
const RANGE_WORD = '(?:\\.? ?[-~] ?| (?:to|through|until|and) )';
const END_DAY = `(?:${DAY_NUMBER}${SEPARATOR})?`;
const END_MONTH = `(?:(?<endMonth>${MONTH_NAME})${SEPARATOR})?`;
const RANGE_END = `${END_DAY}${END_MONTH}(?:${DAY_NUMBER}${SEPARATOR})?${YEAR}`;

/** Returns 0 when `monthName` is absent. */
function readMonth(monthName = ''): number {
  return MONTH_PREFIXES.indexOf(monthName.slice(0, 3).toLowerCase()) + 1;
}

function readDay(day: string): number {
  const ordinalIndex = ORDINALS.indexOf(day.toLowerCase().replace(' ', '-'));
  return ordinalIndex >= 0 ? ordinalIndex + 1 : parseInt(day, 10);
}

function readEnglishDate({ year = '', month, day }: MatchGroups): DateParts {
  return {
    year: /^\d/.test(year) ? Number(year) : expandWesternYear(Number(year.slice(1))),
    month: readMonth(month),
    day: day === undefined ? undefined : readDay(day),
  };
}

/** The start of a range takes the year of its end, and the month if it has none. */
function readRangeStart(groups: MatchGroups): DateParts {
  const month = groups.month ?? groups.endMonth;
  const parts = readEnglishDate({ ...groups, month });
  const isPreviousYear = readMonth(groups.endMonth ?? month) < readMonth(month);
  return isPreviousYear ? { ...parts, year: parts.year - 1 } : parts;
}

/** In lower case and without a day, "may" is the verb. */
function readMonthFirstDate(groups: MatchGroups): DateParts | null {
  return groups.month === 'may' && groups.day === undefined ? null : readEnglishDate(groups);
}

function compilePattern(source: string): RegExp {
  return new RegExp(`\\b${source}`, 'iy');
}

const MAX_MONTH_OFFSET = 'twenty-seventh day of '.length;
const MONTH_AND_DAY = `${MONTH}(?:${SEPARATOR}?${DAY})?`;

export const ENGLISH_NOTATIONS: NotationFamily = {
  hint: new RegExp(
    `(?:${MONTH_PREFIXES.join('|')})(?<=([ -~’\\n]{0,${MAX_MONTH_OFFSET}})...)`,
    'gi',
  ),
  notations: [
    // May 20, 2026 and May 2026
    {
      pattern: compilePattern(`${MONTH_AND_DAY}(?:${CLOCK_TIME})?${SEPARATOR}${YEAR}`),
      readParts: readMonthFirstDate,
    },
    // 20 May 2026 and the twentieth day of May, 2026
    {
      pattern: compilePattern(`${DAY}${SEPARATOR}?${MONTH}${SEPARATOR}?${YEAR}`),
      readParts: readEnglishDate,
    },
    // 2026 May 20, unless a later year claims the month
    {
      pattern: compilePattern(
        `${YEAR}${SEPARATOR}${MONTH}${SEPARATOR}${DAY}\\b(?!${SEPARATOR}\\d{4})`,
      ),
      readParts: readEnglishDate,
    },
    // The start of April 1-30, 2019 and April to June 2019
    {
      pattern: compilePattern(`${MONTH_AND_DAY}(?=${RANGE_WORD}${RANGE_END})`),
      readParts: readRangeStart,
    },
    // The start of 1-30 April 2019 and 1 April to 5 May 2019
    {
      pattern: compilePattern(
        `(?<![\\d:/.,-])${DAY}(?:${SEPARATOR}${MONTH}|(?! - ))(?=${RANGE_WORD}(?=\\d\\d?\\D)${RANGE_END})`,
      ),
      readParts: readRangeStart,
    },
  ],
};
