import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationScope } from '@/domain/locations/locationScope';
import { useShelves } from '@/hooks/useFieldValues';
import type { ValueCount } from '@/services/containers/fieldValueQueries';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { MenuGroup } from '../ui/MenuGroup';
import { MenuRow } from '../ui/MenuRow';

interface ScopePickerProps {
  sites: readonly ValueCount[];
  onSelect: (scope: LocationScope) => void;
}

/** Chooses a site, then the whole of it or one of its shelves. */
export function ScopePicker({ sites, onSelect }: ScopePickerProps): ReactNode {
  const { t } = useTranslation();
  const [chosenSite, setChosenSite] = useState<string | null>(null);
  // The chosen site can be renamed or emptied while the picker is mounted.
  const activeSite = sites.find(({ value }) => value === chosenSite) ?? sites[0];
  const site = activeSite?.value ?? '';
  const shelves = useShelves(site).data ?? [];

  return (
    <>
      <ChipRow isWrapping>
        {sites.map(({ value }) => (
          <Chip
            key={value}
            label={value}
            isActive={value === site}
            onPress={() => setChosenSite(value)}
          />
        ))}
      </ChipRow>
      <MenuGroup>
        <MenuRow
          icon="business-outline"
          title={t('stocktake.wholeSite')}
          value={t('common.containerCount', { count: activeSite?.containerCount ?? 0 })}
          onPress={() => onSelect({ site, shelf: null })}
        />
        {shelves.map(({ value: shelf, containerCount }) => (
          <MenuRow
            key={shelf}
            icon="library-outline"
            title={shelf || t('storeroom.noShelf')}
            value={t('common.containerCount', { count: containerCount })}
            onPress={() => onSelect({ site, shelf })}
          />
        ))}
      </MenuGroup>
    </>
  );
}
