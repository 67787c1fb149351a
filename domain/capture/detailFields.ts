import { z } from 'zod';

import {
  type ContainerValues,
  SUGGESTED_FIELDS,
  type SuggestedField,
  UNDECIDED_TITLE,
} from '@/domain/containers/container';
import { isCalendarDate } from '@/domain/dates/calendarDate';
import type { DateSpan } from '@/domain/dates/dateParts';
import { parseDateSpan } from '@/domain/dates/parseDateSpan';
import { isWithinLength, textSchema } from '@/domain/validation/fieldSchemas';
import { MAX_TEXT_LENGTH } from '@/domain/validation/limits';

export const DETAIL_TEXT_FIELDS = ['title', 'docType', 'propertyName'] as const;

export type DetailTextField = (typeof DETAIL_TEXT_FIELDS)[number];

/** The stored values of the fields that recognition can fill. */
export type DetailValues = Pick<ContainerValues, DetailTextField | 'yearFrom' | 'yearTo'>;

export const detailTextsSchema = z.object({
  title: z.string(),
  docType: z.string(),
  propertyName: z.string(),
  dateSpan: z.object({ yearFrom: z.string(), yearTo: z.string() }),
});

/** The same fields as their inputs hold them, keyed by `SuggestedField`. */
export type DetailTexts = z.infer<typeof detailTextsSchema>;

/** The fields that the user has typed or chosen. */
export type DetailEdits = Partial<DetailTexts>;

export interface ParsedDetails {
  values: Partial<DetailValues>;
  /** A `ValidationCode` for each invalid input. */
  errors: Partial<Record<keyof DetailValues, string>>;
}

export function formatDetailTexts(values: DetailValues): DetailTexts {
  return {
    title: values.title === UNDECIDED_TITLE ? '' : values.title,
    docType: values.docType,
    propertyName: values.propertyName,
    dateSpan: { yearFrom: values.yearFrom ?? '', yearTo: values.yearTo ?? '' },
  };
}

/** The fields for which `values` has a text or a date. */
export function listFilledFields(values: Partial<DetailValues>): SuggestedField[] {
  return SUGGESTED_FIELDS.filter((field) =>
    field === 'dateSpan' ? values.yearFrom || values.yearTo : values[field],
  );
}

function parseDateText(text: string): DateSpan | null {
  if (isCalendarDate(text)) return { startDate: text, endDate: text };
  return isWithinLength(text, MAX_TEXT_LENGTH) ? parseDateSpan(text) : null;
}

/** A range, month or year in `yearFrom` also sets an empty `yearTo`. */
export function parseDateTexts(texts: DetailTexts['dateSpan']): ParsedDetails {
  const [fromText, toText] = [texts.yearFrom.trim(), texts.yearTo.trim()];
  const [fromSpan, toSpan] = [parseDateText(fromText), parseDateText(toText)];
  const impliedEndDate =
    fromSpan && !toText && fromSpan.endDate !== fromSpan.startDate ? fromSpan.endDate : null;
  const yearFrom = fromSpan?.startDate ?? null;
  const yearTo = toSpan?.endDate ?? impliedEndDate;

  const errors: ParsedDetails['errors'] = {};
  if (fromText && !fromSpan) errors.yearFrom = 'invalidDate';
  if (toText && !toSpan) errors.yearTo = 'invalidDate';
  if (yearFrom && yearTo && yearFrom > yearTo) errors.yearTo = 'reversedDateSpan';
  return { values: { yearFrom, yearTo }, errors };
}

/** The result has values only for the fields in `edits`. */
export function parseDetailEdits(edits: DetailEdits): ParsedDetails {
  const parsed: ParsedDetails = edits.dateSpan
    ? parseDateTexts(edits.dateSpan)
    : { values: {}, errors: {} };
  for (const field of DETAIL_TEXT_FIELDS) {
    if (edits[field] === undefined) continue;
    const result = textSchema.safeParse(edits[field]);
    if (result.success) parsed.values[field] = result.data;
    else parsed.errors[field] = result.error.issues[0]?.message;
  }
  return parsed;
}

export function hasDetailErrors({ errors }: ParsedDetails): boolean {
  return Object.keys(errors).length > 0;
}

/** `2018-04-01 – 2023-03-31`, one date when both ends are the same, or `''` when there is none. */
export function formatDateSpan(
  { yearFrom, yearTo }: Pick<DetailValues, 'yearFrom' | 'yearTo'>,
  formatDate: (date: string) => string = (date) => date,
): string {
  const [fromText, toText] = [yearFrom, yearTo].map((date) => (date ? formatDate(date) : ''));
  return fromText === toText ? (fromText ?? '') : `${fromText} – ${toText}`.trim();
}
