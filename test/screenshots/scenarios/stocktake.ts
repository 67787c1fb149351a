import { restoreContainers } from '../restoreContainers';
import type { Scenario } from '../scenario';

export const runScenario: Scenario = async (context) => {
  const { page, t, controls, capture } = context;
  const getButton = (name: string) => page.getByRole('button', { name }).last();
  const openStocktakes = () => getButton(t('search.stocktake')).click();
  const selectSite = () =>
    page.getByRole('button', { name: '第一倉庫', exact: true }).last().click();
  const scanLabel = async (labelNo: string, expectedText: string) => {
    await controls.scanCode(labelNo);
    await page.getByText(expectedText).first().waitFor();
  };
  const scanMatch = (labelNo: string) =>
    scanLabel(labelNo, t('stocktake.outcomes.matched', { labelNo }));

  await controls.loadSampleRecords(120);
  const firstShelf = { site: '第一倉庫', shelf: '棚1' };
  await restoreContainers(context, [
    { labelNo: 'D-000006', title: '青葉ハイツ 修繕工事一式', site: '本社書庫', shelf: '棚4' },
    { labelNo: 'D-000200', title: '退去立会記録 2015年度', ...firstShelf, deleted: true },
  ]);
  await openStocktakes();
  await page.getByText(t('stocktake.introduction')).waitFor();
  await selectSite();
  await capture('none-yet');

  await getButton('棚1').click();
  await getButton(t('common.camera.allow')).waitFor();
  await capture('camera-not-asked');

  await getButton(t('common.camera.allow')).click();
  for (const labelNo of ['D-000001', 'D-000002', 'D-000003', 'D-000004']) await scanMatch(labelNo);
  await capture('matched');

  await scanLabel('D-000900', t('stocktake.outcomes.unregistered', { labelNo: 'D-000900' }));
  await capture('unregistered');

  await scanLabel('D-000050', t('stocktake.outcomes.location_mismatch', { labelNo: 'D-000050' }));
  await capture('location-mismatch');

  await getButton(t('stocktake.answers.misplaced')).click();
  await getButton(t('common.undo')).waitFor();
  await capture('moved-here');

  await getButton(t('common.undo')).click();
  await scanLabel('D-000200', t('stocktake.outcomes.deleted', { labelNo: 'D-000200' }));
  await capture('deleted-record');

  await scanLabel('D-000006', t('stocktake.outcomes.duplicate_label', { labelNo: 'D-000006' }));
  await capture('number-used-twice');

  await getButton(t('stocktake.filters.unresolved')).click();
  await capture('to-check');

  await getButton(t('stocktake.answers.ambiguous')).click();
  await getButton('青葉ハイツ 修繕工事一式').waitFor();
  await capture('choose-record');

  await getButton(t('common.close')).click();
  await getButton(t('storeroom.typing.open')).click();
  await page.getByRole('textbox', { name: t('common.fields.labelNo') }).fill('5');
  await page.keyboard.press('Enter');
  await page
    .getByText(t('stocktake.outcomes.matched', { labelNo: 'D-000005' }))
    .last()
    .waitFor();
  await capture('type-number');

  await controls.simulate({ cameraPermission: 'denied' });
  await controls.restartApp();
  await openStocktakes();
  await getButton(t('stocktake.inProgress')).click();
  await getButton(t('common.camera.openSettings')).waitFor();
  await capture('camera-denied');

  await getButton(t('stocktake.finish.action')).click();
  await page.getByText(t('stocktake.finish.title')).waitFor();
  await capture('finish-confirmation');

  await getButton(t('stocktake.finish.action')).click();
  await getButton(t('stocktake.report.share')).waitFor();
  await capture('report');

  await getButton(t('common.back')).click();
  await controls.simulate({ cameraPermission: 'granted' });
  await getButton(t('stocktake.start')).click();
  await selectSite();
  await capture('choose-scope');

  await getButton('棚3').click();
  for (let serial = 97; serial <= 108; serial++) {
    await scanMatch(`D-${String(serial).padStart(6, '0')}`);
  }
  await capture('everything-found');

  await getButton(t('stocktake.finish.action')).click();
  await getButton(t('stocktake.report.share')).waitFor();
  await capture('report-complete');

  await getButton(t('common.back')).click();
  await getButton(t('stocktake.start')).click();
  await selectSite();
  await getButton(t('stocktake.wholeSite')).click();
  await scanMatch('D-000049');
  await controls.scanCode('D-000013');
  await getButton(t('stocktake.answers.misplaced')).click();
  await page.getByText(t('stocktake.moveHere.from')).waitFor();
  await capture('move-here-whole-site');

  await getButton(t('common.close')).click();
  await getButton(t('common.back')).click();
  await getButton(t('stocktake.inProgress')).waitFor();
  await capture('list');
};
