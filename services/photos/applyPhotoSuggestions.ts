import { collectSuggestions } from '@/domain/capture/photoSuggestions';
import { getSuggestedChanges, planSuggestedLines } from '@/domain/capture/recordSuggestions';
import { changeContainer } from '@/domain/containers/containerChanges';
import { changeInventoryLine } from '@/domain/containers/inventoryLine';

import type { AppRuntime } from '../appRuntime';
import { transformContainers } from '../containers/containerCommands';
import { findContainerById, listInventoryLines } from '../containers/containerQueries';
import { countFieldValues } from '../containers/fieldValueQueries';
import { createLines, storeLines } from '../containers/inventoryCommands';
import { listDismissedLines, markPhotosApplied } from './photoQueries';

interface ReadPhotoRow {
  id: string;
  ocrText: string;
  isApplied: number;
}

/** Merges the newly read photos into their saved record. A deleted record waits for its restore. */
export async function applyPhotoSuggestions(
  { register, privateDatabase }: AppRuntime,
  containerId: string,
): Promise<void> {
  const container = await findContainerById(register.database, containerId);
  if (!container || container.deleted) return;

  const photos = await privateDatabase.query<ReadPhotoRow>(
    `SELECT id, ocrText, isApplied FROM photos WHERE containerId = ? AND readState = 'read'
     ORDER BY isApplied DESC, rowid`,
    [containerId],
  );
  const dismissedTexts = await listDismissedLines(privateDatabase, containerId);
  const knownProperties = await countFieldValues(register.database, 'propertyName');
  const knownNames = knownProperties.map(({ value }) => value);
  const getTexts = (rows: ReadPhotoRow[]): string[] => rows.map(({ ocrText }) => ocrText);
  const appliedPhotos = photos.filter(({ isApplied }) => isApplied);
  const previousTexts = collectSuggestions(getTexts(appliedPhotos), knownNames).lineTexts;
  const { values, lineTexts: suggestedTexts } = collectSuggestions(getTexts(photos), knownNames);

  await register.write(async (transaction) => {
    const stamp = { updatedAt: transaction.timestamp, manual: false };
    await transformContainers(transaction, [containerId], (stored) =>
      changeContainer(stored, getSuggestedChanges(stored, values), stamp),
    );

    const storedLines = await listInventoryLines(transaction, containerId);
    const plan = planSuggestedLines({ storedLines, dismissedTexts, previousTexts, suggestedTexts });
    const newLines = plan.newTexts.map((text) => ({ text, manual: false }));
    await storeLines(transaction, [
      ...plan.refinements.map(({ line, text }) => changeInventoryLine(line, { text }, stamp)),
      ...createLines(transaction, containerId, newLines, storedLines),
    ]);
  });
  await markPhotosApplied(
    privateDatabase,
    photos.map(({ id }) => id),
  );
}
