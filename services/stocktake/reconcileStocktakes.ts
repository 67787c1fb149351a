import isEqual from 'fast-deep-equal';

import type { Container } from '@/domain/containers/container';
import type { Stocktake, StocktakeItem } from '@/domain/stocktake/stocktake';
import { createCheckedItem, reconcileItem } from '@/domain/stocktake/stocktakeItems';

import type { SqlExecutor } from '../database/sqlTypes';
import { unflagSeenItems } from './missingContainers';
import { deleteItems, findItemsByKeys, selectStocktakes, upsertItems } from './stocktakeTables';

/** Updates the items of one stocktake in progress to the current state of `containers`. */
export async function reconcileStocktake(
  executor: SqlExecutor,
  stocktake: Stocktake,
  containers: readonly Container[],
): Promise<void> {
  const itemKeys = containers.flatMap(({ id, labelNo }) => [id, labelNo]);
  const itemByKey = await findItemsByKeys(executor, stocktake.id, itemKeys);
  const changedItems: StocktakeItem[] = [];
  const registeredLabelNos: string[] = [];

  for (const container of containers) {
    const storedItem = itemByKey.get(container.id);
    const labelItem = itemByKey.get(container.labelNo);
    if (labelItem?.status === 'unregistered' && !container.deleted) {
      // The scanned number now has a record, which inherits the scan.
      const checkedItem = createCheckedItem(container, stocktake, labelItem, storedItem);
      changedItems.push({ ...checkedItem, outcome: 'unregistered' });
      registeredLabelNos.push(container.labelNo);
      itemByKey.delete(container.labelNo);
    } else if (storedItem) {
      const item = reconcileItem(storedItem, container, stocktake);
      if (!isEqual(item, storedItem)) changedItems.push(item);
    }
  }
  await deleteItems(executor, stocktake.id, registeredLabelNos);
  await upsertItems(executor, stocktake.id, changedItems);
}

/** Runs for every stored container, so that stocktakes follow edits, imports and sync alike. */
export async function reconcileStocktakes(
  executor: SqlExecutor,
  containers: readonly Container[],
): Promise<void> {
  if (containers.length === 0) return;
  for (const stocktake of await selectStocktakes(executor, 'WHERE finishedAt IS NULL')) {
    await reconcileStocktake(executor, stocktake, containers);
  }
  const seenIds = containers.filter(({ lastSeenAt }) => lastSeenAt !== null).map(({ id }) => id);
  await unflagSeenItems(executor, seenIds);
}
