import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countUnresolvedItems,
  type ItemCounts,
  UNRESOLVED_STATUSES,
} from '@/domain/stocktake/stocktake';

import { SummaryTile, SummaryTileRow } from '../ui/SummaryTile';

export const STATUSES_BY_FILTER = {
  remaining: ['missing'],
  found: ['found'],
  unresolved: UNRESOLVED_STATUSES,
} as const;

export type ItemFilter = keyof typeof STATUSES_BY_FILTER;

interface FilterTilesProps {
  counts: ItemCounts;
  activeFilter: ItemFilter;
  onSelect: (filter: ItemFilter) => void;
}

export function FilterTiles({ counts, activeFilter, onSelect }: FilterTilesProps): ReactNode {
  const { t } = useTranslation();
  const unresolvedCount = countUnresolvedItems(counts);
  const tiles = [
    { filter: 'remaining', icon: 'cube-outline', tone: 'primary', count: counts.missing },
    { filter: 'found', icon: 'checkmark-circle', tone: 'success', count: counts.found },
    { filter: 'unresolved', icon: 'warning', tone: 'warning', count: unresolvedCount },
  ] as const;

  return (
    <SummaryTileRow>
      {tiles.map(({ filter, ...tileProps }) => (
        <SummaryTile
          key={filter}
          {...tileProps}
          caption={t(`stocktake.filters.${filter}`)}
          isActive={filter === activeFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </SummaryTileRow>
  );
}
