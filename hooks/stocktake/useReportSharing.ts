import { useTranslation } from 'react-i18next';

import { formatCorrection, formatScope } from '@/components/stocktake/stocktakeText';
import { useRuntime } from '@/contexts/RuntimeContext';
import { splitIntoChunks } from '@/domain/collections';
import { CSV_MIME_TYPE, type CsvRow, formatCsv, formatCsvRows } from '@/domain/csv/formatCsv';
import type { Stocktake, StocktakeItem } from '@/domain/stocktake/stocktake';
import { formatTitle } from '@/locales/formatMessages';
import { listReportItems } from '@/services/stocktake/stocktakeQueries';

import { type Action, useAction } from '../useAction';
import { useFileSharing } from '../useFileSharing';
import { useTimestampFormat } from '../useTimestampFormat';

const ROWS_PER_CHUNK = 500;
const RECORD_COLUMNS = ['labelNo', 'title', 'site', 'shelf', 'position'] as const;

/** Shares the stocktake's report as a CSV file in the user's language. */
export function useReportSharing(stocktake: Stocktake): Action<[]> {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const { shareFile } = useFileSharing();
  const { formatDateTime } = useTimestampFormat();

  const headerRow = [
    t('stocktake.report.columns.scope'),
    t('stocktake.report.columns.result'),
    ...RECORD_COLUMNS.map((column) => t(`common.fields.${column}`)),
    t('stocktake.report.columns.checkedAt'),
    t('stocktake.report.columns.note'),
  ];

  function createRow(item: StocktakeItem): CsvRow {
    const values = { ...item, title: item.title && formatTitle(item.title, t) };
    return [
      formatScope(stocktake, t),
      t(`stocktake.statuses.${item.status}`),
      ...RECORD_COLUMNS.map((column) => values[column]),
      item.checkedAt ? formatDateTime(item.checkedAt) : '',
      formatCorrection(item, t) ?? '',
    ];
  }

  return useAction(() =>
    shareFile({
      baseName: t('stocktake.report.fileName'),
      extension: 'csv',
      mimeType: CSV_MIME_TYPE,
      writeContent: async (append, reportProgress) => {
        const items = await listReportItems(register.database, stocktake.id);
        const chunks = splitIntoChunks(items, ROWS_PER_CHUNK);
        await append(formatCsv([headerRow]));
        for (const [chunkIndex, chunk] of chunks.entries()) {
          await append(formatCsvRows(chunk.map(createRow)));
          await reportProgress(chunkIndex / chunks.length);
        }
      },
    }),
  );
}
