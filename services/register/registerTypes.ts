import type { EntityBatch } from '@/domain/sync/entities';

import type { KeyValueStorage, Unsubscribe } from '../appServices';
import type { Database, SqlExecutor } from '../database/sqlTypes';

/** A `local` change is queued for the server; a `remote` one came from it. */
export type ChangeOrigin = 'local' | 'remote';

export interface RegisterTransaction extends SqlExecutor {
  /** The time of every change in this transaction. */
  timestamp: string;
  createId(): string;
  /** Writes the entities with their search text and, for a local change, their `SyncOp`s. */
  storeEntities(batch: EntityBatch, origin?: ChangeOrigin): Promise<void>;
}

export interface RegisterCommit {
  hasLocalChanges: boolean;
}

export interface Register {
  /** For reads, and for bookkeeping that no screen shows. Records change through `write` only. */
  database: Database;
  preferences: KeyValueStorage;
  /** The one write path: runs `work` in a transaction, then notifies the subscribers. */
  write<Result>(work: (transaction: RegisterTransaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: (commit: RegisterCommit) => void): Unsubscribe;
}
