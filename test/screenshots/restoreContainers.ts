import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { createBackupHeader } from '@/domain/backup/backupFormat';
import { createContainer, type NewContainer } from '@/domain/containers/containerChanges';

import type { ScenarioContext } from './scenario';

type ContainerInput = Omit<NewContainer, 'id'> & { deleted?: boolean };

/** Adds records through a backup file, which can hold deleted ones and numbers that are in use. */
export async function restoreContainers(
  { page, t, controls }: ScenarioContext,
  inputs: ContainerInput[],
) {
  const clickButton = (name: string) => page.getByRole('button', { name }).last().click();
  const timestamp = new Date().toISOString();
  const container = inputs.map(({ deleted = false, ...values }) => ({
    ...createContainer({ id: randomUUID(), ...values }, timestamp),
    deleted,
  }));
  const lines = [createBackupHeader(timestamp), { container }].map((line) => JSON.stringify(line));
  const buffer = gzipSync(`${lines.join('\n')}\n`);

  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await clickButton(t('settings.backup'));
  const chooserPromise = page.waitForEvent('filechooser');
  await clickButton(t('backup.restore.choose'));
  const chooser = await chooserPromise;
  await chooser.setFiles({ name: 'backup.jsonl.gz', mimeType: 'application/gzip', buffer });
  await page.getByRole('button', { name: t('backup.restore.confirm'), exact: true }).click();
  await page.getByRole('button', { name: t('common.done'), exact: true }).waitFor();
  await controls.restartApp();
}
