import type { EntityBatch, EntityByType, EntityType } from '@/domain/sync/entities';
import { mergeIntoStored } from '@/domain/sync/mergeIntoStored';

import type { SqlExecutor } from '../database/sqlTypes';
import { findEntitiesByIds } from './entityTables';
import type { ChangeOrigin, RegisterTransaction } from './registerTypes';

/** What merging `incomingEntities` would write. It changes nothing. */
export async function findMergeChanges<Type extends EntityType>(
  executor: SqlExecutor,
  entityType: Type,
  incomingEntities: readonly EntityByType[Type][] = [],
): Promise<EntityByType[Type][]> {
  if (incomingEntities.length === 0) return [];
  const ids = incomingEntities.map((entity) => entity.id);
  const storedEntities = await findEntitiesByIds(executor, entityType, ids);
  return mergeIntoStored(entityType, storedEntities, incomingEntities);
}

/** Merges entities from a server or a backup into the register. Resolves to those that changed. */
export async function mergeEntityBatch(
  transaction: RegisterTransaction,
  batch: EntityBatch,
  origin: ChangeOrigin,
): Promise<Required<EntityBatch>> {
  const changedBatch = {
    container: await findMergeChanges(transaction, 'container', batch.container),
    inventoryLine: await findMergeChanges(transaction, 'inventoryLine', batch.inventoryLine),
    printedLabelRange: await findMergeChanges(
      transaction,
      'printedLabelRange',
      batch.printedLabelRange,
    ),
  };
  await transaction.storeEntities(changedBatch, origin);
  return changedBatch;
}
