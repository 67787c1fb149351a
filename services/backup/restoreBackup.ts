import { type BackupPage, openBackup } from '@/domain/backup/backupFormat';
import { assertWithinLimit } from '@/domain/backup/backupLimits';
import { type PageChanges, type RestoreSummary, RestoreTally } from '@/domain/backup/restoreTally';

import type { PickedFile } from '../appServices';
import type { SqlExecutor } from '../database/sqlTypes';
import { findMergeChanges, mergeEntityBatch } from '../register/mergeEntityBatch';
import type { Register, RegisterTransaction } from '../register/registerTypes';
import type { ReportProgress } from '../reportProgress';
import { hasStocktake, insertStocktakeIfAbsent } from '../stocktake/stocktakeBackup';
import { readBackupState, recordBackup } from './backupState';
import { type RevivalResult, reviveContainers } from './reviveContainers';

export interface RestorePreview extends RestoreSummary {
  backupCreatedAt: string;
}

export type RestoreResult = RestorePreview & RevivalResult;

export interface RestoreOptions {
  /** Brings back the containers that were deleted after the backup was made. */
  revivesDeleted: boolean;
  reportProgress: ReportProgress;
}

/** Refuses an oversized file without reading it. */
export async function readBackupFile(file: PickedFile): Promise<Uint8Array> {
  assertWithinLimit('fileSize', file.sizeBytes);
  return file.readBytes();
}

async function findPageChanges(executor: SqlExecutor, page: BackupPage): Promise<PageChanges> {
  let addedStocktakeCount = 0;
  for (const stocktake of page.stocktake ?? []) {
    if (!(await hasStocktake(executor, stocktake.id))) addedStocktakeCount += 1;
  }
  return {
    container: await findMergeChanges(executor, 'container', page.container),
    inventoryLine: await findMergeChanges(executor, 'inventoryLine', page.inventoryLine),
    printedLabelRange: await findMergeChanges(
      executor,
      'printedLabelRange',
      page.printedLabelRange,
    ),
    addedStocktakeCount,
  };
}

async function mergePage(transaction: RegisterTransaction, page: BackupPage): Promise<PageChanges> {
  const changedBatch = await mergeEntityBatch(transaction, page, 'local');
  let addedStocktakeCount = 0;
  for (const stocktake of page.stocktake ?? []) {
    if (await insertStocktakeIfAbsent(transaction, stocktake)) addedStocktakeCount += 1;
  }
  return { ...changedBatch, addedStocktakeCount };
}

async function tallyPages(
  executor: SqlExecutor,
  fileBytes: Uint8Array,
  reportProgress: ReportProgress,
  processPage: (page: BackupPage) => Promise<PageChanges>,
): Promise<RestorePreview> {
  const { header, pages } = openBackup(fileBytes);
  const tally = new RestoreTally(
    await executor.query('SELECT id, labelNo FROM containers WHERE deleted = 0'),
  );
  for (const { content: page, fraction } of pages) {
    tally.addPage(page, await processPage(page));
    await reportProgress(fraction);
  }
  return { ...tally.getSummary(), backupCreatedAt: header.createdAt };
}

/** Validates the whole file and changes nothing. Rejects with a `BackupFileError`. */
export function previewRestore(
  executor: SqlExecutor,
  fileBytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<RestorePreview> {
  return tallyPages(executor, fileBytes, reportProgress, (page) => findPageChanges(executor, page));
}

/** Merges the file in one transaction, so that any failure or cancellation changes nothing. */
export function restoreBackup(
  register: Register,
  fileBytes: Uint8Array,
  { revivesDeleted, reportProgress }: RestoreOptions,
): Promise<RestoreResult> {
  return register.write(async (transaction) => {
    const wasEmpty = (await readBackupState(transaction)).changeCount === 0;
    const summary = await tallyPages(transaction, fileBytes, reportProgress, (page) =>
      mergePage(transaction, page),
    );
    if (wasEmpty) {
      // Only then does the file hold the whole register.
      const { changeCount } = await readBackupState(transaction);
      await recordBackup(transaction, { createdAt: summary.backupCreatedAt, changeCount });
    }
    const revival = await reviveContainers(
      transaction,
      revivesDeleted ? summary.deletedSinceIds : [],
    );
    return { ...summary, ...revival };
  });
}
