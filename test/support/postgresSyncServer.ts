import { createAccessKey } from '@/server/accessKeys';
import { type Database, openDatabase } from '@/server/database';
import { rotateDatabaseId } from '@/server/syncStore';

import { createPostgresDatabase } from './postgresDatabase';
import { type ServerProcess, startServerProcess } from './postgresServerProcess';

export interface PostgresSnapshot {
  syncState: string;
  entities: string;
}

export interface PostgresSyncServer {
  url: string;
  accessKey: string;
  databaseName: string;
  databaseUrl: string;
  /** The test's own connections to the server's database. */
  database: Database;
  serverProcess: ServerProcess;
  /** Removes every entity and starts a new `databaseId`. Keys stay. */
  reset(): Promise<void>;
  createSnapshot(): Promise<PostgresSnapshot>;
  /** Like restoring a dump, which the operator follows with `rotateDatabaseId`. */
  restoreSnapshot(snapshot: PostgresSnapshot): Promise<void>;
  rotateDatabaseId(): Promise<void>;
  /** Ends the process and drops the database. */
  stop(): Promise<void>;
}

async function createSnapshot(database: Database): Promise<PostgresSnapshot> {
  const [snapshot] = await database.query<PostgresSnapshot>(
    `SELECT (SELECT json_agg(sync_state) FROM sync_state)::text AS "syncState",
       (SELECT json_agg(entities ORDER BY sequence_number) FROM entities)::text AS entities`,
  );
  return snapshot;
}

function restoreSnapshot(database: Database, snapshot: PostgresSnapshot): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const rowsByTable = { sync_state: snapshot.syncState, entities: snapshot.entities };
    for (const [table, rows] of Object.entries(rowsByTable)) {
      await transaction.query(`DELETE FROM ${table}`);
      await transaction.query(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
        [rows],
      );
    }
  });
}

/**
 * The real server in its own process, on a free port and a new database with one access key.
 * `allowsCors` starts the development entry point, which a browser needs.
 */
export async function startPostgresSyncServer({
  allowsCors = false,
} = {}): Promise<PostgresSyncServer> {
  const postgresDatabase = await createPostgresDatabase();
  const entryPoint = allowsCors ? 'dev/server/main.ts' : 'server/main.ts';
  const serverProcess = await startServerProcess(postgresDatabase.url, entryPoint).catch(
    async (error: unknown) => {
      await postgresDatabase.drop();
      throw error;
    },
  );
  const database = openDatabase(postgresDatabase.url);
  return {
    url: serverProcess.url,
    accessKey: await createAccessKey(database, 'Test device'),
    databaseName: postgresDatabase.name,
    databaseUrl: postgresDatabase.url,
    database,
    serverProcess,
    async reset() {
      await database.query(
        'DELETE FROM entities; DELETE FROM sync_state; INSERT INTO sync_state DEFAULT VALUES',
      );
    },
    createSnapshot: () => createSnapshot(database),
    restoreSnapshot: (snapshot) => restoreSnapshot(database, snapshot),
    async rotateDatabaseId() {
      await rotateDatabaseId(database);
    },
    async stop() {
      await serverProcess.stop();
      await database.close();
      await postgresDatabase.drop();
    },
  };
}
