import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { storeSampleContainers } from '@/dev/sampleData/generateContainers';
import { readWorkbook } from '@/domain/import/readWorkbook';
import { DAY_MS } from '@/domain/time/durations';
import type { Register } from '@/services/register/registerTypes';
import { openTab, tap } from '@/test/support/captureSteps';
import { renderApp, type RenderedApp } from '@/test/support/renderApp';
import { addContainer } from '@/test/support/testRegister';

const CONTRACT = { title: '㈱髙橋商事 契約書 😀', yearFrom: '2026-05-20', shelf: '007' };

async function openExport(
  seed: (register: Register) => Promise<unknown> = (register) => addContainer(register, CONTRACT),
) {
  const app = await renderApp({ seed });
  await openTab('Settings');
  await tap(/^Export/);
  return app;
}

async function exportFile({ services }: RenderedApp, buttonName: string) {
  await tap(buttonName);
  await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
  return services.sharedFiles[0]!;
}

/** Makes the Japanese calendar the default of `Intl`, as the device setting does. */
function setJapaneseCalendar() {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale = 'ja-JP-u-ca-japanese', options) => new DateTimeFormat(locale, options),
    );
}

afterEach(() => jest.restoreAllMocks());

it('acceptance check 11: the CSV shows Western dates on the Japanese calendar, as UTF-8 with a BOM', async () => {
  setJapaneseCalendar();
  const app = await openExport();

  const { bytes } = await exportFile(app, 'Export CSV');

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(Buffer.from(bytes).toString().split('\r\n')[1]).toMatch(
    /^D-000001,㈱髙橋商事 契約書 😀,,,2026-05-20,,Warehouse A,007,,confirmed,,,2026-06-01T/,
  );
});

it("names the file with the date in the device's time zone", async () => {
  const app = await openExport();
  app.services.system.timeZone = 'Pacific/Honolulu';

  expect(await exportFile(app, 'Export CSV')).toMatchObject({
    fileName: 'tanafuda-2026-05-31.csv',
    mimeType: 'text/csv',
  });
});

it('shares a workbook that keeps a leading zero', async () => {
  const app = await openExport();
  await tap(/Excel workbook/, 'radio');

  const { fileName, bytes } = await exportFile(app, 'Export Excel');

  expect(fileName).toBe('tanafuda-2026-06-01.xlsx');
  expect(readWorkbook(bytes)[0]?.rows[1]).toContain('007');
});

it('says when there is nothing to export', async () => {
  await openExport(async () => undefined);

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

it('says that sharing is unavailable before it writes a file', async () => {
  const { services } = await openExport();
  services.shareSheet.isSharingAvailable = false;

  await tap('Export CSV');

  expect(await screen.findByText(/cannot share files/)).toBeOnTheScreen();
  expect(services.temporaryFiles.filesByUri.size).toBe(0);
});

it('says that storage is full, and shares nothing', async () => {
  const { services } = await openExport();
  services.disk.isFull = true;

  await tap('Export CSV');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(services.sharedFiles).toEqual([]);
});

it('shares nothing after a cancellation', async () => {
  const { services } = await openExport((register) =>
    storeSampleContainers(register, { containerCount: 5 }),
  );
  let resumeQuery = () => {};
  services.databases.interceptStatement = (sql) =>
    sql.includes('json_group_array')
      ? new Promise((resolve) => (resumeQuery = resolve))
      : undefined;
  await tap('Export CSV');

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  resumeQuery();

  expect(await screen.findByRole('button', { name: 'Export CSV' })).toBeOnTheScreen();
  expect(services.sharedFiles).toEqual([]);
});

it.each([
  ['keeps the file for the receiving app after a restart', 0, 1],
  ['deletes the file at a start on a later day', 2 * DAY_MS, 0],
])('%s', async (_, elapsedMs, expectedFileCount) => {
  const app = await openExport();
  await exportFile(app, 'Export CSV');
  app.services.clock.advanceTime(elapsedMs);

  await app.restartApp();

  expect(app.services.temporaryFiles.filesByUri.size).toBe(expectedFileCount);
});
