import { changeContainer } from '@/domain/containers/containerChanges';
import type { Change } from '@/domain/sync/protocol';
import { mergeChanges } from '@/domain/sync/protocolChanges';
import { createAccessKey } from '@/server/accessKeys';
import { type Database, openDatabase } from '@/server/database';
import {
  buildContainerChange,
  buildLineChange,
  CREATED_AT,
  ProtocolClient,
} from '@/test/contract/protocolClient';
import { createPostgresDatabase, type PostgresDatabase } from '@/test/support/postgresDatabase';
import { type ServerProcess, startServerProcess } from '@/test/support/postgresServerProcess';

import { blockEntityWrites, waitForBlockedPush } from './serverTestSupport';

const INSTANCE_COUNT = 2;
const CLIENT_COUNT = 20;
const ROUND_COUNT = 8;
const PAGE_SIZE = 70;
const SHARED_FIELDS = ['title', 'docType', 'propertyName', 'shelf'];

let postgresDatabase: PostgresDatabase;
let database: Database;
let instances: ServerProcess[] = [];

beforeEach(async () => {
  postgresDatabase = await createPostgresDatabase();
  database = openDatabase(postgresDatabase.url);
  instances = await Promise.all(
    Array.from({ length: INSTANCE_COUNT }, (_, index) => {
      // The application name tells which instance a PostgreSQL backend belongs to.
      const url = new URL(postgresDatabase.url);
      url.searchParams.set('application_name', String(index));
      return startServerProcess(url.href);
    }),
  );
});
afterEach(async () => {
  await Promise.all(instances.map((instance) => instance.stop()));
  await database?.close();
  await postgresDatabase?.drop();
});

/** Pulls incrementally, and repeats a request on the other instance when a connection fails. */
class Replica {
  readonly changesById = new Map<string, Change>();
  failoverCount = 0;
  private cursor: string | undefined;

  constructor(
    private readonly index: number,
    private readonly accessKey: string,
  ) {}

  async pushChanges(changes: Change[]) {
    await this.runWithFailover((client) => client.pushChanges(changes));
  }

  async pullChanges() {
    for (let hasMore = true; hasMore;) {
      const page = await this.runWithFailover((client) => client.pullPage(this.cursor, PAGE_SIZE));
      for (const change of page.changes) this.changesById.set(change.payload.id, change);
      this.cursor = page.nextCursor;
      hasMore = page.hasMore;
    }
  }

  private async runWithFailover<Result>(work: (client: ProtocolClient) => Promise<Result>) {
    const runOn = ({ url }: ServerProcess) =>
      work(new ProtocolClient({ url, accessKey: this.accessKey }));
    const [primary, secondary] = this.index % 2 === 0 ? instances : [...instances].reverse();
    if (primary.child.killed) return runOn(secondary);
    try {
      return await runOn(primary);
    } catch (error) {
      if (!primary.child.killed) throw error;
      this.failoverCount += 1;
      return runOn(secondary);
    }
  }
}

/** Batches differ in size so that they would commit out of order, and all edit one container a round. */
function buildBatches(): Change[][][] {
  const sharedContainers = Array.from({ length: ROUND_COUNT }, () => buildContainerChange());
  return Array.from({ length: CLIENT_COUNT }, (_, clientIndex) =>
    sharedContainers.map(({ entityType, payload }, round) => {
      const values = { [SHARED_FIELDS[clientIndex % SHARED_FIELDS.length]]: `${clientIndex}` };
      const stamp = { updatedAt: CREATED_AT, manual: true };
      const lineCount = (clientIndex + round) % 5 === 0 ? 20 : 1;
      return [
        { entityType, payload: changeContainer(payload, values, stamp) },
        ...Array.from({ length: lineCount }, () => buildLineChange()),
      ];
    }),
  );
}

async function runClients(batchesByClient: Change[][][], interrupt?: () => Promise<void>) {
  const accessKey = await createAccessKey(database, 'Test device');
  const replicas = batchesByClient.map((_, index) => new Replica(index, accessKey));
  await Promise.all(
    replicas.map(async (replica, index) => {
      for (const [round, batch] of batchesByClient[index].entries()) {
        const interruption = index === 0 && round === 2 ? interrupt?.() : undefined;
        await Promise.all([replica.pushChanges(batch), replica.pullChanges(), interruption]);
      }
    }),
  );
  await Promise.all(replicas.map((replica) => replica.pullChanges()));
  return replicas;
}

function expectEveryChange(replicas: Replica[], batchesByClient: Change[][][]) {
  const expectedChanges = mergeChanges([], batchesByClient.flat(2));
  const expectedById = Object.fromEntries(
    expectedChanges.map((change) => [change.payload.id, change]),
  );
  for (const replica of replicas) {
    expect(Object.fromEntries(replica.changesById)).toEqual(expectedById);
  }
}

async function killInstanceMidBatch() {
  const unblockWrites = await blockEntityWrites(postgresDatabase.url);
  const { applicationName } = await waitForBlockedPush(database);
  await instances[Number(applicationName)].stop('SIGKILL');
  await unblockWrites();
}

it('delivers every change to 20 clients that push and pull through two instances', async () => {
  const batchesByClient = buildBatches();

  expectEveryChange(await runClients(batchesByClient), batchesByClient);
});

it('delivers every change when one instance is killed in the middle of a batch', async () => {
  const batchesByClient = buildBatches();

  const replicas = await runClients(batchesByClient, killInstanceMidBatch);

  expect(replicas.some((replica) => replica.failoverCount > 0)).toBe(true);
  expectEveryChange(replicas, batchesByClient);
});
