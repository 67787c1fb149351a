import { setUpPreview } from './support/setUpPreview';

const openPreview = setUpPreview();

it('captures a sample page and finds the record after a reload', async () => {
  const { page, consoleErrors, getExternalRequestUrls } = await openPreview();
  const tap = (name: string) => page.getByRole('button', { name, exact: true }).click();

  await page.getByRole('tab', { name: 'Capture' }).click();
  await tap('Next');
  await page.getByRole('textbox', { name: 'Site' }).fill('Warehouse A');
  await tap('Take photos');
  await tap('Allow camera');
  await tap('Take photo');
  await page.getByText('2018-04-01 – 2023-03-31').waitFor();
  await tap('Done');
  await tap('Save');
  await page.getByText('Put this number on the container').waitFor();

  await page.reload();
  await page.getByRole('searchbox').fill('３０２号室');
  await page.getByRole('button', { name: /^D-000001.*Warehouse A.*302号室/ }).click();

  await page.getByRole('button', { name: 'Property: 青葉ハイツ' }).waitFor();
  await page.getByRole('button', { name: 'Photo 1' }).waitFor();
  expect(consoleErrors).toEqual([]);
  expect(getExternalRequestUrls()).toEqual([]);
});
