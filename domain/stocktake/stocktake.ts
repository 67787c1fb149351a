import { z } from 'zod';

import {
  idSchema,
  labelNoSchema,
  requiredTextSchema,
  textSchema,
  timestampSchema,
} from '@/domain/validation/fieldSchemas';

const storedOutcomeSchema = z.enum([
  'matched',
  'location_mismatch',
  'unregistered',
  'deleted',
  'duplicate_label',
]);

/** A `duplicate_scan` changes nothing, so it is never stored. */
export type ScanOutcome = z.infer<typeof storedOutcomeSchema> | 'duplicate_scan';

/** In report order. `excluded` is an expected container that was moved or deleted unchecked. */
export const ITEM_STATUSES = [
  'found',
  'missing',
  'misplaced',
  'unregistered',
  'deleted',
  'ambiguous',
  'excluded',
] as const;

export type ItemStatus = (typeof ITEM_STATUSES)[number];

/** Scanned labels that disagree with the register. */
export const UNRESOLVED_STATUSES = ['misplaced', 'unregistered', 'deleted', 'ambiguous'] as const;

export type ItemCounts = Record<ItemStatus, number>;

/** An expected container or a scanned label, with a copy of its record's fields for the report. */
export const stocktakeItemSchema = z.strictObject({
  /** `null` while the label identifies no record, or several. The copied fields are then empty. */
  containerId: idSchema.nullable(),
  labelNo: labelNoSchema,
  title: textSchema,
  site: textSchema,
  shelf: textSchema,
  position: textSchema,
  lastSeenAt: timestampSchema.nullable(),
  status: z.enum(ITEM_STATUSES),
  /** The index in shelf order among the containers expected at the start, otherwise `null`. */
  expectedIndex: z.int().min(0).nullable(),
  /** The result of the scan or tick, which later changes to the record do not replace. */
  outcome: storedOutcomeSchema.nullable(),
  checkedAt: timestampSchema.nullable(),
  /** The index among this stocktake's scans and ticks. */
  scanIndex: z.int32().min(0).nullable(),
});

export type StocktakeItem = z.infer<typeof stocktakeItemSchema>;

export const stocktakeSchema = z.strictObject({
  id: idSchema,
  site: requiredTextSchema,
  /** `null` for a whole site. */
  shelf: textSchema.nullable(),
  startedAt: timestampSchema,
  finishedAt: timestampSchema.nullable(),
});

export type Stocktake = z.infer<typeof stocktakeSchema>;

export const stocktakeWithItemsSchema = stocktakeSchema.extend({
  items: z.array(stocktakeItemSchema),
});

export type StocktakeWithItems = z.infer<typeof stocktakeWithItemsSchema>;

/** Unique within a stocktake. */
export function getItemKey(item: StocktakeItem): string {
  return item.containerId ?? item.labelNo;
}

export function countUnresolvedItems(counts: ItemCounts): number {
  return UNRESOLVED_STATUSES.reduce((sum, status) => sum + counts[status], 0);
}
