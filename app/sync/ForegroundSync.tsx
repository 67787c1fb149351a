import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';

/** Syncs at start-up and on each return to the foreground. */
export function ForegroundSync(): ReactNode {
  const { services, syncEngine } = useRuntime();
  const isLongRun = useStore(syncEngine.statusStore, (status) => status.progress !== null);

  useEffect(() => {
    void syncEngine.syncNow();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void syncEngine.syncNow();
    });
    return () => subscription.remove();
  }, [syncEngine]);

  // The OS suspends the app soon after the screen locks.
  useEffect(
    () => (isLongRun ? services.system.acquireWakeLock() : undefined),
    [isLongRun, services],
  );

  return null;
}
