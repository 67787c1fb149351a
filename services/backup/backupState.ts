import type { SqlExecutor } from '../database/sqlTypes';

/** The one row of `backup_state`. */
export interface BackupState {
  lastBackupAt: string | null;
  /** The time of the oldest change that no backup holds. */
  oldestPendingChangeAt: string | null;
  /** Increases with every change, so that a backup can detect one made after its snapshot. */
  changeCount: number;
}

/** The point in the register's history that a backup file holds. */
export interface BackupSnapshot {
  createdAt: string;
  changeCount: number;
}

export async function readBackupState(executor: SqlExecutor): Promise<BackupState> {
  const [state] = await executor.query<BackupState>(
    'SELECT lastBackupAt, oldestPendingChangeAt, changeCount FROM backup_state',
  );
  if (!state) throw new Error('backup_state has no row');
  return state;
}

/** A record keeps only its latest change times, so the oldest pending one is stored separately. */
export function recordPendingChange(executor: SqlExecutor, timestamp: string): Promise<void> {
  return executor.run(
    `UPDATE backup_state SET changeCount = changeCount + 1,
       oldestPendingChangeAt = coalesce(oldestPendingChangeAt, ?)`,
    [timestamp],
  );
}

/** A change committed after the snapshot stays pending, dated at the snapshot. */
export function recordBackup(
  executor: SqlExecutor,
  { createdAt, changeCount }: BackupSnapshot,
): Promise<void> {
  return executor.run(
    `UPDATE backup_state SET lastBackupAt = ?,
       oldestPendingChangeAt = CASE WHEN changeCount = ? THEN NULL ELSE ? END`,
    [createdAt, changeCount, createdAt],
  );
}
