import { formatCalendarDate, getDaysInMonth } from './calendarDate';
import type { Era } from './eras';

export type DatePrecision = 'day' | 'month' | 'year';

export interface DateSpan {
  startDate: string;
  endDate: string;
}

export interface ExtractedDate extends DateSpan {
  precision: DatePrecision;
}

/** A date as written, before validation. An unreadable component is NaN. */
export interface DateParts {
  year: number;
  month?: number;
  day?: number;
  /** The era that the end of a range inherits. */
  era?: Era;
  isFiscalYear?: boolean;
}

const MIN_YEAR = 1800;
const MAX_YEAR = 2199;

/** Returns the first and last day that `parts` covers, or null when no such date exists. */
export function resolveDateParts(parts: DateParts): ExtractedDate | null {
  const { year, month, day } = parts;
  if (!(year >= MIN_YEAR && year <= MAX_YEAR)) return null;
  if (month === undefined) {
    return parts.isFiscalYear
      ? { startDate: `${year}-04-01`, endDate: `${year + 1}-03-31`, precision: 'year' }
      : { startDate: `${year}-01-01`, endDate: `${year}-12-31`, precision: 'year' };
  }

  const lastDay = getDaysInMonth(year, month);
  if (lastDay === 0) return null;
  if (day === undefined) {
    return {
      startDate: formatCalendarDate(year, month, 1),
      endDate: formatCalendarDate(year, month, lastDay),
      precision: 'month',
    };
  }

  if (!(day >= 1 && day <= lastDay)) return null;
  const date = formatCalendarDate(year, month, day);
  return { startDate: date, endDate: date, precision: 'day' };
}

/** Returns the smallest span that covers all of `spans`, or null when there are none. */
export function mergeDateSpans(spans: readonly DateSpan[]): DateSpan | null {
  const [firstSpan] = spans;
  if (!firstSpan) return null;
  let { startDate, endDate } = firstSpan;
  for (const span of spans) {
    if (span.startDate < startDate) startDate = span.startDate;
    if (span.endDate > endDate) endDate = span.endDate;
  }
  return { startDate, endDate };
}
