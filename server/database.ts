import { DatabaseError, Pool, type PoolClient, type QueryResultRow } from 'pg';

export interface SqlExecutor {
  query<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export const CONNECTION_TIMEOUT_MS = 5000;

// Both are below the client's 15 s timeout, so that it receives a 503.
const STATEMENT_TIMEOUT_MS = 10_000;
const NETWORK_TIMEOUT_MS = 12_000;

/** Safe to log: PostgreSQL's own message and detail can quote a row, so only the code is kept. */
export class DatabaseRequestError extends Error {
  constructor(error: unknown) {
    const reason = error instanceof DatabaseError ? `SQLSTATE ${error.code}` : String(error);
    super(`The PostgreSQL request failed: ${reason}`);
    this.name = 'DatabaseRequestError';
  }
}

function throwRequestError(error: unknown): never {
  throw new DatabaseRequestError(error);
}

/** The pool discards a broken connection, and a query that was using it rejects by itself. */
function ignoreConnectionError(): void {}

function createExecutor(connection: Pool | PoolClient): SqlExecutor {
  return {
    async query<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]> {
      const { rows } = await connection.query<Row>(sql, parameters).catch(throwRequestError);
      return rows;
    },
  };
}

export function openDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'tanafuda',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: NETWORK_TIMEOUT_MS,
    // An instance that hangs inside a push would otherwise hold the counter row for ever.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  // Without these listeners, a PostgreSQL restart would end the process.
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  return {
    ...createExecutor(pool),
    async runTransaction(work) {
      const client = await pool.connect().catch(throwRequestError);
      const transaction = createExecutor(client);
      try {
        // After waiting for a lock, the next statement must see what its holder committed.
        await transaction.query('BEGIN ISOLATION LEVEL READ COMMITTED');
        const result = await work(transaction);
        await transaction.query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Destroying the connection rolls back, even when it could no longer send ROLLBACK.
        client.release(true);
        throw error;
      }
    },
    close: () => pool.end(),
  };
}
