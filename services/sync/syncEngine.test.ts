import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { FakeSyncServer } from '@/test/support/fakeSyncServer';
import { SyncDevice } from '@/test/support/syncDevice';
import { addContainer, editContainer } from '@/test/support/testRegister';

import { LOCAL_CHANGE_DELAY_MS } from './syncEngine';

let server: FakeSyncServer;
let device: SyncDevice;

function listMethods() {
  return server.requests.map((request) => request.method);
}

function countServerContainers() {
  return server.getEntities().container.length;
}

async function failRuns(runCount: number) {
  server.fault = 'dropBeforeApply';
  for (let index = 0; index < runCount; index++) await device.engine.syncNow();
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  server = new FakeSyncServer();
  device = await SyncDevice.startConnected(server);
  server.requests.length = 0;
});

afterEach(() => jest.clearAllTimers());

describe('triggers', () => {
  it('sends a burst of edits in one request, in order, shortly after the first', async () => {
    const { id } = await addContainer(device.register, { title: 'A' });
    await editContainer(device.register, id, { title: 'B' });

    await jest.advanceTimersByTimeAsync(LOCAL_CHANGE_DELAY_MS);

    expect(listMethods()).toEqual(['POST', 'GET']);
    expect(JSON.parse(server.requests[0].body!).ops).toMatchObject([
      { entityId: id, rev: 1, payload: { title: 'A' } },
      { entityId: id, rev: 2, payload: { title: 'B' } },
    ]);
  });

  it('makes one request and no write for an idle sync', async () => {
    const handleCommit = jest.fn();
    device.register.subscribe(handleCommit);

    await device.engine.syncNow();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(listMethods()).toEqual(['GET']);
    expect(handleCommit).not.toHaveBeenCalled();
  });

  it('follows a run in progress with one more, however often it is asked', async () => {
    server.failNextRequest('timeout');
    void device.engine.syncNow();
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    for (let index = 0; index < 3; index++) void device.engine.syncNow();
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    expect(server.requests).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(server.requests).toHaveLength(2);
  });

  it('keeps the time of the last sync across a restart', async () => {
    await device.restart();

    expect(device.status.lastSyncAt).toBe('2026-06-01T00:00:00.000Z');
  });
});

describe('a failed request', () => {
  it.each([
    ['timeout', 'timeout'],
    ['dropBeforeApply', 'unreachable'],
    ['html', 'htmlReply'],
    ['invalidReply', 'invalidReply'],
    ['unavailable', 'serverUnavailable'],
  ] as const)('leaves the op pending after the fault %s', async (fault, failure) => {
    server.fault = fault;
    await addContainer(device.register);

    await jest.advanceTimersByTimeAsync(20 * SECOND_MS);

    expect(await device.listOps()).toMatchObject([{ state: 'pending', attempts: 1 }]);
    expect(device.status).toMatchObject({ failure, pendingCount: 1 });
  });

  it('is repeated after 30 s, then at doubling delays up to 30 min', async () => {
    await failRuns(1);

    const delaysSeconds = [];
    while (delaysSeconds.length < 8) {
      const startMs = jest.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysSeconds.push((jest.now() - startMs) / SECOND_MS);
    }

    expect(delaysSeconds).toEqual([30, 60, 120, 240, 480, 960, 1800, 1800]);
    expect(server.requests).toHaveLength(9);
  });

  it('is not repeated early for a local change', async () => {
    await failRuns(1);

    await addContainer(device.register);
    await jest.advanceTimersByTimeAsync(29 * SECOND_MS);

    expect(server.requests).toHaveLength(1);
  });

  it.each([
    [9, 'pending'],
    [10, 'failed'],
  ])('leaves an op with %i attempts %s', async (attempts, state) => {
    await addContainer(device.register);

    await failRuns(attempts);

    expect(await device.listOps()).toMatchObject([{ state, attempts }]);
  });

  it('has its failed ops sent once any request succeeds', async () => {
    await addContainer(device.register);
    await failRuns(10);

    server.fault = undefined;
    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);

    expect(countServerContainers()).toBe(1);
    expect(device.status).toMatchObject({ failure: null, pendingCount: 0, failedCount: 0 });
  });

  it('is sent again after a kill left its op in the state sent', async () => {
    server.failNextRequest('timeout');
    await addContainer(device.register);
    await jest.advanceTimersByTimeAsync(LOCAL_CHANGE_DELAY_MS);
    await device.restart();
    expect(await device.listOps()).toMatchObject([{ state: 'sent' }]);

    await device.engine.syncNow();

    expect(countServerContainers()).toBe(1);
  });

  it('is followed by smaller pages when a proxy limits the size', async () => {
    device.services.networkStatus.setHandler(async (url, init) =>
      String(init.body).length > 150_000
        ? new Response('', { status: 413 })
        : server.fetch(url, init),
    );
    await addContainer(device.register, {}, Array(600).fill('請求書'));

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(server.getEntities().inventoryLine).toHaveLength(600);
  });
});

