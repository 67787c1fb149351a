import { createAccessKey, listAccessKeys } from '@/server/accessKeys';
import { type Database, openDatabase } from '@/server/database';
import { buildLineChange, ProtocolClient } from '@/test/contract/protocolClient';
import { createPostgresDatabase, type PostgresDatabase } from '@/test/support/postgresDatabase';
import { type ServerProcess, startServerProcess } from '@/test/support/postgresServerProcess';

import {
  blockEntityWrites,
  holdTransaction,
  runToExit,
  waitForBlockedPush,
  waitUntil,
} from './serverTestSupport';

describe('on a new database', () => {
  let postgresDatabase: PostgresDatabase;
  let database: Database;
  let serverProcesses: ServerProcess[];

  beforeEach(async () => {
    serverProcesses = [];
    postgresDatabase = await createPostgresDatabase();
    database = openDatabase(postgresDatabase.url);
  });
  afterEach(async () => {
    await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop()));
    await database?.close();
    await postgresDatabase?.drop();
  });

  async function startInstance() {
    const serverProcess = await startServerProcess(postgresDatabase.url);
    serverProcesses.push(serverProcess);
    return serverProcess;
  }

  async function connectClient({ url }: ServerProcess) {
    return new ProtocolClient({ url, accessKey: await createAccessKey(database, 'Test device') });
  }

  async function countLockWaiters() {
    const rows = await database.query(
      `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length;
  }

  it('has no default access key', async () => {
    await startInstance();

    expect(await listAccessKeys(database)).toEqual([]);
  });

  it('starts a second instance while the first is still migrating', async () => {
    const unblockMigration = await holdTransaction(
      postgresDatabase.url,
      'CREATE TABLE entities ()',
    );
    const instances = Promise.all([startInstance(), startInstance()]);
    await waitUntil(async () => (await countLockWaiters()) === 2);
    await unblockMigration();

    const [first, second] = await Promise.all((await instances).map(connectClient));

    expect(await first.getDatabaseId()).toBe(await second.getDatabaseId());
  });

  it('keeps an acknowledged push and its cursor when the process is killed', async () => {
    const firstInstance = await startInstance();
    const client = await connectClient(firstInstance);
    await client.pushChanges([buildLineChange()]);
    const page = await client.pullPage();

    await firstInstance.stop('SIGKILL');

    expect(await (await connectClient(await startInstance())).pullPage()).toEqual(page);
  });

  it('finishes a running push on SIGTERM and exits with status 0', async () => {
    const instance = await startInstance();
    const client = await connectClient(instance);
    const unblockWrites = await blockEntityWrites(postgresDatabase.url);
    const results = client.pushChanges([buildLineChange()]);
    await waitForBlockedPush(database);

    instance.child.kill('SIGTERM');
    await waitUntil(() => instance.getOutput().includes('shutting down'));
    await unblockWrites();

    expect(await results).toMatchObject([{ status: 'applied' }]);
    expect(await instance.exitCode).toBe(0);
  });
});

describe('a start that fails', () => {
  function runServer(environment: Record<string, string>) {
    return runToExit(['server/main.ts'], { PORT: '0', ...environment });
  }

  it('names DATABASE_URL when it is missing', async () => {
    expect(await runServer({})).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^DATABASE_URL: must be set.*\n$/),
    });
  });

  it('says that the database does not exist', async () => {
    const { url, name, drop } = await createPostgresDatabase();
    await drop();

    expect(await runServer({ DATABASE_URL: url })).toEqual({
      exitCode: 1,
      output: expect.stringMatching(`^Cannot prepare the database at DATABASE_URL.*${name}.*\n$`),
    });
  });

  it('refuses a database that cannot store Japanese text', async () => {
    const { url, drop } = await createPostgresDatabase('LATIN1');

    const result = await runServer({ DATABASE_URL: url }).finally(drop);

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('must be UTF8') });
  });
});
