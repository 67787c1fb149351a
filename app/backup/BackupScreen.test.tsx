import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time/durations';
import { countLiveContainers } from '@/services/containers/containerQueries';
import type { Register } from '@/services/register/registerTypes';
import { createBackupBytes } from '@/test/support/backupFiles';
import { openTab, tap } from '@/test/support/captureSteps';
import { createTestServices } from '@/test/support/createTestServices';
import { FakeSyncServer } from '@/test/support/fakeSyncServer';
import { type RenderedApp, renderApp } from '@/test/support/renderApp';
import { storeConnection } from '@/test/support/syncDevice';
import { addContainer, editContainer } from '@/test/support/testRegister';

const FILE_BYTES = readFileSync('test/fixtures/backup/version-1.jsonl.gz');
const REMINDER = 'Changes over 14 days old are not backed up.';

async function openBackup(seed?: (register: Register) => Promise<unknown>) {
  const app = await renderApp({ seed });
  await openTab('Settings');
  await tap(/^Backup and restore/);
  return app;
}

async function chooseFile(app: RenderedApp, fileBytes: Uint8Array, sizeBytes?: number) {
  app.services.filePicker.queueFile('backup.jsonl.gz', fileBytes, sizeBytes);
  await tap('Restore from a backup');
}

async function countContainers(app: RenderedApp) {
  return countLiveContainers((await app.openRegister()).database);
}

describe('backing up', () => {
  it('shares one file with the date in its name', async () => {
    const app = await openBackup(addContainer);

    await tap('Back up now');

    expect(app.services.sharedFiles).toMatchObject([
      { fileName: 'tanafuda-backup-2026-06-01.jsonl.gz', mimeType: 'application/gzip' },
    ]);
  });

  it('shows the last backup in Settings once the file is saved', async () => {
    await openBackup(addContainer);

    await tap('Back up now');
    await tap('Yes, I saved it');
    await tap('Back');

    expect(await screen.findByText(/^Last backup: 2026-06-01/)).toBeOnTheScreen();
  });

  it('records no backup when the file was not saved', async () => {
    await openBackup(addContainer);

    await tap('Back up now');
    await tap('Not yet');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('says so when storage is full', async () => {
    const app = await openBackup(addContainer);
    app.services.disk.isFull = true;

    await tap('Back up now');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('previews the counts before it changes anything', async () => {
    const app = await openBackup();

    await chooseFile(app, FILE_BYTES);

    expect(screen.getByLabelText('Added 2')).toBeOnTheScreen();
    expect(await countContainers(app)).toBe(0);
  });

  it('adds the records after confirmation', async () => {
    const app = await openBackup();
    await chooseFile(app, FILE_BYTES);

    await tap('Restore');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(await countContainers(app)).toBe(2);
  });

  it('brings back deleted records, and lists one whose number is in use', async () => {
    let fileBytes = new Uint8Array();
    const app = await openBackup(async (register) => {
      const containers = [await addContainer(register), await addContainer(register)];
      fileBytes = await createBackupBytes(register);
      for (const { id } of containers) await editContainer(register, id, { deleted: true });
      await addContainer(register, { labelNo: 'D-000002' });
    });
    await chooseFile(app, fileBytes);

    await tap('Bring back', 'radio');
    await tap('Restore');

    expect(screen.getByLabelText('Added 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^D-000002/ })).toBeOnTheScreen();
  });

  it.each([
    ['This is not a Tanafuda backup', Buffer.from('labelNo,title'), undefined],
    ['This backup is incomplete', FILE_BYTES.subarray(0, 500), undefined],
    ['This backup is damaged', Buffer.from(FILE_BYTES).fill(0, FILE_BYTES.length - 8), undefined],
    [
      'This backup is from a newer version',
      gzipSync('{"format":"tanafuda-backup","version":2}\n'),
      undefined,
    ],
    ['This file is too large', FILE_BYTES, 100_000_001],
  ])('refuses a file with "%s"', async (expectedTitle, fileBytes, sizeBytes) => {
    const app = await openBackup();

    await chooseFile(app, fileBytes, sizeBytes);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('the reminder on Search', () => {
  async function resumeAfterDays(app: RenderedApp, dayCount: number) {
    await app.setAppState('background');
    app.services.clock.advanceTime(dayCount * DAY_MS);
    await app.setAppState('active');
  }

  it('appears once a change is over 14 days old', async () => {
    const app = await renderApp({ seed: addContainer });

    await resumeAfterDays(app, 13.9);
    expect(screen.queryByText(REMINDER)).not.toBeOnTheScreen();

    await resumeAfterDays(app, 0.2);
    expect(await screen.findByText(REMINDER)).toBeOnTheScreen();
  });

  it('disappears after a backup', async () => {
    const app = await renderApp({ seed: addContainer });
    await resumeAfterDays(app, 15);

    await tap('Back up');
    await tap('Back up now');
    await tap('Yes, I saved it');
    await tap('Back');

    expect(screen.queryByText(REMINDER)).not.toBeOnTheScreen();
  });

  it('does not appear while a server is set', async () => {
    const services = createTestServices();
    const app = await renderApp({
      services,
      seed: async (register) => {
        await addContainer(register);
        await storeConnection(services, register, new FakeSyncServer());
      },
    });

    await resumeAfterDays(app, 15);

    expect(screen.queryByText(REMINDER)).not.toBeOnTheScreen();
  });
});
