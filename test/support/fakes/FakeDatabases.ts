import type { DatabaseName } from '@/services/appServices';
import type { SqlConnection } from '@/services/database/sqlTypes';

import { openSqliteConnection } from '../sqliteConnection';

/** Called before each statement. Throw to fail it, or return a promise to delay it. */
export type StatementInterceptor = (sql: string, name: DatabaseName) => void | Promise<void>;

/** In-memory SQLite databases that outlive their connections, as files on a phone do. */
export class FakeDatabases {
  /** While set, `open` rejects with it. */
  openError: Error | null = null;
  interceptStatement: StatementInterceptor | null = null;
  private readonly connectionsByName = new Map<DatabaseName, SqlConnection>();
  private processId = 0;

  /** Bypasses `openError` and the interceptor, for inspecting or preparing stored rows. */
  getConnection(name: DatabaseName) {
    const connection = this.connectionsByName.get(name) ?? openSqliteConnection();
    this.connectionsByName.set(name, connection);
    return connection;
  }

  async open(name: DatabaseName): Promise<SqlConnection> {
    if (this.openError) throw this.openError;
    const connection = this.getConnection(name);
    const ownerProcessId = this.processId;

    const execute = async <Result>(sql: string, statement: () => Promise<Result>) => {
      await this.interceptStatement?.(sql, name);
      const isTerminated = ownerProcessId !== this.processId;
      return isTerminated ? new Promise<never>(() => {}) : statement();
    };

    return {
      query: (sql, parameters) => execute(sql, () => connection.query(sql, parameters)),
      run: (sql, parameters) => execute(sql, () => connection.run(sql, parameters)),
      runScript: (sql) => execute(sql, () => connection.runScript(sql)),
      close: async () => {},
    };
  }

  /** As when the process is killed: no further statement runs, and uncommitted work is lost. */
  async terminateConnections() {
    this.processId += 1;
    for (const connection of this.connectionsByName.values()) {
      // A bare ROLLBACK fails outside a transaction; SAVEPOINT is valid inside and outside one.
      await connection.runScript('SAVEPOINT termination; ROLLBACK');
    }
  }
}
