import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ page, t, capture }) => {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await capture('settings');
  await page.getByRole('button', { name: t('settings.nextNumber') }).click();
  await capture('reset-number');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await page.getByText(t('settings.privacy')).scrollIntoViewIfNeeded();
  await capture('this-phone');
  await page.getByRole('button', { name: t('settings.appearance') }).click();
  await capture('appearance');
};
