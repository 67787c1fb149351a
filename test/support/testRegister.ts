import { v7 as createUuid } from 'uuid';

import type { Container, ContainerValues } from '@/domain/containers/container';
import type { ContainerRevision, NewContainer } from '@/domain/containers/containerChanges';
import type { KeyValueStorage } from '@/services/appServices';
import { insertContainer, updateContainers } from '@/services/containers/containerCommands';
import { getNextLabelNo } from '@/services/labels/nextLabelNo';
import { openRegister, type RegisterServices } from '@/services/register/openRegister';
import type { Register } from '@/services/register/registerTypes';

import { openSqliteConnection } from './sqliteConnection';

const START_TIME_MS = Date.UTC(2026, 4, 20);

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** A register on in-memory SQLite, whose clock advances one second a transaction. */
export function createTestRegister(overrides: Partial<RegisterServices> = {}): Promise<Register> {
  let elapsedSeconds = 0;
  return openRegister({
    openDatabase: async () => openSqliteConnection(),
    preferences: createMemoryStorage(),
    clock: { now: () => new Date(START_TIME_MS + 1000 * elapsedSeconds++) },
    idGenerator: { createUuid },
    ...overrides,
  });
}

/** Saves a container with the next number in "Warehouse A", unless `values` says otherwise. */
export async function addContainer(
  register: Register,
  values: Partial<NewContainer> = {},
  lineTexts: string[] = [],
): Promise<Container> {
  const labelNo = (await getNextLabelNo(register))!;
  return register.write((transaction) =>
    insertContainer(
      transaction,
      { id: transaction.createId(), labelNo, site: 'Warehouse A', ...values },
      lineTexts.map((text) => ({ text, manual: true })),
    ),
  );
}

export function editContainer(
  register: Register,
  containerId: string,
  changes: Partial<ContainerValues>,
): Promise<ContainerRevision[]> {
  return register.write((transaction) => updateContainers(transaction, [containerId], changes));
}
