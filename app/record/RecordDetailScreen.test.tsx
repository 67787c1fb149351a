import { screen } from '@testing-library/react-native';

import type { ContainerValues } from '@/domain/containers/container';
import { changeContainer, type NewContainer } from '@/domain/containers/containerChanges';
import { DAY_MS } from '@/domain/time/durations';
import { DELETED_PHOTO_RETENTION_DAYS } from '@/services/photos/photoRetention';
import {
  fillField,
  getFieldValue,
  INVOICE_LINE,
  INVOICE_PAGE,
  LEASE_PAGE,
  openRecord,
  photographPages,
  readRecords,
  tap,
} from '@/test/support/captureSteps';
import { createTestServices } from '@/test/support/createTestServices';
import { FakeSyncServer } from '@/test/support/fakeSyncServer';
import { advanceTime, type RenderedApp, renderApp } from '@/test/support/renderApp';
import { storeConnection } from '@/test/support/syncDevice';
import { addContainer } from '@/test/support/testRegister';

async function renderRecord(values: Partial<NewContainer> = {}, lineTexts: string[] = []) {
  const app = await renderApp({ seed: (register) => addContainer(register, values, lineTexts) });
  await openRecord();
  return app;
}

async function readRecord(app: RenderedApp) {
  return (await readRecords(app))[0]!;
}

async function selectAction(name: string) {
  await tap('More actions');
  await tap(name);
}

describe('fields', () => {
  it.each([
    ['Heading', 'Heading', '青葉 契約一式', { title: '青葉 契約一式' }],
    ['Document type', 'Document type', '契約書', { docType: '契約書' }],
    ['Property', 'Property', '青葉ハイツ', { propertyName: '青葉ハイツ' }],
    ['Period', 'From', '平成30年度', { yearFrom: '2018-04-01', yearTo: '2019-03-31' }],
    ['Location', 'Shelf', '棚3', { site: 'Warehouse A', shelf: '棚3' }],
  ])('edits the %s', async (tileLabel, inputLabel, text, expectedValues) => {
    const app = await renderRecord();
    await tap(new RegExp(`^${tileLabel}:`));

    await fillField(inputLabel, text);
    await tap('Save');

    expect(await readRecord(app)).toMatchObject(expectedValues);
  });

  it('refuses a heading over 200 characters and keeps it in the field', async () => {
    await renderRecord();
    await tap(/^Heading:/);

    await fillField('Heading', 'あ'.repeat(201));
    await tap('Save');

    expect(screen.getByText('Use 200 characters or fewer.')).toBeOnTheScreen();
    expect(getFieldValue('Heading')).toHaveLength(201);
  });

  it('asks before closing over typed text', async () => {
    await renderRecord();
    await tap(/^Heading:/);
    await fillField('Heading', '青葉');

    await tap('Close');
    await tap('Keep editing');

    expect(getFieldValue('Heading')).toBe('青葉');
  });

  it('changes the number', async () => {
    await renderRecord();
    await selectAction('Change number');

    await fillField('Number', '42');
    await tap('Save');

    expect(screen.getByRole('heading', { name: 'D-000042' })).toBeOnTheScreen();
  });

  it('refuses the number of another record', async () => {
    await renderApp({
      seed: async (register) => {
        await addContainer(register);
        await addContainer(register, { title: 'Leases' });
      },
    });
    await openRecord();
    await selectAction('Change number');

    await fillField('Number', '2');
    await tap('Save');

    expect(screen.getByText('Number already used by Leases')).toBeOnTheScreen();
  });
});

describe('inventory', () => {
  it('adds several lines in one sheet', async () => {
    const app = await renderRecord();
    await tap('Add a line');

    await fillField('Document', 'Lease');
    await tap('Save and add another');
    await fillField('Document', 'Deed');
    await tap('Save');

    expect((await readRecord(app)).lineTexts).toEqual(['Lease', 'Deed']);
  });

  it('edits a line', async () => {
    const app = await renderRecord({}, ['Lease']);
    await tap(/Lease/);

    await fillField('Document', 'Lease 302');
    await tap('Save');

    expect((await readRecord(app)).lineTexts).toEqual(['Lease 302']);
  });

  it('restores a deleted line at its index with Undo', async () => {
    const app = await renderRecord({}, ['Lease', 'Deed']);
    await tap(/Lease/);
    await tap('Delete line');
    expect((await readRecord(app)).lineTexts).toEqual(['Deed']);

    await tap('Undo');

    expect((await readRecord(app)).lineTexts).toEqual(['Lease', 'Deed']);
  });

  it('moves a line', async () => {
    const app = await renderRecord({}, ['Lease', 'Deed', 'Plan']);
    await tap('Reorder');

    await tap('Move down: Lease');

    expect((await readRecord(app)).lineTexts).toEqual(['Deed', 'Lease', 'Plan']);
  });

  it('renders only the visible rows of 1,000 lines', async () => {
    await renderRecord(
      {},
      Array.from({ length: 1000 }, (_, index) => `Lease ${index}`),
    );

    expect(screen.getAllByText(/^Lease \d+$/).length).toBeLessThan(40);
  });
});

