import type { ContainerSummary } from '@/domain/containers/container';
import { DAY_MS } from '@/domain/time/durations';

import type { AppRuntime } from '../appRuntime';
import { SUMMARY_COLUMNS } from '../containers/containerQueries';
import { JSON_LIST } from '../database/bulkStatements';
import { DELETED_PHOTO_RETENTION_DAYS } from '../photos/photoRetention';

export interface DeletedContainer extends ContainerSummary {
  /** When this device learned of the delete. */
  observedAt: string;
  /** The days until its photos are removed, rounded up. It is 0 when it has none. */
  remainingPhotoDays: number;
}

function calculateRemainingDays(observedAt: string, now: Date): number {
  const elapsedDays = (now.getTime() - Date.parse(observedAt)) / DAY_MS;
  return Math.max(0, Math.ceil(DELETED_PHOTO_RETENTION_DAYS - elapsedDays));
}

/** The latest delete first. */
export async function listDeletedContainers(
  { register, privateDatabase, services }: AppRuntime,
  limit: number,
): Promise<DeletedContainer[]> {
  const rows = await register.database.query<Omit<DeletedContainer, 'remainingPhotoDays'>>(
    `SELECT ${SUMMARY_COLUMNS}, observedAt
     FROM container_deletions CROSS JOIN containers ON containers.id = containerId
     ORDER BY observedAt DESC, container_deletions.rowid DESC LIMIT ?`,
    [limit],
  );
  const photoRows = await privateDatabase.query<{ containerId: string }>(
    `SELECT DISTINCT containerId FROM photos WHERE containerId IN ${JSON_LIST}`,
    [JSON.stringify(rows.map(({ id }) => id))],
  );
  const idsWithPhotos = new Set(photoRows.map(({ containerId }) => containerId));
  const now = services.clock.now();
  return rows.map((row) => ({
    ...row,
    remainingPhotoDays: idsWithPhotos.has(row.id) ? calculateRemainingDays(row.observedAt, now) : 0,
  }));
}
