import { utils, write } from '@e965/xlsx';
import { screen, waitFor } from '@testing-library/react-native';

import { readWorkbook } from '@/domain/import/readWorkbook';
import { buildContainerChange } from '@/test/contract/protocolClient';
import { fillField, openTab, tap } from '@/test/support/captureSteps';
import { createTestServices } from '@/test/support/createTestServices';
import { FakeSyncServer } from '@/test/support/fakeSyncServer';
import {
  type FileContent,
  importFile,
  listRecords,
  readEntries,
  readLedgerFixture,
} from '@/test/support/ledgers';
import { renderApp, type RenderedApp, waitForResult } from '@/test/support/renderApp';
import { storeConnection } from '@/test/support/syncDevice';

const SAMPLE = readLedgerFixture('ledger-cp932.csv');
const ONE_BOX = '箱番号,件名,保管場所\n1,契約書,本社';

let app: RenderedApp;

async function openImport(options?: Parameters<typeof renderApp>[0]) {
  app = await renderApp(options);
  await openTab('Settings');
  await tap(/^Import a ledger/);
}

async function chooseFile(content: FileContent, sizeBytes?: number) {
  app.services.filePicker.queueFile('台帳.csv', content, sizeBytes);
  await tap('Choose a file');
}

async function previewFile(content: FileContent) {
  await chooseFile(content);
  await tap('Next');
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

function readRecords() {
  return waitForResult(async () => listRecords((await app.openRegister()).database));
}

describe('into an empty register', () => {
  beforeEach(() => openImport());

  it('previews the counts and each error, and saves nothing yet', async () => {
    await previewFile(SAMPLE);

    expect(await screen.findByLabelText('New 3')).toBeOnTheScreen();
    await expectText('Row 9 · Box B-2');
    await expectText('The site is empty.');
    expect(await readRecords()).toEqual([]);
  });

  it('imports a row without a site into the site that the user gives', async () => {
    await previewFile(SAMPLE);
    await tap('Set a site');
    await fillField('Site', '仮置き場');
    await tap('Use this site');

    await tap('Import 4 containers');

    await expectText('Imported 4 containers');
    expect((await readRecords()).at(-1)).toMatchObject({
      title: '保管場所のない行',
      site: '仮置き場',
    });
  });

  it('offers labels for the new numbers', async () => {
    await previewFile(SAMPLE);
    await tap('Import 3 containers');

    await tap('Print 3 labels');

    expect(
      await screen.findByRole('button', { name: /^Print .*(3 labels|D-000003)/ }),
    ).toBeOnTheScreen();
    await expectText('Print labels');
  });

  it('exports the rejected rows with their causes', async () => {
    await previewFile(SAMPLE);

    await tap('Export rows with errors');

    await waitFor(() => expect(app.services.sharedFiles).toHaveLength(1));
    const [sheet] = readWorkbook(app.services.sharedFiles[0]!.bytes);
    expect(sheet?.rows.map((row) => row.at(-1))).toEqual([
      'Import error',
      'Row 9: The site is empty.',
    ]);
  });

  it('imports a column where the user maps it', async () => {
    await chooseFile('件名,置き場\n契約書,本社');
    await tap(/^置き場/);
    await tap('Site', 'radio');
    await tap('Next');

    await tap('Import 1 container');

    expect(await readRecords()).toMatchObject([{ site: '本社' }]);
  });

  it('keeps unmapped columns as lines', async () => {
    await chooseFile('件名,保管場所,担当者\n契約書,本社,佐藤');
    await expectText('Not imported: 担当者');
    await tap('Keep as contents');
    await tap('Next');

    await tap('Import 1 container');

    expect(await readRecords()).toMatchObject([{ lineTexts: ['担当者: 佐藤'] }]);
  });

  it('imports the sheet that the user picks', async () => {
    const workbook = utils.book_new();
    for (const site of ['本社', '支店']) {
      utils.book_append_sheet(
        workbook,
        utils.json_to_sheet([{ 件名: '契約書', 保管場所: site }]),
        site,
      );
    }
    await chooseFile(new Uint8Array(write(workbook, { type: 'array' })));
    await tap(/Sheet/);
    await tap('支店', 'radio');
    await tap('Next');

    await tap('Import 1 container');

    expect(await readRecords()).toMatchObject([{ site: '支店' }]);
  });

  it.each([
    ['a file over 30 MB', ONE_BOX, 31 * 1024 * 1024, /over 30 MB/],
    ['a file that is no table', 'memo', undefined, /No table was found/],
  ])('refuses %s', async (_, content, sizeBytes, expectedMessage) => {
    await chooseFile(content, sizeBytes);

    await expectText(expectedMessage);
  });

  it('shows a failure midway, and leaves the register as it was', async () => {
    await previewFile(SAMPLE);
    app.services.databases.interceptStatement = (sql) => {
      if (sql.startsWith('INSERT INTO imports')) throw new Error('disk I/O error');
    };

    await tap('Import 3 containers');

    await expectText('That did not work. Please try again.');
    expect(await readRecords()).toEqual([]);
  });

  it('undoes an import after a restart', async () => {
    await previewFile(SAMPLE);
    await tap('Import 3 containers');
    await app.restartApp();
    await openTab('Settings');
    await tap(/^Import a ledger/);

    await tap(/台帳\.csv/);
    await tap(/Undo this import/);
    await tap('Undo import');

    await expectText('Removed 3 containers.');
    expect(await readRecords()).toEqual([]);
  });
});

it('adds a differing box with a known old number when the user ticks it', async () => {
  await openImport({ seed: (register) => importFile(register, ONE_BOX) });
  await previewFile(ONE_BOX.replace('契約書,本社', '図面,支店'));

  await app.user.press(await screen.findByRole('checkbox'));
  await tap('Import 1 container');

  expect(await readRecords()).toMatchObject([{ title: '契約書' }, { title: '図面' }]);
});

describe('with a server', () => {
  let server: FakeSyncServer;

  beforeEach(async () => {
    server = new FakeSyncServer();
    const services = createTestServices();
    await openImport({ services, seed: (register) => storeConnection(services, register, server) });
  });

  it("pulls first, so that a colleague's import is not repeated", async () => {
    const [entry] = await readEntries(ONE_BOX);
    server.applyChanges([buildContainerChange({ importKey: entry!.importKey })]);

    await previewFile(ONE_BOX);

    expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  it('asks before importing when it could not pull', async () => {
    await app.setConnected(false);
    await previewFile(ONE_BOX);

    await tap('Import 1 container');

    await expectText('Import without syncing?');
  });
});
