import { z } from 'zod';

import { type FieldGroup, fieldVersionSchema } from '@/domain/sync/fieldVersions';
import {
  calendarDateSchema,
  idSchema,
  labelNoSchema,
  requiredTextSchema,
  revSchema,
  textSchema,
  timestampSchema,
} from '@/domain/validation/fieldSchemas';

export const UNDECIDED_REASONS = [
  'sealed_envelope',
  'illegible_handwriting',
  'mixed_contents',
  'other',
] as const;

export type UndecidedReason = (typeof UNDECIDED_REASONS)[number];

/** Stored in every language; the screens translate it. */
export const UNDECIDED_TITLE = '(undecided)';

export const locationSchema = z.object({
  site: requiredTextSchema,
  shelf: textSchema,
  position: textSchema,
});

export type ContainerLocation = z.infer<typeof locationSchema>;

const valuesSchema = z.object({
  labelNo: labelNoSchema,
  title: textSchema,
  docType: textSchema,
  propertyName: textSchema,
  yearFrom: calendarDateSchema.nullable(),
  yearTo: calendarDateSchema.nullable(),
  ...locationSchema.shape,
  status: z.enum(['confirmed', 'undecided']),
  undecidedReason: z.enum(UNDECIDED_REASONS).nullable(),
  deleted: z.boolean(),
});

/** The fields that a user can change. */
export type ContainerValues = z.infer<typeof valuesSchema>;

function checkRelatedFields(values: ContainerValues, context: z.RefinementCtx): void {
  if (values.yearFrom && values.yearTo && values.yearFrom > values.yearTo) {
    context.addIssue({ code: 'custom', path: ['yearTo'], message: 'reversedDateSpan' });
  }
  if ((values.status === 'undecided') !== (values.undecidedReason !== null)) {
    context.addIssue({ code: 'custom', path: ['undecidedReason'], message: 'reasonMismatch' });
  }
}

export const containerValuesSchema = valuesSchema.superRefine(checkRelatedFields);

export const containerSchema = z
  .strictObject({
    id: idSchema,
    ...valuesSchema.shape,
    /** Identifies the ledger row that the record was imported from. Never changes. */
    importKey: requiredTextSchema.nullable(),
    lastSeenAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    rev: revSchema,
    fieldVersions: z.strictObject({
      labelNo: fieldVersionSchema,
      title: fieldVersionSchema,
      docType: fieldVersionSchema,
      propertyName: fieldVersionSchema,
      dateSpan: fieldVersionSchema,
      location: fieldVersionSchema,
      status: fieldVersionSchema,
      deleted: fieldVersionSchema,
    }),
  })
  .superRefine(checkRelatedFields);

export type Container = z.infer<typeof containerSchema>;

export type ContainerGroupName = keyof Container['fieldVersions'];

export const CONTAINER_FIELD_GROUPS: readonly FieldGroup<ContainerValues, ContainerGroupName>[] = [
  { name: 'labelNo', fields: ['labelNo'] },
  { name: 'title', fields: ['title'] },
  { name: 'docType', fields: ['docType'] },
  { name: 'propertyName', fields: ['propertyName'] },
  { name: 'dateSpan', fields: ['yearFrom', 'yearTo'] },
  { name: 'location', fields: ['site', 'shelf', 'position'] },
  { name: 'status', fields: ['status', 'undecidedReason'] },
  { name: 'deleted', fields: ['deleted'] },
];

/** The groups that recognition can fill. `dateSpan` is `yearFrom` with `yearTo`. */
export const SUGGESTED_FIELDS = ['title', 'docType', 'propertyName', 'dateSpan'] as const;

export type SuggestedField = (typeof SUGGESTED_FIELDS)[number];

export function getManualFields(container: Container): SuggestedField[] {
  return SUGGESTED_FIELDS.filter((field) => container.fieldVersions[field].manual);
}

/** What a list row shows. */
export type ContainerSummary = Pick<
  Container,
  'id' | 'labelNo' | 'title' | 'propertyName' | 'site' | 'shelf' | 'position' | 'status'
>;
