import {
  getItemKey,
  type Stocktake,
  type StocktakeItem,
  stocktakeItemSchema,
} from '@/domain/stocktake/stocktake';

import { insertRows, JSON_LIST } from '../database/bulkStatements';
import type { SqlExecutor, SqlValue } from '../database/sqlTypes';

const ITEM_COLUMNS = stocktakeItemSchema.keyof().options;

/** `clauses` is the SQL after the table name. */
export function selectStocktakes(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<Stocktake[]> {
  return executor.query<Stocktake>(
    `SELECT id, site, shelf, startedAt, finishedAt FROM stocktakes ${clauses}`,
    parameters,
  );
}

export function insertStocktakeRow(executor: SqlExecutor, stocktake: Stocktake): Promise<void> {
  const { id, site, shelf, startedAt, finishedAt } = stocktake;
  return executor.run(
    'INSERT INTO stocktakes (id, site, shelf, startedAt, finishedAt) VALUES (?, ?, ?, ?, ?)',
    [id, site, shelf, startedAt, finishedAt],
  );
}

/** `clauses` is the SQL after the table name. */
export function selectItems(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<StocktakeItem[]> {
  return executor.query<StocktakeItem>(
    `SELECT ${ITEM_COLUMNS.join(', ')} FROM stocktake_items ${clauses}`,
    parameters,
  );
}

/** `itemKeys` holds container ids and label numbers. */
export async function findItemsByKeys(
  executor: SqlExecutor,
  stocktakeId: string,
  itemKeys: readonly string[],
): Promise<Map<string, StocktakeItem>> {
  const items = await selectItems(executor, `WHERE stocktakeId = ? AND itemKey IN ${JSON_LIST}`, [
    stocktakeId,
    JSON.stringify(itemKeys),
  ]);
  return new Map(items.map((item) => [getItemKey(item), item]));
}

export function upsertItems(
  executor: SqlExecutor,
  stocktakeId: string,
  items: readonly StocktakeItem[],
): Promise<void> {
  const assignments = ITEM_COLUMNS.map((column) => `${column} = excluded.${column}`);
  return insertRows(
    executor,
    {
      prefix: `INSERT INTO stocktake_items (stocktakeId, itemKey, ${ITEM_COLUMNS.join(', ')})`,
      suffix: `ON CONFLICT (stocktakeId, itemKey) DO UPDATE SET ${assignments.join(', ')}`,
    },
    items.map((item) => [
      stocktakeId,
      getItemKey(item),
      ...ITEM_COLUMNS.map((column) => item[column]),
    ]),
  );
}

export async function deleteItems(
  executor: SqlExecutor,
  stocktakeId: string,
  itemKeys: readonly string[],
): Promise<void> {
  if (itemKeys.length === 0) return;
  await executor.run(
    `DELETE FROM stocktake_items WHERE stocktakeId = ? AND itemKey IN ${JSON_LIST}`,
    [stocktakeId, JSON.stringify(itemKeys)],
  );
}
