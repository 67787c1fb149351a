import type { AppServices, Unsubscribe } from '../appServices';
import type { Register } from '../register/registerTypes';

interface TriggerHandlers {
  onNetworkChange(isOnline: boolean): void;
  onLocalChange(): void;
}

/** Observes the network and the register, and asks the OS for background runs. */
export function startSyncTriggers(
  { networkStatus, backgroundTask }: Pick<AppServices, 'networkStatus' | 'backgroundTask'>,
  register: Register,
  { onNetworkChange, onLocalChange }: TriggerHandlers,
): Unsubscribe {
  const stopNetworkEvents = networkStatus.subscribe(onNetworkChange);
  const stopCommitEvents = register.subscribe(({ hasLocalChanges }) => {
    if (hasLocalChanges) onLocalChange();
  });
  // The OS refuses when the user has turned background refresh off; the other triggers remain.
  backgroundTask.schedule().catch(() => undefined);

  return () => {
    stopNetworkEvents();
    stopCommitEvents();
    // A task that stays registered finds no server and makes no request.
    backgroundTask.cancel().catch(() => undefined);
  };
}
