import { markContainersSeen } from '@/services/containers/containerCommands';
import { findContainerById } from '@/services/containers/containerQueries';
import { getNextLabelNo } from '@/services/labels/nextLabelNo';
import { listReviewGroups } from '@/services/review/reviewQueries';
import { searchContainers } from '@/services/search/searchContainers';
import { CONTRACT_SERVERS, type ContractServer } from '@/test/contract/contractServers';
import {
  buildContainerChange,
  buildLineChange,
  buildRangeChange,
  ProtocolClient,
} from '@/test/contract/protocolClient';
import { SyncDevice } from '@/test/support/syncDevice';
import { addContainer, editContainer } from '@/test/support/testRegister';

async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) expect(await device.engine.syncNow()).toBe(true);
}

async function markSeenTwice({ register, services }: SyncDevice, containerId: string) {
  for (let tapCount = 0; tapCount < 2; tapCount++) {
    services.clock.advanceTime(60_000);
    await register.write((transaction) => markContainersSeen(transaction, [containerId]));
  }
}

describe.each(CONTRACT_SERVERS)('phones on $name', ({ startServer }) => {
  let server: ContractServer;
  let client: ProtocolClient;
  let first: SyncDevice;
  let second: SyncDevice;

  async function listServerIds() {
    return (await client.pullChanges()).map((change) => change.payload.id).sort();
  }

  async function addSharedContainer() {
    const container = await addContainer(first.register);
    await syncInOrder(first, second);
    return container;
  }

  async function expectOnBothPhones(containerId: string, values: object) {
    for (const { register } of [first, second]) {
      expect(await findContainerById(register.database, containerId)).toMatchObject(values);
    }
  }

  beforeAll(async () => {
    server = await startServer();
    client = new ProtocolClient(server);
  });
  afterAll(() => server.stop());

  beforeEach(async () => {
    await server.reset();
    first = await SyncDevice.startConnected(server);
    second = await SyncDevice.startConnected(server);
  });
  afterEach(() => Promise.all([first.engine.disconnect(), second.engine.disconnect()]));

  it('acceptance check 10: 3 offline records reach the server once', async () => {
    first.services.networkStatus.setConnected(false);
    for (const title of ['契約書', '請求書', '点検記録'])
      await addContainer(first.register, { title });
    expect(await listServerIds()).toHaveLength(0);

    first.services.networkStatus.setConnected(true);
    await first.waitUntilIdle();
    expect(await listServerIds()).toHaveLength(3);

    await syncInOrder(first);
    expect(await listServerIds()).toHaveLength(3);
  });

  it('makes no duplicate when the reply to a push is lost', async () => {
    const { id } = await addContainer(first.register);
    const sendRequest = server.fetch ?? fetch;
    first.services.networkStatus.setHandler(async (url, init) => {
      await sendRequest(url, init);
      throw new TypeError('Network request failed');
    });
    await first.engine.syncNow();

    first.services.networkStatus.setHandler(sendRequest);
    await syncInOrder(first);

    expect(await listServerIds()).toEqual([id]);
  });

  it('names a key that the server does not know', async () => {
    await expect(
      first.checkServer({ serverUrl: server.url, accessKey: 'unknown-key' }),
    ).rejects.toMatchObject({ failure: 'keyRefused' });
  });

  it('uploads records made before connecting, with their lines and tombstones', async () => {
    const newcomer = await SyncDevice.start(server);
    await addContainer(newcomer.register, {}, ['302号室']);
    const { id } = await addContainer(newcomer.register);
    await editContainer(newcomer.register, id, { deleted: true });

    await newcomer.connect();
    await syncInOrder(second);

    expect(await listServerIds()).toHaveLength(3);
    expect(await second.readEntities()).toEqual(await newcomer.readEntities());
  });

  it('uploads changes made while disconnected', async () => {
    const { id } = await addSharedContainer();
    await first.engine.disconnect();
    await editContainer(first.register, id, { shelf: '棚9' });
    await addContainer(first.register);

    await first.connect();
    await syncInOrder(second);

    expect(await listServerIds()).toHaveLength(2);
    await expectOnBothPhones(id, { shelf: '棚9' });
  });

  it('refills a server that was restored from an older dump', async () => {
    await addSharedContainer();
    const restoreDump = await server.saveState();
    await addContainer(first.register, { labelNo: 'D-000010' });
    await addContainer(second.register, { labelNo: 'D-000020' });
    await syncInOrder(first, second);
    await restoreDump();
    await server.rotateDatabaseId();

    for (const device of [first, second]) {
      await device.engine.syncNow();
      expect(device.status.failure).toBe('databaseChanged');
      await device.connect();
    }

    expect(await listServerIds()).toHaveLength(3);
  });

  it('keeps a move when another phone marks the record as seen', async () => {
    const { id } = await addSharedContainer();
    await editContainer(first.register, id, { shelf: '棚2' });
    await markSeenTwice(second, id);

    await syncInOrder(first, second, first);

    await expectOnBothPhones(id, { shelf: '棚2', lastSeenAt: '2026-06-01T00:02:00.000Z' });
  });

  it('keeps a delete when another phone marks the record as seen', async () => {
    const { id } = await addSharedContainer();
    await editContainer(first.register, id, { deleted: true });
    await markSeenTwice(second, id);

    await syncInOrder(first, second, first);

    await expectOnBothPhones(id, { deleted: true });
  });

  it('keeps both records with one number, and lists them in Review', async () => {
    await addContainer(first.register, { labelNo: 'D-000123' });
    await addContainer(second.register, { labelNo: 'D-000123' });

    await syncInOrder(first, second, first);

    for (const { register } of [first, second]) {
      expect(await listReviewGroups(register.database)).toEqual([
        { cause: 'duplicate', containerCount: 2 },
      ]);
    }
  });

  it('clears a duplicate number from Review when another phone resolves it', async () => {
    await addContainer(first.register, { labelNo: 'D-000123' });
    const { id } = await addContainer(second.register, { labelNo: 'D-000123' });
    await syncInOrder(first, second, first);

    await editContainer(first.register, id, { labelNo: 'D-000124' });
    await syncInOrder(first, second);

    expect(await listReviewGroups(second.register.database)).toEqual([]);
  });

  it.each([
    ['number', buildContainerChange({ labelNo: 'D-000500' }), 'D-000501'],
    ['printed range', buildRangeChange(), 'D-000025'],
  ])('moves the next number past a pulled %s', async (_description, change, expectedLabelNo) => {
    await client.pushChanges([change]);

    await syncInOrder(first);

    expect(await getNextLabelNo(first.register)).toBe(expectedLabelNo);
  });

  it('finds a line that arrived before its container', async () => {
    const lineChange = buildLineChange('駐車場契約書');
    await client.pushChanges([lineChange]);
    await syncInOrder(first);
    await client.pushChanges([buildContainerChange({ id: lineChange.payload.containerId })]);
    await syncInOrder(first);

    const page = await searchContainers(first.register.database, { query: '駐車場' });

    expect(page.results).toMatchObject([{ id: lineChange.payload.containerId }]);
  });
});
