import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ page, t, controls, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name }).last();
  const openStocktakes = () => getButton(t('search.stocktake')).click();
  const openScopeSheet = async () => {
    await getButton(t('stocktake.start')).click();
    await page.getByRole('button', { name: '第一倉庫', exact: true }).last().click();
  };
  const scanLabel = async (labelNo: string, expectedText: string) => {
    await controls.scanCode(labelNo);
    await page.getByText(expectedText).first().waitFor();
  };
  const scanMatch = (labelNo: string) =>
    scanLabel(labelNo, t('stocktake.outcomes.matched', { labelNo }));
  const finishStocktake = async () => {
    await getButton(t('stocktake.finish.action')).click();
    await page.getByText(t('stocktake.finish.title')).waitFor();
    await capture('finish-confirmation');
    await getButton(t('stocktake.finish.action')).click();
    await getButton(t('stocktake.report.share')).waitFor();
  };

  await controls.loadSampleRecords(120);
  await openStocktakes();
  await page.getByText(t('stocktake.emptyTitle')).waitFor();
  await capture('none-yet');

  await openScopeSheet();
  await getButton('棚3').waitFor();
  await capture('choose-scope');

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

  await getButton(t('stocktake.filters.unresolved')).click();
  await capture('to-check');

  await getButton(t('stocktake.answers.misplaced')).click();
  await page.getByText(t('stocktake.moveHere.from')).waitFor();
  await capture('move-here');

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

  await finishStocktake();
  await capture('report');

  await getButton(t('common.back')).click();
  await controls.simulate({ cameraPermission: 'granted' });
  await openScopeSheet();
  await getButton('棚3').click();
  for (let serial = 97; serial <= 108; serial++) {
    await scanMatch(`D-${String(serial).padStart(6, '0')}`);
  }
  await capture('everything-found');

  await finishStocktake();
  await capture('report-complete');

  await getButton(t('common.back')).click();
  await openScopeSheet();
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
