import type { AppRuntime } from '../appRuntime';
import { applyPhotoSuggestions } from './applyPhotoSuggestions';
import type { Photo } from './photoQueries';

export const MAX_PHOTO_DIMENSION = 2048;

/** An image that crashes the recogniser would otherwise crash the app at every start. */
export const MAX_READ_ATTEMPT_COUNT = 3;

type PendingPhoto = Pick<Photo, 'id' | 'fileName'> & { readAttemptCount: number };

/** Resolves to `false` when no photo is unread. */
export async function readNextPhoto({ privateDatabase, services }: AppRuntime): Promise<boolean> {
  const [photo] = await privateDatabase.query<PendingPhoto>(
    `SELECT id, fileName, readAttemptCount FROM photos WHERE readState = 'unread'
     ORDER BY rowid LIMIT 1`,
  );
  if (!photo) return false;

  let ocrText: string | null = null;
  if (photo.readAttemptCount < MAX_READ_ATTEMPT_COUNT) {
    await privateDatabase.run(
      'UPDATE photos SET readAttemptCount = readAttemptCount + 1 WHERE id = ?',
      [photo.id],
    );
    // The failure is shown on the photo, through `readState`.
    const uri = services.photoStorage.getUri(photo.fileName);
    ocrText = await services.recognizer.read(uri).catch(() => null);
  }
  await privateDatabase.run('UPDATE photos SET readState = ?, ocrText = ? WHERE id = ?', [
    ocrText === null ? 'failed' : 'read',
    ocrText ?? '',
    photo.id,
  ]);
  return true;
}

/** A draft's photos are skipped: Capture derives its suggestions from them until it saves. */
export async function applyReadPhotos(runtime: AppRuntime): Promise<void> {
  const rows = await runtime.privateDatabase.query<{ containerId: string }>(
    `SELECT containerId FROM photos WHERE readState = 'read' AND isApplied = 0
     EXCEPT SELECT containerId FROM capture_drafts`,
  );
  for (const { containerId } of rows) await applyPhotoSuggestions(runtime, containerId);
}

/** Resolves to `false` when every photo that has been read is downsized. */
export async function downsizeNextPhoto(
  { privateDatabase, services }: AppRuntime,
  skippedIds: Set<string>,
): Promise<boolean> {
  const photos = await privateDatabase.query<Pick<Photo, 'id' | 'fileName'>>(
    `SELECT id, fileName FROM photos WHERE isDownsized = 0 AND readState != 'unread'`,
  );
  const photo = photos.find(({ id }) => !skippedIds.has(id));
  if (!photo) return false;

  try {
    await services.photoStorage.downsizeFile(photo.fileName, MAX_PHOTO_DIMENSION);
    await privateDatabase.run('UPDATE photos SET isDownsized = 1 WHERE id = ?', [photo.id]);
  } catch {
    // The full-size photo stays usable, and `PhotoLibrary.resume` tries again.
    skippedIds.add(photo.id);
  }
  return true;
}
