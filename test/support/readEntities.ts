import { ENTITY_TYPES, type EntityBatch } from '@/domain/sync/entities';
import type { SqlExecutor } from '@/services/database/sqlTypes';
import { selectEntities } from '@/services/register/entityTables';

/** Every entity, tombstones too, ordered by id so that two replicas can be compared. */
export async function readEntities(executor: SqlExecutor) {
  const entries = ENTITY_TYPES.map(async (entityType) => [
    entityType,
    await selectEntities(executor, entityType, 'ORDER BY id'),
  ]);
  return Object.fromEntries(await Promise.all(entries)) as Required<EntityBatch>;
}
