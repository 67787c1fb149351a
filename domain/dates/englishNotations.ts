import type { DateNotation, DateParts, MatchGroups } from './dateParts';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const MONTH_ABBREVIATIONS = ['sept', ...MONTH_NAMES.map((name) => name.slice(0, 3))];

const MONTH = `(?<month>${[...MONTH_NAMES, ...MONTH_ABBREVIATIONS].join('|')})\\.?`;
const DAY = '(?<day>\\d\\d?)(?:st|nd|rd|th)?';
const YEAR = '(?<year>[12]\\d{3})(?!\\d)';
const SEPARATOR = '(?: ?,[ \\n]?|[ \\n/-])';

function readEnglishDate(groups: MatchGroups): DateParts {
  const monthPrefix = (groups.month ?? '').toLowerCase();
  return {
    year: Number(groups.year),
    month: MONTH_NAMES.findIndex((name) => name.startsWith(monthPrefix)) + 1,
    day: groups.day === undefined ? undefined : Number(groups.day),
  };
}

/** May 20, 2026 and May 2026. */
export const MONTH_FIRST_NOTATION: DateNotation = {
  pattern: new RegExp(`\\b${MONTH}(?:[ \\n-]?${DAY})?${SEPARATOR}${YEAR}`, 'gi'),
  readParts: readEnglishDate,
};

/** 20 May 2026, 20-May-2026 and the 20th day of May, 2026. */
export const DAY_FIRST_NOTATION: DateNotation = {
  pattern: new RegExp(`\\b${DAY}(?: day)?(?: of)?[ /-]?${MONTH}${SEPARATOR}?${YEAR}`, 'gi'),
  readParts: readEnglishDate,
};
