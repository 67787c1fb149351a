import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { ContainerLocation } from '@/domain/containers/container';
import { formatLocation } from '@/domain/containers/location';
import { getItemKey, type StocktakeItem } from '@/domain/stocktake/stocktake';
import { moveScannedContainer } from '@/services/stocktake/scanCommands';

import { useUndoToast } from '../useUndoToast';

/** Returns a function that moves a misplaced item and offers Undo. Call it inside `useAction`. */
export function useMoveHere(): (item: StocktakeItem, location: ContainerLocation) => Promise<void> {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const showUndoToast = useUndoToast();

  return async (item, location) => {
    const revisions = await register.write((transaction) =>
      moveScannedContainer(transaction, getItemKey(item), location),
    );
    const values = { labelNo: item.labelNo, location: formatLocation(location) };
    showUndoToast(t('stocktake.moveHere.moved', values), revisions);
  };
}
