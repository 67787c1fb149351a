import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Database } from '@/services/database/sqlTypes';

/** Every query whose key starts with this is invalidated after each `Register.write`. */
export const REGISTER_QUERY_KEY = 'register';

/**
 * Reads from the register, and reads again after each change while the screen has focus.
 * `queryKey` holds a name and every value that `read` depends on.
 */
export function useRegisterQuery<Data>(
  queryKey: readonly unknown[],
  read: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const { register } = useRuntime();
  return useQuery({
    queryKey: [REGISTER_QUERY_KEY, ...queryKey],
    queryFn: () => read(register.database),
    // With `subscribed` instead, `gcTime` would discard a mounted screen's data, and the loading
    // state on its return would unmount its forms.
    enabled: useIsFocused(),
  });
}
