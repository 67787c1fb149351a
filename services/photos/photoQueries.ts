import { insertRows, JSON_LIST } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';

type ReadState = 'unread' | 'read' | 'failed';

export interface Photo {
  id: string;
  containerId: string;
  /** Relative to the photo directory. */
  fileName: string;
  takenAt: string;
  readState: ReadState;
  ocrText: string;
}

/** In the order taken. */
export function listPhotos(executor: SqlExecutor, containerId: string): Promise<Photo[]> {
  return executor.query<Photo>(
    `SELECT id, containerId, fileName, takenAt, readState, ocrText FROM photos
     WHERE containerId = ? ORDER BY rowid`,
    [containerId],
  );
}

export function markPhotosApplied(
  executor: SqlExecutor,
  photoIds: readonly string[],
): Promise<void> {
  return executor.run(`UPDATE photos SET isApplied = 1 WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(photoIds),
  ]);
}

export async function listDismissedLines(
  executor: SqlExecutor,
  containerId: string,
): Promise<string[]> {
  const rows = await executor.query<{ text: string }>(
    'SELECT text FROM dismissed_lines WHERE containerId = ?',
    [containerId],
  );
  return rows.map(({ text }) => text);
}

export function insertDismissedLines(
  executor: SqlExecutor,
  containerId: string,
  texts: readonly string[],
): Promise<void> {
  return insertRows(
    executor,
    { prefix: 'INSERT OR IGNORE INTO dismissed_lines (containerId, text)' },
    texts.map((text) => [containerId, text]),
  );
}
