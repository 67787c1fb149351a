import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ page, t, controls, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name }).last();
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  const openRecentlyDeleted = async () => {
    await openTab(t('common.tabs.settings'));
    await getButton(t('settings.recentlyDeleted')).click();
  };
  const openRecord = async (labelNo: string) => {
    await page.getByLabel(t('search.fieldLabel'), { exact: true }).first().fill(labelNo);
    await getButton(labelNo).click();
  };
  const chooseRecordAction = async (labelNo: string, actionName: string) => {
    await openRecord(labelNo);
    await getButton(t('record.moreActions')).click();
    await getButton(actionName).click();
  };

  await controls.loadSampleRecords(20);
  await openRecentlyDeleted();
  await page.getByText(t('storeroom.deleted.emptyTitle')).waitFor();
  await capture('empty');

  await controls.simulate({ cameraPermission: 'granted' });
  await controls.restartApp();
  await openRecord('D-000020');
  await getButton(t('record.addPhotos')).click();
  await getButton(t('capture.photos.shutter')).click();
  await getButton(t('common.done')).click();
  await getButton(t('capture.photos.photo', { number: 1 })).waitFor();

  for (const labelNo of ['D-000018', 'D-000019', 'D-000020']) {
    await controls.restartApp();
    await chooseRecordAction(labelNo, t('record.delete'));
    await getButton(t('common.delete')).click();
    await getButton(t('common.undo')).waitFor();
  }
  await controls.restartApp();
  await chooseRecordAction('D-000017', t('record.editLabelNo'));
  await page.getByRole('textbox', { name: t('common.fields.labelNo') }).fill('20');
  await getButton(t('common.save')).click();
  await getButton(t('capture.labelNo.reuse')).click();
  await page.getByRole('heading', { name: 'D-000020', exact: true }).waitFor();

  await controls.restartApp();
  await openRecentlyDeleted();
  const restoreButton = getButton(t('storeroom.deleted.restoreNumber', { labelNo: 'D-000020' }));
  await restoreButton.waitFor();
  await capture('list');

  await restoreButton.click();
  await page.getByText(t('storeroom.deleted.renumberTitle')).waitFor();
  await capture('number-in-use');
};
