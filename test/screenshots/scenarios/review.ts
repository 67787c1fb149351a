import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ page, t, controls, capture }) => {
  const reviewTab = page.getByRole('tab', { name: t('common.tabs.review') });
  await reviewTab.click();
  await page.getByText(t('review.empty')).waitFor();
  await capture('nothing-to-review');

  await controls.loadSampleRecords(120);
  await reviewTab.click();
  await page.getByRole('button', { name: t('review.all'), exact: true }).waitFor();
  await capture('groups');
};
