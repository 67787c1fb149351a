import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeletedRow } from '@/components/deleted/DeletedRow';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useRestoreContainer } from '@/hooks/deleted/useRestoreContainer';
import { useAction } from '@/hooks/useAction';
import { usePagedRegisterQuery } from '@/hooks/usePagedRegisterQuery';
import { listDeletedContainers } from '@/services/deleted/deletedQueries';
import { DELETED_PHOTO_RETENTION_DAYS } from '@/services/photos/photoRetention';

import type { ScreenProps } from '../navigation/routes';

export function RecentlyDeletedScreen({ navigation }: ScreenProps<'RecentlyDeleted'>): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { query, loadMore } = usePagedRegisterQuery(['deletedContainers'], (_database, limit) =>
    listDeletedContainers(runtime, limit),
  );
  const { restoreContainer, restoreSheet } = useRestoreContainer();
  const restore = useAction(restoreContainer);
  const retentionText = t('storeroom.deleted.retention', {
    dayCount: DELETED_PHOTO_RETENTION_DAYS,
  });

  function renderContent(): ReactNode {
    if (!query.data) return <QueryFallback query={query} />;
    if (query.data.length === 0) {
      return (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('storeroom.deleted.emptyTitle')}
          message={retentionText}
        />
      );
    }
    return (
      <CardList
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DeletedRow container={item} onRestore={() => void restore.run(item)} />
        )}
        onEndReached={loadMore}
        ListHeaderComponent={
          <View style={styles.notice}>
            <Notice message={retentionText} />
          </View>
        }
      />
    );
  }

  return (
    <Screen title={t('storeroom.deleted.title')} onBack={navigation.goBack}>
      {renderContent()}
      {restoreSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACING.md },
});
