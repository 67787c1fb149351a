import { DAY_MS } from '@/domain/time/durations';

import { JSON_LIST } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';

/** Counted from when this device learned of the delete. A restore within it keeps the photos. */
export const DELETED_PHOTO_RETENTION_DAYS = 30;

/** Those of `containerIds` that are live, or were deleted within the retention period. */
export async function selectRetainedContainerIds(
  register: SqlExecutor,
  containerIds: readonly string[],
  now: Date,
): Promise<string[]> {
  const cutoff = new Date(now.getTime() - DELETED_PHOTO_RETENTION_DAYS * DAY_MS).toISOString();
  const rows = await register.query<{ id: string }>(
    `SELECT id FROM containers LEFT JOIN container_deletions ON containerId = id
     WHERE id IN ${JSON_LIST} AND (observedAt IS NULL OR observedAt > ?)`,
    [JSON.stringify(containerIds), cutoff],
  );
  return rows.map(({ id }) => id);
}
