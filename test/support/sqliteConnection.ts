import BetterSqlite3 from 'better-sqlite3';

import type { SqlConnection } from '@/services/database/sqlTypes';

/** better-sqlite3's errors fail `instanceof Error` across Jest's module registries. */
async function callDriver<Result>(call: () => Result): Promise<Result> {
  try {
    return call();
  } catch (error) {
    throw new Error(String(error), { cause: error });
  }
}

/** Under Jest, the driver's objects have another realm's prototype, which fails deep equality. */
function copyRows(rows: unknown[]): never[] {
  return Array.from(rows, (row) => ({ ...(row as object) }) as never);
}

export function openSqliteConnection(path = ':memory:'): SqlConnection {
  const driver = new BetterSqlite3(path);
  return {
    query: (sql, parameters = []) =>
      callDriver(() => copyRows(driver.prepare(sql).all(parameters))),
    run: (sql, parameters = []) => callDriver(() => void driver.prepare(sql).run(parameters)),
    runScript: (sql) => callDriver(() => void driver.exec(sql)),
    close: () => callDriver(() => void driver.close()),
  };
}

/** Wraps `connection`, and passes the SQL of each call to `onStatement`, which may throw. */
export function recordStatements(
  connection: SqlConnection,
  onStatement: (sql: string) => void,
): SqlConnection {
  return {
    ...connection,
    query: (sql, parameters) => {
      onStatement(sql);
      return connection.query(sql, parameters);
    },
    run: (sql, parameters) => {
      onStatement(sql);
      return connection.run(sql, parameters);
    },
  };
}
