import { type Container, CONTAINER_FIELD_GROUPS } from '@/domain/containers/container';
import { type InventoryLine, LINE_FIELD_GROUPS } from '@/domain/containers/inventoryLine';
import type { PrintedLabelRange } from '@/domain/labels/printedLabelRange';

import type { EntityByType, EntityType } from './entities';
import {
  type FieldGroup,
  type FieldVersion,
  getLaterTimestamp,
  type VersionedEntity,
} from './fieldVersions';

/** `null` is less than every string. */
function getGreater(left: string | null, right: string | null): string | null {
  if (left === null || right === null) return left ?? right;
  return left > right ? left : right;
}

function serializeFields<Entity>(entity: Entity, fields: readonly (keyof Entity)[]): string {
  return JSON.stringify(fields.map((field) => entity[field]));
}

function selectWinner<Group extends string, Entity extends VersionedEntity<Group>>(
  left: Entity,
  right: Entity,
  { name, fields }: FieldGroup<Entity, Group>,
): Entity {
  const leftVersion = left.fieldVersions[name];
  const rightVersion = right.fieldVersions[name];
  if (leftVersion.manual !== rightVersion.manual) return leftVersion.manual ? left : right;
  if (leftVersion.rev !== rightVersion.rev)
    return leftVersion.rev > rightVersion.rev ? left : right;
  if (leftVersion.updatedAt !== rightVersion.updatedAt) {
    return leftVersion.updatedAt > rightVersion.updatedAt ? left : right;
  }
  return serializeFields(left, fields) > serializeFields(right, fields) ? left : right;
}

function mergeFieldGroups<Group extends string, Entity extends VersionedEntity<Group>>(
  left: Entity,
  right: Entity,
  groups: readonly FieldGroup<Entity, Group>[],
): Entity {
  const mergedEntity = { ...left };
  const fieldVersions: Record<Group, FieldVersion> = { ...left.fieldVersions };
  for (const group of groups) {
    const winner = selectWinner(left, right, group);
    for (const field of group.fields) mergedEntity[field] = winner[field];
    fieldVersions[group.name] = winner.fieldVersions[group.name];
  }
  return {
    ...mergedEntity,
    rev: Math.max(left.rev, right.rev),
    updatedAt: getLaterTimestamp(left.updatedAt, right.updatedAt),
    fieldVersions,
  };
}

function mergeContainers(left: Container, right: Container): Container {
  return {
    ...mergeFieldGroups(left, right, CONTAINER_FIELD_GROUPS),
    importKey: getGreater(left.importKey, right.importKey),
    lastSeenAt: getGreater(left.lastSeenAt, right.lastSeenAt),
    createdAt: left.createdAt < right.createdAt ? left.createdAt : right.createdAt,
  };
}

function mergeInventoryLines(left: InventoryLine, right: InventoryLine): InventoryLine {
  return {
    ...mergeFieldGroups(left, right, LINE_FIELD_GROUPS),
    containerId: left.containerId > right.containerId ? left.containerId : right.containerId,
  };
}

/** A range is immutable, so the copies differ only when a faulty client changed one. */
function mergeLabelRanges(left: PrintedLabelRange, right: PrintedLabelRange): PrintedLabelRange {
  const fields = ['firstLabelNo', 'lastLabelNo', 'printedAt'] as const;
  return serializeFields(left, fields) > serializeFields(right, fields) ? left : right;
}

const MERGE_FUNCTIONS: {
  [Type in EntityType]: (left: EntityByType[Type], right: EntityByType[Type]) => EntityByType[Type];
} = {
  container: mergeContainers,
  inventoryLine: mergeInventoryLines,
  printedLabelRange: mergeLabelRanges,
};

/**
 * Merges two copies of one entity, field group by field group. It is commutative, associative
 * and idempotent, so replicas converge in any order of delivery.
 */
export function mergeEntity<Type extends EntityType>(
  entityType: Type,
  left: EntityByType[Type],
  right: EntityByType[Type],
): EntityByType[Type] {
  return MERGE_FUNCTIONS[entityType](left, right);
}
