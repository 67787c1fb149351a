import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';

export function useHasServer(): boolean {
  return useStore(useRuntime().syncEngine.statusStore, (status) => status.serverUrl !== null);
}
