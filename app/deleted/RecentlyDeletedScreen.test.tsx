import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time/durations';
import {
  fillField,
  openTab,
  photographPages,
  startCapture,
  tap,
} from '@/test/support/captureSteps';
import { renderApp } from '@/test/support/renderApp';
import { addContainer, editContainer } from '@/test/support/testRegister';

async function openRecentlyDeleted() {
  await openTab('Settings');
  await tap(/Recently deleted/);
}

/** "Lease" was D-000001 and is deleted. */
async function openWithDeletedLease({ isNumberReused = false } = {}) {
  await renderApp({
    seed: async (register) => {
      const { id, labelNo } = await addContainer(register, { title: 'Lease' }, ['302号室']);
      await editContainer(register, id, { deleted: true });
      if (isNumberReused) await addContainer(register, { labelNo, title: 'Invoices' });
    },
  });
  await openRecentlyDeleted();
}

async function deletePhotographedRecord() {
  const app = await renderApp();
  await startCapture();
  await photographPages(app, '請求書');
  await tap('Save');
  await openTab('Search');
  for (const name of [/^D-000001/, 'More actions', 'Delete record', 'Delete']) await tap(name);
  return app;
}

it('restores a record with its inventory', async () => {
  await openWithDeletedLease();

  await tap('Restore D-000001');

  expect(screen.getByText('Nothing has been deleted')).toBeOnTheScreen();
  await openTab('Search');
  await tap(/^D-000001, Lease/);
  expect(await screen.findByText('302号室')).toBeOnTheScreen();
});

it('restores a record with its photos on the last day that they are kept', async () => {
  const app = await deletePhotographedRecord();
  app.services.clock.advanceTime(29 * DAY_MS);
  await app.restartApp();
  await openRecentlyDeleted();

  await tap('Restore D-000001');

  await openTab('Search');
  await tap(/^D-000001/);
  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  expect(await app.services.photoStorage.listFileNames()).not.toHaveLength(0);
});

it('says how much longer the photos are kept', async () => {
  const app = await deletePhotographedRecord();

  app.services.clock.advanceTime(10 * DAY_MS);
  await openRecentlyDeleted();

  expect(await screen.findByText('Photos kept 20 more days')).toBeOnTheScreen();
});

describe('when the number is in use', () => {
  it('restores the record under the next number', async () => {
    await openWithDeletedLease({ isNumberReused: true });
    await tap('Restore D-000001');

    await tap('Restore');

    expect(screen.getByText('Restored D-000002')).toBeOnTheScreen();
  });

  it.each([
    ['1', 'Number already used by Invoices'],
    ['abc', 'Enter a number such as D-000123 or 123.'],
  ])('refuses the number %s', async (text, expectedError) => {
    await openWithDeletedLease({ isNumberReused: true });
    await tap('Restore D-000001');
    await fillField('Number', text);

    await tap('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('asks before it uses a number far past the next one', async () => {
    await openWithDeletedLease({ isNumberReused: true });
    await tap('Restore D-000001');
    await fillField('Number', '9000');

    await tap('Restore');

    expect(screen.getByText('Use D-009000?')).toBeOnTheScreen();
  });

  it('asks again after the question was dismissed', async () => {
    await openWithDeletedLease({ isNumberReused: true });
    await tap('Restore D-000001');
    await tap('Close');

    await tap('Restore D-000001');

    expect(screen.getByText('D-000001 now belongs to “Invoices”.')).toBeOnTheScreen();
  });
});
