import type { UseQueryResult } from '@tanstack/react-query';

import type { Container } from '@/domain/containers/container';
import type { InventoryLine } from '@/domain/containers/inventoryLine';
import { findContainerById, listInventoryLines } from '@/services/containers/containerQueries';

import { useRegisterQuery } from '../useRegisterQuery';

export interface ContainerWithLines {
  container: Container;
  /** Deleted lines included. */
  lines: InventoryLine[];
}

/** The data is `null` when the register has no such container, live or deleted. */
export function useContainer(containerId: string): UseQueryResult<ContainerWithLines | null> {
  return useRegisterQuery(['containerWithLines', containerId], async (database) => {
    const container = await findContainerById(database, containerId);
    return container && { container, lines: await listInventoryLines(database, containerId) };
  });
}
