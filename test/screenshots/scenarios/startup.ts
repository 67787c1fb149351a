import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ page, t, controls, capture }) => {
  await controls.simulate({ isDatabaseUnavailable: true });
  await controls.restartApp();
  await page.getByText(t('common.errors.databaseTitle')).waitFor();
  await capture('database-unavailable');

  await controls.simulate({ isDatabaseUnavailable: false });
  await page.getByRole('button', { name: t('common.retry') }).click();
  await page.getByText(t('common.tabs.capture'), { exact: true }).first().waitFor();
  await capture('recovered');
};
