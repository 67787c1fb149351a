import { openSqliteConnection } from '@/test/support/sqliteConnection';

import { NewerDatabaseError, openMigratedDatabase } from './openMigratedDatabase';

const CREATE_TABLE = 'CREATE TABLE items (value INTEGER)';

/** Stays readable after `openMigratedDatabase` has closed it. */
const openUnclosableConnection = () => ({
  ...openSqliteConnection(),
  close: async () => undefined,
});

it('applies only the migrations that the database lacks', async () => {
  const connection = openSqliteConnection();
  await openMigratedDatabase(connection, [CREATE_TABLE]);

  const database = await openMigratedDatabase(connection, [
    CREATE_TABLE,
    'INSERT INTO items VALUES (1)',
  ]);

  expect(await database.query('SELECT value FROM items')).toEqual([{ value: 1 }]);
});

it('refuses a database from a newer release', async () => {
  const connection = openSqliteConnection();
  await connection.runScript('PRAGMA user_version = 2');

  const opening = openMigratedDatabase(connection, [CREATE_TABLE]);

  await expect(opening).rejects.toBeInstanceOf(NewerDatabaseError);
});

it('rolls back a migration that fails', async () => {
  const connection = openUnclosableConnection();

  await Promise.allSettled([openMigratedDatabase(connection, [`${CREATE_TABLE}; INVALID`])]);

  expect(await connection.query('SELECT name FROM sqlite_schema')).toEqual([]);
});

it('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const database = await openMigratedDatabase(openSqliteConnection(), [CREATE_TABLE]);

  await Promise.allSettled([
    database.transaction(async (executor) => {
      await executor.run('INSERT INTO items VALUES (1)');
      throw new Error('injected failure');
    }),
    database.run('INSERT INTO items VALUES (2)'),
  ]);

  expect(await database.query('SELECT value FROM items')).toEqual([{ value: 2 }]);
});
