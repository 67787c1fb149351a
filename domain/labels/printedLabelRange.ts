import { z } from 'zod';

import { idSchema, labelNoSchema, timestampSchema } from '@/domain/validation/fieldSchemas';

/** Immutable. Both ends are inclusive. */
export const printedLabelRangeSchema = z
  .strictObject({
    id: idSchema,
    firstLabelNo: labelNoSchema,
    lastLabelNo: labelNoSchema,
    printedAt: timestampSchema,
  })
  .refine((range) => range.firstLabelNo <= range.lastLabelNo, {
    path: ['lastLabelNo'],
    message: 'lastLabelNo must not precede firstLabelNo',
  });

export type PrintedLabelRange = z.infer<typeof printedLabelRangeSchema>;
