import { readFile } from 'node:fs/promises';
import { gunzipSync, gzipSync } from 'node:zlib';

import { openBackup } from '@/domain/backup/backupFormat';
import { changeContainer } from '@/domain/containers/containerChanges';
import { DAY_MS } from '@/domain/time/durations';
import { VERSION_1_BYTES } from '@/test/support/backupFiles';

import { holdProgress } from '../holdProgress';
import type { Scenario } from '../scenario';

/** A colleague's later backup, in which three records are deleted and one is renumbered. */
function createLaterBackup(fileBytes: Buffer) {
  const { header, pages } = openBackup(fileBytes);
  const containers = [...pages].flatMap(({ content }) => content.container ?? []);
  const stamp = { updatedAt: header.createdAt, manual: true };
  const container = [
    { deleted: true },
    { deleted: true },
    { deleted: true },
    { labelNo: 'D-000900' },
  ].map((changes, index) => changeContainer(containers[index]!, changes, stamp));
  return gzipSync(`${JSON.stringify(header)}\n${JSON.stringify({ container })}\n`);
}

export const runScenario: Scenario = async ({ page, t, controls, capture }) => {
  const press = (name: string) => page.getByRole('button', { name }).last().click();
  const captureText = async (name: string, text: string) => {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await capture(name);
  };
  const captureProgress = (name: string, startWork: () => Promise<void>) =>
    holdProgress(page, startWork, () => capture(name));
  const openScreen = async () => {
    await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
    await press(t('settings.backup'));
  };
  const chooseFile = async (buttonName: string, buffer: Buffer) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(buttonName)]);
    const name = 'tanafuda-backup-2026-05-25.jsonl.gz';
    await chooser.setFiles({ name, mimeType: 'application/gzip', buffer });
  };

  await openScreen();
  await captureText('empty', t('backup.status.empty'));

  await controls.loadSampleRecords(600);
  await page.clock.setSystemTime(Date.now() + 20 * DAY_MS);
  await controls.restartApp();
  await captureText('reminder', t('backup.reminderAction'));
  await openScreen();
  await captureText('never', t('backup.status.neverDetail'));

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    captureProgress('backing-up', () => press(t('backup.create'))),
  ]);
  await captureText('saved-question', t('backup.saved.title'));
  await press(t('backup.saved.confirm'));
  await captureText('up-to-date', t('backup.status.upToDate'));

  const ownBackup = await readFile(await download.path());
  await chooseFile(t('backup.restore.choose'), ownBackup.subarray(0, 5000));
  await captureText('truncated', t('backup.problems.truncated.title'));
  await chooseFile(t('backup.restore.chooseAnother'), gunzipSync(ownBackup));
  await captureText('not-a-backup', t('backup.problems.notBackup.title'));
  await captureProgress('checking', () => chooseFile(t('backup.restore.chooseAnother'), ownBackup));
  await captureText('nothing-new', t('backup.restore.nothingNew'));
  await press(t('common.done'));

  await chooseFile(t('backup.restore.choose'), VERSION_1_BYTES);
  await captureText('preview', t('backup.restore.mergeNote'));
  await press(t('backup.restore.confirm'));
  await captureText('result', t('backup.restore.finished'));
  await press(t('common.done'));
  await capture('pending-changes');

  await chooseFile(t('backup.restore.choose'), createLaterBackup(ownBackup));
  await captureText('preview-deletes', t('backup.restore.removed', { count: 3 }));
  await press(t('backup.restore.confirm'));
  await press(t('common.done'));

  await chooseFile(t('backup.restore.choose'), ownBackup);
  await page.getByRole('radio', { name: t('backup.restore.revive') }).click();
  await capture('deleted-since');
  await captureProgress('restoring', () => press(t('backup.restore.confirm')));
  await captureText('number-in-use', t('backup.restore.blocked', { count: 2 }));
};
