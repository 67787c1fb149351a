import {
  type CaptureDraft,
  createCaptureDraft,
  type DraftRecord,
} from '@/domain/capture/captureDraft';
import { listDismissedTexts } from '@/domain/capture/draftLines';
import type { Container } from '@/domain/containers/container';

import type { AppRuntime } from '../appRuntime';
import { insertContainer } from '../containers/containerCommands';
import { findContainerById } from '../containers/containerQueries';
import type { PhotoLibrary } from '../photos/createPhotoLibrary';
import { truncateWriteAheadLog } from '../photos/photoDeletion';
import { insertDismissedLines, listPhotos, markPhotosApplied } from '../photos/photoQueries';
import { deleteDraft, listDrafts, upsertDraft } from './draftQueries';
import { readLastCapture, storeLastCapture } from './lastCapture';

export interface ScannedLabel {
  labelNo: string;
  site?: string;
  shelf?: string;
}

export interface OpenedDraft {
  draft: CaptureDraft;
  isRestored: boolean;
}

/** No failure of `private.db` makes any of these reject. */
export interface CaptureService {
  /** Completes the saves that a kill interrupted. */
  start(): Promise<void>;
  /** The oldest draft that an earlier run left unsaved, or else a new one. */
  openDraft(): Promise<OpenedDraft>;
  openScannedDraft(label: ScannedLabel): Promise<OpenedDraft>;
  storeDraft(draft: CaptureDraft): Promise<void>;
  /** `readPhotoIds` are the photos whose suggestions `record` already has. */
  saveRecord(
    draft: CaptureDraft,
    record: DraftRecord,
    readPhotoIds: readonly string[],
  ): Promise<Container>;
  discardDraft(draft: CaptureDraft): Promise<void>;
}

/** Hands a saved draft's photos over to its record. An undecided record declines them all. */
async function closeSavedDraft(
  { privateDatabase }: AppRuntime,
  draft: CaptureDraft,
  container: Container,
  readPhotoIds: readonly string[],
): Promise<void> {
  await privateDatabase.transaction(async (executor) => {
    const photoIds =
      container.status === 'undecided'
        ? (await listPhotos(executor, container.id)).map(({ id }) => id)
        : readPhotoIds;
    await markPhotosApplied(executor, photoIds);
    await insertDismissedLines(executor, container.id, listDismissedTexts(draft.lines));
    await deleteDraft(executor, container.id);
  });
  await truncateWriteAheadLog(privateDatabase);
}

/** Resolves to the unsaved drafts. One whose record exists was killed before it was closed. */
async function recoverDrafts(runtime: AppRuntime): Promise<CaptureDraft[]> {
  const unsavedDrafts: CaptureDraft[] = [];
  for (const draft of await listDrafts(runtime.privateDatabase)) {
    const container = await findContainerById(runtime.register.database, draft.containerId);
    if (container) await closeSavedDraft(runtime, draft, container, []);
    else unsavedDrafts.push(draft);
  }
  return unsavedDrafts;
}

export function createCaptureService(
  runtime: AppRuntime,
  photoLibrary: PhotoLibrary,
): CaptureService {
  const { register, privateDatabase, services } = runtime;
  const closedContainerIds = new Set<string>();
  let recovery: Promise<CaptureDraft[]> | undefined;

  function getRecoveredDrafts(): Promise<CaptureDraft[]> {
    // Drafts that cannot be read now stay stored for the next start.
    recovery ??= recoverDrafts(runtime).catch(() => []);
    return recovery;
  }

  async function openNewDraft(label?: ScannedLabel): Promise<OpenedDraft> {
    const location =
      label?.site === undefined
        ? await readLastCapture(services.preferences)
        : { site: label.site, shelf: label.shelf ?? '' };
    const draft = createCaptureDraft(services.idGenerator.createUuid(), location, label?.labelNo);
    return { draft, isRestored: false };
  }

  return {
    start: async () => {
      await getRecoveredDrafts();
    },
    openDraft: async () => {
      const draft = (await getRecoveredDrafts()).shift();
      return draft ? { draft, isRestored: true } : openNewDraft();
    },
    openScannedDraft: openNewDraft,
    storeDraft: async (draft) => {
      if (closedContainerIds.has(draft.containerId)) return;
      // The stored copy only protects against a kill. The screen still has the draft and can save.
      await upsertDraft(privateDatabase, draft).catch(() => undefined);
    },
    saveRecord: async (draft, record, readPhotoIds) => {
      const container = await register.write((transaction) =>
        insertContainer(transaction, record.container, record.lines),
      );
      closedContainerIds.add(container.id);
      // The record has committed, so neither step may fail the save. `recoverDrafts` repeats the
      // first at the next start, and the second only prefills the next draft.
      void closeSavedDraft(runtime, draft, container, readPhotoIds).then(
        photoLibrary.processPendingPhotos,
        () => undefined,
      );
      await storeLastCapture(services.preferences, container).catch(() => undefined);
      return container;
    },
    discardDraft: async ({ containerId }) => {
      closedContainerIds.add(containerId);
      try {
        await deleteDraft(privateDatabase, containerId);
        await photoLibrary.removeContainerPhotos(containerId);
      } catch {
        // The user must be able to leave. The next start offers the draft or deletes its photos.
      }
    },
  };
}
