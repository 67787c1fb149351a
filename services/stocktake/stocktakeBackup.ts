import type { Stocktake, StocktakeItem, StocktakeWithItems } from '@/domain/stocktake/stocktake';

import { findContainersByLabelNos } from '../containers/containerQueries';
import type { SqlExecutor } from '../database/sqlTypes';
import { findEntitiesByIds } from '../register/entityTables';
import { flagMissingItems } from './missingContainers';
import { reconcileStocktake } from './reconcileStocktakes';
import { insertStocktakeRow, selectItems, selectStocktakes, upsertItems } from './stocktakeTables';

/** Passes every stocktake with its items to `handleStocktake`, the oldest first. */
export async function forEachStocktake(
  executor: SqlExecutor,
  handleStocktake: (stocktake: StocktakeWithItems) => Promise<void>,
): Promise<void> {
  for (const stocktake of await selectStocktakes(executor, 'ORDER BY startedAt, id')) {
    const items = await selectItems(executor, 'WHERE stocktakeId = ? ORDER BY itemKey', [
      stocktake.id,
    ]);
    await handleStocktake({ ...stocktake, items });
  }
}

export async function hasStocktake(executor: SqlExecutor, stocktakeId: string): Promise<boolean> {
  return (await selectStocktakes(executor, 'WHERE id = ?', [stocktakeId])).length > 0;
}

/** Since the backup, records may have changed and scanned numbers may have been registered. */
async function reconcileRestoredItems(
  transaction: SqlExecutor,
  stocktake: Stocktake,
  items: readonly StocktakeItem[],
): Promise<void> {
  const containerIds = items.flatMap(({ containerId }) => containerId ?? []);
  const containers = await findEntitiesByIds(transaction, 'container', containerIds);
  await reconcileStocktake(transaction, stocktake, containers);

  const labelNos = items
    .filter(({ status }) => status === 'unregistered')
    .map(({ labelNo }) => labelNo);
  const registeredContainers = await findContainersByLabelNos(transaction, labelNos);
  await reconcileStocktake(transaction, stocktake, registeredContainers);
}

/** Resolves to false, and changes nothing, when a stocktake with this id exists. */
export async function insertStocktakeIfAbsent(
  transaction: SqlExecutor,
  { items, ...stocktake }: StocktakeWithItems,
): Promise<boolean> {
  if (await hasStocktake(transaction, stocktake.id)) return false;
  await insertStocktakeRow(transaction, stocktake);
  await upsertItems(transaction, stocktake.id, items);

  if (stocktake.finishedAt) {
    await flagMissingItems(transaction, stocktake.id);
  } else {
    await reconcileRestoredItems(transaction, stocktake, items);
  }
  return true;
}
