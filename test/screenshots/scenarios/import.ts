import { readLedgerFixture } from '../../support/ledgers';
import type { Scenario } from '../scenario';

const BRANCH_LEDGER = `箱番号,文書名,物件名,保管場所,棚番
1,管理委託契約書,ヴィラ高砂,横浜支店 書庫,A
2,入居申込書 2019年度,ヴィラ高砂,横浜支店 書庫,A
9,鍵預り証,ヴィラ高砂,横浜支店 書庫,B`;

const LARGE_LEDGER = [
  '箱番号,文書名,保管場所',
  ...Array.from({ length: 6000 }, (_, index) => `K-${index},請求書綴 ${index},第二倉庫`),
].join('\n');

export const runScenario: Scenario = async ({ page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).first().click();
  async function captureWhenShown(name: string, text: string) {
    await page.getByText(text).first().waitFor();
    await capture(name);
  }
  async function chooseFile(name: string, content: Uint8Array | string) {
    const chooser = page.waitForEvent('filechooser');
    await pressButton(t('importing.file.choose'));
    await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await pressButton(t('settings.import'));
  await captureWhenShown('file', t('importing.file.asIs'));

  await chooseFile('memo.txt', '台帳は共有フォルダにあります');
  await captureWhenShown('refused', t('importing.refusals.notATable'));

  await chooseFile('書類保管台帳_令和8年度.csv', readLedgerFixture('office-ledger.csv'));
  await captureWhenShown('columns', t('importing.columns.hint'));
  await pressButton(t('importing.columns.headerRow'));
  await captureWhenShown('header-row', t('importing.columns.noHeaderDetail'));
  await pressButton(t('common.close'));
  await pressButton('担当者');
  await captureWhenShown('column-target', t('importing.targets.note'));
  await page.getByRole('radio', { name: t('importing.targets.note') }).click();

  await pressButton(t('common.next'));
  await captureWhenShown('preview-errors', t('importing.exportRejected'));
  await pressButton(t('importing.preview.setSite'));
  await pressButton('本社書庫');
  await capture('default-site');
  await pressButton(t('importing.preview.useSite'));
  await page.getByText(t('importing.preview.changeSite'), { exact: true }).waitFor();
  await pressButton(t('importing.preview.tabs.new'));
  await capture('preview-new');

  await pressButton(t('importing.preview.import', { count: 4 }));
  await captureWhenShown('result', t('importing.result.message'));
  await pressButton(t('common.done'));

  await pressButton(t('settings.import'));
  await captureWhenShown('history', t('importing.history.title'));
  await pressButton('書類保管台帳');
  await captureWhenShown('history-actions', t('importing.undo.action'));
  await pressButton(t('importing.undo.action'));
  await captureWhenShown('undo', t('importing.undo.title'));
  await page
    .getByRole('button', { name: t('common.cancel') })
    .last()
    .click();

  await chooseFile('横浜支店.csv', BRANCH_LEDGER);
  await pressButton(t('common.next'));
  await page.getByRole('checkbox').first().click();
  await capture('preview-different');

  await pressButton(t('common.back'));
  await pressButton(t('common.back'));
  await chooseFile('第二倉庫.csv', LARGE_LEDGER);
  await pressButton(t('common.next'));
  await pressButton(t('importing.preview.import', { count: 6000 }));
  await captureWhenShown('progress', t('importing.activities.importing'));
};
