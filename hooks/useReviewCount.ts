import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import { countReviewItems } from '@/services/review/reviewQueries';

import { REGISTER_QUERY_KEY } from './useRegisterQuery';

/** The number on the Review tab, which is visible from every screen. */
export function useReviewCount(): number {
  const { register } = useRuntime();
  const { data } = useQuery({
    queryKey: [REGISTER_QUERY_KEY, 'reviewCount'],
    queryFn: () => countReviewItems(register.database),
  });
  return data ?? 0;
}
