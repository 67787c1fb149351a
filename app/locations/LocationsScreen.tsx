import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationRow } from '@/components/locations/LocationRow';
import { LocationTotals } from '@/components/locations/LocationTotals';
import { NoLocations } from '@/components/locations/NoLocations';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useRegisterQuery } from '@/hooks/useRegisterQuery';
import { listSites, type SiteSummary } from '@/services/locations/locationQueries';

import type { ScreenProps } from '../navigation/routes';

export function LocationsScreen({ navigation }: ScreenProps<'Locations'>): ReactNode {
  const { t } = useTranslation();
  const query = useRegisterQuery(['siteSummaries'], listSites);
  const sites = query.data;
  const hasSites = sites !== undefined && sites.length > 0;

  function formatCounts({ shelfCount, containerCount }: SiteSummary): string {
    const containersText = t('common.containerCount', { count: containerCount });
    if (shelfCount === 0) return containersText;
    return `${t('storeroom.locations.shelfCount', { count: shelfCount })} · ${containersText}`;
  }

  return (
    <Screen
      title={t('storeroom.locations.title')}
      onBack={navigation.goBack}
      footer={
        hasSites && (
          <Button
            variant="outline"
            icon="swap-horizontal"
            label={t('storeroom.locations.scanToMove')}
            onPress={() => navigation.navigate('BulkMove', { containerIds: [] })}
          />
        )
      }
    >
      {!sites && <QueryFallback query={query} />}
      {sites?.length === 0 && <NoLocations onCapture={() => navigation.navigate('CaptureTab')} />}
      {hasSites && (
        <CardList
          data={sites}
          keyExtractor={({ site }) => site}
          renderItem={({ item }) => (
            <LocationRow
              icon="business-outline"
              name={item.site}
              countsText={formatCounts(item)}
              onPress={() => navigation.navigate('Site', { site: item.site })}
            />
          )}
          ListHeaderComponent={
            <LocationTotals
              siteCount={sites.length}
              shelfCount={sites.reduce((sum, { shelfCount }) => sum + shelfCount, 0)}
              containerCount={sites.reduce((sum, { containerCount }) => sum + containerCount, 0)}
            />
          }
        />
      )}
    </Screen>
  );
}
