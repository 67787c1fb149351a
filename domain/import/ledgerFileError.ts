export const MAX_FILE_MEGABYTES = 30;
export const MAX_CONTAINER_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 256;

type LedgerFileCause =
  | 'fileTooLarge'
  | 'tableTooLarge'
  | 'tooManyContainers'
  | 'notATable'
  | 'unreadableWorkbook'
  | 'brokenQuotes'
  | 'labelNosExhausted';

/** Refuses a whole file. Nothing has been imported. */
export class LedgerFileError extends Error {
  constructor(
    readonly code: LedgerFileCause,
    readonly details: { rowNumber?: number; cause?: unknown } = {},
  ) {
    super(`The ledger was refused with code ${code}`, { cause: details.cause });
    this.name = 'LedgerFileError';
  }
}
