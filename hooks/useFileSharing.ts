import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { formatErrorMessage } from '@/locales/formatMessages';
import {
  type AppendChunk,
  createDatedFileName,
  writeTemporaryFile,
} from '@/services/files/sharedFiles';
import type { ReportProgress } from '@/services/reportProgress';
import { showToast } from '@/stores/toasts';

import { useLongWork } from './useLongWork';

interface FileRequest {
  /** The file is named `<baseName>-<local date>.<extension>`. */
  baseName: string;
  extension: string;
  mimeType: string;
  writeContent(append: AppendChunk, reportProgress: ReportProgress): Promise<void>;
}

/**
 * Both functions resolve to true once the share sheet has closed, and to false after a
 * cancellation or a failure, which they show. They never reject. Call them inside `useAction`.
 */
export interface FileSharing {
  /** Writes a temporary file in chunks, then shares it. */
  shareFile(request: FileRequest): Promise<boolean>;
  /** Shares the file whose URI `createFile` resolves to. */
  shareUri(
    mimeType: string,
    createFile: (reportProgress: ReportProgress) => Promise<string>,
  ): Promise<boolean>;
  /** From 0 to 1 while the file is being made, otherwise `null`. */
  progress: number | null;
  cancel(): void;
}

export function useFileSharing(): FileSharing {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const { progress, run, cancel } = useLongWork();

  const shareUri: FileSharing['shareUri'] = async (mimeType, createFile) => {
    try {
      if (!(await services.shareSheet.isAvailable())) {
        showToast({ message: t('exporting.sharingUnavailable'), tone: 'error' });
        return false;
      }
      const uri = await run(async (reportProgress) => {
        const createdUri = await createFile(reportProgress);
        await reportProgress(1);
        return createdUri;
      });
      if (uri === null) return false;
      await services.shareSheet.shareFile(uri, mimeType);
      return true;
    } catch (error) {
      showToast({ message: formatErrorMessage(error, t), tone: 'error' });
      return false;
    }
  };

  function shareFile({
    baseName,
    extension,
    mimeType,
    writeContent,
  }: FileRequest): Promise<boolean> {
    const fileName = createDatedFileName(services, baseName, extension);
    return shareUri(mimeType, (reportProgress) =>
      writeTemporaryFile(services.temporaryFiles, fileName, (append) =>
        writeContent(append, reportProgress),
      ),
    );
  }

  return { shareFile, shareUri, progress, cancel };
}
