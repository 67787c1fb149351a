import type { TFunction } from 'i18next';
import { ZodError } from 'zod';

import { UNDECIDED_TITLE } from '@/domain/containers/container';
import { VALIDATION_CODES } from '@/domain/validation/fieldSchemas';
import { MAX_LINE_COUNT, MAX_TEXT_LENGTH } from '@/domain/validation/limits';
import { LabelNoInUseError, LineLimitError } from '@/services/containers/containerErrors';
import { StorageFullError } from '@/services/storageFullError';

/** A container's heading as the screens show it. */
export function formatTitle(title: string, t: TFunction): string {
  if (title === UNDECIDED_TITLE) return t('common.undecidedTitle');
  return title || t('common.untitled');
}

/** Translates a `ValidationCode`. Any other `message` is already in the user's language. */
export function formatValidationMessage(message: string, t: TFunction): string {
  const code = VALIDATION_CODES.find((candidate) => candidate === message);
  return code ? t(`common.validation.${code}`, { maxLength: MAX_TEXT_LENGTH }) : message;
}

export function formatErrorMessage(error: unknown, t: TFunction): string {
  if (error instanceof StorageFullError) return t('common.errors.storageFull');
  if (error instanceof LineLimitError) {
    return t('common.errors.lineLimit', { maxCount: MAX_LINE_COUNT });
  }
  if (error instanceof LabelNoInUseError) {
    return t('common.errors.labelNoInUse', { title: formatTitle(error.owner.title, t) });
  }
  if (error instanceof ZodError && error.issues[0]) {
    return formatValidationMessage(error.issues[0].message, t);
  }
  return t('common.errors.actionFailed');
}
