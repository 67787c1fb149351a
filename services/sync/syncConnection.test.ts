import { storeSampleContainers } from '@/dev/sampleData/generateContainers';
import type { SyncProgress } from '@/domain/sync/syncStatus';
import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';
import { FakeSyncServer } from '@/test/support/fakeSyncServer';
import { SyncDevice } from '@/test/support/syncDevice';
import { addContainer, editContainer } from '@/test/support/testRegister';

let server: FakeSyncServer;
let device: SyncDevice;

function listPushedEntityIds() {
  return server.requests.flatMap(({ body }) =>
    body ? JSON.parse(body).ops.map((op: { entityId: string }) => op.entityId) : [],
  );
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  server = new FakeSyncServer();
  device = await SyncDevice.start(server);
});

afterEach(() => jest.clearAllTimers());

describe('without a server', () => {
  it('makes no request and writes no op', async () => {
    await addContainer(device.register, {}, ['契約書']);
    await device.engine.syncNow();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(device.services.networkStatus.requests).toEqual([]);
    expect(await device.listOps()).toEqual([]);
  });

  it('neither observes the network nor schedules the background task', async () => {
    const subscribe = jest.spyOn(device.services.networkStatus, 'subscribe');

    await device.restart();

    expect(subscribe).not.toHaveBeenCalled();
    expect(device.services.backgroundTask.isScheduled).toBe(false);
  });

  it('ignores a key that an earlier install left in the keychain', async () => {
    const { services } = await SyncDevice.startConnected(server);
    device.services.secureStorage.items.set(
      'accessKey',
      services.secureStorage.items.get('accessKey')!,
    );

    await expect(
      device.checkServer({ serverUrl: server.url, accessKey: '' }),
    ).rejects.toMatchObject({
      failure: 'keyMissing',
    });
  });
});

describe('connecting', () => {
  it('keeps the key in secure storage only', async () => {
    await device.connect();

    const { secureStorage, preferences } = device.services;
    const rows = await device.register.database.query('SELECT * FROM sync_connection');
    expect(secureStorage.items.get('accessKey')).toContain(server.accessKey);
    expect(JSON.stringify([rows, [...preferences.items]])).not.toContain(server.accessKey);
  });

  it('sets no server when the key cannot be stored', async () => {
    device.services.secureStorage.writeError = new Error('The keychain is locked');

    await expect(device.connect()).rejects.toThrow('keychain');

    expect(device.status.serverUrl).toBeNull();
  });

  it('sends only what the first pull did not show on the server', async () => {
    await addContainer(device.register, {}, ['契約書']);
    const { id } = await addContainer(device.register);
    await device.connect();
    await device.engine.disconnect();
    await editContainer(device.register, id, { shelf: '棚2' });
    server.requests.length = 0;

    await device.connect();

    expect(listPushedEntityIds()).toEqual([id]);
  });

  it('reports the progress of a sync of several pages', async () => {
    await storeSampleContainers(device.register, { containerCount: 100 });
    const reports: (SyncProgress & { pendingCount: number })[] = [];
    device.engine.statusStore.subscribe(({ progress, pendingCount }, previousStatus) => {
      if (progress && progress !== previousStatus.progress) {
        reports.push({ ...progress, pendingCount });
      }
    });

    await device.connect();

    expect(reports.slice(0, 3)).toMatchObject([
      { direction: 'push', completedCount: 600, pendingCount: 500 },
      { direction: 'push', completedCount: 1100, pendingCount: 0 },
      { direction: 'pull' },
    ]);
  });

  it('scans no table that grows with the queue, except by an index in order', async () => {
    await storeSampleContainers(device.register, { containerCount: 2 });
    await device.engine.connect(await device.checkServer());
    const statements = new Set<string>();
    device.services.databases.interceptStatement = (sql) => void statements.add(sql);
    await device.waitUntilIdle();

    const connection = device.services.databases.getConnection('register');
    const scans = new Set<string>();
    for (const sql of [...statements].filter((statement) => statement.includes('sync_'))) {
      const parameters = Array(sql.split('?').length - 1).fill('[]');
      const plan = await connection.query<{ detail: string }>(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      );
      for (const { detail } of plan) {
        if (/^SCAN (?!json_each|sync_connection|\d+.(CONSTANT|ROW))/.test(detail))
          scans.add(detail);
      }
    }

    expect([...scans].sort()).toEqual([
      // Stops at the first row.
      'SCAN sync_backlog',
      // Holds the failed ops only.
      expect.stringMatching(/^SCAN sync_ops USING (COVERING )?INDEX sync_ops_failed/),
      // Stops at the end of the page.
      'SCAN sync_ops USING INDEX sync_ops_to_send',
    ]);
  });
});

