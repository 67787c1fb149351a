import isEqual from 'fast-deep-equal';

import { ENTITY_TYPES, type EntityBatch } from '@/domain/sync/entities';

import { JSON_LIST, queryCount } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';
import { findEntitiesByIds, getTableName, selectEntities } from '../register/entityTables';
import { insertSyncOps, type OpStamp } from './queueSyncOps';

const PAGE_ROWIDS = `(
  SELECT entityRowid FROM sync_backlog WHERE entityType = ? ORDER BY entityRowid LIMIT ?)`;

/** Marks every entity, tombstones too, as one that the server may lack. */
export async function fillBacklog(transaction: SqlExecutor): Promise<void> {
  for (const entityType of ENTITY_TYPES) {
    await transaction.run(
      `INSERT INTO sync_backlog SELECT ?, rowid FROM ${getTableName(entityType)} ORDER BY rowid`,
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
    const equalIds = storedEntities
      .filter((entity) => isEqual(entity, pulledById.get(entity.id)))
      .map((entity) => entity.id);
    await transaction.run(
      `DELETE FROM sync_backlog WHERE entityType = ? AND entityRowid IN (
         SELECT rowid FROM ${getTableName(entityType)} WHERE id IN ${JSON_LIST})`,
      [entityType, JSON.stringify(equalIds)],
    );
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
      `WHERE rowid IN ${PAGE_ROWIDS} ORDER BY rowid`,
      [entityType, pageSize],
    );
    if (entities.length === 0) continue;
    await insertSyncOps(transaction, { [entityType]: entities }, stamp);
    await transaction.run(
      `DELETE FROM sync_backlog WHERE entityType = ? AND entityRowid IN ${PAGE_ROWIDS}`,
      [entityType, entityType, pageSize],
    );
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
