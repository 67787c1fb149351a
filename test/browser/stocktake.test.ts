import { readFile } from 'node:fs/promises';

import { setUpPreview } from './support/setUpPreview';

const openPreview = setUpPreview();

it('runs a stocktake across a restart and shares its report', async () => {
  const { page, controls, consoleErrors, getExternalRequestUrls } = await openPreview();
  const clickButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last().click();
  await controls.simulate({ cameraPermission: 'granted' });
  await controls.loadSampleRecords(60);
  for (const name of ['Locations', /^第一倉庫,/, /^棚1,/, 'Stocktake']) await clickButton(name);

  for (const labelNo of ['D-000001', 'D-000002', 'D-000013', 'D-000900', 'D-000050']) {
    await controls.scanCode(labelNo);
  }
  await clickButton('Move here, D-000050');
  await page.getByText('3 of 13 found').waitFor();

  await controls.restartApp();
  for (const name of ['Stocktake', /In progress/]) await clickButton(name);
  await page.getByRole('checkbox', { checked: false }).first().click();
  await page.getByText('4 of 13 found').waitFor();
  await clickButton('Finish');
  await page.getByText('Finish this stocktake?').waitFor();
  await clickButton('Finish');
  const downloadPromise = page.waitForEvent('download');
  await clickButton('Share report (CSV)');

  const report = await readFile(await (await downloadPromise).path(), 'utf8');
  const [, ...rows] = report.trimEnd().split('\r\n');
  expect(rows.map((row) => row.split(',')[1])).toEqual([
    ...Array(4).fill('Found'),
    ...Array(9).fill('Missing'),
    'Misplaced',
    'Unregistered',
  ]);
  expect(consoleErrors).toEqual([]);
  expect(getExternalRequestUrls()).toEqual([]);
});
