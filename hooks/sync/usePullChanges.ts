import { useRuntime } from '@/contexts/RuntimeContext';

/** Returns a function that syncs, and resolves to true when that succeeded or no server is set. */
export function usePullChanges(): () => Promise<boolean> {
  const { syncEngine } = useRuntime();
  return () => syncEngine.syncNow();
}
