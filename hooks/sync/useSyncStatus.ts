import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { SyncStatus } from '@/domain/sync/syncStatus';

export function useSyncStatus(): SyncStatus {
  return useStore(useRuntime().syncEngine.statusStore);
}
