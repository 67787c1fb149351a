import { isInScope, type LocationScope } from '@/domain/locations/locationScope';

import type { KeyValueStorage } from '../appServices';
import { readLastCapture, storeLastCapture } from '../capture/lastCapture';

/**
 * Stops Capture from bringing a renamed location's old name back. It clears the name instead of
 * replacing it, because the new one would be wrong after Undo.
 */
export async function clearCapturePrefill(
  preferences: KeyValueStorage,
  renamedScope: LocationScope,
): Promise<void> {
  const lastCapture = await readLastCapture(preferences);
  if (!isInScope(lastCapture, renamedScope)) return;
  const site = renamedScope.shelf === null ? '' : lastCapture.site;
  await storeLastCapture(preferences, { ...lastCapture, site, shelf: '' });
}
