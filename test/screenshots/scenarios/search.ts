import type { Page } from 'playwright-core';

import { DAY_MS } from '@/domain/time/durations';

import type { Scenario } from '../scenario';

/** Until the next restart, statements that contain `sqlFragment` fail on the way to SQLite's worker. */
function failStatements(page: Page, sqlFragment: string) {
  return page.evaluate((fragment) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (JSON.stringify(message).includes(fragment)) throw new Error('injected failure');
      postMessage.call(this, message);
    };
  }, sqlFragment);
}

export const runScenario: Scenario = async ({ page, t, controls, capture }) => {
  await page.getByText(t('search.firstRun')).waitFor();
  await capture('first-run');

  await controls.loadSampleRecords(60);
  await page.getByText(t('search.recent'), { exact: true }).waitFor();
  await capture('home');

  const searchField = page.getByRole('searchbox');
  await searchField.fill('契約 ３０２');
  await capture('results');

  await page.getByRole('button', { name: t('search.select') }).click();
  await page.getByRole('checkbox').first().click();
  await capture('selection');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await searchField.fill('境界確認書');
  await page.getByText(t('search.noMatch')).waitFor();
  await capture('no-match');

  await searchField.fill('123456');
  await page.getByRole('button', { name: t('search.register', { labelNo: 'D-123456' }) }).waitFor();
  await capture('unregistered-number');

  await searchField.fill('');
  await page.getByRole('button', { name: t('search.moreValues.docType') }).click();
  await capture('filter-sheet');
  await page.getByRole('radio').first().click();
  await capture('filtered');

  await page.getByRole('button', { name: t('common.camera.scanTitle') }).click();
  await capture('camera-not-asked');
  await page.getByRole('button', { name: t('common.camera.allow') }).click();
  await capture('scanner');
  await controls.scanCode('D-000900');
  await page.getByText(t('search.unregistered', { labelNo: 'D-000900' })).waitFor();
  await capture('unregistered-label');

  await page.clock.setSystemTime(Date.now() + 20 * DAY_MS);
  await controls.restartApp();
  await page.getByRole('button', { name: t('backup.reminderAction') }).waitFor();
  await capture('backup-reminder');

  await failStatements(page, 'container_search');
  const nextPageNotice = page.getByText(t('search.nextPageFailed'));
  await page.getByText(t('search.recent'), { exact: true }).hover();
  await page.mouse.wheel(0, 5000);
  await nextPageNotice.scrollIntoViewIfNeeded();
  await capture('next-page-error');

  await searchField.fill('契約');
  await page.getByText(t('common.errors.loadFailedTitle'), { exact: true }).waitFor();
  await capture('load-error');
};
