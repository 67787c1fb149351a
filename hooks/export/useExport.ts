import { useRuntime } from '@/contexts/RuntimeContext';
import { CSV_MIME_TYPE } from '@/domain/csv/formatCsv';
import { XLSX_MIME_TYPE } from '@/domain/export/workbookParts';
import { writeCsvExport, writeWorkbookExport } from '@/services/export/exportRegister';

import { type Action, useAction } from '../useAction';
import { type FileSharing, useFileSharing } from '../useFileSharing';

export const EXPORT_FORMATS = ['csv', 'xlsx'] as const;

/** Also the file's extension. */
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const EXPORTERS = {
  csv: { mimeType: CSV_MIME_TYPE, writeExport: writeCsvExport },
  xlsx: { mimeType: XLSX_MIME_TYPE, writeExport: writeWorkbookExport },
};

export function useExport(): Action<[ExportFormat]> & Pick<FileSharing, 'progress' | 'cancel'> {
  const { register } = useRuntime();
  const { shareFile, progress, cancel } = useFileSharing();

  const action = useAction((format: ExportFormat) => {
    const { mimeType, writeExport } = EXPORTERS[format];
    return shareFile({
      baseName: 'tanafuda',
      extension: format,
      mimeType,
      writeContent: (append, reportProgress) =>
        writeExport(register.database, append, reportProgress),
    });
  });

  return { ...action, progress, cancel };
}
