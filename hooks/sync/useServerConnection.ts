import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { getServerHost } from '@/domain/sync/serverSettings';
import { isKeyFailure, SyncError } from '@/domain/sync/syncFailure';
import { getUnsentCount } from '@/domain/sync/syncStatus';
import { type Action, useAction } from '@/hooks/useAction';
import { type CheckedServer, checkServer } from '@/services/sync/checkServer';
import { countUploadRecords } from '@/services/sync/syncBacklog';
import { requestConfirmation } from '@/stores/dialogStore';
import { showToast } from '@/stores/toasts';

/** Returns a function that asks before records are sent, and resolves to true once connected. */
export function useConnectServer(): (server: CheckedServer) => Promise<boolean> {
  const { t } = useTranslation();
  const { register, syncEngine } = useRuntime();

  async function confirmUpload(title: string, warning: string | null): Promise<boolean> {
    const { recordCount, deletedCount } = await countUploadRecords(register.database);
    const lines = [
      recordCount > 0
        ? t('sync.confirm.upload', { count: recordCount })
        : t('sync.confirm.nothingToUpload'),
      deletedCount > 0 && t('sync.confirm.deletedIncluded', { count: deletedCount }),
      warning,
    ];
    return requestConfirmation({
      title,
      message: lines.filter(Boolean).join('\n'),
      confirmLabel: t(recordCount > 0 ? 'sync.confirm.send' : 'sync.confirm.receive'),
    });
  }

  function describeUnsentChanges(): string | null {
    const status = syncEngine.statusStore.getState();
    const count = getUnsentCount(status);
    if (status.serverUrl === null || count === 0) return null;
    return t('sync.confirm.unsentToOldServer', { count, host: getServerHost(status.serverUrl) });
  }

  return async (server) => {
    const { relation, serverUrl } = server;
    if (relation !== 'current') {
      const title = t(`sync.confirm.${relation}`, { host: getServerHost(serverUrl) });
      const warning = relation === 'newServer' ? describeUnsentChanges() : null;
      if (!(await confirmUpload(title, warning))) return false;
    }
    await syncEngine.connect(server);
    showToast({ message: t('sync.form.connected'), tone: 'success' });
    return true;
  };
}

/** Connects again with the stored key, after a changed database or a refusal stopped sync. */
export function useResumeSync(serverUrl: string, onKeyNeeded: () => void): Action<[]> {
  const { t } = useTranslation();
  const { services, register } = useRuntime();
  const connectServer = useConnectServer();

  return useAction(async () => {
    try {
      const settings = { serverUrl, accessKey: '' };
      await connectServer(await checkServer(services, register.database, settings));
    } catch (error) {
      if (!(error instanceof SyncError)) throw error;
      showToast({ message: t(`sync.failures.${error.failure}`), tone: 'error' });
      if (isKeyFailure(error.failure)) onKeyNeeded();
    }
  });
}

export function useDisconnectServer(onDisconnected: () => void): Action<[]> {
  const { t } = useTranslation();
  const { syncEngine } = useRuntime();

  return useAction(async () => {
    const status = syncEngine.statusStore.getState();
    if (status.serverUrl === null) return;
    const unsentCount = getUnsentCount(status);
    const unsentNote =
      unsentCount > 0 ? `\n${t('sync.confirm.unsent', { count: unsentCount })}` : '';
    const isConfirmed = await requestConfirmation({
      title: t('sync.confirm.disconnectTitle', { host: getServerHost(status.serverUrl) }),
      message: t('sync.confirm.disconnect') + unsentNote,
      confirmLabel: t('sync.form.disconnect'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await syncEngine.disconnect();
    showToast({ message: t('sync.form.disconnected'), tone: 'success' });
    onDisconnected();
  });
}