describe('photos', () => {
  it('fills empty fields, widens the span and adds lines, and replaces nothing', async () => {
    const app = await renderRecord({
      title: '契約書',
      yearFrom: '2020-01-01',
      yearTo: '2020-12-31',
    });

    await photographPages(app, INVOICE_PAGE);

    expect(await readRecord(app)).toMatchObject({
      title: '契約書',
      propertyName: 'グランメゾン桜坂',
      yearFrom: '2020-01-01',
      yearTo: '2026-05-20',
      lineTexts: [INVOICE_LINE],
    });
  });

  it('offers another heading as a chip', async () => {
    const app = await renderRecord({ title: '契約書' });
    await photographPages(app, INVOICE_PAGE);

    await tap('Heading: use 請求書');

    expect(screen.getByRole('button', { name: 'Heading: 請求書' })).toBeOnTheScreen();
  });

  it('shows the text read from a photo', async () => {
    const app = await renderRecord();
    await photographPages(app, LEASE_PAGE);
    await tap('Photo 1');

    await tap('Show text');

    expect(screen.getByText(/賃料 月額 98,000円/)).toBeOnTheScreen();
  });
});

describe('status', () => {
  it('becomes undecided with a reason', async () => {
    const app = await renderRecord({ title: 'Leases' });
    await tap(/^Status:/);

    await tap('Undecided: Mixed contents', 'radio');

    expect(await readRecord(app)).toMatchObject({
      title: 'Leases',
      undecidedReason: 'mixed_contents',
    });
  });

  it('gives an undecided record the default heading when its own is cleared', async () => {
    const app = await renderRecord({
      title: 'Leases',
      status: 'undecided',
      undecidedReason: 'other',
    });
    await tap(/^Heading:/);

    await fillField('Heading', '');
    await tap('Save');

    expect(await readRecord(app)).toMatchObject({ title: '(undecided)' });
  });

  it('is confirmed with one tap when it has a heading and nothing to suggest', async () => {
    const app = await renderRecord({ status: 'undecided', undecidedReason: 'other' });
    await photographPages(app, LEASE_PAGE);

    await tap('Confirm');

    expect(await readRecord(app)).toMatchObject({ status: 'confirmed', title: '建物賃貸借契約書' });
  });

  it('loses the reason and the default heading when it is confirmed', async () => {
    const app = await renderRecord({ status: 'undecided', undecidedReason: 'other' });
    await tap(/^Status:/);

    await tap('Confirmed', 'radio');
    await tap('Confirm');

    expect(await readRecord(app)).toMatchObject({
      status: 'confirmed',
      undecidedReason: null,
      title: '',
    });
  });
});

it('sets the seen date', async () => {
  await renderRecord();

  await tap('Stocktake: seen');

  expect(screen.getByText('2026-06-01')).toBeOnTheScreen();
});

it('opens label printing for its number', async () => {
  await renderRecord();

  await selectAction('Reprint label');

  expect(screen.getByRole('button', { name: /Print D-000001/ })).toBeOnTheScreen();
});

it('deletes after a confirmation, and offers Undo', async () => {
  const app = await renderRecord();
  await selectAction('Delete record');
  await tap('Delete');
  expect(await readRecord(app)).toMatchObject({ deleted: true });

  await tap('Undo');

  expect(await readRecord(app)).toMatchObject({ deleted: false });
});

it('deletes the expired photos of a deleted record without a restart', async () => {
  const app = await renderRecord();
  await photographPages(app, LEASE_PAGE);
  await selectAction('Delete record');
  await tap('Delete');
  app.services.clock.advanceTime(DELETED_PHOTO_RETENTION_DAYS * DAY_MS);

  await app.setAppState('active');

  expect(await app.services.photoStorage.listFileNames()).toEqual([]);
});

describe('a change from another device', () => {
  async function renderSyncedRecord() {
    const [services, server] = [createTestServices(), new FakeSyncServer()];
    const app = await renderApp({
      services,
      seed: async (register) => {
        await storeConnection(services, register, server);
        await addContainer(register);
      },
    });
    await openRecord();

    async function changeRemotely(changes: Partial<ContainerValues>) {
      const { lineTexts: _, ...container } = await readRecord(app);
      const stamp = { updatedAt: services.clock.now().toISOString(), manual: true };
      const payload = changeContainer(container, changes, stamp);
      server.applyChanges([{ entityType: 'container', payload }]);
      await app.setAppState('background');
      await app.setAppState('active');
      await advanceTime(5000);
    }
    return { app, changeRemotely };
  }

  it('is kept together with the text that was being typed', async () => {
    const { app, changeRemotely } = await renderSyncedRecord();
    await tap(/^Heading:/);
    await fillField('Heading', '青葉');

    await changeRemotely({ title: 'Remote heading', site: 'Annex' });
    await tap('Save');

    expect(await readRecord(app)).toMatchObject({ title: '青葉', site: 'Annex' });
  });

  it('to the shelf is kept when the user saves a position', async () => {
    const { app, changeRemotely } = await renderSyncedRecord();
    await tap(/^Location:/);
    await fillField('Position', '上段');

    await changeRemotely({ shelf: '棚9' });
    await tap('Save');

    expect(await readRecord(app)).toMatchObject({ shelf: '棚9', position: '上段' });
  });

  it('that deletes the record offers to restore it', async () => {
    const { app, changeRemotely } = await renderSyncedRecord();
    await changeRemotely({ deleted: true });
    expect(screen.getByText('This record has been deleted.')).toBeOnTheScreen();

    await tap('Restore');

    expect(await readRecord(app)).toMatchObject({ deleted: false });
  });
});
