import { z } from 'zod';

import { isCalendarDate } from '@/domain/dates/calendarDate';
import { LABEL_NO_PATTERN } from '@/domain/labels/labelNo';

import { MAX_TEXT_LENGTH } from './limits';

/** The messages of these schemas' issues. The screens translate them. */
export const VALIDATION_CODES = [
  'required',
  'tooLong',
  'invalidCharacter',
  'invalidLabelNo',
  'invalidDate',
  'reversedDateSpan',
  'reasonMismatch',
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];

// PostgreSQL cannot store NUL or a lone surrogate. With the `u` flag, a valid pair does not match.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** Counts code points, each of which is one or two UTF-16 units. */
export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= maxLength * 2 && Array.from(text).length <= maxLength;
}

export const textSchema = z
  .string()
  .trim()
  .refine((text) => isWithinLength(text, MAX_TEXT_LENGTH), 'tooLong')
  .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'invalidCharacter')
  .meta({ maxLength: MAX_TEXT_LENGTH });

export const requiredTextSchema = textSchema
  .min(1, 'required')
  .meta({ maxLength: MAX_TEXT_LENGTH });

export const labelNoSchema = z.string().regex(LABEL_NO_PATTERN, 'invalidLabelNo');

export const calendarDateSchema = z
  .string()
  .refine(isCalendarDate, 'invalidDate')
  .meta({ format: 'date' });

/** One fixed format, so that timestamps compare correctly as strings. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** Lowercase only, so that an id has one spelling in every database. */
export const idSchema = z.uuid().lowercase();

export const revSchema = z.int().min(1);
