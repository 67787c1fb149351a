import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import { isBackupOverdue } from '@/domain/backup/isBackupOverdue';
import { readBackupState } from '@/services/backup/backupState';

import { useHasServer } from '../sync/useHasServer';
import { REGISTER_QUERY_KEY } from '../useRegisterQuery';

/** Always false with a server, which holds a copy of the register. */
export function useIsBackupOverdue(): boolean {
  const { register, services } = useRuntime();
  const hasServer = useHasServer();
  const { data: isOverdue } = useQuery({
    queryKey: [REGISTER_QUERY_KEY, 'isBackupOverdue'],
    queryFn: async () => {
      const { oldestPendingChangeAt } = await readBackupState(register.database);
      return isBackupOverdue(oldestPendingChangeAt, services.clock.now());
    },
    enabled: useIsFocused(),
    // The answer also depends on the time, so it is read again whenever the app is resumed.
    staleTime: 0,
  });
  return !hasServer && isOverdue === true;
}
