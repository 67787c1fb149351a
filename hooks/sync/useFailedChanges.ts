import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { type Action, useAction } from '@/hooks/useAction';
import { REGISTER_QUERY_KEY } from '@/hooks/useRegisterQuery';
import { type FailedChange, listFailedChanges } from '@/services/sync/failedChanges';
import { showToast } from '@/stores/toasts';

import { useSyncStatus } from './useSyncStatus';

/** The queue changes without a `Register.write`, so the list is read again after each run too. */
export function useFailedChanges(): UseQueryResult<FailedChange[]> {
  const { register } = useRuntime();
  const { isSyncing, failedCount } = useSyncStatus();
  return useQuery({
    queryKey: [REGISTER_QUERY_KEY, 'failedChanges', failedCount, isSyncing],
    queryFn: () => listFailedChanges(register.database),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useRetryFailedChanges(): Action<[]> {
  const { t } = useTranslation();
  const { syncEngine } = useRuntime();

  return useAction(async () => {
    await syncEngine.retryFailedOps();
    const { isOnline, failure, failedCount } = syncEngine.statusStore.getState();
    if (!isOnline) showToast({ message: t('sync.offlineHint'), tone: 'neutral' });
    else if (failure) showToast({ message: t(`sync.failures.${failure}`), tone: 'error' });
    else if (failedCount > 0) showToast({ message: t('sync.failed.stillFailing'), tone: 'error' });
    else showToast({ message: t('sync.failed.allSent'), tone: 'success' });
  });
}
