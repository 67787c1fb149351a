import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoLocations } from '@/components/locations/NoLocations';
import { ScopePicker } from '@/components/stocktake/ScopePicker';
import { StocktakeRow } from '@/components/stocktake/StocktakeRow';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useStartStocktake } from '@/hooks/stocktake/useStartStocktake';
import { useFieldValues } from '@/hooks/useFieldValues';
import { usePagedRegisterQuery } from '@/hooks/usePagedRegisterQuery';
import { listStocktakes } from '@/services/stocktake/stocktakeQueries';

import type { ScreenProps } from '../navigation/routes';

export function StocktakesScreen({ navigation }: ScreenProps<'Stocktakes'>): ReactNode {
  const { t } = useTranslation();
  const { query, loadMore } = usePagedRegisterQuery(['stocktakes'], listStocktakes);
  const sitesQuery = useFieldValues('site');
  const sites = sitesQuery.data;
  const [isChoosing, setIsChoosing] = useState(false);

  function openStocktake(stocktakeId: string): void {
    setIsChoosing(false);
    navigation.navigate('Stocktake', { stocktakeId });
  }
  const start = useStartStocktake(openStocktake);

  function renderContent(): ReactNode {
    if (!query.data) return <QueryFallback query={query} />;
    if (!sites) return <QueryFallback query={sitesQuery} />;
    if (query.data.length > 0) {
      return (
        <CardList
          data={query.data}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <StocktakeRow stocktake={item} onPress={() => openStocktake(item.id)} />
          )}
          onEndReached={loadMore}
        />
      );
    }
    return sites.length === 0 ? (
      <NoLocations onCapture={() => navigation.navigate('CaptureTab')} />
    ) : (
      <ScreenScroll>
        <Notice tone="primary" icon="clipboard-outline" message={t('stocktake.introduction')} />
        <Section title={t('stocktake.chooseScope')}>
          <ScopePicker sites={sites} onSelect={start.run} />
        </Section>
      </ScreenScroll>
    );
  }

  return (
    <Screen
      title={t('stocktake.title')}
      onBack={navigation.goBack}
      footer={
        Boolean(sites?.length && query.data?.length) && (
          <Button
            isLarge
            icon="scan-outline"
            label={t('stocktake.start')}
            onPress={() => setIsChoosing(true)}
          />
        )
      }
    >
      {renderContent()}
      {isChoosing && sites && (
        <Sheet title={t('stocktake.chooseScope')} onClose={() => setIsChoosing(false)}>
          <ScopePicker sites={sites} onSelect={start.run} />
        </Sheet>
      )}
    </Screen>
  );
}
