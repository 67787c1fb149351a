import type { Database, SqlExecutor } from '@/server/database';

export interface CountingDatabase extends Database {
  /** BEGIN and COMMIT included. */
  statementCount: number;
}

export function createCountingDatabase(database: Database): CountingDatabase {
  const wrapExecutor = (executor: SqlExecutor): SqlExecutor => ({
    query(sql, parameters) {
      countingDatabase.statementCount += 1;
      return executor.query(sql, parameters);
    },
  });
  const countingDatabase: CountingDatabase = {
    ...wrapExecutor(database),
    statementCount: 0,
    runTransaction(work) {
      countingDatabase.statementCount += 2;
      return database.runTransaction((transaction) => work(wrapExecutor(transaction)));
    },
    close: () => database.close(),
  };
  return countingDatabase;
}
