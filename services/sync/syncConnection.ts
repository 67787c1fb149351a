import type { BlockingFailure } from '@/domain/sync/syncFailure';

import type { SqlExecutor } from '../database/sqlTypes';
import { fillBacklog } from './syncBacklog';

export interface SyncConnection {
  serverUrl: string;
  databaseId: string;
  cursor: string | null;
  blockingFailure: BlockingFailure | null;
}

/** Resolves to `null` while no server is set. */
export async function readConnection(executor: SqlExecutor): Promise<SyncConnection | null> {
  const [connection] = await executor.query<SyncConnection>(
    'SELECT serverUrl, databaseId, cursor, blockingFailure FROM sync_connection',
  );
  return connection ?? null;
}

/** Drops the queue too: the next connection sends every entity, which covers it. */
export async function deleteConnection(transaction: SqlExecutor): Promise<void> {
  await transaction.run('DELETE FROM sync_connection');
  await transaction.run('DELETE FROM sync_ops');
  await transaction.run('DELETE FROM sync_backlog');
}

/** Starts over with no cursor, and with every entity waiting to be sent. */
export async function replaceConnection(
  transaction: SqlExecutor,
  { serverUrl, databaseId }: Pick<SyncConnection, 'serverUrl' | 'databaseId'>,
): Promise<void> {
  await deleteConnection(transaction);
  await transaction.run(
    'INSERT INTO sync_connection (id, serverUrl, databaseId) VALUES (1, ?, ?)',
    [serverUrl, databaseId],
  );
  await fillBacklog(transaction);
}

export function saveCursor(transaction: SqlExecutor, cursor: string): Promise<void> {
  return transaction.run('UPDATE sync_connection SET cursor = ?', [cursor]);
}

export function saveBlockingFailure(
  executor: SqlExecutor,
  failure: BlockingFailure | null,
): Promise<void> {
  return executor.run('UPDATE sync_connection SET blockingFailure = ?', [failure]);
}
