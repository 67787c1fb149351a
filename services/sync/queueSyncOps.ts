import { ENTITY_TYPES, type EntityBatch } from '@/domain/sync/entities';

import { insertRows, queryCount } from '../database/bulkStatements';
import type { RegisterTransaction } from '../register/registerTypes';

/** Writes one op per entity, and none while no server is set. */
export async function queueSyncOps(
  transaction: RegisterTransaction,
  batch: EntityBatch,
): Promise<void> {
  const connectionCount = await queryCount(
    transaction,
    'SELECT count(*) AS count FROM sync_connection',
  );
  if (connectionCount === 0) return;

  await insertRows(
    transaction,
    { prefix: 'INSERT INTO sync_ops (id, entityType, entityId, payload, createdAt)' },
    ENTITY_TYPES.flatMap((entityType) =>
      (batch[entityType] ?? []).map((entity) => [
        transaction.createId(),
        entityType,
        entity.id,
        JSON.stringify(entity),
        transaction.timestamp,
      ]),
    ),
  );
}
