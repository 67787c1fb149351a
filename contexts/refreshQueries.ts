import type { QueryClient } from '@tanstack/react-query';

/** Invalidates the queries whose key starts with `rootKey`, after a change to their source. */
export async function refreshQueries(queryClient: QueryClient, rootKey: string): Promise<void> {
  const filters = { queryKey: [rootKey] };
  // Invalidation alone would keep the result of a first read that started before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
