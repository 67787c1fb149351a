import { storeSampleContainers } from '@/dev/sampleData/generateContainers';
import { createContainer } from '@/domain/containers/containerChanges';
import { HOUR_MS } from '@/domain/time/durations';
import { buildContainerChange, buildLineChange } from '@/test/contract/protocolClient';
import { FakeSyncServer } from '@/test/support/fakeSyncServer';
import { SyncDevice } from '@/test/support/syncDevice';
import { addContainer, editContainer } from '@/test/support/testRegister';

let server: FakeSyncServer;
let device: SyncDevice;

/** Runs `action` after the server has handled that request, and before the device has its reply. */
function runBeforeReply(method: 'GET' | 'POST', requestNumber: number, action: () => unknown) {
  let requestCount = 0;
  device.services.networkStatus.setHandler(async (url, init) => {
    const response = await server.fetch(url, init);
    if (init.method === method && ++requestCount === requestNumber) await action();
    return response;
  });
}

async function expectSameEntities(expectedServer = server) {
  const { container, inventoryLine } = await device.readEntities();
  const serverEntities = expectedServer.getEntities();
  expect(new Set(serverEntities.container)).toEqual(new Set(container));
  expect(serverEntities.inventoryLine).toHaveLength(inventoryLine.length);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  server = new FakeSyncServer();
  device = await SyncDevice.startConnected(server);
});

afterEach(() => jest.clearAllTimers());

it.each(['POST', 'GET'] as const)(
  'keeps an edit made while a %s carries the older copy',
  async (method) => {
    const { id } = await addContainer(device.register, { title: '契約書' });
    runBeforeReply(method, 1, () => editContainer(device.register, id, { title: '訂正' }));

    await device.engine.syncNow();

    expect(server.getEntities().container).toMatchObject([{ title: '訂正' }]);
    await expectSameEntities();
  },
);

describe('a database that is replaced', () => {
  function replaceDatabase() {
    server.restoreSnapshot(new FakeSyncServer().createSnapshot());
  }

  it('between two requests of a push receives every entity after the confirmation', async () => {
    await addContainer(device.register, {}, Array(600).fill('請求書'));
    runBeforeReply('POST', 1, replaceDatabase);
    await device.engine.syncNow();
    expect(device.status.failure).toBe('databaseChanged');

    await device.connect();

    await expectSameEntities();
  });

  it('between two pages of a pull receives the page that was pulled', async () => {
    server.applyChanges([buildLineChange('契約書'), buildLineChange('請求書')]);
    server.pageSize = 1;
    runBeforeReply('GET', 1, replaceDatabase);
    await device.engine.syncNow();
    expect(device.status.failure).toBe('databaseChanged');

    await device.connect();

    expect(server.getEntities().inventoryLine).toMatchObject([{ text: '契約書' }]);
  });
});

describe('a change of server', () => {
  let newServer: FakeSyncServer;

  async function connectToNewServer() {
    const { url: serverUrl, accessKey, databaseId } = newServer;
    await device.engine.connect({ serverUrl, accessKey, databaseId, relation: 'newServer' });
    await device.waitUntilIdle();
  }

  beforeEach(async () => {
    newServer = new FakeSyncServer({ url: 'https://new.example.test', accessKey: 'new-key' });
    device.services.networkStatus.setHandler((url, init) =>
      (url.startsWith(newServer.url) ? newServer : server).fetch(url, init),
    );
    const { id } = await addContainer(device.register);
    server.rejectedEntities.set(id, 'invalid_payload');
    await device.engine.syncNow();
    await addContainer(device.register, {}, ['契約書']);
    server.requests.length = 0;
  });

  it('sends the entities of pending and failed ops to the new server', async () => {
    await connectToNewServer();

    await expectSameEntities(newServer);
  });

  it('makes no further request to the old server', async () => {
    await connectToNewServer();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(server.requests).toEqual([]);
  });
});

describe('a run during a long transaction that rolls back', () => {
  beforeEach(async () => {
    server.applyChanges([buildContainerChange({ title: '同僚の箱' })]);
    const write = device.register.write(async (transaction) => {
      const input = { id: transaction.createId(), labelNo: 'D-000002', site: '本社' };
      await transaction.storeEntities({
        container: [createContainer(input, transaction.timestamp)],
      });
      await new Promise((resolve) => setTimeout(resolve, HOUR_MS));
      throw new Error('The import was cancelled');
    });
    await Promise.all([
      expect(write).rejects.toThrow('cancelled'),
      device.engine.syncNow(),
      jest.advanceTimersByTimeAsync(HOUR_MS),
    ]);
  });

  it('sends none of its rows', () => {
    expect(server.getEntities().container).toMatchObject([{ title: '同僚の箱' }]);
  });

  it('keeps the page that it pulled', async () => {
    expect((await device.readEntities()).container).toMatchObject([{ title: '同僚の箱' }]);
  });
});

it('completes a first push after the rowids have changed, as in a VACUUM', async () => {
  await device.engine.disconnect();
  await storeSampleContainers(device.register, { containerCount: 3 });
  server.failNextRequest('dropBeforeApply', 'POST');
  await device.connect();

  await device.register.database.run('UPDATE inventory_lines SET rowid = rowid + 1000');
  await device.engine.syncNow();

  await expectSameEntities();
});
