import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Database } from '@/services/database/sqlTypes';

import { REGISTER_QUERY_KEY } from './useRegisterQuery';

const FIRST_PAGE_SIZE = 30;

export interface PagedQuery<Row> {
  query: UseQueryResult<Row[]>;
  /** For a list's `onEndReached`. */
  loadMore(): void;
  /** Returns to the first page, so that the next change reloads no more than that. */
  resetLimit(): void;
}

/** A `useRegisterQuery` for a long list. `limit` doubles, which keeps scrolling linear in cost. */
export function usePagedRegisterQuery<Row>(
  queryKey: readonly unknown[],
  read: (database: Database, limit: number) => Promise<Row[]>,
): PagedQuery<Row> {
  const { register } = useRuntime();
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const query = useQuery({
    queryKey: [REGISTER_QUERY_KEY, queryKey, limit],
    queryFn: () => read(register.database, limit),
    // The rows stay while another `limit` loads, but not while another list does.
    placeholderData: (previousRows, previousQuery) =>
      isEqual(previousQuery?.queryKey[1], queryKey) ? previousRows : undefined,
    enabled: useIsFocused(),
  });

  return {
    query,
    loadMore: () => {
      if (query.data?.length === limit) setLimit(limit * 2);
    },
    resetLimit: () => setLimit(FIRST_PAGE_SIZE),
  };
}
