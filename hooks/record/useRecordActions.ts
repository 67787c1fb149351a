import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Container, ContainerValues, UndecidedReason } from '@/domain/containers/container';
import { saveContainerChanges } from '@/services/capture/recordCommands';
import { markContainersSeen, updateContainers } from '@/services/containers/containerCommands';
import { requestConfirmation } from '@/stores/dialogStore';
import { showToast } from '@/stores/toasts';

import { useRestoreContainer } from '../deleted/useRestoreContainer';
import { type Action, useAction } from '../useAction';
import { useUndoToast } from '../useUndoToast';

export interface RecordActions {
  /** Writes only `changes`, so that a concurrent change of another field is kept. */
  saveChanges(changes: Partial<ContainerValues>): Promise<void>;
  markUndecided: Action<[UndecidedReason]>;
  markSeen: Action<[]>;
  deleteRecord: Action<[]>;
  restoreRecord: Action<[]>;
  restoreSheet: ReactNode;
}

export function useRecordActions(container: Container, onDeleted: () => void): RecordActions {
  const { id, labelNo } = container;
  const { t } = useTranslation();
  const { register, services } = useRuntime();
  const showUndoToast = useUndoToast();
  const { restoreContainer, restoreSheet } = useRestoreContainer();

  function saveChanges(changes: Partial<ContainerValues>): Promise<void> {
    return register.write((transaction) => saveContainerChanges(transaction, id, changes));
  }

  const markSeen = useAction(async () => {
    await register.write((transaction) => markContainersSeen(transaction, [id]));
    services.system.triggerHaptic('success');
    showToast({ message: t('record.markedSeen'), tone: 'success' });
  });

  const markUndecided = useAction((undecidedReason: UndecidedReason) =>
    saveChanges({ status: 'undecided', undecidedReason }),
  );

  const deleteRecord = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('record.deleteTitle', { labelNo }),
      message: t('record.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const revisions = await register.write((transaction) =>
      updateContainers(transaction, [id], { deleted: true }),
    );
    showUndoToast(t('record.deleted', { labelNo }), revisions);
    onDeleted();
  });

  return {
    saveChanges,
    markUndecided,
    markSeen,
    deleteRecord,
    restoreRecord: useAction(() => restoreContainer(container)),
    restoreSheet,
  };
}
