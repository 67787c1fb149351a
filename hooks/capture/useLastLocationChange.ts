import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { CaptureDraft } from '@/domain/capture/captureDraft';
import { readLastCapture } from '@/services/capture/lastCapture';

import { useRegisterQuery } from '../useRegisterQuery';

/**
 * Calls `onChange` when the last-used site or shelf is no longer the one that `draft` was prefilled
 * with: another screen has saved a container or renamed a location.
 */
export function useLastLocationChange(draft: CaptureDraft, onChange: () => void): void {
  const { preferences } = useRuntime().services;
  const { data: lastCapture } = useRegisterQuery(['lastCapture', draft.containerId], () =>
    readLastCapture(preferences),
  );
  const { site, shelf } = draft.location;
  const hasChanged =
    lastCapture !== undefined && (lastCapture.site !== site || lastCapture.shelf !== shelf);
  const notifyChange = useEffectEvent(onChange);

  useEffect(() => {
    if (hasChanged) notifyChange();
  }, [hasChanged]);
}
