import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationRow } from '@/components/locations/LocationRow';
import { LocationTotals } from '@/components/locations/LocationTotals';
import { RenameButton } from '@/components/locations/RenameButton';
import { VacantLocation } from '@/components/locations/VacantLocation';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useStartStocktake } from '@/hooks/stocktake/useStartStocktake';
import { useShelves } from '@/hooks/useFieldValues';

import type { ScreenProps } from '../navigation/routes';

export function SiteScreen({ navigation, route }: ScreenProps<'Site'>): ReactNode {
  const { site } = route.params;
  const scope = { site, shelf: null };
  const { t } = useTranslation();
  const query = useShelves(site);
  const shelves = query.data;
  const hasShelves = shelves !== undefined && shelves.length > 0;
  const start = useStartStocktake((stocktakeId) =>
    navigation.navigate('Stocktake', { stocktakeId }),
  );

  return (
    <Screen
      title={site}
      onBack={navigation.goBack}
      headerActions={hasShelves && <RenameButton scope={scope} onRenamed={navigation.goBack} />}
      footer={
        hasShelves && (
          <Button
            icon="scan-outline"
            label={t('storeroom.locations.stocktakeSite')}
            isLoading={start.isRunning}
            onPress={() => void start.run(scope)}
          />
        )
      }
    >
      {!shelves && <QueryFallback query={query} />}
      {shelves?.length === 0 && <VacantLocation onBack={navigation.goBack} />}
      {hasShelves && (
        <CardList
          data={shelves}
          keyExtractor={({ value }) => `shelf:${value}`}
          renderItem={({ item: { value: shelf, containerCount } }) => (
            <LocationRow
              icon="library-outline"
              name={shelf || t('storeroom.noShelf')}
              countsText={t('common.containerCount', { count: containerCount })}
              onPress={() => navigation.navigate('Shelf', { site, shelf })}
            />
          )}
          ListHeaderComponent={
            <LocationTotals
              shelfCount={shelves.filter(({ value }) => value !== '').length}
              containerCount={shelves.reduce((sum, { containerCount }) => sum + containerCount, 0)}
            />
          }
        />
      )}
    </Screen>
  );
}
