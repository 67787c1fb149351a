import { z } from 'zod';

import { revSchema, timestampSchema } from '@/domain/validation/fieldSchemas';

export const fieldVersionSchema = z.strictObject({
  rev: revSchema,
  updatedAt: timestampSchema,
  manual: z.boolean(),
});

export type FieldVersion = z.infer<typeof fieldVersionSchema>;

export interface VersionedEntity<Group extends string> {
  rev: number;
  updatedAt: string;
  fieldVersions: Record<Group, FieldVersion>;
}

/** Fields that only make sense together, and therefore share one version. */
export interface FieldGroup<Entity, Group extends string> {
  name: Group;
  fields: readonly (keyof Entity)[];
}

/** `manual` is false for a value that text recognition suggested. */
export type ChangeStamp = Pick<FieldVersion, 'updatedAt' | 'manual'>;

export function getLaterTimestamp(left: string, right: string): string {
  return left > right ? left : right;
}

/** Saturates, so that an entity that arrives with the highest valid `rev` stays valid. */
function incrementRev(rev: number): number {
  return Math.min(rev + 1, Number.MAX_SAFE_INTEGER);
}

/** Raises the entity's own `rev` and `updatedAt`, which never decreases when a clock is behind. */
export function touchEntity<Entity extends VersionedEntity<never>>(
  entity: Entity,
  timestamp: string,
): Entity {
  return {
    ...entity,
    rev: incrementRev(entity.rev),
    updatedAt: getLaterTimestamp(entity.updatedAt, timestamp),
  };
}

/**
 * Copies each group that differs from `target` to `entity` and raises its version. A recognised
 * change never replaces a manual group. Returns `entity` itself when nothing changes.
 */
export function applyFieldChanges<Group extends string, Entity extends VersionedEntity<Group>>(
  entity: Entity,
  target: Entity,
  groups: readonly FieldGroup<Entity, Group>[],
  stamp: ChangeStamp,
): Entity {
  const changedGroups = groups.filter(
    ({ name, fields }) =>
      (stamp.manual || !entity.fieldVersions[name].manual) &&
      fields.some((field) => entity[field] !== target[field]),
  );
  if (changedGroups.length === 0) return entity;

  const changedEntity = touchEntity(entity, stamp.updatedAt);
  const fieldVersions: Record<Group, FieldVersion> = { ...entity.fieldVersions };
  for (const { name, fields } of changedGroups) {
    for (const field of fields) changedEntity[field] = target[field];
    fieldVersions[name] = { rev: incrementRev(fieldVersions[name].rev), ...stamp };
  }
  return { ...changedEntity, fieldVersions };
}
