import { screen } from '@testing-library/react-native';

import type { Register } from '@/services/register/registerTypes';
import {
  fillField,
  getFieldValue,
  LEASE_PAGE,
  openTab,
  photographPages,
  readRecords,
  startCapture,
  tap,
} from '@/test/support/captureSteps';
import { type RenderedApp, renderApp } from '@/test/support/renderApp';
import { addContainer, editContainer } from '@/test/support/testRegister';

function printFirstSheet(register: Register) {
  return register.write((transaction) =>
    transaction.storeEntities({
      printedLabelRange: [
        {
          id: transaction.createId(),
          firstLabelNo: 'D-000001',
          lastLabelNo: 'D-000065',
          printedAt: transaction.timestamp,
        },
      ],
    }),
  );
}

async function addDeletedContainer(register: Register) {
  const { id } = await addContainer(register, { title: 'Old leases' });
  await editContainer(register, id, { deleted: true });
}

async function enterLabelNo(text: string) {
  await openTab('Capture');
  await fillField('Number', text);
  await tap('Next');
}

async function saveAtSite(site = 'Warehouse A') {
  await fillField('Site', site);
  await tap('Save');
}

async function registerScannedLabel(app: RenderedApp, labelNo: string) {
  await openTab('Search');
  await tap('Scan a label');
  await app.scanCode(labelNo);
  await tap(`Register ${labelNo}`);
}

it('saves a typed short number in its full form', async () => {
  const app = await renderApp();

  await enterLabelNo('１２３');
  await saveAtSite();

  expect(await readRecords(app)).toMatchObject([{ labelNo: 'D-000123' }]);
});

it('explains a number that cannot be read', async () => {
  await renderApp();

  await enterLabelNo('D-12x');

  expect(screen.getByText('Enter a number such as D-000123 or 123.')).toBeOnTheScreen();
});

describe('a label scanned in step 1', () => {
  async function scanLabel(labelNo: string) {
    const app = await renderApp({
      seed: (register) => addContainer(register, { title: 'Leases' }),
    });
    await openTab('Capture');
    await tap('Scan a label');
    await app.scanCode(labelNo);
    return app;
  }

  it('fills the number and goes on to the location', async () => {
    const app = await scanLabel('D-000042');

    await saveAtSite();

    expect((await readRecords(app))[1]).toMatchObject({ labelNo: 'D-000042' });
  });

  it('is refused at once when it is in use', async () => {
    await scanLabel('D-000001');

    expect(screen.getByText('Number already used by Leases')).toBeOnTheScreen();
  });
});

it('keeps the accepted number when printing moves the next one', async () => {
  const app = await renderApp();
  await startCapture();
  await openTab('Settings');
  await tap(/^Print labels/);
  await fillField('Start number', '100');
  await tap('Print D-000100 to D-000164');
  await openTab('Capture');

  await tap('Save');

  expect(await readRecords(app)).toMatchObject([{ labelNo: 'D-000001' }]);
});

it('offers the next number after a refusal', async () => {
  await renderApp({ seed: (register) => addContainer(register) });
  await enterLabelNo('1');

  await tap('Use next number D-000002');

  expect(getFieldValue('Number')).toBe('D-000002');
});

it('prefills the number that Settings has reset', async () => {
  await renderApp({
    seed: async (register) => {
      const { id } = await addContainer(register, { labelNo: 'D-000900' });
      await editContainer(register, id, { labelNo: 'D-000009' });
    },
  });
  await openTab('Capture');
  expect(getFieldValue('Number')).toBe('D-000901');

  await openTab('Settings');
  await tap(/^Next number/);
  await tap('Reset');
  await openTab('Capture');

  expect(getFieldValue('Number')).toBe('D-000010');
});

it('asks once about a number far ahead of the next one', async () => {
  const app = await renderApp();
  await enterLabelNo('5000');

  await tap('Use this number');
  await saveAtSite();

  expect(await readRecords(app)).toMatchObject([{ labelNo: 'D-005000' }]);
});

describe('the number of a deleted record', () => {
  it('can restore that record', async () => {
    const app = await renderApp({ seed: addDeletedContainer });
    await enterLabelNo('1');

    await tap('Restore that record');

    expect(screen.getByRole('button', { name: 'Heading: Old leases' })).toBeOnTheScreen();
    expect(await readRecords(app)).toMatchObject([{ deleted: false }]);
  });

  it('can be reused', async () => {
    const app = await renderApp({ seed: addDeletedContainer });
    await enterLabelNo('1');

    await tap('Reuse the number');
    await saveAtSite('Warehouse B');

    const liveRecords = (await readRecords(app)).filter(({ deleted }) => !deleted);
    expect(liveRecords).toMatchObject([{ labelNo: 'D-000001', site: 'Warehouse B' }]);
  });
});

describe('after a sheet has been printed', () => {
  it('offers its first unused label as a chip', async () => {
    await renderApp({ seed: printFirstSheet });
    await openTab('Capture');
    expect(getFieldValue('Number')).toBe('D-000066');

    await tap('Use printed label D-000001');

    expect(getFieldValue('Number')).toBe('D-000001');
  });

  it('prefills the label after the one just saved', async () => {
    await renderApp({ seed: printFirstSheet });
    await enterLabelNo('10');
    await saveAtSite();

    await tap('Next container');

    expect(getFieldValue('Number')).toBe('D-000011');
  });
});

describe('a label scanned in Search', () => {
  const seed = (register: Register) => addContainer(register);

  it('is saved and returns to Search', async () => {
    const app = await renderApp({ seed });
    await registerScannedLabel(app, 'D-000007');

    await saveAtSite();

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
    expect((await readRecords(app))[1]).toMatchObject({ labelNo: 'D-000007' });
  });

  it('moves the untouched number of the Capture tab', async () => {
    const app = await renderApp({ seed });
    await openTab('Capture');
    await registerScannedLabel(app, 'D-000002');
    await saveAtSite();

    await openTab('Capture');

    expect(getFieldValue('Number')).toBe('D-000003');
  });

  it('becomes the prefilled site of the untouched Capture tab', async () => {
    const app = await renderApp({ seed });
    await openTab('Capture');
    await registerScannedLabel(app, 'D-000007');
    await saveAtSite('Scanned site');

    await openTab('Capture');
    await tap(/Location/, 'tab');

    expect(getFieldValue('Site')).toBe('Scanned site');
  });

  it('leaves the draft of the Capture tab intact', async () => {
    const app = await renderApp({ seed });
    await startCapture('Tab site');
    await registerScannedLabel(app, 'D-000007');
    await saveAtSite('Scanned site');

    await app.restartApp();
    await openTab('Capture');

    expect(getFieldValue('Site')).toBe('Tab site');
  });

  it('asks before Back discards its photos', async () => {
    const app = await renderApp({ seed });
    await registerScannedLabel(app, 'D-000007');
    await fillField('Site', 'Warehouse A');
    await photographPages(app, LEASE_PAGE);

    await tap('Back');
    await tap('Discard');

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
    expect(await app.services.photoStorage.listFileNames()).toEqual([]);
  });
});
