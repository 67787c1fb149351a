import { gunzipSync, gzipSync } from 'node:zlib';

import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time/durations';
import { countLiveContainers } from '@/services/containers/containerQueries';
import type { Register } from '@/services/register/registerTypes';
import { createBackupBytes, restoreFile, VERSION_1_BYTES } from '@/test/support/backupFiles';
import {
  INVOICE_PAGE,
  openRecord,
  openTab,
  photographPages,
  tap,
} from '@/test/support/captureSteps';
import { createTestServices } from '@/test/support/createTestServices';
import { FakeSyncServer } from '@/test/support/fakeSyncServer';
import { type RenderedApp, renderApp } from '@/test/support/renderApp';
import { storeConnection } from '@/test/support/syncDevice';
import { addContainer, editContainer } from '@/test/support/testRegister';

const REMINDER = 'Changes over 14 days old are not backed up.';

async function navigateToBackup() {
  await openTab('Settings');
  await tap(/^Backup and restore/);
}

async function openBackup(seed?: (register: Register) => Promise<unknown>) {
  const app = await renderApp({ seed });
  await navigateToBackup();
  return app;
}

function renderAppWithServer(server: FakeSyncServer) {
  const services = createTestServices();
  return renderApp({
    services,
    seed: async (register) => {
      await addContainer(register);
      await storeConnection(services, register, server);
    },
  });
}

function readSharedText(app: RenderedApp) {
  return gunzipSync(app.services.sharedFiles[0]!.bytes).toString();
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

  it('leaves recognised text out of the file', async () => {
    const app = await renderApp({ seed: addContainer });
    await openRecord();
    await photographPages(app, `${INVOICE_PAGE}\n口座番号 7654321`);

    await navigateToBackup();
    await tap('Back up now');

    expect(readSharedText(app)).toContain('グランメゾン桜坂');
    expect(readSharedText(app)).not.toContain('口座番号');
  });

  it('leaves the access key out of the file', async () => {
    const server = new FakeSyncServer();
    const app = await renderAppWithServer(server);

    await navigateToBackup();
    await tap('Back up now');

    expect(readSharedText(app)).not.toContain(server.accessKey);
  });

  it('shows the last backup in Settings once the file is saved', async () => {
    await openBackup(addContainer);

    await tap('Back up now');
    await tap('Yes, I saved it');
    await tap('Back');

    expect(await screen.findByText(/^Last backup: 2026-06-01/)).toBeOnTheScreen();
  });

  it('says which changes the last backup lacks', async () => {
    await openBackup(async (register) => {
      await restoreFile(register, VERSION_1_BYTES);
      await addContainer(register);
    });

    expect(
      await screen.findByText('Changes since 2026-06-01 are not backed up.'),
    ).toBeOnTheScreen();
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

    await chooseFile(app, VERSION_1_BYTES);

    expect(screen.getByLabelText('Added 2')).toBeOnTheScreen();
    expect(await countContainers(app)).toBe(0);
  });

  it('adds the records after confirmation', async () => {
    const app = await openBackup();
    await chooseFile(app, VERSION_1_BYTES);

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
    ['This backup is incomplete', VERSION_1_BYTES.subarray(0, 500), undefined],
    [
      'This backup is damaged',
      Buffer.from(VERSION_1_BYTES).fill(0, VERSION_1_BYTES.length - 8),
      undefined,
    ],
    [
      'This backup is from a newer version',
      gzipSync('{"format":"tanafuda-backup","version":2}\n'),
      undefined,
    ],
    ['This file is too large', VERSION_1_BYTES, 100_000_001],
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
    const app = await renderAppWithServer(new FakeSyncServer());

    await resumeAfterDays(app, 15);

    expect(screen.queryByText(REMINDER)).not.toBeOnTheScreen();
  });
});
