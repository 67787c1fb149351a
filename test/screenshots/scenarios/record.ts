import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ page, t, controls, capture }) => {
  const tap = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  const tapContaining = (name: string) => page.getByRole('button', { name }).last().click();
  const tapTile = (label: string) =>
    page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  const waitForText = (text: string) =>
    page.getByText(text).filter({ visible: true }).last().waitFor();
  const waitForToastToHide = (text: string) => page.getByText(text).waitFor({ state: 'hidden' });

  await controls.simulate({ cameraPermission: 'granted' });
  await page.getByRole('tab', { name: t('common.tabs.capture'), exact: true }).click();
  await waitForText(t('capture.labelNo.prefilledHint'));
  await tap(t('common.next'));
  await getField(t('common.fields.site')).fill('本社ビル地下書庫');
  await getField(t('common.fields.shelf')).fill('棚12');
  await getField(t('common.fields.position')).fill('上段 左から2番目');
  await tap(t('capture.takePhotos'));
  for (const [pageId, date] of [
    ['lease302', '2018-04-01'],
    ['lease205', '2020-10-01'],
    ['invoice', '2026-05-20'],
  ] as const) {
    await controls.simulate({ pageId });
    await tap(t('capture.photos.shutter'));
    await waitForText(date);
  }
  await tap(t('common.done'));
  await tap(t('capture.undecided'));
  await page.getByRole('radio', { name: t('common.reasons.mixed_contents') }).click();
  await tap(t('common.save'));
  await tapContaining('D-000001');
  await capture('undecided');

  await tap(t('record.confirm'));
  await capture('confirm');
  await tap(t('record.confirm'));
  await waitForText('2018-04-01 – 2026-05-20');
  await capture('confirmed');
  await waitForToastToHide(t('record.confirmed', { labelNo: 'D-000001' }));

  await tap(t('common.back'));
  await tapContaining('D-000001');
  await capture('viewing');

  await tap(t('capture.photos.photo', { number: 2 }));
  await capture('photo');
  await tap(t('capture.photos.showText'));
  await capture('photo-text');
  await tap(t('common.close'));

  await tapTile(t('common.fields.title'));
  await getField(t('common.fields.title')).fill(
    '青葉ハイツ 賃貸借契約書・修繕工事請求書ほか関係書類一式',
  );
  await capture('edit-heading');
  await tap(t('common.save'));

  await tapTile(t('common.fields.propertyName'));
  await getField(t('common.fields.propertyName')).fill('ザ・パークレジデンス横浜みなとみらい東棟');
  await tap(t('common.save'));
  await page.getByRole('button', { name: /みなとみらい東棟/ }).waitFor();
  await capture('long-values');

  await tapTile(t('common.fields.dateSpan'));
  await getField(t('common.fields.yearFrom')).fill('H30.4.1');
  await capture('edit-period');
  await tap(t('common.save'));

  await tapTile(t('common.fields.location'));
  await capture('edit-location');
  await tap(t('common.close'));

  await tapTile(t('common.fields.status'));
  await capture('status');
  await tap(t('common.close'));

  await tap(t('capture.inventory.add'));
  await getField(t('capture.inventory.lineText')).fill('鍵預り証 302号室');
  await capture('add-line');
  await tap(t('common.save'));
  await tap(t('record.markSeen'));
  await waitForText(t('record.markedSeen'));
  await waitForToastToHide(t('record.markedSeen'));
  await page.getByText('鍵預り証').evaluate((element) => element.scrollIntoView());
  await capture('inventory');
  await tap(t('capture.inventory.reorder'));
  await capture('reorder');

  await tap(t('record.moreActions'));
  await capture('menu');
  await tapContaining(t('record.editLabelNo'));
  await capture('edit-number');
  await tap(t('common.close'));

  await tap(t('common.back'));
  await tap(t('capture.saved.next'));
  await tap(t('common.next'));
  await tap(t('common.save'));
  await waitForText(t('capture.saved.title'));
  await tapContaining('D-000002');
  await capture('no-photos-no-inventory');

  await tap(t('record.addPhotos'));
  for (const [pageId, date] of [
    ['parkingContract', '2019-06-01'],
    ['verticalDeed', '土地売渡証書'],
  ] as const) {
    await controls.simulate({ pageId });
    await tap(t('capture.photos.shutter'));
    await waitForText(date);
  }
  await tap(t('common.done'));
  await waitForText('1987-03-15 – 2021-05-31');
  await capture('just-suggested');

  await page.getByRole('tab', { name: t('common.tabs.search'), exact: true }).click();
  await tapContaining('D-000002');
  await tap(t('record.moreActions'));
  await tapContaining(t('record.delete'));
  await capture('delete-confirmation');
  await tap(t('common.delete'));
  await page.getByRole('tab', { name: t('common.tabs.capture'), exact: true }).click();
  await waitForText(t('record.deletedNotice'));
  await waitForToastToHide(t('record.deleted', { labelNo: 'D-000002' }));
  await capture('deleted-elsewhere');
};
