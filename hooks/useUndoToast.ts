import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { ContainerRevision } from '@/domain/containers/containerChanges';
import { undoRevisions } from '@/services/containers/containerCommands';
import { showToast } from '@/stores/toasts';

import { useAction } from './useAction';

type ShowUndoToast = (message: string, revisions: readonly ContainerRevision[]) => void;

/** Returns a function that confirms a change with a toast that offers Undo. */
export function useUndoToast(): ShowUndoToast {
  const { t } = useTranslation();
  const { register } = useRuntime();

  const undo = useAction(async (revisions: readonly ContainerRevision[]) => {
    const { skippedCount } = await register.write((transaction) =>
      undoRevisions(transaction, revisions),
    );
    showToast(
      skippedCount > 0
        ? { message: t('common.undoSkipped', { count: skippedCount }), tone: 'warning' }
        : { message: t('common.undone'), tone: 'success' },
    );
  });

  return (message, revisions) =>
    showToast({
      message,
      tone: 'success',
      action: { label: t('common.undo'), onPress: () => void undo.run(revisions) },
    });
}
