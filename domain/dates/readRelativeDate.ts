import { getDaysInMonth } from './calendarDate';
import type { DateParts } from './dateParts';
import { convertEraYear } from './eras';
import type { MatchGroups } from './notation';
import { parseNumeral } from './numerals';
import {
  BACK_REFERENCE,
  BACK_REFERENCE_HINT,
  JAPANESE_END,
  NUMERIC_END,
  RANGE_END_HINT,
} from './relativePatterns';

export interface RelativeDate {
  parts: DateParts;
  /** Offsets of the date within the text that was passed in. */
  startOffset: number;
  endOffset: number;
}

const DURATION_SUFFIX =
  /^(?:間(?![に近])|以内|以上|後|前|分の|を経過|が経過|経過|ごと|毎|おき|ほど|程度|あたり|の間に限)/;
const DAMAGED_DAY = /^(?:\d|.{0,2}日)/;
const YEAR_OFFSETS: Readonly<Record<string, number>> = { 翌: 1, 翌年: 1, 翌々年: 2 };

function readShortYear(numeral: string, anchor: DateParts): number {
  const shortYear = parseNumeral(numeral);
  return anchor.era
    ? convertEraYear(anchor.era, shortYear)
    : anchor.year - (anchor.year % 100) + shortYear;
}

function isBeforeAnchor({ year, month = 12, day = 31 }: DateParts, anchor: DateParts): boolean {
  if (year !== anchor.year) return year < anchor.year;
  return month === anchor.month ? day < (anchor.day ?? 1) : month < (anchor.month ?? 1);
}

function inheritMonth(groups: MatchGroups, anchor: DateParts): DateParts | null {
  if (anchor.month === undefined) return null;
  const isNextMonth = groups.relativeMonth === '翌月';
  if (isNextMonth && anchor.month === 12) return { year: anchor.year + 1, month: 1 };
  return { year: anchor.year, month: anchor.month + (isNextMonth ? 1 : 0) };
}

function readYearAndMonth(groups: MatchGroups, anchor: DateParts): DateParts | null {
  const { shortYear, relativeYear, month } = groups;
  const year = shortYear
    ? readShortYear(shortYear, anchor)
    : anchor.year + (YEAR_OFFSETS[relativeYear ?? ''] ?? 0);
  const hasYear = Boolean(shortYear ?? relativeYear);
  if (month) {
    return hasYear || anchor.month !== undefined ? { year, month: parseNumeral(month) } : null;
  }
  if (hasYear && !groups.relativeMonth) {
    // After a month or a day, a bare 2年 is a duration.
    if (anchor.month !== undefined || groups.day) return null;
    return { year, isFiscalYear: Boolean(groups.fiscalMark) };
  }
  if (hasYear) return { year, month: anchor.month };
  const hasDay = Boolean(groups.day ?? groups.lastDay);
  return hasDay && (anchor.day !== undefined || groups.relativeMonth)
    ? inheritMonth(groups, anchor)
    : null;
}

function completeParts(groups: MatchGroups, anchor: DateParts): DateParts | null {
  const yearAndMonth = readYearAndMonth(groups, anchor);
  if (!yearAndMonth) return null;
  const { year, month, isFiscalYear } = yearAndMonth;
  const day = groups.day === undefined ? undefined : parseNumeral(groups.day);
  const parts: DateParts = { year, month, day, era: anchor.era, isFiscalYear };

  if (isBeforeAnchor(parts, anchor) && !groups.relativeYear && !groups.relativeMonth) {
    // 12月28日から1月4日 crosses into the next year. Any other backward step is unclear.
    if (!groups.month || groups.shortYear || groups.listWord) return null;
    parts.year += 1;
  }
  if (groups.lastDay) parts.day = getDaysInMonth(parts.year, parts.month ?? 0);
  return parts;
}

/** Numbers without 年月日 mean what they meant in the anchor: 2018/4~6 ends in June. */
function alignNumericGroups(groups: MatchGroups, anchor: DateParts): MatchGroups | null {
  const isBareNumber = groups.month === undefined;
  if (isBareNumber && (groups.listWord || /\n|:|時/.test(groups.gap ?? ''))) return null;
  if (anchor.day !== undefined) return groups;
  if (anchor.month === undefined || groups.shortYear) return null;
  return { ...groups, shortYear: groups.month, month: groups.day, day: undefined };
}

function readMatch(pattern: RegExp, anchor: DateParts, textAfter: string): RelativeDate | null {
  const match = pattern.exec(textAfter);
  if (!match?.groups) return null;
  const groups = pattern === NUMERIC_END ? alignNumericGroups(match.groups, anchor) : match.groups;
  const parts = groups && completeParts(groups, anchor);
  const endOffset = match[0].trimEnd().length;
  const remainder = textAfter.slice(endOffset);
  if (!parts || DURATION_SUFFIX.test(remainder)) return null;
  if (parts.day === undefined && DAMAGED_DAY.test(remainder)) return null;
  return { parts, startOffset: groups.gap?.length ?? 0, endOffset };
}

/** Reads a date at the start of `textAfter` that omits what it shares with `anchor`. */
export function readRelativeDate(anchor: DateParts, textAfter: string): RelativeDate | null {
  const rangeEnd = RANGE_END_HINT.test(textAfter)
    ? (readMatch(NUMERIC_END, anchor, textAfter) ?? readMatch(JAPANESE_END, anchor, textAfter))
    : null;
  if (rangeEnd) return rangeEnd;
  return BACK_REFERENCE_HINT.test(textAfter) ? readMatch(BACK_REFERENCE, anchor, textAfter) : null;
}
