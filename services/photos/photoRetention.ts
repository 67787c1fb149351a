import { DAY_MS } from '@/domain/time/durations';

import { JSON_LIST } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';

/** Counted from when this device learned of the delete. A restore within it keeps the photos. */
export const DELETED_PHOTO_RETENTION_DAYS = 30;

/** The containers that were deleted before the retention period. */
export async function listExpiredContainerIds(register: SqlExecutor, now: Date): Promise<string[]> {
  const cutoff = new Date(now.getTime() - DELETED_PHOTO_RETENTION_DAYS * DAY_MS).toISOString();
  const rows = await register.query<{ containerId: string }>(
    'SELECT containerId FROM container_deletions WHERE observedAt <= ?',
    [cutoff],
  );
  return rows.map(({ containerId }) => containerId);
}

/** Those of `containerIds` that belong to no record, live or deleted. */
export async function selectUnknownContainerIds(
  register: SqlExecutor,
  containerIds: readonly string[],
): Promise<string[]> {
  const rows = await register.query<{ value: string }>(
    `SELECT value FROM ${JSON_LIST} WHERE NOT EXISTS (SELECT 1 FROM containers WHERE id = value)`,
    [JSON.stringify(containerIds)],
  );
  return rows.map(({ value }) => value);
}
