import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import {
  type SearchCursor,
  searchContainers,
  type SearchRequest,
  type SearchResult,
} from '@/services/search/searchContainers';

import { REGISTER_QUERY_KEY } from '../useRegisterQuery';

/** Results are cached under their request, so a slow earlier query cannot replace a later one's. */
export function useSearchResults(
  request: SearchRequest,
  isEnabled: boolean,
): UseInfiniteQueryResult<SearchResult[]> {
  const { register } = useRuntime();
  return useInfiniteQuery({
    queryKey: [REGISTER_QUERY_KEY, 'search', request],
    queryFn: ({ pageParam }) => searchContainers(register.database, request, pageParam),
    initialPageParam: null as SearchCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
    placeholderData: keepPreviousData,
    enabled: useIsFocused() && isEnabled,
  });
}
