import { type DateParts, resolveDateParts } from './dateParts';
import { convertEraYear, ERAS } from './eras';
import {
  matchNotationFamilies,
  type MatchContext,
  type MatchGroups,
  type NotationMatch,
} from './notation';
import { DATE_LABEL, WEEKDAY } from './patternParts';
import { expandWesternYear } from './readYear';

/** Whether the rest of the page supports reading a short year as `year`. */
type YearFilter = (year: number) => boolean;

const NEARBY_YEAR_OFFSETS = [-2, -1, 0, 1, 2];

const SHORT_YEAR = "(?<![\\dA-Za-z]|\\d[/.,-]|[築第約])(?<apostrophe>['’])?(?<year>\\d\\d?)";
const JAPANESE_DATE = '年(?<month>\\d\\d?)月(?<day>\\d\\d?)日(?!間)';
const NUMERIC_DATE =
  '(?<separator>[/.])(?<numericMonth>\\d\\d?)\\k<separator>(?<numericDay>\\d\\d?)(?!\\d|[/.]\\d)';
const HINT = /[年/.](?<!\d{3}.|[成和A-Z]\d\d?.)(?=\d\d?[月/.]\d)(?<=(['’]?\d\d?).)/g;
const PATTERN = new RegExp(`${SHORT_YEAR}(?:${JAPANESE_DATE}|${NUMERIC_DATE})`, 'y');

const ENDS_WITH_DATE_LABEL = new RegExp(`${DATE_LABEL}$`, 'i');
const TIME_OR_WEEKDAY = new RegExp(`^(?: ?\\d\\d?:\\d\\d|${WEEKDAY})`);
/** A year below 10 could be Reiwa, and one above 27 is more probably late Heisei. */
const PRINTED_DATE = /^(?:1\d|2[0-7])\/\d\d\/\d\d$/;
const YEAR_IN_NUMBER = /(?<!\d)20\d\d/g;

/**
 * Supports the years near those of `fullYearMatches`. A page without a full date supports only a year that
 * it prints exactly, as slip numbers often do: No. 2021-114.
 */
function createYearFilter(text: string, fullYearMatches: readonly NotationMatch[]): YearFilter {
  const fullDateYears = new Set(fullYearMatches.map(({ parts }) => parts?.year ?? NaN));
  fullDateYears.delete(NaN);
  if (fullDateYears.size > 0) {
    return (year) => NEARBY_YEAR_OFFSETS.some((offset) => fullDateYears.has(year + offset));
  }
  const printedYears = new Set(text.match(YEAR_IN_NUMBER));
  return (year) => printedYears.has(String(year));
}

function listReadings(shortYear: number): DateParts[] {
  const eraReadings = ERAS.map((era) => ({ era, year: convertEraYear(era, shortYear) }));
  return [{ year: 2000 + shortYear }, { year: 1900 + shortYear }, ...eraReadings];
}

function readShortYear(groups: MatchGroups, isSupported: YearFilter): DateParts | null {
  const shortYear = Number(groups.year);
  if (groups.apostrophe) return { year: expandWesternYear(shortYear) };
  const [reading, ...otherReadings] = listReadings(shortYear).filter(({ year }) =>
    isSupported(year),
  );
  return reading && otherReadings.every(({ year }) => year === reading.year) ? reading : null;
}

/** Tills and slip printers write Western years as a zero-padded yy/mm/dd. */
function readPrintedYear(groups: MatchGroups): DateParts | null {
  const { year, separator, numericMonth, numericDay } = groups;
  const isPrinted = PRINTED_DATE.test([year, numericMonth, numericDay].join(separator));
  return isPrinted ? { year: 2000 + Number(year) } : null;
}

function isMarkedAsDate(groups: MatchGroups, { before, after }: MatchContext): boolean {
  if (groups.month ?? groups.apostrophe) return true;
  return ENDS_WITH_DATE_LABEL.test(before) || TIME_OR_WEEKDAY.test(after);
}

/**
 * 納品日 21/01/14 and 30年4月1日, whose year could be Western or of any era. A reading is taken
 * only if the rest of the page supports it or, on a page without another date, a till printed it.
 */
export function matchShortYearDates(
  text: string,
  fullYearMatches: readonly NotationMatch[],
): NotationMatch[] {
  if (text.search(HINT) < 0) return [];
  const isSupported = createYearFilter(text, fullYearMatches);
  const hasFullDate = fullYearMatches.some(({ parts }) => parts && resolveDateParts(parts));
  const readParts = (groups: MatchGroups, context: MatchContext): DateParts | null => {
    if (!isMarkedAsDate(groups, context)) return null;
    const yearParts =
      readShortYear(groups, isSupported) ?? (hasFullDate ? null : readPrintedYear(groups));
    const month = Number(groups.month ?? groups.numericMonth);
    return yearParts && { ...yearParts, month, day: Number(groups.day ?? groups.numericDay) };
  };
  const family = {
    hint: HINT,
    notations: [{ pattern: PATTERN, readParts }],
  };
  // An unresolved short year may still be the end of a range, so it hides nothing.
  return matchNotationFamilies(text, [family]).filter(({ parts }) => parts !== null);
}
