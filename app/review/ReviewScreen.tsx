import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeCause } from '@/components/review/reviewCauses';
import { ReviewList } from '@/components/review/ReviewList';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useRenumbering } from '@/hooks/review/useRenumbering';
import { useRegisterQuery } from '@/hooks/useRegisterQuery';
import { listReviewGroups, type ReviewCause } from '@/services/review/reviewQueries';

import type { ScreenProps } from '../navigation/routes';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const groupsQuery = useRegisterQuery(['reviewGroups'], listReviewGroups);
  const [selectedCause, setSelectedCause] = useState<ReviewCause | null>(null);
  const renumber = useRenumbering((labelNo) =>
    navigation.navigate('PrintLabels', { labelNos: [labelNo] }),
  );
  const openStocktakes = (): void => navigation.navigate('Stocktakes');

  function renderContent(): ReactNode {
    const groups = groupsQuery.data;
    if (!groups) return <QueryFallback query={groupsQuery} />;
    if (groups.length === 0) {
      return (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('review.empty')}
          message={t('review.emptyMessage')}
        >
          <Button variant="outline" label={t('stocktake.start')} onPress={openStocktakes} />
        </EmptyState>
      );
    }

    const selectedGroup = groups.find(({ cause }) => cause === selectedCause);
    return (
      <>
        {groups.length > 1 && (
          <View style={styles.filters}>
            <ChipRow>
              <Chip
                label={t('review.all')}
                isActive={!selectedGroup}
                onPress={() => setSelectedCause(null)}
              />
              {groups.map(({ cause, containerCount }) => (
                <Chip
                  key={cause}
                  label={`${describeCause(cause, t).title} ${containerCount}`}
                  isActive={cause === selectedCause}
                  onPress={() => setSelectedCause(cause)}
                />
              ))}
            </ChipRow>
          </View>
        )}
        <ReviewList
          key={selectedGroup?.cause}
          groups={selectedGroup ? [selectedGroup] : groups}
          onOpenContainer={(containerId) => navigation.navigate('RecordDetail', { containerId })}
          onRenumber={renumber}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('common.tabs.review')}
      headerActions={
        <IconButton
          icon="clipboard-outline"
          label={t('search.stocktake')}
          onPress={openStocktakes}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.md },
});
