import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FailedChangeRow } from '@/components/sync/FailedChangeRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useFailedChanges, useRetryFailedChanges } from '@/hooks/sync/useFailedChanges';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

import type { ScreenProps } from '../navigation/routes';

export function FailedChangesScreen({ navigation }: ScreenProps<'FailedChanges'>): ReactNode {
  const { t } = useTranslation();
  const { failedCount } = useSyncStatus();
  const query = useFailedChanges();
  const retry = useRetryFailedChanges();

  function renderContent(): ReactNode {
    // During a retry the ops are pending, and an empty list would claim a success too early.
    if (!query.data || retry.isRunning) return <QueryFallback query={query} />;
    const listedCount = query.data.length;
    if (listedCount === 0) {
      return (
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('sync.failed.emptyTitle')}
          message={t('sync.failed.emptyMessage')}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    return (
      <CardList
        data={query.data}
        keyExtractor={(change) => String(change.sequence)}
        ListHeaderComponent={
          <AppText variant="secondary" tone="muted" style={styles.intro}>
            {t('sync.failed.intro')}
            {failedCount > listedCount &&
              `\n${t('sync.failed.truncated', { listedCount, failedCount })}`}
          </AppText>
        }
        renderItem={({ item }) => (
          <FailedChangeRow
            change={item}
            onOpenContainer={(containerId) => navigation.push('RecordDetail', { containerId })}
          />
        )}
      />
    );
  }

  return (
    <Screen
      title={t('sync.failed.title')}
      onBack={navigation.goBack}
      footer={
        (failedCount > 0 || retry.isRunning) && (
          <Button
            isLarge
            icon="refresh"
            label={t('sync.failed.retry')}
            isLoading={retry.isRunning}
            onPress={retry.run}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: SPACING.row },
});
