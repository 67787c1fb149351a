import type { Scenario } from '../scenario';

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
};
