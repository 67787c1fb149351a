import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DAY_MS } from '@/domain/time/durations';
import { MAX_PHOTO_COUNT } from '@/domain/validation/limits';
import { createTestServices } from '@/test/support/createTestServices';
import { startPhotoRuntime } from '@/test/support/photoRuntime';
import { openSqliteConnection } from '@/test/support/sqliteConnection';
import { addContainer, editContainer } from '@/test/support/testRegister';

import { yieldToEventLoop } from '../yieldToEventLoop';
import { createPhotoLibrary, PhotoLimitError } from './createPhotoLibrary';
import { listPhotos } from './photoQueries';
import { DELETED_PHOTO_RETENTION_DAYS } from './photoRetention';
import { MAX_PHOTO_DIMENSION, MAX_READ_ATTEMPT_COUNT } from './processPhotos';

async function startWithContainer(services = createTestServices()) {
  const runtime = await startPhotoRuntime(services);
  const containerId = (await addContainer(runtime.register)).id;
  return {
    ...runtime,
    containerId,
    getPhotos: () => listPhotos(runtime.privateDatabase, containerId),
  };
}

describe('reading', () => {
  it('takes one photo at a time', async () => {
    const { services, containerId, addPage } = await startWithContainer();
    services.recognizer.pauseReads();

    await addPage(containerId, '請求書');
    await addPage(containerId, '領収書');
    await yieldToEventLoop();

    expect(services.recognizer.readUris).toHaveLength(1);
  });

  it('comes before downsizing', async () => {
    const { services, photoLibrary, containerId, addPage } = await startWithContainer();
    const { maxDimensionsByFileName } = services.photoStorage;
    services.recognizer.pauseReads();
    await addPage(containerId, '請求書');
    await yieldToEventLoop();
    expect(maxDimensionsByFileName.size).toBe(0);

    services.recognizer.resumeReads();
    await photoLibrary.processPendingPhotos();

    expect([...maxDimensionsByFileName.values()]).toEqual([MAX_PHOTO_DIMENSION]);
  });

  it('can be repeated after a failure', async () => {
    const { services, photoLibrary, containerId, addAndReadPage, getPhotos } =
      await startWithContainer();
    await addAndReadPage(containerId, new Error('model not loaded'));
    const [photo] = await getPhotos();
    services.imagesByUri.set(services.photoStorage.getUri(photo.fileName), '請求書');

    await photoLibrary.retryReading(photo.id);
    await photoLibrary.processPendingPhotos();

    expect(await getPhotos()).toMatchObject([{ readState: 'read', ocrText: '請求書' }]);
  });

  it('gives up on a photo whose read never outlives the process', async () => {
    const runtime = await startWithContainer();
    runtime.services.recognizer.pauseReads();
    await runtime.addPage(runtime.containerId, '請求書');
    await yieldToEventLoop();

    for (let startIndex = 0; startIndex < MAX_READ_ATTEMPT_COUNT; startIndex++) {
      void createPhotoLibrary(runtime).start();
      await yieldToEventLoop();
    }

    expect(await runtime.getPhotos()).toMatchObject([{ readState: 'failed' }]);
  });
});

it('downsizes on resume when storage was full', async () => {
  const { services, photoLibrary, containerId, addPage } = await startWithContainer();
  services.recognizer.pauseReads();
  await addPage(containerId, '請求書');
  services.disk.isFull = true;
  services.recognizer.resumeReads();
  await photoLibrary.processPendingPhotos();
  services.disk.isFull = false;

  await photoLibrary.resume();

  expect(services.photoStorage.maxDimensionsByFileName.size).toBe(1);
});

it('refuses a photo past the limit', async () => {
  const { services, containerId, addPage } = await startWithContainer();
  services.recognizer.pauseReads();
  for (let index = 0; index < MAX_PHOTO_COUNT; index++) await addPage(containerId, '');

  await expect(addPage(containerId, '')).rejects.toThrow(PhotoLimitError);
});

