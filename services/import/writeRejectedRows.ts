import { splitIntoChunks } from '@/domain/collections';
import { MAX_CELL_LENGTH } from '@/domain/export/workbookParts';
import { isBookkeepingHeader } from '@/domain/import/columnTargets';
import type { LedgerEntry, RowError, SheetLayout } from '@/domain/import/ledgerTypes';

import { createWorkbookWriter } from '../export/createWorkbookWriter';
import type { AppendChunk } from '../files/sharedFiles';
import type { ReportProgress } from '../reportProgress';

const PAGE_SIZE = 500;
const COLUMN_WIDTH = 18;
const ERROR_COLUMN_WIDTH = 70;

interface RejectedRowsRequest {
  layout: SheetLayout;
  entries: readonly LedgerEntry[];
  /** One of the bookkeeping headers, so that importing the corrected file ignores the column. */
  errorHeader: string;
  formatError(error: RowError): string;
}

/** Only a text file can hold a longer cell, and that row's error already says that it is too long. */
function fitCell(text: string): string {
  return text.length <= MAX_CELL_LENGTH ? text : `${text.slice(0, MAX_CELL_LENGTH - 1)}…`;
}

/**
 * Writes every row of each rejected container, with its causes in a last column. The file is a
 * workbook, because correcting a CSV in Excel would turn shelf 007 into 7.
 */
export async function writeRejectedRows(
  { layout, entries, errorHeader, formatError }: RejectedRowsRequest,
  append: AppendChunk,
  reportProgress: ReportProgress,
): Promise<void> {
  const keptColumns = layout.columns
    .map(({ header }, index) => ({ header: fitCell(header), index, width: COLUMN_WIDTH }))
    .filter(({ header }) => !isBookkeepingHeader(header));
  const errorColumn = { header: errorHeader, width: ERROR_COLUMN_WIDTH };
  const sheet = { name: errorHeader, columns: [...keptColumns, errorColumn] };

  function createRows({ rows, errors, labelNo, oldNumber }: LedgerEntry): string[][] {
    const entryRows = rows.map(({ rowNumber, cells }) => {
      const causes = errors.filter((error) => error.rowNumber === rowNumber).map(formatError);
      return [...keptColumns.map(({ index }) => cells[index] ?? ''), causes.join(' ')].map(fitCell);
    });
    // The empty row keeps a box without a number from continuing the box above it.
    const hasNumberColumn = layout.columns.some(
      ({ target }) => target === 'labelNo' || target === 'oldNumber',
    );
    return hasNumberColumn && !labelNo && !oldNumber ? [[], ...entryRows] : entryRows;
  }

  const writer = createWorkbookWriter([sheet], append);
  const pages = splitIntoChunks(entries, PAGE_SIZE);
  for (const [pageIndex, page] of pages.entries()) {
    await writer.appendRows(sheet, page.flatMap(createRows));
    await reportProgress((pageIndex + 1) / pages.length);
  }
  await writer.finish();
}
