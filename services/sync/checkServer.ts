import type { ServerSettings } from '@/domain/sync/serverSettings';
import { SyncError } from '@/domain/sync/syncFailure';

import type { AppServices } from '../appServices';
import type { SqlExecutor } from '../database/sqlTypes';
import { readAccessKey } from './accessKeyStorage';
import { fetchDatabaseId } from './syncApi';
import { readConnection } from './syncConnection';

/** A server that has accepted `accessKey`. */
export interface CheckedServer extends ServerSettings {
  databaseId: string;
  /** Only `current` continues from the cursor. The others send every record, so the user is asked. */
  relation: 'current' | 'newServer' | 'changedDatabase';
}

/** Pings the server and changes nothing. A failed ping rejects with a `SyncError`. */
export async function checkServer(
  services: Pick<AppServices, 'fetch' | 'networkStatus' | 'secureStorage'>,
  database: SqlExecutor,
  settings: ServerSettings,
  signal?: AbortSignal,
): Promise<CheckedServer> {
  const { serverUrl } = settings;
  const connection = await readConnection(database);
  // The iOS keychain outlives an uninstall, so a stored key counts only with a connection.
  const accessKey =
    settings.accessKey || (connection && (await readAccessKey(services.secureStorage, serverUrl)));
  if (!accessKey) throw new SyncError('keyMissing');

  const databaseId = await fetchDatabaseId({ services, serverUrl, accessKey, signal });
  const server = { serverUrl, accessKey, databaseId };
  if (connection?.serverUrl !== serverUrl) return { ...server, relation: 'newServer' };
  const hasChanged =
    connection.databaseId !== databaseId || connection.blockingFailure === 'databaseChanged';
  return { ...server, relation: hasChanged ? 'changedDatabase' : 'current' };
}
