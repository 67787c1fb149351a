import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ page, t, controls, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  async function openExport() {
    await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
    await pressButton(t('settings.export'));
  }

  await openExport();
  await page.getByText(t('exporting.emptyTitle')).waitFor();
  await capture('empty');

  await controls.loadSampleRecords(3000);
  await openExport();
  await page.getByText(t('exporting.csvHint')).waitFor();
  await capture('csv');

  await controls.simulate({ isSharingUnavailable: true });
  await pressButton(t('exporting.formats.csv.action'));
  await page.getByText(t('exporting.sharingUnavailable')).waitFor();
  await capture('sharing-unavailable');

  await controls.simulate({ isSharingUnavailable: false, isStorageFull: true });
  await page.getByRole('radio', { name: t('exporting.formats.xlsx.title') }).click();
  await pressButton(t('exporting.formats.xlsx.action'));
  await page.getByText(t('common.errors.storageFull')).waitFor();
  await capture('storage-full');

  await controls.simulate({ isStorageFull: false });
  const download = page.waitForEvent('download');
  await pressButton(t('exporting.formats.xlsx.action'));
  await page.getByText(t('exporting.progress')).waitFor();
  await capture('progress');
  await download;
};
