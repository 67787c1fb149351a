import { holdProgress } from '../holdProgress';
import type { Scenario } from '../scenario';

const LEDGER_ROW_COUNT = 1450;
const LEDGER = [
  '文書名,保管場所',
  ...Array.from({ length: LEDGER_ROW_COUNT }, (_, index) => `請求書綴 ${index},第二倉庫`),
].join('\n');

export const runScenario: Scenario = async ({ page, t, controls, capture }) => {
  const press = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  const increase = (label: string) => press(t('labels.stepper.increase', { label }));
  const startNumber = page.getByLabel(t('labels.startNumber'));
  const openScreen = async () => {
    await press(t('settings.printLabels'));
    await startNumber.waitFor();
  };

  await controls.loadSampleRecords(122);
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await openScreen();
  await capture('new-sheets');

  await press(t('labels.start.title'));
  await increase(t('labels.start.row'));
  await increase(t('labels.start.row'));
  await increase(t('labels.start.column'));
  await capture('start-position');
  await press(t('common.done'));

  await press(t('labels.layout.title'));
  await press(t('labels.layout.papers.withoutGutters'));
  await press(t('labels.layout.moveRight'));
  await press(t('labels.layout.moveUp'));
  await capture('paper-and-alignment');
  await press(t('common.done'));

  await startNumber.fill('999990');
  await capture('past-last-number');

  await startNumber.fill('100');
  await press(/D-000100/);
  await page.getByText(t('labels.warning.usedTitle')).waitFor();
  await capture('numbers-in-use');
  await press(t('common.cancel'));

  await startNumber.fill('123');
  await controls.simulate({ isSharingUnavailable: true });
  await press(/D-000123/);
  await page.getByText(t('exporting.sharingUnavailable')).waitFor();
  await capture('sharing-unavailable');
  await controls.simulate({ isSharingUnavailable: false });

  await page.getByText(t('exporting.sharingUnavailable')).waitFor({ state: 'hidden' });
  await press(/D-000123/);
  await page.getByText(t('labels.ready.title')).waitFor();
  await capture('ready');

  await page.getByRole('tab', { name: t('common.tabs.search') }).click();
  await press(/^D-000122/);
  await press(t('record.moreActions'));
  await press(t('record.reprint'));
  await page.getByText(t('labels.labelCount', { count: 1 }), { exact: true }).waitFor();
  await capture('reprint');

  await controls.restartApp();
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await press(t('settings.import'));
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(t('importing.file.choose')),
  ]);
  await chooser.setFiles({ name: '台帳.csv', mimeType: 'text/csv', buffer: Buffer.from(LEDGER) });
  await press(t('common.next'));
  await press(t('importing.preview.import', { count: LEDGER_ROW_COUNT }));
  await press(t('importing.result.printLabels', { count: LEDGER_ROW_COUNT }));
  await page.getByText(t('labels.sheetCount', { count: 20 })).waitFor();
  await capture('first-batch');
  await holdProgress(
    page,
    () => press(/D-000177/),
    () => capture('progress'),
  );
  await page.getByText(t('labels.ready.title')).waitFor();
  await capture('first-batch-ready');
};