describe('with a server', () => {
  beforeEach(() => device.connect());

  it.each([
    'https://other.example.test',
    'https://sync.example.test:8443',
    'https://sync.example.test/other-tenant',
  ])('does not offer the stored key to %s', async (serverUrl) => {
    const settings = { serverUrl, accessKey: '' };
    server.requests.length = 0;

    await expect(device.checkServer(settings)).rejects.toMatchObject({ failure: 'keyMissing' });
    expect(server.requests).toEqual([]);
  });

  it('does not send the new key to the old host after a kill while changing servers', async () => {
    device.services.databases.interceptStatement = () => new Promise(() => {});
    void device.engine.connect({
      serverUrl: 'https://other.example.test',
      accessKey: 'other-key',
      databaseId: server.databaseId,
      relation: 'newServer',
    });
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    device.services.databases.interceptStatement = null;
    await device.restart();
    server.requests.length = 0;

    await device.engine.syncNow();

    expect(server.requests).toEqual([]);
    expect(device.status).toMatchObject({ serverUrl: server.url, failure: 'keyMissing' });
  });

  it('continues the queue of a register that the OS restored, once the key is entered', async () => {
    await addContainer(device.register);
    device.services.secureStorage.items.clear();
    device.services.preferences.items.clear();
    await device.restart();
    await device.engine.syncNow();
    expect(device.status).toMatchObject({ failure: 'keyMissing', pendingCount: 1 });

    await device.connect();

    expect(server.getEntities().container).toHaveLength(1);
  });

  it('sends nothing to a changed database until the user confirms', async () => {
    await addContainer(device.register);
    server.rotateDatabaseId();

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(server.getEntities().container).toEqual([]);
    expect((await device.checkServer()).relation).toBe('changedDatabase');
  });

  it('starts over when its cursor is ahead of a database that kept its id', async () => {
    const snapshot = server.createSnapshot();
    await addContainer(device.register);
    await device.engine.syncNow();
    server.restoreSnapshot(snapshot);
    await device.engine.syncNow();

    await device.connect();

    expect(server.getEntities().container).toHaveLength(1);
  });

  it('keeps the records, and nothing of the server, after disconnecting', async () => {
    await addContainer(device.register);

    await device.engine.disconnect();

    expect((await device.readEntities()).container).toHaveLength(1);
    expect(await device.listOps()).toEqual([]);
    expect(device.services.secureStorage.items.size).toBe(0);
    expect(device.services.backgroundTask.isScheduled).toBe(false);
  });

  it('uses no attempt for a request that saving the key cancels', async () => {
    server.failNextRequest('timeout', 'POST');
    server.failNextRequest('dropBeforeApply', 'POST');
    await addContainer(device.register);
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

    await device.connect();

    expect(await device.listOps()).toMatchObject([{ attempts: 1, failureReason: 'unreachable' }]);
  });

  it('disconnects without waiting for a request, and makes no other', async () => {
    server.fault = 'timeout';
    await addContainer(device.register);
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
    void device.engine.syncNow();
    server.requests.length = 0;

    await device.engine.disconnect();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(server.requests).toEqual([]);
  });
});
