import { groupItemsBy } from '@/domain/collections';
import type { LocationScope } from '@/domain/locations/locationScope';
import {
  ITEM_STATUSES,
  type ItemCounts,
  type ItemStatus,
  type Stocktake,
  type StocktakeItem,
} from '@/domain/stocktake/stocktake';

import { JSON_LIST } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';
import { selectItems, selectStocktakes } from './stocktakeTables';

export interface StocktakeSummary extends Stocktake {
  counts: ItemCounts;
}

interface CountRow {
  stocktakeId: string;
  status: ItemStatus;
  itemCount: number;
}

function createItemCounts(rows: readonly CountRow[] = []): ItemCounts {
  const counts = Object.fromEntries(ITEM_STATUSES.map((status) => [status, 0])) as ItemCounts;
  for (const { status, itemCount } of rows) counts[status] = itemCount;
  return counts;
}

async function attachCounts(
  executor: SqlExecutor,
  stocktakes: readonly Stocktake[],
): Promise<StocktakeSummary[]> {
  const rows = await executor.query<CountRow>(
    `SELECT stocktakeId, status, itemCount FROM stocktake_counts WHERE stocktakeId IN ${JSON_LIST}`,
    [JSON.stringify(stocktakes.map(({ id }) => id))],
  );
  const rowsById = groupItemsBy(rows, (row) => row.stocktakeId);
  return stocktakes.map((stocktake) => ({
    ...stocktake,
    counts: createItemCounts(rowsById.get(stocktake.id)),
  }));
}

/** Those in progress first, then the latest first. */
export async function listStocktakes(
  executor: SqlExecutor,
  limit: number,
): Promise<StocktakeSummary[]> {
  const clauses = 'ORDER BY finishedAt DESC NULLS FIRST, startedAt DESC LIMIT ?';
  return attachCounts(executor, await selectStocktakes(executor, clauses, [limit]));
}

export async function findStocktake(
  executor: SqlExecutor,
  stocktakeId: string,
): Promise<StocktakeSummary | null> {
  const stocktakes = await selectStocktakes(executor, 'WHERE id = ?', [stocktakeId]);
  const [summary] = await attachCounts(executor, stocktakes);
  return summary ?? null;
}

/** Throws when the stocktake has been finished or deleted. */
export async function getStocktakeInProgress(
  executor: SqlExecutor,
  stocktakeId: string,
): Promise<Stocktake> {
  const [stocktake] = await selectStocktakes(executor, 'WHERE id = ? AND finishedAt IS NULL', [
    stocktakeId,
  ]);
  if (!stocktake) throw new Error(`stocktake ${stocktakeId} is not in progress`);
  return stocktake;
}

/** The stocktakes in progress that expect containers of `scope`. */
export async function listOverlappingStocktakes(
  executor: SqlExecutor,
  { site, shelf }: LocationScope,
): Promise<Stocktake[]> {
  const stocktakes = await selectStocktakes(executor, 'WHERE finishedAt IS NULL AND site = ?', [
    site,
  ]);
  return stocktakes.filter(
    (stocktake) => shelf === null || stocktake.shelf === null || stocktake.shelf === shelf,
  );
}

/** Checked items with the latest first, and unchecked ones in shelf order. */
export function listStocktakeItems(
  executor: SqlExecutor,
  stocktakeId: string,
  statuses: readonly ItemStatus[],
  limit: number,
): Promise<StocktakeItem[]> {
  // With one placeholder, SQLite reads the index in order and stops at `limit`.
  return selectItems(
    executor,
    `INDEXED BY stocktake_items_by_status
     WHERE stocktakeId = ? AND status IN (${statuses.map(() => '?').join(', ')})
     ORDER BY scanIndex DESC, expectedIndex LIMIT ?`,
    [stocktakeId, ...statuses, limit],
  );
}

/** The item of the latest scan or tick. */
export async function findLatestItem(
  executor: SqlExecutor,
  stocktakeId: string,
): Promise<StocktakeItem | null> {
  const [item] = await selectItems(
    executor,
    'WHERE stocktakeId = ? AND scanIndex IS NOT NULL ORDER BY scanIndex DESC LIMIT 1',
    [stocktakeId],
  );
  return item ?? null;
}

/** Every item, in the order of the report: by status, then by number. */
export async function listReportItems(
  executor: SqlExecutor,
  stocktakeId: string,
): Promise<StocktakeItem[]> {
  const items = await selectItems(executor, 'WHERE stocktakeId = ? ORDER BY labelNo', [
    stocktakeId,
  ]);
  const itemsByStatus = groupItemsBy(items, (item) => item.status);
  return ITEM_STATUSES.flatMap((status) => itemsByStatus.get(status) ?? []);
}

/** The shelf at which `item` was scanned: for a whole site, that of the match just before it. */
export async function findShelfAtScan(
  executor: SqlExecutor,
  stocktake: Stocktake,
  item: StocktakeItem,
): Promise<string> {
  if (stocktake.shelf !== null) return stocktake.shelf;
  const [previousMatch] = await selectItems(
    executor,
    `WHERE stocktakeId = ? AND status = 'found' AND scanIndex < ? ORDER BY scanIndex DESC LIMIT 1`,
    [stocktake.id, item.scanIndex],
  );
  return previousMatch?.shelf ?? '';
}
