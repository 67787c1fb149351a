import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ page, t, controls, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name }).last();

  await page.getByRole('tab', { name: t('common.tabs.review') }).click();
  await getButton(t('stocktake.start')).click();
  await page.getByText(t('storeroom.locations.emptyTitle')).waitFor();
  await capture('no-locations');

  await controls.simulate({ cameraPermission: 'granted' });
  await controls.loadSampleRecords(600);
  await page.getByRole('button', { name: t('search.locations'), exact: true }).click();
  await getButton(t('storeroom.locations.scanToMove')).waitFor();
  await capture('sites');

  await getButton(t('storeroom.locations.scanToMove')).click();
  await page.getByText(t('storeroom.move.empty')).waitFor();
  await capture('move-empty');

  for (const labelNo of ['D-000021', 'D-000022', 'D-000030']) await controls.scanCode(labelNo);
  await getButton(t('storeroom.move.remove', { labelNo: 'D-000030' })).waitFor();
  await capture('move-scanned');

  await getButton(t('common.back')).click();
  await getButton(t('common.discard.confirm')).click();
  await getButton('第一倉庫,').click();
  await getButton('棚1,').waitFor();
  await capture('shelves');

  await getButton(t('storeroom.rename.site')).click();
  await capture('rename');

  await getButton('第二倉庫').click();
  await getButton(t('storeroom.rename.merge')).click();
  await getButton(t('common.cancel')).waitFor();
  await capture('merge-confirmation');

  await getButton(t('common.cancel')).click();
  await getButton(t('common.close')).click();
  await getButton(t('common.discard.confirm')).click();
  await getButton('棚2,').click();
  await getButton(t('storeroom.locations.moveAll')).waitFor();
  await capture('shelf');

  await getButton(t('storeroom.locations.moveAll')).click();
  await page.getByRole('button', { name: '本社書庫', exact: true }).click();
  await page.getByRole('button', { name: '棚2', exact: true }).click();
  await capture('move-destination');

  await getButton(t('storeroom.move.submit', { count: 12 })).click();
  await page.getByText(t('storeroom.locations.vacantTitle')).waitFor();
  await capture('moved');
};
