import type { Page } from 'playwright-core';

import { type PostgresSyncServer, startPostgresSyncServer } from '../support/postgresSyncServer';
import { setUpPreview } from './support/setUpPreview';

const openPreview = setUpPreview();

let server: PostgresSyncServer;

beforeAll(async () => {
  server = await startPostgresSyncServer({ allowsCors: true });
});
afterAll(() => server.stop());

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function connectToServer(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, /Connect to a server/);
  await page.getByLabel('Server URL').fill(server.url);
  await page.getByLabel('Access key', { exact: true }).fill(server.accessKey);
  await clickButton(page, 'Connect');
  await clickButton(page, 'Start syncing');
  await page.getByRole('button', { name: 'Server settings' }).waitFor();
  await page.getByText('Up to date').waitFor();
}

it('shows a record made in one browser profile in another', async () => {
  const clerk = await openPreview();
  const searcher = await openPreview();
  await connectToServer(clerk.page);
  await connectToServer(searcher.page);

  await clerk.page.getByRole('tab', { name: 'Capture' }).click();
  await clickButton(clerk.page, 'Next');
  await clerk.page.getByRole('textbox', { name: 'Site', exact: true }).fill('第二倉庫');
  const push = clerk.page.waitForResponse((response) => response.request().method() === 'POST');
  await clickButton(clerk.page, 'Save');
  await push;
  await clickButton(searcher.page, 'Sync now');
  await searcher.page.getByRole('tab', { name: 'Search' }).click();

  await searcher.page.getByRole('button', { name: /D-000001.*第二倉庫/ }).waitFor();
  expect([...clerk.consoleErrors, ...searcher.consoleErrors]).toEqual([]);
});
