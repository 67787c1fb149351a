import type { Page } from 'playwright-core';

import { buildContainerChange } from '@/test/contract/protocolClient';
import { FakeSyncServer } from '@/test/support/fakeSyncServer';

import type { Scenario } from '../scenario';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Answers the page's requests from `server`. Returns a function that holds one back. */
async function routeToServer(page: Page, server: FakeSyncServer) {
  let beforeRequest: (method: string) => Promise<void> | void = () => {};
  await page.route(`${server.url}/**`, async (route) => {
    const request = route.request();
    await beforeRequest(request.method());
    const init = { method: request.method(), headers: request.headers(), body: request.postData() };
    const response = await server.fetch(request.url(), init).catch(() => null);
    if (!response) return route.abort();
    const body = await response.text();
    return route.fulfill({ status: response.status, headers: CORS_HEADERS, body });
  });

  return function pauseRequest(method: string, requestNumber: number) {
    let resumeRequest = () => {};
    const pause = new Promise<void>((resolve) => (resumeRequest = resolve));
    let requestCount = 0;
    beforeRequest = (requestMethod) =>
      requestMethod === method && ++requestCount === requestNumber ? pause : undefined;
    return resumeRequest;
  };
}

export const runScenario: Scenario = async ({ page, t, controls, capture, allowConsoleError }) => {
  allowConsoleError(/Failed to load resource/);
  const server = new FakeSyncServer({ url: 'https://tanafuda.aoba-fudosan.example' });
  const pauseRequest = await routeToServer(page, server);
  const findText = (text: string) => page.getByText(text).filter({ visible: true }).first();
  const press = (name: string) => page.getByRole('button', { name }).last().click();
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  const fillField = (name: string, text: string) =>
    page.getByLabel(name, { exact: true }).filter({ visible: true }).fill(text);
  async function captureSection(name: string, expectedText: string) {
    await findText(expectedText).evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await capture(name);
  }

  await controls.loadSampleRecords(120);
  await openTab(t('common.tabs.settings'));
  await captureSection('no-server', t('sync.notConnected'));
  await press(t('sync.notConnected'));
  await capture('form');
  await fillField(t('sync.form.serverUrl'), 'http://tanafuda.aoba-fudosan.example');
  await fillField(t('sync.form.accessKey'), 'キー');
  await press(t('sync.form.test'));
  await capture('form-invalid');

  await fillField(t('sync.form.serverUrl'), server.url);
  await fillField(t('sync.form.accessKey'), server.accessKey);
  server.failNextRequest('html');
  const resumePing = pauseRequest('GET', 1);
  await press(t('sync.form.test'));
  await capture('testing');
  resumePing();
  await captureSection('test-failed', t('sync.failures.htmlReply'));
  await press(t('sync.form.test'));
  await captureSection('test-succeeded', t('sync.form.testSucceeded'));

  await page.getByRole('button', { name: t('sync.form.connect'), exact: true }).click();
  await captureSection('confirm', t('sync.confirm.send'));
  const resumePush = pauseRequest('POST', 3);
  await press(t('sync.confirm.send'));
  await captureSection('sending', t('sync.progress.hint'));
  const resumePull = pauseRequest('GET', 3);
  resumePush();
  await captureSection('receiving', t('sync.progress.pull', { completedCount: 1000 }));
  resumePull();
  await captureSection('synced', t('sync.states.synced'));
  await openTab(t('common.tabs.search'));
  await capture('indicator-synced');

  await controls.simulate({ isOffline: true });
  await controls.loadSampleRecords(2);
  await page.getByRole('button', { name: t('sync.states.offline') }).waitFor();
  await capture('indicator-offline');
  await openTab(t('common.tabs.settings'));
  await captureSection('offline', t('sync.offlineHint'));
  server.fault = 'dropBeforeApply';
  await controls.simulate({ isOffline: false });
  await captureSection('retrying', t('sync.failures.unreachable'));

  const { ops } = JSON.parse(server.requests.at(-1)!.body!);
  for (const { entityId } of ops.slice(1, 4))
    server.rejectedEntities.set(entityId, 'invalid_payload');
  server.fault = undefined;
  await press(t('sync.syncNow'));
  await captureSection('failed-ops', t('sync.states.failedOps'));
  await press(t('sync.failed.title'));
  await captureSection('failed-changes', t('sync.failed.intro'));
  server.rejectedEntities.clear();
  await press(t('sync.failed.retry'));
  await captureSection('no-failed-changes', t('sync.failed.emptyTitle'));
  await press(t('common.done'));

  server.rotateDatabaseId();
  await press(t('sync.syncNow'));
  await captureSection('database-changed', t('sync.failures.databaseChanged'));
  await press(t('sync.resume'));
  await press(t('sync.confirm.send'));
  await findText(t('sync.states.synced')).waitFor();
  await press(t('sync.serverSettings'));
  await capture('server-connected');
  const newerChange = buildContainerChange();
  Object.assign(newerChange.payload, { retentionYears: 7 });
  server.applyChanges([newerChange]);
  await press(t('sync.syncNow'));
  await captureSection('app-outdated', t('sync.failures.appOutdated'));
  server.fault = 'unauthorized';
  await press(t('sync.syncNow'));
  await captureSection('key-refused', t('sync.failures.keyRefused'));
  await press(t('sync.form.disconnect'));
  await captureSection('confirm-disconnect', t('sync.confirm.disconnect'));
};
