import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContainerRow } from '@/components/containers/ContainerRow';
import { ListCaption } from '@/components/locations/ListCaption';
import { RenameButton } from '@/components/locations/RenameButton';
import { VacantLocation } from '@/components/locations/VacantLocation';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CardList } from '@/components/ui/CardList';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useStartStocktake } from '@/hooks/stocktake/useStartStocktake';
import { useRegisterQuery } from '@/hooks/useRegisterQuery';
import { listContainersInScope } from '@/services/locations/locationQueries';

import type { ScreenProps } from '../navigation/routes';

export function ShelfScreen({ navigation, route }: ScreenProps<'Shelf'>): ReactNode {
  const scope = route.params;
  const { t } = useTranslation();
  const query = useRegisterQuery(['shelfContainers', scope], (database) =>
    listContainersInScope(database, scope),
  );
  const containers = query.data;
  const hasContainers = containers !== undefined && containers.length > 0;
  const start = useStartStocktake((stocktakeId) =>
    navigation.navigate('Stocktake', { stocktakeId }),
  );

  return (
    <Screen
      title={scope.shelf || t('storeroom.noShelf')}
      onBack={navigation.goBack}
      headerActions={hasContainers && <RenameButton scope={scope} onRenamed={navigation.goBack} />}
      footer={
        hasContainers && (
          <ButtonRow>
            <Button
              variant="outline"
              label={t('storeroom.locations.moveAll')}
              onPress={() =>
                navigation.navigate('BulkMove', { containerIds: containers.map(({ id }) => id) })
              }
            />
            <Button
              icon="scan-outline"
              label={t('storeroom.locations.stocktake')}
              isLoading={start.isRunning}
              onPress={() => void start.run(scope)}
            />
          </ButtonRow>
        )
      }
    >
      {!containers && <QueryFallback query={query} />}
      {containers?.length === 0 && <VacantLocation onBack={navigation.goBack} />}
      {hasContainers && (
        <CardList
          data={containers}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ContainerRow
              container={item}
              detail={item.propertyName}
              onPress={() => navigation.navigate('RecordDetail', { containerId: item.id })}
            />
          )}
          ListHeaderComponent={
            <ListCaption
              text={`${scope.site} · ${t('common.containerCount', { count: containers.length })}`}
            />
          }
        />
      )}
    </Screen>
  );
}
