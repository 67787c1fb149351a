import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { countUnresolvedItems } from '@/domain/stocktake/stocktake';
import { deleteStocktake, finishStocktake } from '@/services/stocktake/stocktakeCommands';
import type { StocktakeSummary } from '@/services/stocktake/stocktakeQueries';
import { requestConfirmation } from '@/stores/dialogStore';

import { type Action, useAction } from '../useAction';

export function useFinishStocktake({ id, counts }: StocktakeSummary): Action<[]> {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const unresolvedCount = countUnresolvedItems(counts);

  function confirmFinish(): Promise<boolean> {
    const sentences = [
      counts.missing > 0 && t('stocktake.finish.missing', { count: counts.missing }),
      unresolvedCount > 0 && t('stocktake.finish.unresolved', { count: unresolvedCount }),
      t('stocktake.finish.final'),
    ];
    return requestConfirmation({
      title: t('stocktake.finish.title'),
      message: sentences.filter(Boolean).join('\n'),
      confirmLabel: t('stocktake.finish.action'),
      cancelLabel: t('stocktake.finish.cancel'),
    });
  }

  return useAction(async () => {
    const isComplete = counts.missing === 0 && unresolvedCount === 0;
    if (isComplete || (await confirmFinish())) {
      await register.write((transaction) => finishStocktake(transaction, id));
    }
  });
}

export function useDeleteStocktake(stocktakeId: string, onDeleted: () => void): Action<[]> {
  const { t } = useTranslation();
  const { register } = useRuntime();

  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('stocktake.deletion.title'),
      message: t('stocktake.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await register.write((transaction) => deleteStocktake(transaction, stocktakeId));
    onDeleted();
  });
}
