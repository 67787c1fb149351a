import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { LocationScope } from '@/domain/locations/locationScope';
import { countFieldValues, countShelves } from '@/services/containers/fieldValueQueries';
import { clearCapturePrefill } from '@/services/locations/clearCapturePrefill';
import { renameLocation } from '@/services/locations/locationCommands';
import { listOverlappingStocktakes } from '@/services/stocktake/stocktakeQueries';
import { requestConfirmation } from '@/stores/dialogStore';

import { useUndoToast } from '../useUndoToast';

export type RenameResult = 'renamed' | 'cancelled' | 'stocktakeInProgress';

/** Returns a function that confirms, then renames the site or shelf or merges it into another. */
export function useRenameLocation(
  scope: LocationScope,
): (newName: string) => Promise<RenameResult> {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const showUndoToast = useUndoToast();
  const currentName = scope.shelf ?? scope.site;

  return async (newName) => {
    const { database } = register;
    // A stocktake would take the renamed containers as moved away, and stop expecting them.
    const stocktakes = await listOverlappingStocktakes(database, scope);
    if (stocktakes.length > 0) return 'stocktakeInProgress';

    const valueCounts = await (scope.shelf === null
      ? countFieldValues(database, 'site')
      : countShelves(database, scope.site));
    const getContainerCount = (name: string): number =>
      valueCounts.find(({ value }) => value === name)?.containerCount ?? 0;
    const values = {
      oldName: currentName || t('storeroom.noShelf'),
      newName,
      count: getContainerCount(currentName),
      existingCount: getContainerCount(newName),
    };
    const kind = values.existingCount > 0 ? 'merge' : 'rename';

    const isConfirmed = await requestConfirmation({
      title: t(`storeroom.rename.${kind}Title`, values),
      message: t(`storeroom.rename.${kind}Message`, values),
      confirmLabel: t(`storeroom.rename.${kind}`),
    });
    if (!isConfirmed) return 'cancelled';
    const revisions = await register.write((transaction) =>
      renameLocation(transaction, scope, newName),
    );
    // The rename has committed, so a failure to store a preference must not be reported.
    await clearCapturePrefill(register.preferences, scope).catch(() => undefined);
    showUndoToast(t(`storeroom.rename.${kind}Done`, values), revisions);
    return 'renamed';
  };
}