describe('deleting', () => {
  it('leaves no file when the row cannot be written', async () => {
    const { services, containerId, addPage } = await startWithContainer();
    services.databases.interceptStatement = (sql) => {
      if (sql.startsWith('INSERT INTO photos')) throw new Error('disk I/O error');
    };

    await expect(addPage(containerId, '請求書')).rejects.toThrow('disk I/O error');

    expect(services.imagesByUri.size).toBe(0);
  });

  it('discards the read of a photo that is removed meanwhile', async () => {
    const { services, register, photoLibrary, containerId, addPage, getPhotos } =
      await startWithContainer();
    services.recognizer.pauseReads();
    await addPage(containerId, '請求書');
    await photoLibrary.removePhoto((await getPhotos())[0].id);

    services.recognizer.resumeReads();
    await photoLibrary.processPendingPhotos();

    expect(await register.database.query('SELECT title FROM containers')).toEqual([{ title: '' }]);
  });

  it('removes at start-up a photo of no draft and no record', async () => {
    const { services, addAndReadPage } = await startPhotoRuntime();
    await addAndReadPage(randomUUID(), '請求書');

    await startPhotoRuntime(services);

    expect(await services.photoStorage.listFileNames()).toEqual([]);
  });

  it('removes at start-up a file whose row a kill prevented', async () => {
    const { services, containerId, addPage } = await startWithContainer();
    services.databases.interceptStatement = (sql) =>
      sql.startsWith('INSERT INTO photos') ? new Promise(() => {}) : undefined;
    void addPage(containerId, '請求書');
    await yieldToEventLoop();
    expect(await services.photoStorage.listFileNames()).toHaveLength(1);

    await startPhotoRuntime(services);

    expect(await services.photoStorage.listFileNames()).toEqual([]);
  });

  it('removes at start-up the file of a removal that failed', async () => {
    const { services, photoLibrary, containerId, addAndReadPage } = await startWithContainer();
    await addAndReadPage(containerId, '請求書');
    jest.spyOn(services.photoStorage, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
    await expect(photoLibrary.removeContainerPhotos(containerId)).rejects.toThrow('EIO');

    await startPhotoRuntime(services);

    expect(await services.photoStorage.listFileNames()).toEqual([]);
  });

  it('keeps at start-up the photos of a record', async () => {
    const { services, containerId, addAndReadPage } = await startWithContainer();
    await addAndReadPage(containerId, '請求書');
    await addAndReadPage(containerId, new Error('unreadable'));

    await startPhotoRuntime(services);

    expect(await services.photoStorage.listFileNames()).toHaveLength(2);
  });

  it('keeps on resume the photos of an open draft that could not be stored', async () => {
    const { services, photoLibrary, addAndReadPage } = await startPhotoRuntime();
    await addAndReadPage(randomUUID(), '請求書');

    await photoLibrary.resume();

    expect(await services.photoStorage.listFileNames()).toHaveLength(1);
  });

  it.each([
    [DELETED_PHOTO_RETENTION_DAYS - 1, 1],
    [DELETED_PHOTO_RETENTION_DAYS, 0],
  ])('%i days after its record was deleted leaves %i photos', async (dayCount, expectedCount) => {
    const { services, register, containerId, addAndReadPage } = await startWithContainer();
    await addAndReadPage(containerId, '請求書');
    await editContainer(register, containerId, { deleted: true });
    services.clock.advanceTime(dayCount * DAY_MS);

    await startPhotoRuntime(services);

    expect(await services.photoStorage.listFileNames()).toHaveLength(expectedCount);
  });

  it('leaves no byte of the recognised text in the database files', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'tanafuda-photos-'));
    const services = createTestServices();
    const openDatabase = async (name: string) =>
      openSqliteConnection(name === 'private' ? join(directory, 'private.db') : undefined);
    const runtime = await startWithContainer({ ...services, openDatabase });
    const containsText = () =>
      readdirSync(directory).some((name) =>
        readFileSync(join(directory, name)).includes('山田 太郎'),
      );
    await runtime.addAndReadPage(runtime.containerId, '借主 山田 太郎\n'.repeat(500));
    const containedTextBefore = containsText();

    await runtime.photoLibrary.removePhoto((await runtime.getPhotos())[0].id);

    const containsTextAfter = containsText();
    await runtime.privateDatabase.close();
    rmSync(directory, { recursive: true });
    expect([containedTextBefore, containsTextAfter]).toEqual([true, false]);
  });
});
