import type { DateNotation, DateParts, MatchContext, MatchGroups } from './dateParts';
import { convertEraYear, ERAS } from './eras';

const NEARBY_YEAR_OFFSETS = [-2, -1, 0, 1, 2];
/** Below 10 is as likely Reiwa. From 28 to 31 is likelier late Heisei than a future year. */
const UNANCHORED_YEAR = /^(?:1\d|2[0-7])$/;

const SHORT_YEAR = "(?<![\\dA-Za-z]|\\d[/.,-]|[築第約])(?<apostrophe>['’])?(?<year>\\d\\d?)";
const JAPANESE_DATE = '年(?<month>\\d\\d?)月(?<day>\\d\\d?)日(?!間)';
const NUMERIC_DATE =
  '(?<separator>[/.])(?<numericMonth>\\d\\d?)\\k<separator>(?<numericDay>\\d\\d?)(?!\\d|[/.]\\d)';
const HINT = /[年/.](?<!\d{3}.|[成和A-Z]\d\d?.)\d\d?[月/.]\d/g;
const PATTERN = new RegExp(`${SHORT_YEAR}(?:${JAPANESE_DATE}|${NUMERIC_DATE})`, 'g');

const DATE_LABEL = /(?:日付?|日時|期限|期間|受付) ?:? ?$/;
const TIME_OR_WEEKDAY = /^ ?(?:\d\d?:\d\d|\([月火水木金土日]\))/;

function listReadings(shortYear: number): DateParts[] {
  const eraReadings = ERAS.map((era) => ({ era, year: convertEraYear(era, shortYear) }));
  return [{ year: 2000 + shortYear }, { year: 1900 + shortYear }, ...eraReadings];
}

function readYear(groups: MatchGroups, pageYears: ReadonlySet<number>): DateParts | null {
  const shortYear = Number(groups.year);
  if (groups.apostrophe) return { year: shortYear + (shortYear < 50 ? 2000 : 1900) };
  if (pageYears.size === 0) {
    // Tills and slip printers write a zero-padded Western yy/mm/dd.
    const isZeroPadded = `${groups.numericMonth}${groups.numericDay}`.length === 4;
    const isPrinted = groups.separator === '/' && isZeroPadded;
    return isPrinted && UNANCHORED_YEAR.test(groups.year ?? '') ? { year: 2000 + shortYear } : null;
  }
  const [reading, ...otherReadings] = listReadings(shortYear).filter(({ year }) =>
    NEARBY_YEAR_OFFSETS.some((offset) => pageYears.has(year + offset)),
  );
  return reading && otherReadings.every(({ year }) => year === reading.year) ? reading : null;
}

function isMarkedAsDate(groups: MatchGroups, { before, after }: MatchContext): boolean {
  if (groups.month ?? groups.apostrophe) return true;
  return DATE_LABEL.test(before) || TIME_OR_WEEKDAY.test(after);
}

/**
 * 納品日 21/01/14 and 30年4月1日, whose year could be Western or of any era. The reading near
 * `pageYears`, the years that the page writes in full, is taken if there is exactly one.
 */
export function createShortYearNotation(pageYears: ReadonlySet<number>): DateNotation {
  return {
    hint: HINT,
    pattern: PATTERN,
    readParts: (groups, context) => {
      const yearParts = isMarkedAsDate(groups, context) ? readYear(groups, pageYears) : null;
      const month = Number(groups.month ?? groups.numericMonth);
      return yearParts && { ...yearParts, month, day: Number(groups.day ?? groups.numericDay) };
    },
  };
}
