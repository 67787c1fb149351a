import type { AppRuntime } from '../appRuntime';
import { JSON_LIST } from '../database/bulkStatements';
import type { Database } from '../database/sqlTypes';
import { listExpiredContainerIds, selectUnknownContainerIds } from './photoRetention';

/** `secure_delete` overwrites deleted text in the pages, but the log has their earlier versions. */
export function truncateWriteAheadLog(privateDatabase: Database): Promise<void> {
  return privateDatabase.runScript('PRAGMA wal_checkpoint(TRUNCATE)');
}

async function deleteUnreferencedFiles({ privateDatabase, services }: AppRuntime): Promise<void> {
  const rows = await privateDatabase.query<{ fileName: string }>(
    'SELECT fileName FROM unreferenced_files',
  );
  for (const { fileName } of rows) await services.photoStorage.deleteFile(fileName);
  await privateDatabase.run('DELETE FROM unreferenced_files');
}

/**
 * Deletes the rows and then the files, also those that an interrupted call left. It must not run
 * while a photo is being stored, whose file is unreferenced until its row exists.
 */
export async function deletePhotos(
  runtime: AppRuntime,
  column: 'id' | 'containerId',
  values: readonly string[],
): Promise<void> {
  await runtime.privateDatabase.transaction(async (executor) => {
    await executor.run(`DELETE FROM photos WHERE ${column} IN ${JSON_LIST}`, [
      JSON.stringify(values),
    ]);
    await executor.run(
      'DELETE FROM dismissed_lines WHERE containerId NOT IN (SELECT containerId FROM photos)',
    );
  });
  await deleteUnreferencedFiles(runtime);
  await truncateWriteAheadLog(runtime.privateDatabase);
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
  const { privateDatabase, register } = runtime;
  // Drafts are excluded first: a record commits before its draft is deleted, so neither is missed.
  const ownerRows = await privateDatabase.query<{ containerId: string }>(
    `SELECT containerId FROM photos WHERE isApplied = 0
     EXCEPT SELECT containerId FROM capture_drafts`,
  );
  const ownerIds = ownerRows.map(({ containerId }) => containerId);
  const unknownIds = await selectUnknownContainerIds(register.database, ownerIds);
  await deletePhotos(runtime, 'containerId', unknownIds);
}
