import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../database/sqlTypes';
import { mapStorageErrors } from './storageErrors';

/** Uses only expo-sqlite's async API, which is the part that also runs in a browser. */
export async function openExpoSqliteConnection(
  fileName: string,
  directory?: string,
): Promise<SqlConnection> {
  // Without `useNewConnection`, callers would share one cached connection and its transaction.
  const database = await mapStorageErrors(() =>
    openDatabaseAsync(fileName, { useNewConnection: true }, directory),
  );

  return {
    query<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      return mapStorageErrors(() => database.getAllAsync<Row>(sql, [...parameters]));
    },
    async run(sql: string, parameters: readonly SqlValue[] = []): Promise<void> {
      await mapStorageErrors(() => database.runAsync(sql, [...parameters]));
    },
    runScript(sql: string): Promise<void> {
      return mapStorageErrors(() => database.execAsync(sql));
    },
    close(): Promise<void> {
      return database.closeAsync();
    },
  };
}
