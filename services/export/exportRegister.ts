import { splitIntoChunks } from '@/domain/collections';
import { formatCsv, formatCsvRows } from '@/domain/csv/formatCsv';
import {
  CONTAINER_SHEET,
  createContainerSheetRow,
  createCsvRow,
  createInventorySheetRows,
  EXPORT_COLUMNS,
  type ExportRecord,
  INVENTORY_SHEET,
} from '@/domain/export/exportTable';

import type { SqlExecutor } from '../database/sqlTypes';
import type { AppendChunk } from '../files/sharedFiles';
import type { ReportProgress } from '../reportProgress';
import { createWorkbookWriter } from './createWorkbookWriter';
import { findExportRecords } from './exportQueries';

const PAGE_SIZE = 100;

export type WriteExport = (
  database: SqlExecutor,
  append: AppendChunk,
  reportProgress: ReportProgress,
) => Promise<void>;

/** The ids are read first, so that a number that sync changes meanwhile cannot repeat a record. */
async function forEachRecordPage(
  database: SqlExecutor,
  reportProgress: ReportProgress,
  handlePage: (records: ExportRecord[]) => Promise<void>,
): Promise<void> {
  const rows = await database.query<{ id: string }>(
    'SELECT id FROM containers WHERE deleted = 0 ORDER BY labelNo, id',
  );
  const pages = splitIntoChunks(rows, PAGE_SIZE);
  for (const [pageIndex, page] of pages.entries()) {
    await handlePage(
      await findExportRecords(
        database,
        page.map(({ id }) => id),
      ),
    );
    await reportProgress((pageIndex + 1) / pages.length);
  }
}

export const writeCsvExport: WriteExport = async (database, append, reportProgress) => {
  await append(formatCsv([EXPORT_COLUMNS]));
  await forEachRecordPage(database, reportProgress, (records) =>
    append(formatCsvRows(records.map(createCsvRow))),
  );
};

export const writeWorkbookExport: WriteExport = async (database, append, reportProgress) => {
  const writer = createWorkbookWriter([CONTAINER_SHEET, INVENTORY_SHEET], append);
  await forEachRecordPage(database, reportProgress, async (records) => {
    await writer.appendRows(CONTAINER_SHEET, records.map(createContainerSheetRow));
    await writer.appendRows(INVENTORY_SHEET, records.flatMap(createInventorySheetRows));
  });
  await writer.finish();
};
