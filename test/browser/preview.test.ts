import { setUpPreview } from './support/setUpPreview';

const openPreview = setUpPreview();

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };
const EMPTY_MESSAGE = 'No containers yet. Tap Capture.';

it('starts empty, with no console error and no external request', async () => {
  const { page, consoleErrors, getExternalRequestUrls } = await openPreview();

  await page.getByText(EMPTY_MESSAGE).waitFor();

  expect(consoleErrors).toEqual([]);
  expect(getExternalRequestUrls()).toEqual([]);
});

it('keeps sample records after a reload', async () => {
  const { page, controls } = await openPreview();
  await controls.loadSampleRecords(60);

  await page.reload();

  await page.getByText('D-000060').first().waitFor();
});

it('erases sample records from the toolbar', async () => {
  const { page } = await openPreview({ viewport: DESKTOP_VIEWPORT });
  const phone = page.frameLocator('iframe');
  page.on('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Add 60 sample records' }).click();
  await phone.getByText('D-000060').first().waitFor();

  await page.getByRole('button', { name: 'Erase all data' }).click();

  await phone.getByText(EMPTY_MESSAGE).waitFor();
});
