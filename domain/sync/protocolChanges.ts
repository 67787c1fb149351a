import { ENTITY_TYPES, type EntityBatch } from './entities';
import { mergeIntoStored } from './mergeIntoStored';
import type { Change } from './protocol';

export function groupChangesByType(changes: readonly Change[]): Required<EntityBatch> {
  return {
    container: changes.flatMap((change) =>
      change.entityType === 'container' ? change.payload : [],
    ),
    inventoryLine: changes.flatMap((change) =>
      change.entityType === 'inventoryLine' ? change.payload : [],
    ),
    printedLabelRange: changes.flatMap((change) =>
      change.entityType === 'printedLabelRange' ? change.payload : [],
    ),
  };
}

/** `mergeIntoStored` for entities of mixed types. Returns the new or changed ones, once each. */
export function mergeChanges(
  storedChanges: readonly Change[],
  incomingChanges: readonly Change[],
): Change[] {
  const stored = groupChangesByType(storedChanges);
  const incoming = groupChangesByType(incomingChanges);
  return ENTITY_TYPES.flatMap((entityType) =>
    mergeIntoStored(entityType, stored[entityType], incoming[entityType]).map(
      // TypeScript cannot correlate two unions, but each payload has the type that selected it.
      (payload) => ({ entityType, payload }) as Change,
    ),
  );
}
