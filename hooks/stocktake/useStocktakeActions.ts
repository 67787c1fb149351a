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

  return useAction(async () => {
    const unresolvedCount = countUnresolvedItems(counts);
    const sentences = [
      counts.missing > 0 && t('stocktake.finish.missing', { count: counts.missing }),
      unresolvedCount > 0 && t('stocktake.finish.unresolved', { count: unresolvedCount }),
      t('stocktake.finish.final'),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('stocktake.finish.title'),
      message: sentences.filter(Boolean).join('\n'),
      confirmLabel: t('stocktake.finish.action'),
      cancelLabel: t('stocktake.finish.cancel'),
    });
    if (isConfirmed) await register.write((transaction) => finishStocktake(transaction, id));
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
