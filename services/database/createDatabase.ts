import { createTaskQueue } from '../createTaskQueue';
import type { Database, SqlConnection, SqlExecutor } from './sqlTypes';

async function runTransaction<Result>(
  connection: SqlConnection,
  work: (executor: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.run('BEGIN IMMEDIATE');
  try {
    const result = await work(connection);
    await connection.run('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after SQLITE_FULL; ROLLBACK then fails and would hide `error`.
    await connection.run('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Queues every call, so that no statement runs inside another caller's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const enqueue = createTaskQueue();
  return {
    query: (sql, parameters) => enqueue(() => connection.query(sql, parameters)),
    run: (sql, parameters) => enqueue(() => connection.run(sql, parameters)),
    runScript: (sql) => enqueue(() => connection.runScript(sql)),
    transaction: (work) => enqueue(() => runTransaction(connection, work)),
    close: () => enqueue(() => connection.close()),
  };
}
