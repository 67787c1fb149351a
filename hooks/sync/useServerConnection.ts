import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { getServerHost } from '@/domain/sync/serverSettings';
import { SyncError } from '@/domain/sync/syncFailure';
import { type Action, useAction } from '@/hooks/useAction';
import { type CheckedServer, checkServer } from '@/services/sync/checkServer';
import { countUploadRecords } from '@/services/sync/syncBacklog';
import { requestConfirmation } from '@/stores/dialogStore';
import { showToast } from '@/stores/toasts';

/** Returns a function that asks before records are sent, and resolves to true once connected. */
export function useConnectServer(): (server: CheckedServer) => Promise<boolean> {
  const { t } = useTranslation();
  const { register, syncEngine } = useRuntime();

  async function describeUpload(): Promise<string> {
    const { recordCount, deletedCount } = await countUploadRecords(register.database);
    if (recordCount === 0) return t('sync.confirm.nothingToUpload');
    const upload = t('sync.confirm.upload', { count: recordCount });
    if (deletedCount === 0) return upload;
    return `${upload}\n${t('sync.confirm.deletedIncluded', { count: deletedCount })}`;
  }

  return async (server) => {
    const { relation, serverUrl } = server;
    if (relation !== 'current') {
      const isConfirmed = await requestConfirmation({
        title: t(`sync.confirm.${relation}`, { host: getServerHost(serverUrl) }),
        message: await describeUpload(),
        confirmLabel: t('sync.confirm.send'),
      });
      if (!isConfirmed) return false;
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
      if (error.failure === 'keyRefused' || error.failure === 'keyMissing') onKeyNeeded();
    }
  });
}

export function useDisconnectServer(onDisconnected: () => void): Action<[]> {
  const { t } = useTranslation();
  const { syncEngine } = useRuntime();

  return useAction(async () => {
    const { serverUrl, pendingCount, failedCount } = syncEngine.statusStore.getState();
    if (serverUrl === null) return;
    const unsentCount = pendingCount + failedCount;
    const unsentNote =
      unsentCount > 0 ? `\n${t('sync.confirm.unsent', { count: unsentCount })}` : '';
    const isConfirmed = await requestConfirmation({
      title: t('sync.confirm.disconnectTitle', { host: getServerHost(serverUrl) }),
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
