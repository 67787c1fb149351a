import type { ContainerLocation } from '@/domain/containers/container';
import { changeContainer, type ContainerRevision } from '@/domain/containers/containerChanges';
import type { LocationScope } from '@/domain/locations/locationScope';

import { transformContainers } from '../containers/containerCommands';
import type { RegisterTransaction } from '../register/registerTypes';
import { listContainersInScope } from './locationQueries';

/**
 * Each container keeps the fields that `destination` omits. One that has been deleted since it was
 * selected stays as it is. Pass the result to `undoRevisions` to undo the move.
 */
export function moveContainers(
  transaction: RegisterTransaction,
  containerIds: readonly string[],
  destination: Partial<ContainerLocation>,
): Promise<ContainerRevision[]> {
  const stamp = { updatedAt: transaction.timestamp, manual: true };
  return transformContainers(transaction, containerIds, (container) =>
    container.deleted ? container : changeContainer(container, destination, stamp),
  );
}

/** Renames a site or a shelf. When `newName` exists already, this merges the two. */
export async function renameLocation(
  transaction: RegisterTransaction,
  scope: LocationScope,
  newName: string,
): Promise<ContainerRevision[]> {
  const containers = await listContainersInScope(transaction, scope);
  return moveContainers(
    transaction,
    containers.map(({ id }) => id),
    scope.shelf === null ? { site: newName } : { shelf: newName },
  );
}
