import { screen, waitFor } from '@testing-library/react-native';

import { createApp } from '@/app/createApp';
import { changeContainer } from '@/domain/containers/containerChanges';
import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';
import { openRegister } from '@/services/register/openRegister';
import type { Register } from '@/services/register/registerTypes';
import { buildContainerChange } from '@/test/contract/protocolClient';
import {
  fillField,
  openTab,
  photographPages,
  startCapture,
  tap,
} from '@/test/support/captureSteps';
import { createTestServices } from '@/test/support/createTestServices';
import { FakeSyncServer } from '@/test/support/fakeSyncServer';
import { advanceTime, renderApp, type RenderedApp } from '@/test/support/renderApp';
import { storeConnection } from '@/test/support/syncDevice';
import { addContainer } from '@/test/support/testRegister';

let server: FakeSyncServer;
let app: RenderedApp;

async function startApp({
  isConnected = true,
  seed = async (_register: Register): Promise<unknown> => undefined,
} = {}) {
  const services = createTestServices();
  services.networkStatus.setHandler(server.fetch);
  app = await renderApp({
    services,
    seed: async (register) => {
      if (isConnected) await storeConnection(services, register, server);
      await seed(register);
    },
  });
}

async function fillServerForm(serverUrl = server.url, accessKey = server.accessKey) {
  await openTab('Settings');
  await tap(/Connect to a server/);
  await fillField('Server URL', serverUrl);
  await fillField('Access key', accessKey);
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

function expectServerContainerCount(expectedCount: number) {
  return waitFor(() => expect(server.getEntities().container).toHaveLength(expectedCount));
}

beforeEach(() => {
  server = new FakeSyncServer();
});

describe('without a server', () => {
  beforeEach(() => startApp({ isConnected: false, seed: (register) => addContainer(register) }));

  it('shows no indicator', () => {
    expect(screen.queryByRole('button', { name: /^Sync:/ })).toBeNull();
  });

  it('makes no request on any trigger', async () => {
    await app.setConnected(false);
    await app.setConnected(true);
    await app.setAppState('background');
    await app.triggerBackgroundTask();
    await app.setAppState('active');
    await advanceTime(HOUR_MS);

    expect(app.services.networkStatus.requests).toEqual([]);
  });

  it('masks the key', async () => {
    await fillServerForm();

    expect(screen.getByLabelText('Access key')).toHaveProp('secureTextEntry', true);
  });

  it('tests the connection with one ping', async () => {
    await fillServerForm();

    await tap('Test connection');

    await expectText('The server answered and accepted the key.');
    expect(server.requests).toMatchObject([{ path: '/ping' }]);
  });

  it.each([
    ['unauthorized', 'Access key refused'],
    ['timeout', /did not answer within 15 seconds/],
    ['dropBeforeApply', /could not be reached/],
    ['html', /A web page answered/],
  ] as const)('explains the fault %s in a connection test', async (fault, expectedMessage) => {
    server.fault = fault;
    await fillServerForm();

    await tap('Test connection');
    await advanceTime(15 * SECOND_MS);

    await expectText(expectedMessage);
  });

  it.each([
    ['http://sync.example.test', 'key', 'The address must start with https://'],
    ['https://sync.example.test', '', 'Enter the access key for this server.'],
  ])('refuses %s with the key %j before any request', async (url, accessKey, expectedMessage) => {
    await fillServerForm(url, accessKey);

    await tap('Connect');

    await expectText(expectedMessage);
    expect(server.requests).toEqual([]);
  });

  it('states the number of records, and sends them after the confirmation', async () => {
    await fillServerForm();
    await tap('Connect');
    await expectText(/^1 record on this phone will be sent/);

    await tap('Send and sync');

    await expectText('Up to date');
    await expectServerContainerCount(1);
    expect(screen.queryByLabelText('Server URL')).toBeNull();
  });

  it('stores nothing when the confirmation is cancelled', async () => {
    await fillServerForm();
    await tap('Connect');

    await tap('Cancel');
    await advanceTime(HOUR_MS);

    expect(server.requests).toMatchObject([{ path: '/ping' }]);
    expect(app.services.secureStorage.items.size).toBe(0);
  });

  it('reports no result for an address that was edited during the test', async () => {
    server.fault = 'timeout';
    await fillServerForm();
    await tap('Test connection');

    await fillField('Server URL', 'https://other.example.test');
    await advanceTime(15 * SECOND_MS);

    expect(screen.queryByText(/did not answer/)).toBeNull();
  });

  it('does not ask to connect after the form was discarded during the ping', async () => {
    app.services.networkStatus.setHandler(async (url, init) => {
      await new Promise((resolve) => setTimeout(resolve, 10 * SECOND_MS));
      return server.fetch(url, init);
    });
    await fillServerForm();
    await tap('Connect');

    await tap('Back');
    await tap('Discard');
    await advanceTime(10 * SECOND_MS);

    expect(screen.queryByText('Send and sync')).toBeNull();
  });

  it('asks before typed settings are discarded', async () => {
    await fillServerForm();

    await tap('Back');

    await expectText('Discard your changes?');
  });
});

describe('with a server', () => {
  it('acceptance check 10: 3 records made offline reach the server once', async () => {
    await startApp();
    await app.setConnected(false);
    for (const site of ['第一倉庫', '第二倉庫', '本社書庫']) {
      await startCapture(site);
      await tap('Save');
      await tap('Next container');
    }
    await openTab('Settings');
    await expectText('3 changes');
    await expectServerContainerCount(0);

    await app.setConnected(true);
    await expectServerContainerCount(3);
    await tap('Sync now');

    await expectText('Up to date');
    await expectServerContainerCount(3);
  });

  it('sends neither a photo nor its recognised text', async () => {
    await startApp();
    await startCapture();
    await photographPages(app, '請求書\n令和8年5月20日\n振込先の口座番号は 7654321 です。');
    await tap('Save');
    await expectServerContainerCount(1);

    const photos = await app.services.databases
      .getConnection('private')
      .query<{ id: string; fileName: string; ocrText: string }>('SELECT * FROM photos');
    const traffic = JSON.stringify(app.services.networkStatus.requests);
    expect(photos).toMatchObject([{ ocrText: expect.stringContaining('口座番号') }]);
    for (const secret of ['口座番号', 'ocrText', photos[0].id, photos[0].fileName]) {
      expect(traffic).not.toContain(secret);
    }
  });

  it("keeps a heading that is being typed, and a colleague's move that arrives meanwhile", async () => {
    await startApp({ seed: (register) => addContainer(register, { title: '契約書' }) });
    await tap(/D-000001/);
    await tap(/^Heading: /);
    await fillField('Heading', '契約書 2019年度');
    const stamp = { updatedAt: '2026-06-01T01:00:00.000Z', manual: true };
    const payload = changeContainer(server.getEntities().container[0], { shelf: '棚7' }, stamp);
    server.applyChanges([{ entityType: 'container', payload }]);

    await app.triggerBackgroundTask();
    await advanceTime();
    await tap('Save');
    await advanceTime(5 * SECOND_MS);

    expect(server.getEntities().container).toMatchObject([
      { title: '契約書 2019年度', shelf: '棚7' },
    ]);
  });

  it('continues with the stored key after a refusal that has passed', async () => {
    server.failNextRequest('unauthorized');
    await startApp();
    await tap('Sync: Stopped');

    await tap('Try again');

    await expectText('Up to date');
  });

  it("shows a colleague's record after a return to the foreground", async () => {
    await startApp();
    server.applyChanges([buildContainerChange({ title: '青葉 契約一式' })]);

    await app.setAppState('background');
    await app.setAppState('active');

    await expectText(/青葉 契約一式/);
  });

  it('refreshes the open screen after a background run, keeping the typed query', async () => {
    await startApp({ seed: (register) => addContainer(register) });
    await app.user.paste(await screen.findByRole('searchbox'), '駐車場');
    await expectText('No match');
    server.applyChanges([buildContainerChange({ labelNo: 'D-000077', title: '駐車場契約書' })]);

    await app.triggerBackgroundTask();

    await expectText(/D-000077/);
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('駐車場');
  });

  it('syncs in the background when no screen has ever rendered', async () => {
    const services = createTestServices();
    const register = await openRegister(services);
    await storeConnection(services, register, server);
    await addContainer(register);
    await services.backgroundTask.schedule();

    createApp(services);
    await services.backgroundTask.trigger();

    expect(server.getEntities().container).toHaveLength(1);
  });

  it('shows the time of the last sync after "Sync now"', async () => {
    await startApp();
    await openTab('Settings');
    await advanceTime(HOUR_MS);

    await tap('Sync now');

    await expectText(/^2026-06-01 10:00/);
  });

  it('shows "Access key refused", and continues with a new key', async () => {
    await startApp();
    server.accessKey = 'replacement-key';
    await app.setAppState('active');
    await openTab('Settings');
    await expectText('Access key refused');

    await tap('Enter access key');
    await fillField('Access key', server.accessKey);
    await tap('Save');

    await expectText('Up to date');
  });

  it('asks again before it refills a restored server', async () => {
    const emptySnapshot = server.createSnapshot();
    await startApp({ seed: (register) => addContainer(register) });
    server.restoreSnapshot(emptySnapshot);
    server.rotateDatabaseId();
    await app.setAppState('active');
    await openTab('Settings');

    await tap('Resume sync');
    await expectText(/^1 record on this phone will be sent/);
    await expectServerContainerCount(0);
    await tap('Send and sync');

    await expectServerContainerCount(1);
  });

  it('warns that the old server lacks unsent changes before changing to another', async () => {
    server.fault = 'unavailable';
    await startApp({ seed: (register) => addContainer(register) });
    const newServer = new FakeSyncServer({ url: 'https://new.example.test' });
    await tap('Sync: Will retry, 1 change');
    app.services.networkStatus.setHandler(newServer.fetch);

    await fillField('Server URL', newServer.url);
    await fillField('Access key', newServer.accessKey);
    await tap('Save');

    await expectText(/1 change will not reach sync\.example\.test\./);
  });

  it('keeps the records after disconnecting', async () => {
    await startApp({ seed: (register) => addContainer(register, { title: '点検記録' }) });
    await openTab('Settings');
    await tap(/Server settings/);

    await tap('Disconnect');
    await expectText(/All records stay on this phone/);
    await app.user.press(screen.getAllByRole('button', { name: 'Disconnect' }).at(-1)!);

    await expectText('Connect to a server');
    await openTab('Search');
    await expectText(/点検記録/);
  });
});

describe('a failed change', () => {
  beforeEach(async () => {
    await startApp({
      seed: async (register) => {
        const { id } = await addContainer(register, { title: '請求書 2019年度' });
        server.rejectedEntities.set(id, 'invalid_payload');
      },
    });
    await openTab('Settings');
    await tap(/Failed changes/);
  });

  it('is listed with its record and its reason', async () => {
    await expectText('D-000001 請求書 2019年度');
    await expectText('The server did not accept what this change contains.');
  });

  it('leaves the list after a successful retry', async () => {
    server.rejectedEntities.clear();

    await tap('Retry all');

    await expectText('No failed changes');
    await expectServerContainerCount(1);
  });
});
