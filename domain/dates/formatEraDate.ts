import { isCalendarDate } from './calendarDate';
import { ERAS } from './eras';

/**
 * Formats `date` as 令和8年5月20日 or "Reiwa 8", in the era that was current on that day.
 * Returns null when `date` is not a valid `YYYY-MM-DD` or precedes Meiji.
 */
export function formatEraDate(date: string, language: 'en' | 'ja'): string | null {
  if (!isCalendarDate(date)) return null;
  const era = ERAS.find(({ startDate }) => date >= startDate);
  if (!era) return null;

  const eraYear = Number(date.slice(0, 4)) - era.firstYear + 1;
  if (language === 'en') return `${era.englishName} ${eraYear}`;
  const [month, day] = [Number(date.slice(5, 7)), Number(date.slice(8))];
  return `${era.japaneseName}${eraYear === 1 ? '元' : eraYear}年${month}月${day}日`;
}
