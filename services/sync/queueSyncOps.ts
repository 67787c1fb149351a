import { ENTITY_TYPES, type EntityBatch } from '@/domain/sync/entities';

import { insertRows, queryCount } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';
import type { RegisterTransaction } from '../register/registerTypes';

export type OpStamp = Pick<RegisterTransaction, 'timestamp' | 'createId'>;

export function insertSyncOps(
  executor: SqlExecutor,
  batch: EntityBatch,
  stamp: OpStamp,
): Promise<void> {
  return insertRows(
    executor,
    { prefix: 'INSERT INTO sync_ops (id, entityType, entityId, payload, createdAt)' },
    ENTITY_TYPES.flatMap((entityType) =>
      (batch[entityType] ?? []).map((entity) => [
        stamp.createId(),
        entityType,
        entity.id,
        JSON.stringify(entity),
        stamp.timestamp,
      ]),
    ),
  );
}

/** Writes one op per entity, and none while no server is set. */
export async function queueSyncOps(
  transaction: RegisterTransaction,
  batch: EntityBatch,
): Promise<void> {
  const connectionCount = await queryCount(
    transaction,
    'SELECT count(*) AS count FROM sync_connection',
  );
  if (connectionCount > 0) await insertSyncOps(transaction, batch, transaction);
}
