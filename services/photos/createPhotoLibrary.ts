import { MAX_PHOTO_COUNT } from '@/domain/validation/limits';

import type { AppRuntime } from '../appRuntime';
import type { Unsubscribe } from '../appServices';
import { createTaskQueue } from '../createTaskQueue';
import { JSON_LIST, queryCount } from '../database/bulkStatements';
import { deleteExpiredPhotos, deleteOrphanedPhotos, deletePhotos } from './photoDeletion';
import { applyReadPhotos, downsizeNextPhoto, readNextPhoto } from './processPhotos';

export class PhotoLimitError extends RangeError {
  constructor(containerId: string) {
    super(`container ${containerId} already has ${MAX_PHOTO_COUNT} photos`);
    this.name = 'PhotoLimitError';
  }
}

export interface PhotoLibrary {
  /** Deletes what an interrupted run left behind, then does the work of `resume`. Never rejects. */
  start(): Promise<void>;
  /** Deletes expired photos and retries the pending work. Never rejects. */
  resume(): Promise<void>;
  /** Stores the image that `takePicture` resolves to, and queues its reading. */
  addPhoto(containerId: string, takePicture: () => Promise<string>): Promise<void>;
  removePhoto(photoId: string): Promise<void>;
  removeContainerPhotos(containerId: string): Promise<void>;
  retryReading(photoId: string): Promise<void>;
  /** Withdraws an undecided record's refusal of suggestions, except from `appliedPhotoIds`. */
  applyOtherPhotos(containerId: string, appliedPhotoIds: readonly string[]): Promise<void>;
  /** Reads, applies and downsizes the pending photos, one at a time. Never rejects. */
  processPendingPhotos(): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}

export function createPhotoLibrary(runtime: AppRuntime): PhotoLibrary {
  const { privateDatabase, services } = runtime;
  const listeners = new Set<() => void>();
  // Separate queues, so that a slow read never delays the shutter or a removal.
  const enqueueChange = createTaskQueue();
  const enqueueProcessing = createTaskQueue();
  const undownsizableIds = new Set<string>();

  function notifyListeners(): void {
    for (const listener of listeners) listener();
  }

  function changePhotos(change: () => Promise<void>): Promise<void> {
    return enqueueChange(change).finally(notifyListeners);
  }

  /** Reading comes before downsizing, because the user is waiting for it. */
  async function processNextPhoto(): Promise<boolean> {
    // When the register cannot be written, the photos stay unapplied and reading continues.
    await applyReadPhotos(runtime).catch(() => undefined);
    if (!(await readNextPhoto(runtime))) return downsizeNextPhoto(runtime, undownsizableIds);
    notifyListeners();
    return true;
  }

  function processPendingPhotos(): Promise<void> {
    return enqueueProcessing(async () => {
      let hasMoreWork = true;
      // After a database failure the work is still recorded as pending, so a later call resumes it.
      while (hasMoreWork) hasMoreWork = await processNextPhoto().catch(() => false);
    });
  }

  async function storePhoto(
    containerId: string,
    takePicture: () => Promise<string>,
  ): Promise<void> {
    const photoCount = await queryCount(
      privateDatabase,
      'SELECT count(*) AS count FROM photos WHERE containerId = ?',
      [containerId],
    );
    if (photoCount >= MAX_PHOTO_COUNT) throw new PhotoLimitError(containerId);

    const id = services.idGenerator.createUuid();
    const fileName = `${id}.jpg`;
    await privateDatabase.run('INSERT INTO unreferenced_files (fileName) VALUES (?)', [fileName]);
    await services.photoStorage.saveFile(await takePicture(), fileName);
    try {
      await privateDatabase.run(
        'INSERT INTO photos (id, containerId, fileName, takenAt) VALUES (?, ?, ?, ?)',
        [id, containerId, fileName, services.clock.now().toISOString()],
      );
    } catch (error) {
      await services.photoStorage.deleteFile(fileName);
      throw error;
    }
  }

  async function resume(): Promise<void> {
    // Nothing is lost by a failed deletion, and the next call repeats it.
    await changePhotos(() => deleteExpiredPhotos(runtime)).catch(() => undefined);
    undownsizableIds.clear();
    await processPendingPhotos();
  }

  return {
    start: async () => {
      await enqueueChange(async () => {
        await privateDatabase.runScript('PRAGMA secure_delete = ON');
        await deleteOrphanedPhotos(runtime);
      }).catch(() => {
        // Nothing is lost by a failed clean-up, and the next start repeats it.
      });
      await resume();
    },
    resume,
    addPhoto: async (containerId, takePicture) => {
      await changePhotos(() => storePhoto(containerId, takePicture));
      void processPendingPhotos();
    },
    removePhoto: (photoId) => changePhotos(() => deletePhotos(runtime, 'id', [photoId])),
    removeContainerPhotos: (containerId) =>
      changePhotos(() => deletePhotos(runtime, 'containerId', [containerId])),
    retryReading: async (photoId) => {
      await changePhotos(() =>
        privateDatabase.run(
          `UPDATE photos SET readState = 'unread', readAttemptCount = 0 WHERE id = ?`,
          [photoId],
        ),
      );
      void processPendingPhotos();
    },
    applyOtherPhotos: async (containerId, appliedPhotoIds) => {
      await privateDatabase.run(
        `UPDATE photos SET isApplied = 0 WHERE containerId = ? AND id NOT IN ${JSON_LIST}`,
        [containerId, JSON.stringify(appliedPhotoIds)],
      );
      void processPendingPhotos();
    },
    processPendingPhotos,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
