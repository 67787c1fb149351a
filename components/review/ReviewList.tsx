import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { groupItemsBy } from '@/domain/collections';
import { usePagedRegisterQuery } from '@/hooks/usePagedRegisterQuery';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';
import {
  listReviewContainers,
  type ReviewContainer,
  type ReviewGroup,
} from '@/services/review/reviewQueries';

import { ContainerRow } from '../containers/ContainerRow';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { CardList } from '../ui/CardList';
import { QueryFallback } from '../ui/QueryFallback';
import { DuplicateRow } from './DuplicateRow';
import { describeCause } from './reviewCauses';

interface ReviewListProps {
  groups: readonly ReviewGroup[];
  onOpenContainer: (containerId: string) => void;
  onRenumber: (container: ReviewContainer) => void;
}

/** An item without a container is its group's header. */
interface ReviewListItem {
  group: ReviewGroup;
  container?: ReviewContainer;
}

function GroupHeader({ group }: { group: ReviewGroup }): ReactNode {
  const { t } = useTranslation();
  const { title, tone } = describeCause(group.cause, t);
  const countText = t('common.containerCount', { count: group.containerCount });
  return (
    <View style={styles.header}>
      <View accessible role="heading" aria-label={`${title}, ${countText}`} style={styles.titleRow}>
        <AppText variant="section" style={styles.title}>
          {title}
        </AppText>
        <Badge label={String(group.containerCount)} tone={tone} />
      </View>
      {group.cause === 'duplicate' && (
        <AppText variant="secondary" tone="muted">
          {t('review.duplicateHint')}
        </AppText>
      )}
    </View>
  );
}

export function ReviewList({ groups, onOpenContainer, onRenumber }: ReviewListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useTimestampFormat();
  const causes = groups.map(({ cause }) => cause);
  const { query, loadMore } = usePagedRegisterQuery(
    ['reviewContainers', causes],
    (database, limit) => listReviewContainers(database, causes, limit),
  );
  if (!query.data) return <QueryFallback query={query} />;

  const containersByCause = groupItemsBy(query.data, ({ cause }) => cause);
  const items = groups.flatMap((group): ReviewListItem[] => {
    const containers = containersByCause.get(group.cause);
    return containers ? [{ group }, ...containers.map((container) => ({ group, container }))] : [];
  });

  function renderItem({ item: { group, container } }: { item: ReviewListItem }): ReactElement {
    if (!container) return <GroupHeader group={group} />;
    const onPress = (): void => onOpenContainer(container.id);
    if (group.cause === 'duplicate') {
      return (
        <DuplicateRow
          container={container}
          onPress={onPress}
          onRenumber={() => onRenumber(container)}
        />
      );
    }
    const { icon, tone } = describeCause(group.cause, t);
    const { missingSince } = container;
    return (
      <ContainerRow
        container={container}
        icon={icon}
        tone={tone}
        detail={missingSince && t('review.missingSince', { date: formatDate(missingSince) })}
        onPress={onPress}
      />
    );
  }

  return (
    <CardList
      data={items}
      keyExtractor={({ group, container }) => `${group.cause}:${container?.id}`}
      getItemType={({ container }) => (container ? 'container' : 'header')}
      renderItem={renderItem}
      onEndReached={loadMore}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingTop: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
});
