import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { getItemKey, type StocktakeItem } from '@/domain/stocktake/stocktake';
import { formatErrorMessage } from '@/locales/formatMessages';
import { tickContainer, uncheckItem } from '@/services/stocktake/scanCommands';
import { showToast } from '@/stores/toasts';

/** Returns a function that ticks an unchecked item, or takes back a tick or a scan. */
export function useItemToggle(stocktakeId: string): (item: StocktakeItem) => void {
  const { t } = useTranslation();
  const { register, services } = useRuntime();

  // `useAction` would ignore a tick that is made while the previous one is being stored.
  function showError(error: unknown): void {
    showToast({ message: formatErrorMessage(error, t), tone: 'error' });
  }

  async function uncheck(item: StocktakeItem): Promise<void> {
    await register.write((transaction) => uncheckItem(transaction, stocktakeId, getItemKey(item)));
    showToast({ message: t('stocktake.unchecked', { labelNo: item.labelNo }), tone: 'neutral' });
  }

  async function tick(item: StocktakeItem): Promise<void> {
    await register.write((transaction) =>
      tickContainer(transaction, stocktakeId, getItemKey(item)),
    );
    showToast({
      message: t('stocktake.outcomes.matched', { labelNo: item.labelNo }),
      tone: 'success',
      action: { label: t('common.undo'), onPress: () => void uncheck(item).catch(showError) },
    });
  }

  return (item) => {
    services.system.triggerHaptic('selection');
    void (item.outcome === null ? tick(item) : uncheck(item)).catch(showError);
  };
}
