import isEqual from 'fast-deep-equal';

import { ENTITY_TYPES, type EntityBatch, type EntityType } from '@/domain/sync/entities';

import { JSON_LIST, queryCount } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';
import { findEntitiesByIds, getTableName, selectEntities } from '../register/entityTables';
import { insertSyncOps, type OpStamp } from './queueSyncOps';

const PAGE_IDS =
  '(SELECT entityId FROM sync_backlog WHERE entityType = ? ORDER BY entityId LIMIT ?)';

function removeFromBacklog(
  transaction: SqlExecutor,
  entityType: EntityType,
  entities: readonly { id: string }[],
): Promise<void> {
  return transaction.run(
    `DELETE FROM sync_backlog WHERE entityType = ? AND entityId IN ${JSON_LIST}`,
    [entityType, JSON.stringify(entities.map((entity) => entity.id))],
  );
}

/** Marks every entity, tombstones too, as one that the server may lack. */
export async function fillBacklog(transaction: SqlExecutor): Promise<void> {
  for (const entityType of ENTITY_TYPES) {
    await transaction.run(
      `INSERT INTO sync_backlog SELECT ?, id FROM ${getTableName(entityType)} ORDER BY id`,
      [entityType],
    );
  }
}

/** Call after merging `pulledBatch`. An entity that now equals the server's copy needs no op. */
export async function removePulledFromBacklog(
  transaction: SqlExecutor,
  pulledBatch: Required<EntityBatch>,
): Promise<void> {
  const backlogRows = await transaction.query('SELECT 1 FROM sync_backlog LIMIT 1');
  if (backlogRows.length === 0) return;

  for (const entityType of ENTITY_TYPES) {
    const pulledById = new Map(pulledBatch[entityType].map((entity) => [entity.id, entity]));
    if (pulledById.size === 0) continue;
    const storedEntities = await findEntitiesByIds(transaction, entityType, [...pulledById.keys()]);
    const equalEntities = storedEntities.filter((entity) =>
      isEqual(entity, pulledById.get(entity.id)),
    );
    await removeFromBacklog(transaction, entityType, equalEntities);
  }
}

/** Turns up to `pageSize` entities of the backlog into ops. Resolves to false when it is empty. */
export async function queueBacklogPage(
  transaction: SqlExecutor,
  pageSize: number,
  stamp: OpStamp,
): Promise<boolean> {
  for (const entityType of ENTITY_TYPES) {
    const entities = await selectEntities(
      transaction,
      entityType,
      `WHERE id IN ${PAGE_IDS} ORDER BY id`,
      [entityType, pageSize],
    );
    if (entities.length === 0) continue;
    await insertSyncOps(transaction, { [entityType]: entities }, stamp);
    await removeFromBacklog(transaction, entityType, entities);
    return true;
  }
  return false;
}

/** The containers that a new connection offers to the server. */
export async function countUploadRecords(
  executor: SqlExecutor,
): Promise<{ recordCount: number; deletedCount: number }> {
  const countSql = 'SELECT count(*) AS count FROM containers';
  return {
    recordCount: await queryCount(executor, countSql),
    deletedCount: await queryCount(executor, `${countSql} WHERE deleted = 1`),
  };
}
