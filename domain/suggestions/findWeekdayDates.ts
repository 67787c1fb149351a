import { type ExtractedDate, resolveDateParts } from '@/domain/dates/dateParts';

import { findAllMatches } from './findAllMatches';

/** In the order of `getUTCDay`. */
const WEEKDAY_NAMES = '日月火水木金土';
const MONTH_AND_DAY = '(?<![\\d年])(?<month>\\d\\d?)月(?<day>\\d\\d?)日';
const WEEKDAY_DATE = new RegExp(`${MONTH_AND_DAY}\\((?<weekday>[${WEEKDAY_NAMES}])`, 'g');

/**
 * Notices give the year once and then write 11月15日(土). Such a date counts when its weekday fits
 * `pageYear` or the year after, of which at most one can.
 */
export function findWeekdayDates(compactText: string, pageYear: number): ExtractedDate[] {
  return findAllMatches(compactText, WEEKDAY_DATE).flatMap(({ groups }) => {
    const month = Number(groups?.month);
    const day = Number(groups?.day);
    const year = [pageYear, pageYear + 1].find(
      (candidate) =>
        WEEKDAY_NAMES[new Date(Date.UTC(candidate, month - 1, day)).getUTCDay()] ===
        groups?.weekday,
    );
    return (year === undefined ? null : resolveDateParts({ year, month, day })) ?? [];
  });
}
