export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement and resolves to its rows. */
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs one statement that returns no rows. */
  run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  /** Runs several statements that take no parameters. */
  runScript(sql: string): Promise<void>;
}

/** A SQLite driver: expo-sqlite in the app, better-sqlite3 in tests. */
export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface Database extends SqlConnection {
  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must use its own
   * executor: a call on the database waits for the open transaction and would deadlock.
   */
  transaction<Result>(work: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
}
