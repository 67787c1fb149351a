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
const MONTH_HINT = /[ADFJMNOSadfjmnos][ACEOPUaceopu][A-Za-z]/g;
const DAY = '(?<day>\\d\\d?)(?:st|nd|rd|th)?';
const YEAR = '(?<year>[12]\\d{3})(?!\\d)';
const SEPARATOR = '(?: ?,[ \\n]?|[ \\n/-])';

/** Returns 0 when `monthName` is not a month. */
function readMonth(monthName = ''): number {
  const prefix = monthName.slice(0, 3).toLowerCase();
  return MONTH_NAMES.findIndex((name) => name.startsWith(prefix)) + 1;
}

function readEnglishDate(groups: MatchGroups): DateParts {
  return {
    year: Number(groups.year),
    month: readMonth(groups.month),
    day: groups.day === undefined ? undefined : Number(groups.day),
  };
}

/** May 20, 2026 and May 2026. */
export const MONTH_FIRST_NOTATION: DateNotation = {
  hint: MONTH_HINT,
  pattern: new RegExp(`\\b${MONTH}(?:[ \\n-]?${DAY})?${SEPARATOR}${YEAR}`, 'gi'),
  readParts: readEnglishDate,
};

/** 20 May 2026, 20-May-2026 and the 20th day of May, 2026. */
export const DAY_FIRST_NOTATION: DateNotation = {
  hint: MONTH_HINT,
  pattern: new RegExp(`\\b${DAY}(?: day)?(?: of)?[ /-]?${MONTH}${SEPARATOR}?${YEAR}`, 'gi'),
  readParts: readEnglishDate,
};

/** 2026 May 20 and 2026-May-20. */
export const YEAR_FIRST_NOTATION: DateNotation = {
  hint: MONTH_HINT,
  pattern: new RegExp(`\\b${YEAR}${SEPARATOR}${MONTH}[ /-]${DAY}\\b(?!,? \\d{4})`, 'gi'),
  readParts: readEnglishDate,
};

const RANGE_WORD = '(?: ?[-~] ?| to | through )';

/** The start of April 1-30, 2019 or April 1 to May 5, 2019, which shares the year of its end. */
export const RANGE_START_NOTATION: DateNotation = {
  hint: MONTH_HINT,
  pattern: new RegExp(
    `\\b${MONTH} ${DAY}(?=${RANGE_WORD}(?<endMonth>[a-z]{3,9}\\.? )?\\d\\d?(?:st|nd|rd|th)?${SEPARATOR}${YEAR})`,
    'gi',
  ),
  readParts: (groups) => {
    const parts = readEnglishDate(groups);
    const endMonth = readMonth(groups.endMonth ?? groups.month);
    if (endMonth === 0) return null;
    return endMonth < (parts.month ?? 0) ? { ...parts, year: parts.year - 1 } : parts;
  },
};
