import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ page, t, controls, capture }) => {
  const tap = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  const waitForText = (text: string) =>
    page.getByText(text).filter({ visible: true }).last().waitFor();
  const openCapture = () =>
    page.getByRole('tab', { name: t('common.tabs.capture'), exact: true }).click();
  const scrollDown = () =>
    page
      .getByText(t('common.fields.inventory'), { exact: true })
      .evaluate((element) => element.scrollIntoView());

  await controls.loadSampleRecords(60);
  await openCapture();
  await waitForText(t('capture.labelNo.prefilledHint'));
  await capture('number');

  await getField(t('common.fields.labelNo')).fill('12');
  await tap(t('common.next'));
  await waitForText(t('capture.labelNo.openOwner'));
  await capture('duplicate-number');

  await getField(t('common.fields.labelNo')).fill('61000');
  await tap(t('common.next'));
  await capture('far-number');
  await tap(t('common.cancel'));

  await getField(t('common.fields.labelNo')).fill('61');
  await tap(t('common.next'));
  await tap(t('common.save'));
  await waitForText(t('common.validation.required'));
  await capture('location-required');

  await getField(t('common.fields.site')).fill('第一倉庫');
  await getField(t('common.fields.shelf')).fill('棚3');
  await getField(t('common.fields.position')).fill('2段目');
  await capture('location');

  await tap(t('capture.takePhotos'));
  await capture('permission-not-asked');
  await tap(t('common.camera.allow'));
  await capture('camera');
  await tap(t('common.done'));
  await capture('no-photos');

  await tap(t('capture.photos.emptyTitle'));
  await controls.simulate({ isReadingPaused: true });
  await tap(t('capture.photos.shutter'));
  await waitForText(t('capture.photos.reading'));
  await capture('reading');
  await controls.simulate({ isReadingPaused: false });
  await waitForText('2018-04-01');
  await capture('read');

  await controls.simulate({ pageId: 'blank' });
  await tap(t('capture.photos.shutter'));
  await waitForText(t('capture.photos.nothingRead'));
  await capture('nothing-read');

  await controls.simulate({ pageId: 'invoice', isStorageFull: true });
  await tap(t('capture.photos.shutter'));
  await waitForText(t('capture.photos.notSaved'));
  await capture('photo-not-saved');

  await controls.simulate({ isStorageFull: false });
  await tap(t('capture.photos.shutter'));
  await waitForText('2026-05-20');
  await controls.simulate({ pageId: 'unreadable' });
  await tap(t('capture.photos.shutter'));
  await waitForText(t('capture.photos.readFailed'));
  await tap(t('common.done'));
  await page.getByText(t('capture.photos.notSaved')).waitFor({ state: 'hidden' });
  await capture('reading-failed');

  await getField(t('common.fields.title')).fill('青葉ハイツ 賃貸借契約書 一式');
  await getField(t('common.fields.yearTo')).fill('R8.2.30');
  await getField(t('common.fields.yearTo')).blur();
  await scrollDown();
  await capture('manual-and-invalid-date');
  await getField(t('common.fields.yearTo')).fill('R8.5.20');

  await controls.simulate({ cameraPermission: 'denied' });
  await controls.restartApp();
  await openCapture();
  await waitForText(t('capture.restored'));
  await capture('restored-and-denied');

  await tap(t('common.save'));
  await waitForText(t('capture.saved.title'));
  await capture('saved');

  await tap(t('capture.saved.next'));
  await waitForText(t('capture.saved.previous'));
  await capture('next-number');
  await tap(t('common.next'));
  await tap(t('capture.undecided'));
  await page.getByRole('radio', { name: t('common.reasons.sealed_envelope') }).click();
  await capture('reason');
  await tap(t('common.save'));
  await waitForText(t('capture.saved.undecidedTitle'));
  await capture('saved-undecided');

  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('button', { name: t('settings.printLabels') }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /D-000063.*D-000127/ }).click();
  await download;
  await controls.simulate({ cameraPermission: 'granted' });
  await controls.restartApp();
  await openCapture();
  await getField(t('common.fields.labelNo')).fill('128');
  await waitForText(t('capture.labelNo.usePrinted', { labelNo: 'D-000063' }));
  await capture('printed-label');
  await tap(t('capture.labelNo.scan'));
  await capture('scan');
};
