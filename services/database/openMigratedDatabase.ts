import { createDatabase } from './createDatabase';
import type { Database, SqlConnection } from './sqlTypes';

/** SQLite's default of 2 MB is smaller than the search index of a large register. */
const CACHE_SIZE_KIB = 16_000;

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version is ${storedVersion}, but this release supports up to ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

async function applyMigrations(database: Database, migrations: readonly string[]): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  await database.runScript(`PRAGMA journal_mode = WAL; PRAGMA cache_size = -${CACHE_SIZE_KIB}`);
  for (const [offset, migration] of migrations.slice(storedVersion).entries()) {
    await database.transaction(async (executor) => {
      await executor.runScript(migration);
      await executor.runScript(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  }
}

/**
 * `migrations[n]` is the SQL that takes `user_version` from n to n + 1. A database from a newer
 * release is closed unchanged, with a `NewerDatabaseError`.
 */
export async function openMigratedDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<Database> {
  const database = createDatabase(connection);
  try {
    await applyMigrations(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
