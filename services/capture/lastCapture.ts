import type { Container } from '@/domain/containers/container';

import type { KeyValueStorage } from '../appServices';

export type LastCapture = Pick<Container, 'labelNo' | 'site' | 'shelf'>;

const PREFERENCE_KEYS = { labelNo: 'lastLabelNo', site: 'lastSite', shelf: 'lastShelf' } as const;

/** This device's last saved number and location; `''` where there is none. */
export async function readLastCapture(preferences: KeyValueStorage): Promise<LastCapture> {
  // These values only prefill fields, so an unreadable one must not stop Capture from opening.
  const readValue = async (field: keyof LastCapture): Promise<string> =>
    (await preferences.getItem(PREFERENCE_KEYS[field]).catch(() => null)) ?? '';
  return {
    labelNo: await readValue('labelNo'),
    site: await readValue('site'),
    shelf: await readValue('shelf'),
  };
}

export async function storeLastCapture(
  preferences: KeyValueStorage,
  { labelNo, site, shelf }: LastCapture,
): Promise<void> {
  await preferences.setItem(PREFERENCE_KEYS.labelNo, labelNo);
  await preferences.setItem(PREFERENCE_KEYS.site, site);
  await preferences.setItem(PREFERENCE_KEYS.shelf, shelf);
}
