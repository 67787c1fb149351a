import { z } from 'zod';

import {
  applyFieldChanges,
  type ChangeStamp,
  type FieldGroup,
  fieldVersionSchema,
} from '@/domain/sync/fieldVersions';
import {
  idSchema,
  requiredTextSchema,
  revSchema,
  timestampSchema,
} from '@/domain/validation/fieldSchemas';

const lineValuesSchema = z.object({
  text: requiredTextSchema,
  sortOrder: z.int(),
  deleted: z.boolean(),
});

export type InventoryLineValues = z.infer<typeof lineValuesSchema>;

export const inventoryLineSchema = z.strictObject({
  id: idSchema,
  containerId: idSchema,
  ...lineValuesSchema.shape,
  updatedAt: timestampSchema,
  rev: revSchema,
  fieldVersions: z.strictObject({
    text: fieldVersionSchema,
    sortOrder: fieldVersionSchema,
    deleted: fieldVersionSchema,
  }),
});

export type InventoryLine = z.infer<typeof inventoryLineSchema>;

export const LINE_FIELD_GROUPS: readonly FieldGroup<
  InventoryLineValues,
  keyof InventoryLineValues
>[] = [
  { name: 'text', fields: ['text'] },
  { name: 'sortOrder', fields: ['sortOrder'] },
  { name: 'deleted', fields: ['deleted'] },
];

export interface NewInventoryLine {
  text: string;
  /** False for a line that recognition suggested. */
  manual: boolean;
}

export function isManualLine(line: InventoryLine): boolean {
  return line.fieldVersions.text.manual;
}

/** Throws a `ZodError` when `text` is invalid. */
export function createInventoryLine(
  input: NewInventoryLine & Pick<InventoryLine, 'id' | 'containerId' | 'sortOrder'>,
  timestamp: string,
): InventoryLine {
  const version = { rev: 1, updatedAt: timestamp, manual: input.manual };
  return {
    id: input.id,
    containerId: input.containerId,
    text: requiredTextSchema.parse(input.text),
    sortOrder: input.sortOrder,
    deleted: false,
    updatedAt: timestamp,
    rev: 1,
    fieldVersions: { text: version, sortOrder: version, deleted: version },
  };
}

/** Returns `line` itself when nothing changes. Throws a `ZodError` when a value is invalid. */
export function changeInventoryLine(
  line: InventoryLine,
  changes: Partial<InventoryLineValues>,
  stamp: ChangeStamp,
): InventoryLine {
  if (isManualLine(line) && !stamp.manual) return line;
  const target = { ...line, ...lineValuesSchema.parse({ ...line, ...changes }) };
  return applyFieldChanges(line, target, LINE_FIELD_GROUPS, stamp);
}
