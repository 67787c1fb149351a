import type { TFunction } from 'i18next';

import { formatColumnName } from '@/domain/export/workbookParts';
import type { ColumnTarget } from '@/domain/import/columnTargets';
import {
  type LedgerFileError,
  MAX_CONTAINER_COUNT,
  MAX_FILE_MEGABYTES,
} from '@/domain/import/ledgerFileError';
import type { LedgerEntry, RowError } from '@/domain/import/ledgerTypes';
import { MAX_LINE_COUNT, MAX_TEXT_LENGTH } from '@/domain/validation/limits';

const MAX_EXCERPT_LENGTH = 24;

/** Enough of a cell's text to find it in the file. */
export function createExcerpt(text: string): string {
  const characters = Array.from(text.slice(0, 2 * MAX_EXCERPT_LENGTH + 1).replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

export function formatRowError({ cause, value = '' }: RowError, t: TFunction): string {
  return t(`importing.causes.${cause}`, {
    value: createExcerpt(value),
    maxLength: MAX_TEXT_LENGTH,
    maxCount: MAX_LINE_COUNT,
  });
}

export function formatRefusal({ code, details }: LedgerFileError, t: TFunction): string {
  return t(`importing.refusals.${code}`, {
    maxMegabytes: MAX_FILE_MEGABYTES,
    maxCount: MAX_CONTAINER_COUNT,
    rowNumber: details.rowNumber,
  });
}

export function formatColumnTarget(target: ColumnTarget, t: TFunction): string {
  switch (target) {
    case 'oldNumber':
    case 'note':
    case 'undecidedReason':
    case 'ignored':
      return t(`importing.targets.${target}`);
    default:
      return t(`common.fields.${target}`);
  }
}

export function formatColumnHeader(header: string, columnIndex: number, t: TFunction): string {
  return header || t('importing.columns.unnamed', { name: formatColumnName(columnIndex) });
}

export function formatEntryRows({ rows }: LedgerEntry, t: TFunction): string {
  const { rowNumber } = rows[0];
  return rows.length === 1
    ? t('importing.row', { rowNumber })
    : t('importing.rowAndMore', { rowNumber, count: rows.length - 1 });
}
