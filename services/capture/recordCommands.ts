import type { DetailValues } from '@/domain/capture/detailFields';
import type { PhotoSuggestions } from '@/domain/capture/photoSuggestions';
import {
  applyDefaultTitle,
  getSuggestedChanges,
  planSuggestedLines,
} from '@/domain/capture/recordSuggestions';
import type { ContainerValues } from '@/domain/containers/container';
import { changeContainer } from '@/domain/containers/containerChanges';

import { transformContainers } from '../containers/containerCommands';
import { listInventoryLines } from '../containers/containerQueries';
import { appendInventoryLines } from '../containers/inventoryCommands';
import type { RegisterTransaction } from '../register/registerTypes';

interface Confirmation extends Pick<PhotoSuggestions, 'values' | 'lineTexts'> {
  /** The values that the user typed or chose. They win over the suggested `values`. */
  manualValues: Partial<DetailValues>;
}

/** Confirms an undecided record, with the suggestions that it declined when it was saved. */
export async function confirmContainer(
  transaction: RegisterTransaction,
  containerId: string,
  { values, lineTexts, manualValues }: Confirmation,
): Promise<void> {
  const updatedAt = transaction.timestamp;
  await transformContainers(transaction, [containerId], (container) => {
    const manualChanges = { ...manualValues, status: 'confirmed' } as const;
    const edited = changeContainer(container, manualChanges, { updatedAt, manual: true });
    const changes = { ...getSuggestedChanges(edited, values), ...manualValues };
    const filled = changeContainer(edited, changes, { updatedAt, manual: false });
    return applyDefaultTitle(filled, updatedAt);
  });

  const { newTexts } = planSuggestedLines({
    storedLines: await listInventoryLines(transaction, containerId),
    dismissedTexts: [],
    previousTexts: [],
    suggestedTexts: lineTexts,
  });
  const newLines = newTexts.map((text) => ({ text, manual: false }));
  await appendInventoryLines(transaction, containerId, newLines);
}

/** Stores an edit of Record detail. */
export async function saveContainerChanges(
  transaction: RegisterTransaction,
  containerId: string,
  changes: Partial<ContainerValues>,
): Promise<void> {
  const updatedAt = transaction.timestamp;
  await transformContainers(transaction, [containerId], (container) =>
    applyDefaultTitle(changeContainer(container, changes, { updatedAt, manual: true }), updatedAt),
  );
}
