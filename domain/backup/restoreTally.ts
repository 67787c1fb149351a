import type { Container } from '@/domain/containers/container';
import type { EntityBatch } from '@/domain/sync/entities';

import type { BackupPage } from './backupFormat';

/** What merging one page writes. */
export interface PageChanges extends Required<EntityBatch> {
  addedStocktakeCount: number;
}

/** What merging a backup does to the register. */
export interface RestoreSummary {
  addedCount: number;
  updatedCount: number;
  /** Containers that the register already holds in the same or a later state. */
  unchangedCount: number;
  /** Live containers that the backup has a later delete for. */
  removedCount: number;
  /** Containers that are live in the backup and have a later delete in the register. */
  deletedSinceIds: string[];
  /** How many more containers share their number with another. */
  duplicateCount: number;
  addedStocktakeCount: number;
  /** Also true when only tombstones or printed ranges change. */
  hasChanges: boolean;
}

function countDuplicates(labelNoById: ReadonlyMap<string, string>): number {
  return labelNoById.size - new Set(labelNoById.values()).size;
}

/** Summarises a merge page by page. It keeps only ids and numbers in memory. */
export class RestoreTally {
  /** Of the live containers, before and after the pages so far. */
  private readonly initialLabelNoById: ReadonlyMap<string, string>;
  private readonly mergedLabelNoById: Map<string, string>;
  private readonly liveIdsInBackup = new Set<string>();
  private readonly changedIds = new Set<string>();
  private addedStocktakeCount = 0;
  private changedRangeCount = 0;

  constructor(liveContainers: readonly Pick<Container, 'id' | 'labelNo'>[]) {
    this.initialLabelNoById = new Map(liveContainers.map(({ id, labelNo }) => [id, labelNo]));
    this.mergedLabelNoById = new Map(this.initialLabelNoById);
  }

  addPage(page: BackupPage, changes: PageChanges): void {
    for (const { id, deleted } of page.container ?? []) {
      if (!deleted) this.liveIdsInBackup.add(id);
    }
    for (const { id, labelNo, deleted } of changes.container) {
      this.changedIds.add(id);
      if (deleted) this.mergedLabelNoById.delete(id);
      else this.mergedLabelNoById.set(id, labelNo);
    }
    for (const { containerId } of changes.inventoryLine) this.changedIds.add(containerId);
    this.changedRangeCount += changes.printedLabelRange.length;
    this.addedStocktakeCount += changes.addedStocktakeCount;
  }

  getSummary(): RestoreSummary {
    const { initialLabelNoById: before, mergedLabelNoById: after, changedIds } = this;
    const liveIdsInBackup = [...this.liveIdsInBackup];
    const changedLiveIds = [...changedIds].filter((id) => after.has(id));
    return {
      addedCount: changedLiveIds.filter((id) => !before.has(id)).length,
      updatedCount: changedLiveIds.filter((id) => before.has(id)).length,
      unchangedCount: liveIdsInBackup.filter((id) => after.has(id) && !changedIds.has(id)).length,
      removedCount: [...before.keys()].filter((id) => !after.has(id)).length,
      deletedSinceIds: liveIdsInBackup.filter((id) => !after.has(id)),
      duplicateCount: Math.max(0, countDuplicates(after) - countDuplicates(before)),
      addedStocktakeCount: this.addedStocktakeCount,
      hasChanges: changedIds.size + this.changedRangeCount + this.addedStocktakeCount > 0,
    };
  }
}
