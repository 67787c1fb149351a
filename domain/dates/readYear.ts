import type { DateParts } from './dateParts';
import { convertEraYear, findEra } from './eras';
import type { MatchGroups } from './notation';
import { parseNumeral } from './numerals';

const CENTURY_PIVOT = 50;

/** Reads the groups `era` and `eraYear`, or else `westernYear`. An unreadable year is NaN. */
export function readYear({ era: eraName, eraYear, westernYear }: MatchGroups): DateParts {
  const era = eraName === undefined ? undefined : findEra(eraName);
  if (era && eraYear) return { era, year: convertEraYear(era, parseNumeral(eraYear)) };
  return { year: westernYear ? parseNumeral(westernYear) : NaN };
}

/** Reads the year as `readYear` does, and the numerals in the groups `month` and `day`. */
export function readFullDate(groups: MatchGroups): DateParts {
  const { era, year } = readYear(groups);
  return {
    era,
    year,
    month: parseNumeral(groups.month ?? ''),
    day: parseNumeral(groups.day ?? ''),
  };
}

/** Expands a year that an apostrophe marks as Western: '19 is 2019 and '98 is 1998. */
export function expandWesternYear(shortYear: number): number {
  return shortYear + (shortYear < CENTURY_PIVOT ? 2000 : 1900);
}
