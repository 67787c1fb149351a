import path from 'node:path';

import { runner } from 'node-pg-migrate';

import { CONNECTION_TIMEOUT_MS } from './database';

/** A failure is also thrown, and the caller reports it once. */
function ignoreLogMessage(): void {}

/** Instances that start together take turns on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  try {
    await runner({
      databaseUrl: {
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      },
      dir: path.join(__dirname, 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: ignoreLogMessage,
    });
  } catch (error) {
    // Node reports a refused connection to several addresses with an empty message.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    throw new Error(`Cannot prepare the database at DATABASE_URL. ${String(cause)}`, { cause });
  }
}
