import { ENTITY_TYPES, type EntityBatch } from '@/domain/sync/entities';

import type { AppServices } from '../appServices';
import { recordPendingChange } from '../backup/backupState';
import { openMigratedDatabase } from '../database/openMigratedDatabase';
import { advanceNextLabelNo } from '../labels/nextLabelNo';
import { reconcileStocktakes } from '../stocktake/reconcileStocktakes';
import { queueSyncOps } from '../sync/queueSyncOps';
import { rebuildSearchRows, recordDuplicateLabelNos, updateDeletionRows } from './derivedTables';
import { upsertEntities } from './entityTables';
import { REGISTER_MIGRATIONS } from './migrations';
import type { ChangeOrigin, Register, RegisterCommit, RegisterTransaction } from './registerTypes';

export type RegisterServices = Pick<
  AppServices,
  'openDatabase' | 'preferences' | 'clock' | 'idGenerator'
>;

async function storeBatch(
  transaction: RegisterTransaction,
  batch: EntityBatch,
  origin: ChangeOrigin,
): Promise<void> {
  for (const entityType of ENTITY_TYPES) {
    await upsertEntities(transaction, entityType, batch[entityType] ?? []);
  }

  const { container: containers = [], inventoryLine: lines = [] } = batch;
  const containerIds = new Set([
    ...containers.map((container) => container.id),
    ...lines.map((line) => line.containerId),
  ]);
  await rebuildSearchRows(transaction, [...containerIds]);
  await updateDeletionRows(transaction, containers, transaction.timestamp);
  await recordDuplicateLabelNos(transaction, containers);
  await reconcileStocktakes(transaction, containers);
  await recordPendingChange(transaction, transaction.timestamp);
  if (origin === 'local') await queueSyncOps(transaction, batch);
}

export async function openRegister(services: RegisterServices): Promise<Register> {
  const { preferences, clock, idGenerator } = services;
  const connection = await services.openDatabase('register');
  const database = await openMigratedDatabase(connection, REGISTER_MIGRATIONS);
  const listeners = new Set<(commit: RegisterCommit) => void>();

  function notifyListeners(commit: RegisterCommit): void {
    for (const listener of listeners) {
      try {
        listener(commit);
      } catch {
        // The write has committed. Reporting it as failed would make the user save it twice.
      }
    }
  }

  async function write<Result>(
    work: (transaction: RegisterTransaction) => Promise<Result>,
  ): Promise<Result> {
    const origins = new Set<ChangeOrigin>();
    const result = await database.transaction((executor) => {
      const transaction: RegisterTransaction = {
        query: (sql, parameters) => executor.query(sql, parameters),
        run: (sql, parameters) => executor.run(sql, parameters),
        runScript: (sql) => executor.runScript(sql),
        timestamp: clock.now().toISOString(),
        createId: () => idGenerator.createUuid(),
        storeEntities: async (batch, origin = 'local') => {
          if (ENTITY_TYPES.every((entityType) => !batch[entityType]?.length)) return;
          origins.add(origin);
          await storeBatch(transaction, batch, origin);
        },
      };
      return work(transaction);
    });

    if (origins.size > 0) {
      // The write has committed, and `getNextLabelNo` also consults the records, so a failure
      // to store the preference must not be reported as a failed save.
      await advanceNextLabelNo({ database, preferences }).catch(() => undefined);
    }
    notifyListeners({ hasLocalChanges: origins.has('local') });
    return result;
  }

  return {
    database,
    preferences,
    write,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
