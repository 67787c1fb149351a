import { containerValuesSchema, UNDECIDED_REASONS } from '@/domain/containers/container';
import { formatLabelNo } from '@/domain/labels/labelNo';
import { textSchema } from '@/domain/validation/fieldSchemas';
import { MAX_LINE_COUNT } from '@/domain/validation/limits';

import { isDitto } from './cellMarks';
import type { ColumnTarget } from './columnTargets';
import { formatImportKey, hashRow } from './importKey';
import type {
  LedgerEntry,
  LedgerSheet,
  LedgerValues,
  RowError,
  RowErrorCause,
  RowGroup,
  SheetLayout,
} from './ledgerTypes';
import { createDateReader, type DateReading } from './readDates';
import {
  readExportedLines,
  readLabelledLines,
  readLedgerLines,
  type SourcedLine,
  splitCellLines,
} from './readLines';
import { getCell } from './sheetLayout';

export interface LedgerSource {
  sheet: LedgerSheet;
  layout: SheetLayout;
  /** The site of rows that have none, or empty. */
  defaultSite: string;
}

/** Numbers are assigned at import, after validation. */
const UNASSIGNED_FIELDS = { labelNo: formatLabelNo(0), deleted: false };

const CAUSE_BY_VALIDATION_CODE: Record<string, RowErrorCause> = {
  required: 'missingSite',
  tooLong: 'tooLong',
  invalidCharacter: 'invalidCharacter',
  reversedDateSpan: 'reversedDateSpan',
  reasonMismatch: 'reasonMismatch',
};

function findFirstCell(layout: SheetLayout, { rows }: RowGroup, target: ColumnTarget): string {
  return rows.map(({ cells }) => getCell(layout, cells, target)).find(Boolean) ?? '';
}

function readValues(source: LedgerSource, group: RowGroup, dates: DateReading): LedgerValues {
  const { layout, defaultSite } = source;
  const readLines = (target: ColumnTarget): string[] => {
    const cell = findFirstCell(layout, group, target);
    return layout.isOwnExport ? [cell] : splitCellLines(cell);
  };
  const readText = (target: ColumnTarget): string => readLines(target).join(' ');
  const defaultTitle = layout.isOwnExport ? '' : (readLines('inventory')[0] ?? '');
  const reason = readText('undecidedReason').toLowerCase();
  return {
    title: readLines('title')[0] ?? defaultTitle,
    docType: readText('docType'),
    propertyName: readText('propertyName'),
    yearFrom: dates.yearFrom,
    yearTo: dates.yearTo,
    site: readText('site') || defaultSite,
    shelf: readText('shelf'),
    position: readText('position'),
    status: readText('status').toLowerCase() === 'undecided' ? 'undecided' : 'confirmed',
    undecidedReason: UNDECIDED_REASONS.find((candidate) => candidate === reason) ?? null,
  };
}

function findDittoErrors(layout: SheetLayout, { rows }: RowGroup): RowError[] {
  if (layout.isOwnExport) return [];
  return rows.flatMap(({ rowNumber, cells }): RowError[] => {
    const value = cells.find(
      (cell, index) => layout.columns[index]?.target !== 'ignored' && isDitto(cell),
    );
    return value ? [{ rowNumber, cause: 'unresolvedDitto', value }] : [];
  });
}

function findValueErrors(layout: SheetLayout, group: RowGroup, values: LedgerValues): RowError[] {
  const { rowNumber } = group.rows[0];
  const choiceErrors = (['status', 'undecidedReason'] as const).flatMap((field): RowError[] => {
    const value = findFirstCell(layout, group, field);
    const isRead = value === '' || value.toLowerCase() === values[field];
    return isRead ? [] : [{ rowNumber, cause: 'invalidChoice', value }];
  });
  if (choiceErrors.length > 0) return choiceErrors;

  const result = containerValuesSchema.safeParse(
    { ...values, ...UNASSIGNED_FIELDS },
    { reportInput: true },
  );
  return (result.error?.issues ?? []).map(({ message, input }) => ({
    rowNumber,
    cause: CAUSE_BY_VALIDATION_CODE[message] ?? 'invalidChoice',
    value: typeof input === 'string' ? input : undefined,
  }));
}

function findLineErrors(lines: readonly SourcedLine[]): RowError[] {
  const excessLine = lines[MAX_LINE_COUNT];
  if (excessLine) return [{ rowNumber: excessLine.rowNumber, cause: 'tooManyLines' }];
  return lines.flatMap(({ text, rowNumber }) => {
    const message = textSchema.safeParse(text).error?.issues[0]?.message;
    const cause = message && CAUSE_BY_VALIDATION_CODE[message];
    return cause ? [{ rowNumber, cause, value: text }] : [];
  });
}

/** Keeps the first of each text. */
function removeRepeatedLines(lines: readonly SourcedLine[]): SourcedLine[] {
  const seenTexts = new Set<string>();
  return lines.filter(({ text }) => !seenTexts.has(text) && seenTexts.add(text));
}

/** Returns a function that turns each group of a ledger, in file order, into a validated entry. */
export function createEntryBuilder(source: LedgerSource): (group: RowGroup) => LedgerEntry {
  const { sheet, layout } = source;
  const readDates = createDateReader(layout);
  const occurrenceCountByHash = new Map<string, number>();

  /** The same whichever of heading, type, property and contents a column is mapped to. */
  function createImportKey(group: RowGroup, values: LedgerValues, lines: SourcedLine[]): string {
    const number = group.labelNo ?? group.oldNumber;
    const { site, shelf, position, yearFrom, yearTo, title, docType, propertyName } = values;
    const rowHash = hashRow(
      [number, site, shelf, position, yearFrom ?? '', yearTo ?? '', values.undecidedReason ?? ''],
      [title, docType, propertyName, ...lines.map(({ text }) => text)],
    );
    const occurrence = (occurrenceCountByHash.get(rowHash) ?? 0) + 1;
    occurrenceCountByHash.set(rowHash, occurrence);
    return formatImportKey(rowHash, occurrence, number);
  }

  return (group) => {
    const dates = readDates(group.rows);
    const values = readValues(source, group, dates);
    const contentLines = layout.isOwnExport
      ? readExportedLines(sheet, layout, group)
      : removeRepeatedLines(readLedgerLines(layout, group, values));
    const lines = [...contentLines, ...removeRepeatedLines(readLabelledLines(layout, group))];

    const dittoErrors = findDittoErrors(layout, group);
    const errors =
      dittoErrors.length > 0
        ? dittoErrors
        : [
            ...group.errors,
            ...findValueErrors(layout, group, values),
            ...dates.errors,
            ...findLineErrors(lines),
          ];
    return {
      ...group,
      values,
      lineTexts: lines.map(({ text }) => text),
      importKey: createImportKey(group, values, contentLines),
      errors,
    };
  };
}
