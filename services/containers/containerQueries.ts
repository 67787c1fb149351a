import type { Container } from '@/domain/containers/container';
import type { InventoryLine } from '@/domain/containers/inventoryLine';

import { JSON_LIST, queryCount } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';
import { selectEntities } from '../register/entityTables';

/** The columns of `containers` that make a `ContainerSummary`. */
export const SUMMARY_COLUMNS = `
  containers.id, containers.labelNo, containers.title, containers.propertyName,
  containers.site, containers.shelf, containers.position, containers.status`;

/** Also finds a deleted container. */
export async function findContainerById(
  executor: SqlExecutor,
  containerId: string,
): Promise<Container | null> {
  const [container] = await selectEntities(executor, 'container', 'WHERE id = ?', [containerId]);
  return container ?? null;
}

/** Live containers first, then deleted ones; within each, the latest change first. */
export function findContainersByLabelNos(
  executor: SqlExecutor,
  labelNos: readonly string[],
): Promise<Container[]> {
  return selectEntities(
    executor,
    'container',
    `WHERE labelNo IN ${JSON_LIST} ORDER BY deleted, updatedAt DESC`,
    [JSON.stringify(labelNos)],
  );
}

/** In display order, deleted lines included. */
export function listInventoryLines(
  executor: SqlExecutor,
  containerId: string,
): Promise<InventoryLine[]> {
  return selectEntities(executor, 'inventoryLine', 'WHERE containerId = ? ORDER BY sortOrder, id', [
    containerId,
  ]);
}

export function countLiveContainers(executor: SqlExecutor): Promise<number> {
  return queryCount(
    executor,
    `SELECT sum(containerCount) AS count FROM field_value_counts WHERE field = 'site'`,
  );
}
