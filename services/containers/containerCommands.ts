import { splitIntoChunks } from '@/domain/collections';
import type { Container, ContainerValues } from '@/domain/containers/container';
import {
  changeContainer,
  type ContainerRevision,
  createContainer,
  markContainerSeen,
  type NewContainer,
  revertRevision,
} from '@/domain/containers/containerChanges';
import type { NewInventoryLine } from '@/domain/containers/inventoryLine';

import { findEntitiesByIds } from '../register/entityTables';
import type { RegisterTransaction } from '../register/registerTypes';
import { LabelNoInUseError } from './containerErrors';
import { findContainersByLabelNos } from './containerQueries';
import { createLines } from './inventoryCommands';

const PAGE_SIZE = 1000;

export interface UndoResult {
  revertedCount: number;
  /** Containers whose fields have changed again since the action. */
  skippedCount: number;
}

/** Throws a `LabelNoInUseError` when a claimant's number is live or is claimed twice. */
async function assertLabelNosFree(
  transaction: RegisterTransaction,
  claimants: readonly Container[],
): Promise<void> {
  if (claimants.length === 0) return;
  const labelNos = claimants.map((claimant) => claimant.labelNo);
  const storedContainers = await findContainersByLabelNos(transaction, labelNos);
  const ownerByLabelNo = new Map(
    storedContainers.filter(({ deleted }) => !deleted).map((owner) => [owner.labelNo, owner]),
  );
  for (const claimant of claimants) {
    const owner = ownerByLabelNo.get(claimant.labelNo);
    if (owner) throw new LabelNoInUseError(owner);
    ownerByLabelNo.set(claimant.labelNo, claimant);
  }
}

function isClaimingLabelNo({ before, after }: ContainerRevision): boolean {
  return !after.deleted && (before.deleted || before.labelNo !== after.labelNo);
}

export async function insertContainer(
  transaction: RegisterTransaction,
  input: NewContainer,
  newLines: readonly NewInventoryLine[] = [],
): Promise<Container> {
  const container = createContainer(input, transaction.timestamp);
  await assertLabelNosFree(transaction, [container]);
  await transaction.storeEntities({
    container: [container],
    inventoryLine: createLines(transaction, container.id, newLines),
  });
  return container;
}

/**
 * Applies `transform` to each container, with a fixed number of statements per page, and resolves
 * to the revisions. `transform` returns its argument to leave a container unchanged.
 */
export async function transformContainers(
  transaction: RegisterTransaction,
  containerIds: readonly string[],
  transform: (container: Container) => Container,
): Promise<ContainerRevision[]> {
  const revisions: ContainerRevision[] = [];
  for (const pageIds of splitIntoChunks(containerIds, PAGE_SIZE)) {
    const containers = await findEntitiesByIds(transaction, 'container', pageIds);
    const pageRevisions = containers
      .map((before) => ({ before, after: transform(before) }))
      .filter(({ before, after }) => after !== before);
    const claimants = pageRevisions.filter(isClaimingLabelNo).map(({ after }) => after);
    await assertLabelNosFree(transaction, claimants);
    await transaction.storeEntities({ container: pageRevisions.map(({ after }) => after) });
    revisions.push(...pageRevisions);
  }
  return revisions;
}

/** A user's edit, move, delete or restore. Pass the result to `undoRevisions` to undo it. */
export function updateContainers(
  transaction: RegisterTransaction,
  containerIds: readonly string[],
  changes: Partial<ContainerValues>,
): Promise<ContainerRevision[]> {
  const stamp = { updatedAt: transaction.timestamp, manual: true };
  return transformContainers(transaction, containerIds, (container) =>
    changeContainer(container, changes, stamp),
  );
}

export async function markContainersSeen(
  transaction: RegisterTransaction,
  containerIds: readonly string[],
): Promise<void> {
  await transformContainers(transaction, containerIds, (container) =>
    markContainerSeen(container, transaction.timestamp),
  );
}

export async function undoRevisions(
  transaction: RegisterTransaction,
  revisions: readonly ContainerRevision[],
): Promise<UndoResult> {
  const revisionById = new Map(revisions.map((revision) => [revision.after.id, revision]));
  const reversals = await transformContainers(
    transaction,
    [...revisionById.keys()],
    (container) => {
      const revision = revisionById.get(container.id);
      return revision ? revertRevision(container, revision, transaction.timestamp) : container;
    },
  );
  return { revertedCount: reversals.length, skippedCount: revisions.length - reversals.length };
}
