import type { ContainerSummary } from '@/domain/containers/container';

import { SUMMARY_COLUMNS } from '../containers/containerQueries';
import { JSON_LIST, queryCount } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';

export interface MissingContainer extends ContainerSummary {
  /** When the first stocktake that left it missing finished. */
  missingSince: string;
}

// The item's own `lastSeenAt` can be that of a scan that was taken back, so it does not count.
const IS_SEEN_SINCE = `EXISTS (
  SELECT 1 FROM containers, stocktakes
  WHERE containers.id = stocktake_items.containerId AND stocktakes.id = stocktake_items.stocktakeId
    AND containers.lastSeenAt > max(stocktakes.startedAt, coalesce(stocktake_items.lastSeenAt, '')))`;

// A scan on another shelf sets no `lastSeenAt`, because the recorded location is then wrong.
const IS_SCANNED_ELSEWHERE_SINCE = `EXISTS (
  SELECT 1 FROM stocktake_items AS scans
  WHERE scans.containerId = items.containerId AND scans.outcome <> 'matched'
    AND scans.checkedAt > stocktakes.startedAt)`;

// CROSS JOIN fixes the join order, so that the cost follows the missing items and not the register.
const STILL_MISSING_ITEMS = `
  stocktake_items AS items INDEXED BY stocktake_items_still_missing
  CROSS JOIN containers ON containers.id = items.containerId AND containers.deleted = 0
  CROSS JOIN stocktakes ON stocktakes.id = items.stocktakeId
  WHERE items.isStillMissing = 1 AND NOT ${IS_SCANNED_ELSEWHERE_SINCE}`;

/** Live containers that a finished stocktake left missing, and that no device has seen since. */
export function listMissingContainers(
  executor: SqlExecutor,
  limit: number,
): Promise<MissingContainer[]> {
  return executor.query<MissingContainer>(
    `SELECT ${SUMMARY_COLUMNS}, min(stocktakes.finishedAt) AS missingSince
     FROM ${STILL_MISSING_ITEMS}
     GROUP BY items.containerId ORDER BY containers.labelNo LIMIT ?`,
    [limit],
  );
}

export function countMissingContainers(executor: SqlExecutor): Promise<number> {
  return queryCount(
    executor,
    `SELECT count(DISTINCT items.containerId) AS count FROM ${STILL_MISSING_ITEMS}`,
  );
}

/** Adds the missing items of a finished stocktake to `listMissingContainers`. */
export function flagMissingItems(executor: SqlExecutor, stocktakeId: string): Promise<void> {
  return executor.run(
    `UPDATE stocktake_items SET isStillMissing = 1
     WHERE stocktakeId = ? AND status = 'missing' AND NOT ${IS_SEEN_SINCE}`,
    [stocktakeId],
  );
}

/** Removes those of `containerIds` that have been seen since from `listMissingContainers`. */
export async function unflagSeenItems(
  executor: SqlExecutor,
  containerIds: readonly string[],
): Promise<void> {
  if (containerIds.length === 0) return;
  await executor.run(
    `UPDATE stocktake_items SET isStillMissing = 0
     WHERE isStillMissing = 1 AND containerId IN ${JSON_LIST} AND ${IS_SEEN_SINCE}`,
    [JSON.stringify(containerIds)],
  );
}
