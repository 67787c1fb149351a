import { useRuntime } from '@/contexts/RuntimeContext';
import type { LocationScope } from '@/domain/locations/locationScope';
import { startStocktake } from '@/services/stocktake/stocktakeCommands';

import { type Action, useAction } from '../useAction';

/** Starts a stocktake, or resumes the one in progress for the same scope. */
export function useStartStocktake(
  onStarted: (stocktakeId: string) => void,
): Action<[scope: LocationScope]> {
  const { register } = useRuntime();
  return useAction(async (scope: LocationScope) =>
    onStarted(await register.write((transaction) => startStocktake(transaction, scope))),
  );
}
