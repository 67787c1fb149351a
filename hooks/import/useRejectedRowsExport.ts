import { useTranslation } from 'react-i18next';

import { XLSX_MIME_TYPE } from '@/domain/export/workbookParts';
import type { LedgerEntry, RowError, SheetLayout } from '@/domain/import/ledgerTypes';
import { formatRowError } from '@/locales/formatImportMessages';
import { writeRejectedRows } from '@/services/import/writeRejectedRows';

import { type Action, useAction } from '../useAction';
import { useFileSharing } from '../useFileSharing';

/** Shares the entries that have errors, as a workbook to correct and import again. */
export function useRejectedRowsExport(
  layout: SheetLayout,
  entries: readonly LedgerEntry[],
): Action<[]> {
  const { t } = useTranslation();
  const { shareFile } = useFileSharing();

  return useAction(() => {
    const request = {
      layout,
      entries: entries.filter(({ errors }) => errors.length > 0),
      errorHeader: t('importing.errorHeader'),
      formatError: (error: RowError) =>
        t('importing.rowError', { rowNumber: error.rowNumber, cause: formatRowError(error, t) }),
    };
    return shareFile({
      baseName: 'tanafuda-import-errors',
      extension: 'xlsx',
      mimeType: XLSX_MIME_TYPE,
      writeContent: (append, reportProgress) => writeRejectedRows(request, append, reportProgress),
    });
  });
}
