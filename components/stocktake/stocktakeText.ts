import type { TFunction } from 'i18next';

import { formatLocation } from '@/domain/containers/location';
import type { LocationScope } from '@/domain/locations/locationScope';
import type { ItemCounts, StocktakeItem } from '@/domain/stocktake/stocktake';

export function formatScope({ site, shelf }: LocationScope, t: TFunction): string {
  if (shelf === null) return site;
  return formatLocation({ site, shelf: shelf || t('storeroom.noShelf') });
}

export function formatProgress({ found, missing }: ItemCounts, t: TFunction): string {
  return t('stocktake.progress', { foundCount: found, expectedCount: found + missing });
}

/** How the register was corrected for an item that ended as found. */
export function formatCorrection({ status, outcome }: StocktakeItem, t: TFunction): string | null {
  const isCorrected =
    outcome === 'location_mismatch' || outcome === 'unregistered' || outcome === 'deleted';
  return status === 'found' && isCorrected ? t(`stocktake.corrections.${outcome}`) : null;
}