describe('without a network', () => {
  it('makes no request and uses no attempt', async () => {
    device.services.networkStatus.setConnected(false);
    await addContainer(device.register);

    await device.engine.syncNow();
    await jest.advanceTimersByTimeAsync(24 * HOUR_MS);

    expect(server.requests).toEqual([]);
    expect(await device.listOps()).toMatchObject([{ state: 'pending', attempts: 0 }]);
  });

  it('uses no attempt for a request that the loss interrupted', async () => {
    server.failNextRequest('timeout');
    await addContainer(device.register);
    await jest.advanceTimersByTimeAsync(LOCAL_CHANGE_DELAY_MS);

    device.services.networkStatus.setConnected(false);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await device.listOps()).toMatchObject([{ state: 'pending', attempts: 0 }]);
  });

  it('syncs at once, and restarts the backoff, when the network returns', async () => {
    await failRuns(5);

    device.services.networkStatus.setConnected(false);
    device.services.networkStatus.setConnected(true);
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

    expect(server.requests).toHaveLength(5 + 2);
  });
});

describe('a rejected op', () => {
  let rejectedId: string;

  beforeEach(async () => {
    rejectedId = (await addContainer(device.register)).id;
    server.rejectedEntities.set(rejectedId, 'invalid_payload');
    await addContainer(device.register);
    await device.engine.syncNow();
  });

  it('does not block the ops behind it', () => {
    expect(countServerContainers()).toBe(1);
  });

  it('stays failed, with its reason, through later syncs', async () => {
    await device.engine.syncNow();

    expect(listMethods()).toEqual(['POST', 'GET', 'GET']);
    expect(await device.listOps()).toMatchObject([
      { entityId: rejectedId, state: 'failed', failureReason: 'invalid_payload' },
    ]);
  });

  it('is sent again on a retry', async () => {
    server.rejectedEntities.clear();

    await device.engine.retryFailedOps();

    expect(countServerContainers()).toBe(2);
  });

  it('is dropped when a later op for its entity is applied', async () => {
    server.rejectedEntities.clear();
    await editContainer(device.register, rejectedId, { title: '訂正' });

    await device.engine.syncNow();

    expect(await device.listOps()).toEqual([]);
  });
});

describe('a refused key', () => {
  beforeEach(async () => {
    server.accessKey = 'replacement-key';
    await addContainer(device.register);
    await device.engine.syncNow();
  });

  it('uses no attempt', async () => {
    expect(await device.listOps()).toMatchObject([{ state: 'pending', attempts: 0 }]);
  });

  it('stops every trigger, also after a restart', async () => {
    await device.restart();
    await addContainer(device.register);
    device.services.networkStatus.setConnected(false);
    device.services.networkStatus.setConnected(true);
    await device.engine.syncNow();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(server.requests).toHaveLength(1);
    expect(device.status.failure).toBe('keyRefused');
  });

  it('is replaced without losing the queue', async () => {
    await device.connect();

    expect(countServerContainers()).toBe(1);
  });
});

describe('a page that cannot be stored', () => {
  it('is reported, and pulled again', async () => {
    const otherDevice = await SyncDevice.start(server);
    await addContainer(otherDevice.register);
    await otherDevice.connect();
    device.services.databases.interceptStatement = (sql) => {
      if (sql.includes('INTO container_search')) throw new Error('database or disk is full');
    };
    await device.engine.syncNow();
    expect(device.status.failure).toBe('localStorage');

    device.services.databases.interceptStatement = null;
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

    expect((await device.readEntities()).container).toHaveLength(1);
  });
});
