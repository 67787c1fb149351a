import type { Container, ContainerSummary } from '@/domain/containers/container';
import { sortNaturally } from '@/domain/containers/location';
import type { LocationScope } from '@/domain/locations/locationScope';

import { SUMMARY_COLUMNS } from '../containers/containerQueries';
import type { SqlExecutor } from '../database/sqlTypes';

export interface SiteSummary {
  site: string;
  shelfCount: number;
  containerCount: number;
}

export type LocatedContainer = ContainerSummary & Pick<Container, 'lastSeenAt'>;

/** In natural order. */
export async function listSites(executor: SqlExecutor): Promise<SiteSummary[]> {
  const sites = await executor.query<SiteSummary>(
    `SELECT site, count(DISTINCT nullif(shelf, '')) AS shelfCount, count(*) AS containerCount
     FROM containers WHERE deleted = 0 GROUP BY site`,
  );
  return sortNaturally(sites, ({ site }) => site);
}

/** The live containers of a site or shelf, by shelf, position and number. */
export async function listContainersInScope(
  executor: SqlExecutor,
  { site, shelf }: LocationScope,
): Promise<LocatedContainer[]> {
  const containers = await executor.query<LocatedContainer>(
    `SELECT ${SUMMARY_COLUMNS}, lastSeenAt FROM containers
     WHERE deleted = 0 AND site = ? ${shelf === null ? '' : 'AND shelf = ?'}`,
    shelf === null ? [site] : [site, shelf],
  );
  return sortNaturally(containers, (row) => [row.shelf, row.position, row.labelNo].join('\n'));
}

/** The live containers among `containerIds`, in the same order. */
export function listContainersByIds(
  executor: SqlExecutor,
  containerIds: readonly string[],
): Promise<ContainerSummary[]> {
  return executor.query<ContainerSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM json_each(?) AS ids
     CROSS JOIN containers ON containers.id = ids.value AND containers.deleted = 0
     ORDER BY ids.key`,
    [JSON.stringify(containerIds)],
  );
}
