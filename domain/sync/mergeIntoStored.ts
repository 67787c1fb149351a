import isEqual from 'fast-deep-equal';

import type { EntityByType, EntityType } from './entities';
import { mergeEntity } from './mergeEntity';

/**
 * Merges `incomingEntities`, which may repeat an id, into their stored copies. Returns the
 * entities that are new or changed, once each.
 */
export function mergeIntoStored<Type extends EntityType>(
  entityType: Type,
  storedEntities: readonly EntityByType[Type][],
  incomingEntities: readonly EntityByType[Type][],
): EntityByType[Type][] {
  const storedById = new Map(storedEntities.map((entity) => [entity.id, entity]));
  const changedById = new Map<string, EntityByType[Type]>();
  for (const incoming of incomingEntities) {
    const current = changedById.get(incoming.id) ?? storedById.get(incoming.id);
    const merged = current ? mergeEntity(entityType, current, incoming) : incoming;
    if (!isEqual(merged, current)) changedById.set(merged.id, merged);
  }
  return [...changedById.values()];
}
