import { createBackupHeader } from '@/domain/backup/backupFormat';
import { createGzipLineWriter } from '@/domain/backup/gzipLines';
import { splitIntoChunks } from '@/domain/collections';

import { queryCount } from '../database/bulkStatements';
import type { Database, SqlExecutor } from '../database/sqlTypes';
import { forEachEntityPage, getTableName } from '../register/entityTables';
import type { ReportProgress } from '../reportProgress';
import { forEachStocktake } from '../stocktake/stocktakeBackup';
import { type BackupSnapshot, readBackupState } from './backupState';

/** Lines come first, so that a restore builds each container's search text once. */
const ENTITY_ORDER = ['inventoryLine', 'container', 'printedLabelRange'] as const;

/** A backup or a restore yields after each page, and a container costs several times a line. */
const PAGE_SIZES = { inventoryLine: 1000, container: 250, printedLabelRange: 1000 } as const;

export interface BackupOutput {
  createdAt: string;
  append(bytes: Uint8Array): Promise<void>;
  reportProgress: ReportProgress;
}

function countRows(executor: SqlExecutor): Promise<number> {
  const tableNames = [...ENTITY_ORDER.map(getTableName), 'stocktake_items'];
  const counts = tableNames.map((tableName) => `(SELECT count(*) FROM ${tableName})`);
  return queryCount(executor, `SELECT ${counts.join(' + ')} AS count`);
}

/** Reads in one transaction, so that a save or a sync waits instead of changing the snapshot. */
export function writeBackup(
  database: Database,
  { createdAt, append, reportProgress }: BackupOutput,
): Promise<BackupSnapshot> {
  return database.transaction(async (executor) => {
    const writer = createGzipLineWriter(append);
    const totalRowCount = Math.max(await countRows(executor), 1);
    let writtenRowCount = 0;

    async function writePage(page: object, rowCount: number): Promise<void> {
      await writer.writeLine(JSON.stringify(page));
      writtenRowCount += rowCount;
      await reportProgress(writtenRowCount / totalRowCount);
    }

    await writer.writeLine(JSON.stringify(createBackupHeader(createdAt)));
    for (const entityType of ENTITY_ORDER) {
      await forEachEntityPage(executor, entityType, async (entities) => {
        for (const chunk of splitIntoChunks(entities, PAGE_SIZES[entityType])) {
          await writePage({ [entityType]: chunk }, chunk.length);
        }
      });
    }
    await forEachStocktake(executor, (stocktake) =>
      writePage({ stocktake: [stocktake] }, stocktake.items.length),
    );
    await writer.finish();

    const { changeCount } = await readBackupState(executor);
    return { createdAt, changeCount };
  });
}
