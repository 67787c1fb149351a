import { splitIntoChunks } from '@/domain/collections';

import { type UndoResult, updateContainers } from '../containers/containerCommands';
import { insertRows } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';
import type { RegisterTransaction } from '../register/registerTypes';
import type { ReportProgress } from '../reportProgress';

const KEPT_IMPORT_COUNT = 10;
const PAGE_SIZE = 250;

export interface ImportedContainer {
  id: string;
  rev: number;
  /** The file had no `D-` number for it, so the box has no label yet. */
  needsLabel: boolean;
}

export interface ImportSummary {
  id: string;
  fileName: string;
  importedAt: string;
  containerCount: number;
  labelCount: number;
}

function deleteUnlistedContainers(executor: SqlExecutor): Promise<void> {
  return executor.run(
    'DELETE FROM imported_containers WHERE importId NOT IN (SELECT id FROM imports)',
  );
}

/** Resolves to the new import's id. */
export async function insertImport(
  transaction: RegisterTransaction,
  fileName: string,
  containers: readonly ImportedContainer[],
): Promise<string> {
  const importId = transaction.createId();
  const labelCount = containers.filter(({ needsLabel }) => needsLabel).length;
  await transaction.run(
    'INSERT INTO imports (id, fileName, importedAt, containerCount, labelCount) VALUES (?, ?, ?, ?, ?)',
    [importId, fileName, transaction.timestamp, containers.length, labelCount],
  );
  await transaction.run(
    `DELETE FROM imports
     WHERE rowid NOT IN (SELECT rowid FROM imports ORDER BY rowid DESC LIMIT ${KEPT_IMPORT_COUNT})`,
  );
  await deleteUnlistedContainers(transaction);
  await insertRows(
    transaction,
    { prefix: 'INSERT INTO imported_containers (importId, containerId, rev, needsLabel)' },
    containers.map(({ id, rev, needsLabel }) => [importId, id, rev, Number(needsLabel)]),
  );
  return importId;
}

/** The latest first. */
export function listImports(executor: SqlExecutor): Promise<ImportSummary[]> {
  return executor.query<ImportSummary>(
    'SELECT id, fileName, importedAt, containerCount, labelCount FROM imports ORDER BY rowid DESC',
  );
}

const LIVE_IMPORTED_CONTAINERS = `
  imported_containers JOIN containers ON containers.id = containerId
  WHERE importId = ? AND deleted = 0`;

export async function listImportLabelNos(
  executor: SqlExecutor,
  importId: string,
): Promise<string[]> {
  const rows = await executor.query<{ labelNo: string }>(
    `SELECT labelNo FROM ${LIVE_IMPORTED_CONTAINERS} AND needsLabel = 1 ORDER BY labelNo`,
    [importId],
  );
  return rows.map(({ labelNo }) => labelNo);
}

/** Deletes the import's containers, except those that were edited, moved or seen since. */
export async function undoImport(
  transaction: RegisterTransaction,
  importId: string,
  reportProgress: ReportProgress,
): Promise<UndoResult> {
  const rows = await transaction.query<{ containerId: string; isUnchanged: number }>(
    `SELECT containerId, containers.rev = imported_containers.rev AS isUnchanged
     FROM ${LIVE_IMPORTED_CONTAINERS}`,
    [importId],
  );
  const unchangedIds = rows.filter((row) => row.isUnchanged).map((row) => row.containerId);
  const pages = splitIntoChunks(unchangedIds, PAGE_SIZE);
  for (const [pageIndex, pageIds] of pages.entries()) {
    await updateContainers(transaction, pageIds, { deleted: true });
    await reportProgress((pageIndex + 1) / pages.length);
  }
  await transaction.run('DELETE FROM imports WHERE id = ?', [importId]);
  await deleteUnlistedContainers(transaction);
  return { revertedCount: unchangedIds.length, skippedCount: rows.length - unchangedIds.length };
}
