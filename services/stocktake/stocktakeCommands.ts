import { markContainerSeen } from '@/domain/containers/containerChanges';
import type { LocationScope } from '@/domain/locations/locationScope';
import { createExpectedItems } from '@/domain/stocktake/stocktakeItems';

import { transformContainers } from '../containers/containerCommands';
import type { SqlExecutor } from '../database/sqlTypes';
import { listContainersInScope } from '../locations/locationQueries';
import type { RegisterTransaction } from '../register/registerTypes';
import { flagMissingItems } from './missingContainers';
import { getStocktakeInProgress, listOverlappingStocktakes } from './stocktakeQueries';
import { insertStocktakeRow, upsertItems } from './stocktakeTables';

/** Resolves to the id of a new stocktake, or of the one in progress for the same `scope`. */
export async function startStocktake(
  transaction: RegisterTransaction,
  { site, shelf }: LocationScope,
): Promise<string> {
  const overlappingStocktakes = await listOverlappingStocktakes(transaction, { site, shelf });
  const existingStocktake = overlappingStocktakes.find((stocktake) => stocktake.shelf === shelf);
  if (existingStocktake) return existingStocktake.id;

  const id = transaction.createId();
  const startedAt = transaction.timestamp;
  await insertStocktakeRow(transaction, { id, site, shelf, startedAt, finishedAt: null });
  const containers = await listContainersInScope(transaction, { site, shelf });
  await upsertItems(transaction, id, createExpectedItems(containers));
  return id;
}

/** Covers the items that were found without a matching scan: ticked, registered or restored. */
async function markFoundItemsSeen(
  transaction: RegisterTransaction,
  stocktakeId: string,
): Promise<void> {
  const rows = await transaction.query<{ containerId: string; checkedAt: string }>(
    `SELECT containerId, checkedAt FROM stocktake_items
     WHERE stocktakeId = ? AND status = 'found' AND coalesce(lastSeenAt, '') < checkedAt`,
    [stocktakeId],
  );
  const checkedAtById = new Map(rows.map(({ containerId, checkedAt }) => [containerId, checkedAt]));
  await transformContainers(transaction, [...checkedAtById.keys()], (container) =>
    markContainerSeen(container, checkedAtById.get(container.id) ?? transaction.timestamp),
  );
}

/** After this, no change to a record alters the stocktake's items. */
export async function finishStocktake(
  transaction: RegisterTransaction,
  stocktakeId: string,
): Promise<void> {
  await getStocktakeInProgress(transaction, stocktakeId);
  await transaction.run('UPDATE stocktakes SET finishedAt = ? WHERE id = ?', [
    transaction.timestamp,
    stocktakeId,
  ]);
  await markFoundItemsSeen(transaction, stocktakeId);
  await flagMissingItems(transaction, stocktakeId);
}

/** The records keep the changes that were made during it. */
export async function deleteStocktake(
  transaction: SqlExecutor,
  stocktakeId: string,
): Promise<void> {
  await transaction.run('DELETE FROM stocktake_counts WHERE stocktakeId = ?', [stocktakeId]);
  await transaction.run('DELETE FROM stocktake_items WHERE stocktakeId = ?', [stocktakeId]);
  await transaction.run('DELETE FROM stocktakes WHERE id = ?', [stocktakeId]);
}
