import type { Container } from '@/domain/containers/container';
import type { InventoryLine } from '@/domain/containers/inventoryLine';
import type { PrintedLabelRange } from '@/domain/labels/printedLabelRange';

export interface EntityByType {
  container: Container;
  inventoryLine: InventoryLine;
  printedLabelRange: PrintedLabelRange;
}

export type EntityType = keyof EntityByType;

export const ENTITY_TYPES = ['container', 'inventoryLine', 'printedLabelRange'] as const;

/** Entities grouped by type. A type without entities may be absent. */
export type EntityBatch = { [Type in EntityType]?: readonly EntityByType[Type][] };
