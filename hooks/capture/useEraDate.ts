import { useTranslation } from 'react-i18next';

import { formatEraDate } from '@/domain/dates/formatEraDate';

/** Returns a function that gives a date in its era, or `''` when it precedes Meiji. */
export function useEraDate(): (date: string) => string {
  const language = useTranslation().i18n.language === 'ja' ? 'ja' : 'en';
  return (date) => formatEraDate(date, language) ?? '';
}
