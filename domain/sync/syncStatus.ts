import { isBlockingFailure, type SyncFailure } from './syncFailure';

export interface SyncProgress {
  direction: 'push' | 'pull';
  /** A pull has no total, because the cursor is opaque. */
  completedCount: number;
}

export interface SyncStatus {
  /** `null` while no server is set. */
  serverUrl: string | null;
  isOnline: boolean;
  isSyncing: boolean;
  /** Set only while a run transfers more than one page. */
  progress: SyncProgress | null;
  /** Why the last run failed. */
  failure: SyncFailure | null;
  pendingCount: number;
  failedCount: number;
  lastSyncAt: string | null;
}

export const DISCONNECTED_STATUS: SyncStatus = {
  serverUrl: null,
  isOnline: true,
  isSyncing: false,
  progress: null,
  failure: null,
  pendingCount: 0,
  failedCount: 0,
  lastSyncAt: null,
};

export function getUnsentCount({ pendingCount, failedCount }: SyncStatus): number {
  return pendingCount + failedCount;
}

export type SyncState =
  'stopped' | 'offline' | 'syncing' | 'retrying' | 'failedOps' | 'pending' | 'synced';

/** The one fact about `status` that matters most to the user. */
export function getSyncState(status: SyncStatus): SyncState {
  if (isBlockingFailure(status.failure)) return 'stopped';
  if (!status.isOnline) return 'offline';
  if (status.isSyncing) return 'syncing';
  if (status.failure) return 'retrying';
  if (status.failedCount > 0) return 'failedOps';
  return status.pendingCount > 0 ? 'pending' : 'synced';
}
