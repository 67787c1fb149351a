import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import {
  type ImportSummary,
  listImportLabelNos,
  listImports,
  undoImport,
} from '@/services/import/importHistory';
import { requestConfirmation } from '@/stores/dialogStore';
import { showToast } from '@/stores/toasts';

import { useAction } from '../useAction';
import { useLongWork } from '../useLongWork';
import { useRegisterQuery } from '../useRegisterQuery';

interface ImportHistoryOptions {
  onUndone: () => void;
  onPrintLabels: (labelNos: string[]) => void;
}

export interface ImportHistory {
  query: UseQueryResult<ImportSummary[]>;
  /** From 0 to 1 while an import is being undone, otherwise `null`. */
  undoProgress: number | null;
  cancelUndo(): void;
  /** Asks first. */
  undo(summary: ImportSummary): void;
  printLabels(summary: ImportSummary): void;
}

export function useImportHistory({ onUndone, onPrintLabels }: ImportHistoryOptions): ImportHistory {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const { progress, run, cancel } = useLongWork();
  const query = useRegisterQuery(['imports'], listImports);

  const undoAction = useAction(async ({ id, containerCount }: ImportSummary) => {
    const isConfirmed = await requestConfirmation({
      title: t('importing.undo.title'),
      message: t('importing.undo.message', { count: containerCount }),
      confirmLabel: t('importing.undo.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await run((reportProgress) =>
      register.write((transaction) => undoImport(transaction, id, reportProgress)),
    );
    if (!result) return;

    const { revertedCount, skippedCount } = result;
    const removedMessage = t('importing.undo.done', { count: revertedCount });
    showToast(
      skippedCount === 0
        ? { message: removedMessage, tone: 'success' }
        : {
            message: `${removedMessage} ${t('common.undoSkipped', { count: skippedCount })}`,
            tone: 'warning',
          },
    );
    onUndone();
  });

  const printAction = useAction(async ({ id }: ImportSummary) => {
    const labelNos = await listImportLabelNos(register.database, id);
    if (labelNos.length > 0) onPrintLabels(labelNos);
    else showToast({ message: t('importing.history.noLabels'), tone: 'warning' });
  });

  return {
    query,
    undoProgress: progress,
    cancelUndo: cancel,
    undo: (summary) => void undoAction.run(summary),
    printLabels: (summary) => void printAction.run(summary),
  };
}
