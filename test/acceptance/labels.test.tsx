import { screen } from '@testing-library/react-native';

import { getNextLabelNo } from '@/services/labels/nextLabelNo';
import { recordPrintedRange } from '@/services/labels/printedRangeCommands';
import { selectEntities } from '@/services/register/entityTables';
import type { Register } from '@/services/register/registerTypes';
import { fillField, openTab, tap } from '@/test/support/captureSteps';
import { type RenderedApp, renderApp } from '@/test/support/renderApp';
import { addContainer } from '@/test/support/testRegister';

async function navigateToPrintLabels() {
  await openTab('Settings');
  await tap(/^Print labels/);
  await screen.findByLabelText('Start number');
}

async function openPrintLabels(seed?: (register: Register) => Promise<unknown>) {
  const app = await renderApp({ seed });
  await navigateToPrintLabels();
  return app;
}

function listPrintedLabelNos(app: RenderedApp) {
  return app.services.printer.printedDocuments.at(-1)?.html.match(/D-\d{6}/g) ?? [];
}

async function readPrintedRanges(app: RenderedApp) {
  return selectEntities((await app.openRegister()).database, 'printedLabelRange', '');
}

it('acceptance check 8: one sheet starting at 123 shares a PDF of D-000123 to D-000187', async () => {
  const app = await openPrintLabels();

  await fillField('Start number', '123');
  await tap('Print D-000123 to D-000187');

  expect(listPrintedLabelNos(app)).toEqual(
    Array.from({ length: 65 }, (_, index) => `D-000${123 + index}`),
  );
  expect(app.services.sharedFiles).toMatchObject([
    { fileName: 'labels_D-000123_D-000187.pdf', mimeType: 'application/pdf' },
  ]);
});

it('starts at the next unused number', async () => {
  await openPrintLabels((register) => addContainer(register, { labelNo: 'D-000041' }));

  expect(screen.getByLabelText('Start number')).toHaveDisplayValue('D-000042');
});

it('records the printed range and moves the next number past it', async () => {
  const app = await openPrintLabels();

  await tap('Sheets: more');
  await tap('Print D-000001 to D-000130');

  expect(await readPrintedRanges(app)).toMatchObject([
    { firstLabelNo: 'D-000001', lastLabelNo: 'D-000130' },
  ]);
  expect(await getNextLabelNo(await app.openRegister())).toBe('D-000131');
});

it('offers no fewer than 1 sheet', async () => {
  await openPrintLabels();

  expect(screen.getByRole('button', { name: 'Sheets: less' })).toBeDisabled();
});

it('offers no more than 20 sheets', async () => {
  await openPrintLabels();

  for (let tapCount = 0; tapCount < 20; tapCount++) await tap('Sheets: more');

  expect(screen.getByRole('button', { name: 'Print D-000001 to D-001300' })).toBeOnTheScreen();
});

it('shares the PDF again without using more numbers', async () => {
  const app = await openPrintLabels();
  await tap(/^Print D-/);

  await tap('Share the PDF again');

  expect(app.services.sharedFiles).toHaveLength(2);
  expect(await readPrintedRanges(app)).toHaveLength(1);
});

it('prints fewer numbers on a sheet with peeled labels', async () => {
  await openPrintLabels();

  await tap(/^Start position/);
  await tap('Row: more');
  await tap('Column: more');
  await tap('Done');

  expect(screen.getByRole('button', { name: 'Print D-000001 to D-000059' })).toBeEnabled();
});

it('remembers the paper and the offset after a restart', async () => {
  const app = await openPrintLabels();
  await tap(/^Paper and alignment/);
  await tap('No gaps');
  await tap('Move left');

  await app.restartApp();
  await navigateToPrintLabels();

  expect(screen.getByText('No gaps · 0.5 mm left')).toBeOnTheScreen();
});

it.each([
  ['999936', 'Numbers end at D-999999.'],
  ['abc', 'Enter a number such as D-000123 or 123.'],
])('refuses the start number %s', async (startText, expectedMessage) => {
  await openPrintLabels();

  await fillField('Start number', startText);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Print labels' })).toBeDisabled();
});

