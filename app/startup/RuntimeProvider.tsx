import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshQueries } from '@/contexts/refreshQueries';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import { REGISTER_QUERY_KEY } from '@/hooks/useRegisterQuery';
import type { AppRuntime } from '@/services/appRuntime';
import type { AppServices } from '@/services/appServices';
import { NewerDatabaseError } from '@/services/database/openMigratedDatabase';
import { deleteExpiredSharedFiles } from '@/services/files/sharedFiles';

import { FailureScreen } from './FailureScreen';

interface RuntimeProviderProps extends PropsWithChildren {
  services: AppServices;
  loadRuntime: () => Promise<AppRuntime>;
}

/** Keeps the splash screen until the databases have opened or failed to open. */
export function RuntimeProvider({
  services,
  loadRuntime,
  children,
}: RuntimeProviderProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const {
    data: runtime,
    error,
    isPending,
    refetch,
  } = useQuery({ queryKey: ['runtime'], queryFn: loadRuntime, structuralSharing: false });

  useEffect(() => {
    // The clean-up also runs when the first render fails and the error boundary unmounts this.
    return isPending ? () => services.system.hideSplashScreen() : undefined;
  }, [isPending, services]);

  useEffect(() => void deleteExpiredSharedFiles(services.temporaryFiles), [services]);

  useEffect(
    () => runtime?.register.subscribe(() => void refreshQueries(queryClient, REGISTER_QUERY_KEY)),
    [runtime, queryClient],
  );

  if (runtime) return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  if (isPending) return null;
  const messageKey = error instanceof NewerDatabaseError ? 'newerDatabase' : 'database';
  return (
    <FailureScreen
      title={t('common.errors.databaseTitle')}
      message={t(`common.errors.${messageKey}`)}
      onRetry={() => void refetch()}
    />
  );
}
