import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  getFieldValue,
  INVOICE_PAGE,
  LEASE_LINE,
  LEASE_PAGE,
  openRecord,
  openTab,
  photographPages,
  readRecords,
  startCapture,
  tap,
} from '@/test/support/captureSteps';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { addContainer } from '@/test/support/testRegister';

it('acceptance check 1: a captured box appears in Search with its location', async () => {
  await renderApp();
  await screen.findByText('No containers yet. Tap Capture.');

  await startCapture('Warehouse A');
  await fillField('Shelf', 'Shelf 3');
  await tap('Save');
  await openTab('Search');

  const row = await screen.findByRole('button', { name: /^D-000001/ });
  expect(row).toHaveTextContent(/D-000001 \(no heading\).?Warehouse A › Shelf 3/);
});

it('acceptance check 2: an era date is suggested as a Western date', async () => {
  const app = await renderApp();
  await startCapture();

  await photographPages(app, '令和8年5月20日');

  expect(getFieldValue('From')).toBe('2026-05-20');
});

it('acceptance check 3: two dates become the span', async () => {
  const app = await renderApp();
  await startCapture();

  await photographPages(app, '契約期間 平成30年4月1日〜令和5年3月31日');

  expect([getFieldValue('From'), getFieldValue('To')]).toEqual(['2018-04-01', '2023-03-31']);
});

it('acceptance check 4: a later photo leaves a manual heading unchanged', async () => {
  const app = await renderApp();
  await startCapture();
  await photographPages(app, LEASE_PAGE);
  await fillField('Heading', '青葉 契約一式');

  await photographPages(app, INVOICE_PAGE, INVOICE_PAGE);

  expect(getFieldValue('Heading')).toBe('青葉 契約一式');
  expect(screen.getByText('manual')).toBeOnTheScreen();
});

it('acceptance check 7: an undecided box appears in Review under its reason', async () => {
  await renderApp();
  await startCapture();

  await tap('Undecided for now');
  await tap('Sealed envelope', 'radio');
  await tap('Save');
  await openTab('Review');

  expect(await screen.findByRole('heading', { name: /Sealed envelope/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^D-000001.*\(undecided\)/ })).toBeOnTheScreen();
});

it('acceptance check 9: a second container with the same number is refused', async () => {
  const app = await renderApp({
    seed: (register) => addContainer(register, { labelNo: 'D-000123', title: 'Leases' }),
  });
  await openTab('Capture');
  await fillField('Number', 'D-000123');
  await tap(/Location/, 'tab');
  await fillField('Site', 'Warehouse B');

  await tap('Save');

  expect(screen.getByText('Number already used by Leases')).toBeOnTheScreen();
  expect(await readRecords(app)).toHaveLength(1);
});

it('acceptance check 12: capture makes no request without a server', async () => {
  const app = await renderApp();

  await startCapture();
  await photographPages(app, LEASE_PAGE);
  await tap('Save');
  await app.setAppState('active');

  expect(await readRecords(app)).toHaveLength(1);
  expect(app.services.networkStatus.requests).toEqual([]);
});

it('registers a box on the same shelf with one photo in 6 taps and no typing', async () => {
  const app = await renderApp();
  await startCapture('Warehouse A');
  await fillField('Shelf', 'Shelf 3');
  await tap('Save');
  app.services.camera.queuePage(LEASE_PAGE);

  for (const name of ['Next container', 'Next', 'Take photos', 'Take photo', 'Done', 'Save']) {
    await tap(name);
  }

  expect((await readRecords(app))[1]).toMatchObject({
    labelNo: 'D-000002',
    site: 'Warehouse A',
    shelf: 'Shelf 3',
    title: '建物賃貸借契約書',
    lineTexts: [LEASE_LINE],
  });
});

it('shows the number to put on the box after saving', async () => {
  await renderApp();
  await startCapture();

  await tap('Save');

  expect(screen.getByText('Put this number on the container')).toBeOnTheScreen();
  expect(screen.getAllByText('D-000001')[0]).toBeOnTheScreen();
});

it('goes on to the next container when the one just saved is deleted', async () => {
  await renderApp();
  await startCapture();
  await tap('Save');
  await openRecord();

  for (const name of ['More actions', 'Delete record', 'Delete']) await tap(name);

  expect(getFieldValue('Number')).toBe('D-000002');
});

it('saves once for a double tap', async () => {
  const app = await renderApp();
  await startCapture();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(await readRecords(app)).toHaveLength(1);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('keeps the draft for another try when the register cannot be written', async () => {
  const app = await renderApp();
  await startCapture('Warehouse A');
  app.services.databases.interceptStatement = (sql, name) => {
    if (name === 'register' && sql === 'COMMIT') throw new Error('disk I/O error');
  };
  await tap('Save');
  expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
  app.services.databases.interceptStatement = null;

  await tap('Save');

  expect(await readRecords(app)).toMatchObject([{ site: 'Warehouse A' }]);
});

it('returns to the location when Save finds no site', async () => {
  await renderApp();
  await openTab('Capture');
  await tap(/Photos/, 'tab');

  await tap('Save');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
});

it('refuses to save an unreadable date', async () => {
  const app = await renderApp();
  await startCapture();
  await tap(/Photos/, 'tab');
  await fillField('From', 'R8.2.30');

  await tap('Save');

  expect(screen.getByText('Enter a date such as 2026-05-20 or R8.5.20.')).toBeOnTheScreen();
  expect(await readRecords(app)).toEqual([]);
});

it('makes a field manual when its chip is chosen', async () => {
  const app = await renderApp();
  await startCapture();
  await photographPages(app, LEASE_PAGE, INVOICE_PAGE);

  await tap('Heading: use 請求書');
  await tap('Save');

  expect(await readRecords(app)).toMatchObject([
    { title: '請求書', fieldVersions: { title: { manual: true }, docType: { manual: false } } },
  ]);
});
