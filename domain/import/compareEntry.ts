import { formatDateSpan } from '@/domain/capture/detailFields';
import { formatLocation } from '@/domain/containers/location';
import { type ExportRecord, LINE_SEPARATOR } from '@/domain/export/exportTable';

import { normalizeKeyText } from './importKey';
import type { LedgerEntry, LedgerValues } from './ledgerTypes';

const TEXT_BY_FIELD = {
  title: ({ title }) => title,
  location: formatLocation,
  propertyName: ({ propertyName }) => propertyName,
  docType: ({ docType }) => docType,
  dateSpan: formatDateSpan,
  status: ({ undecidedReason }) => undecidedReason ?? '',
} satisfies Record<string, (values: LedgerValues) => string>;

type ComparedField = keyof typeof TEXT_BY_FIELD;

const COMPARED_FIELDS = Object.keys(TEXT_BY_FIELD) as ComparedField[];

export interface Difference {
  field: ComparedField | 'inventory';
  /** For `status`, an `UndecidedReason` or empty. For `inventory`, the lines that the record lacks. */
  fileText: string;
  recordText: string;
}

export function isSameText(left: string, right: string): boolean {
  return left === right || normalizeKeyText(left) === normalizeKeyText(right);
}

function findMissingLines(fileLines: readonly string[], recordLines: readonly string[]): string[] {
  // The CSV export splits a line that contains its separator, so the parts count as present.
  const knownLines = new Set(recordLines.flatMap((line) => [line, ...line.split(LINE_SEPARATOR)]));
  const unequalLines = fileLines.filter((line) => !knownLines.has(line));
  if (unequalLines.length === 0) return [];
  const normalizedRecordLines = new Set(recordLines.map(normalizeKeyText));
  return unequalLines.filter((line) => !normalizedRecordLines.has(normalizeKeyText(line)));
}

/** What the file says that the record does not. Lines that only the record has are no difference. */
export function findDifferences(entry: LedgerEntry, record: ExportRecord): Difference[] {
  const differences = COMPARED_FIELDS.map((field): Difference => ({
    field,
    fileText: TEXT_BY_FIELD[field](entry.values),
    recordText: TEXT_BY_FIELD[field](record),
  })).filter(({ fileText, recordText }) => !isSameText(fileText, recordText));

  const missingLines = findMissingLines(entry.lineTexts, record.lineTexts);
  if (missingLines.length === 0) return differences;
  return [
    ...differences,
    { field: 'inventory', fileText: missingLines.join('\n'), recordText: '' },
  ];
}
