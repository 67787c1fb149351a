import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationScope } from '@/domain/stocktake/stocktake';
import { useShelves } from '@/hooks/useFieldValues';
import type { ValueCount } from '@/services/containers/fieldValueQueries';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { MenuGroup } from '../ui/MenuGroup';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

interface ScopeSheetProps {
  sites: readonly ValueCount[];
  onSelect: (scope: LocationScope) => void;
  onClose: () => void;
}

/** Chooses a site, then the whole of it or one of its shelves. */
export function ScopeSheet({ sites, onSelect, onClose }: ScopeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [site, setSite] = useState(sites[0]?.value ?? '');
  const shelves = useShelves(site).data ?? [];
  const siteContainerCount = sites.find(({ value }) => value === site)?.containerCount ?? 0;

  return (
    <Sheet title={t('stocktake.chooseScope')} onClose={onClose}>
      <ChipRow isWrapping>
        {sites.map(({ value }) => (
          <Chip
            key={value}
            label={value}
            isActive={value === site}
            onPress={() => setSite(value)}
          />
        ))}
      </ChipRow>
      <MenuGroup>
        <MenuRow
          icon="business-outline"
          title={t('stocktake.wholeSite')}
          value={t('common.containerCount', { count: siteContainerCount })}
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
    </Sheet>
  );
}
