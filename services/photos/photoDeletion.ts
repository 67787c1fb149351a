import type { AppRuntime } from '../appRuntime';
import { JSON_LIST } from '../database/bulkStatements';
import type { Database } from '../database/sqlTypes';
import { listExpiredContainerIds, selectUnknownContainerIds } from './photoRetention';

/** `secure_delete` overwrites deleted text in the pages, but the log has their earlier versions. */
export function truncateWriteAheadLog(privateDatabase: Database): Promise<void> {
  return privateDatabase.runScript('PRAGMA wal_checkpoint(TRUNCATE)');
}

/**
 * Deletes the rows and then the files, so that an interruption leaves only files without a row,
 * which `deleteOrphanedPhotos` finds.
 */
export async function deletePhotos(
  { privateDatabase, services }: AppRuntime,
  column: 'id' | 'containerId',
  values: readonly string[],
): Promise<void> {
  const deletedRows = await privateDatabase.transaction(async (executor) => {
    const condition = `${column} IN ${JSON_LIST}`;
    const parameters = [JSON.stringify(values)];
    const rows = await executor.query<{ fileName: string }>(
      `SELECT fileName FROM photos WHERE ${condition}`,
      parameters,
    );
    await executor.run(`DELETE FROM photos WHERE ${condition}`, parameters);
    await executor.run(
      'DELETE FROM dismissed_lines WHERE containerId NOT IN (SELECT containerId FROM photos)',
    );
    return rows;
  });
  for (const { fileName } of deletedRows) await services.photoStorage.deleteFile(fileName);
  await truncateWriteAheadLog(privateDatabase);
}

export async function deleteExpiredPhotos(runtime: AppRuntime): Promise<void> {
  const { register, services } = runtime;
  const expiredIds = await listExpiredContainerIds(register.database, services.clock.now());
  if (expiredIds.length > 0) await deletePhotos(runtime, 'containerId', expiredIds);
}

/**
 * Deletes the photos of no draft and no record, and the files without a row. Call it only at
 * start-up: later, a screen can hold a draft that could not be stored.
 */
export async function deleteOrphanedPhotos(runtime: AppRuntime): Promise<void> {
  const { privateDatabase, register, services } = runtime;
  // Drafts are excluded first: a record commits before its draft is deleted, so neither is missed.
  const ownerRows = await privateDatabase.query<{ containerId: string }>(
    'SELECT containerId FROM photos EXCEPT SELECT containerId FROM capture_drafts',
  );
  const ownerIds = ownerRows.map(({ containerId }) => containerId);
  const unknownIds = await selectUnknownContainerIds(register.database, ownerIds);
  await deletePhotos(runtime, 'containerId', unknownIds);

  const fileRows = await privateDatabase.query<{ fileName: string }>('SELECT fileName FROM photos');
  const referencedFileNames = new Set(fileRows.map(({ fileName }) => fileName));
  for (const fileName of await services.photoStorage.listFileNames()) {
    if (!referencedFileNames.has(fileName)) await services.photoStorage.deleteFile(fileName);
  }
}
