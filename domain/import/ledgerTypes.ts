import type { ContainerValues } from '@/domain/containers/container';
import type { ValidationCode } from '@/domain/validation/fieldSchemas';

import type { ColumnTarget } from './columnTargets';

export interface LedgerSheet {
  /** Empty for a text file. */
  name: string;
  /** Trimmed text, without trailing empty cells. Index 0 is the spreadsheet's row 1. */
  rows: string[][];
  /** The second sheet of the app's own workbook. */
  lineTextsByLabelNo?: ReadonlyMap<string, readonly string[]>;
}

export interface LedgerColumn {
  /** Empty when the header cell is. */
  header: string;
  /** The first value below the header, or empty. */
  sample: string;
  target: ColumnTarget;
}

export interface SheetLayout {
  /** The last row of the header, or -1 for a sheet without one. */
  headerRowIndex: number;
  columns: readonly LedgerColumn[];
  /** The app's own export: one row per container, and cells that are taken literally. */
  isOwnExport: boolean;
}

export interface LedgerRow {
  rowNumber: number;
  /** Ditto marks are replaced by the values that they stand for. */
  cells: readonly string[];
}

export type RowErrorCause =
  | Exclude<ValidationCode, 'required' | 'invalidLabelNo'>
  | 'missingSite'
  | 'unresolvedDitto'
  | 'duplicateLabelNo'
  | 'invalidChoice'
  | 'tooManyLines';

export interface RowError {
  rowNumber: number;
  cause: RowErrorCause;
  /** The cell's text, where one cell is the cause. */
  value?: string;
}

/** The rows that describe one container. */
export interface RowGroup {
  rows: [LedgerRow, ...LedgerRow[]];
  /** The `D-` number in the file. */
  labelNo: string | null;
  /** The box number that the office used before, or empty. */
  oldNumber: string;
  errors: RowError[];
}

export type LedgerValues = Omit<ContainerValues, 'labelNo' | 'deleted'>;

/** A container as the file describes it. It can be imported when `errors` is empty. */
export interface LedgerEntry extends RowGroup {
  values: LedgerValues;
  lineTexts: string[];
  importKey: string;
}

export interface Ledger {
  entries: LedgerEntry[];
  /** Totals, repeated headers, footnotes and rows with no imported value. */
  skippedRowNumbers: number[];
}