it('shows a hint instead of a label while the start number is invalid', async () => {
  await openPrintLabels();

  await fillField('Start number', 'abc');

  expect(screen.getByText('Check the start number to see the labels.')).toBeOnTheScreen();
});

it('asks before printing numbers far past the next one', async () => {
  await openPrintLabels();

  await fillField('Start number', '999935');
  await tap('Print D-999935 to D-999999');

  expect(screen.getByText('Start at D-999935?')).toBeOnTheScreen();
});

describe('a range with saved and printed numbers', () => {
  async function requestUsedRange() {
    const app = await openPrintLabels(async (register) => {
      await addContainer(register, { labelNo: 'D-000002' });
      await register.write((transaction) =>
        recordPrintedRange(transaction, { firstLabelNo: 'D-000001', lastLabelNo: 'D-000010' }),
      );
    });
    await fillField('Start number', '1');
    await tap('Print D-000001 to D-000065');
    return app;
  }

  it('is warned about with both counts', async () => {
    await requestUsedRange();

    expect(
      screen.getByText(/^1 number belongs to a record\.\s9 numbers have been printed before/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Print anyway', 1],
    ['Cancel', 0],
  ])('after "%s" gives %i PDF', async (buttonName, expectedFileCount) => {
    const app = await requestUsedRange();

    await tap(buttonName);

    expect(app.services.sharedFiles).toHaveLength(expectedFileCount);
  });
});

describe('no number is used', () => {
  it('when storage is full', async () => {
    const app = await openPrintLabels();
    app.services.disk.isFull = true;

    await tap(/^Print D-/);

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(await readPrintedRanges(app)).toEqual([]);
  });

  it('when sharing is unavailable', async () => {
    const app = await openPrintLabels();
    app.services.shareSheet.isSharingAvailable = false;

    await tap(/^Print D-/);

    expect(screen.getByText(/cannot share files/)).toBeOnTheScreen();
    expect(await readPrintedRanges(app)).toEqual([]);
  });

  it('when the user cancels during the conversion to PDF', async () => {
    const app = await openPrintLabels();
    let finishConversion = (_uri: string) => {};
    app.services.printer.createPdf = () => new Promise((resolve) => (finishConversion = resolve));
    await tap(/^Print D-/);

    await tap('Cancel');
    finishConversion('file:///labels.pdf');

    expect(await screen.findByRole('button', { name: /^Print D-000001/ })).toBeOnTheScreen();
    expect(await readPrintedRanges(app)).toEqual([]);
  });

  it('by the test sheet', async () => {
    const app = await openPrintLabels();

    await tap(/^Paper and alignment/);
    await tap('Print a test sheet');

    expect(app.services.sharedFiles).toMatchObject([{ fileName: 'labels_test-sheet.pdf' }]);
    expect(await readPrintedRanges(app)).toEqual([]);
  });
});

describe('labels for existing records', () => {
  it('reprints one label from Record detail without using a number', async () => {
    const app = await renderApp({
      seed: (register) => addContainer(register, { labelNo: 'D-000041' }),
    });

    await tap(/^D-000041/);
    await tap('More actions');
    await tap('Reprint label');
    await tap('Print D-000041');

    expect(listPrintedLabelNos(app)).toEqual(['D-000041']);
    expect(await readPrintedRanges(app)).toEqual([]);
  });

  it('prints the numbers of a large import in PDFs of 20 sheets', async () => {
    const app = await renderApp();
    const rows = Array.from({ length: 1302 }, (_, index) => `Box ${index},Warehouse A`);
    app.services.filePicker.queueFile('ledger.csv', ['title,site', ...rows].join('\n'));
    await openTab('Settings');
    for (const name of [/^Import a ledger/, 'Choose a file', 'Next', /^Import 1,302/])
      await tap(name);
    await tap('Print 1,302 labels');

    await tap('Print D-000001 to D-001300');
    await tap('Print the other 2');
    await tap('Print D-001301 to D-001302');

    expect(app.services.sharedFiles.map((file) => file.fileName)).toEqual([
      'labels_D-000001_D-001300.pdf',
      'labels_D-001301_D-001302.pdf',
    ]);
  });
});
