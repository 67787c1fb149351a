import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';
import type { ReviewContainer, ReviewGroup } from '@/services/review/reviewQueries';

import { ContainerRow } from '../containers/ContainerRow';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { CardList } from '../ui/CardList';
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
  const countText = t('common.containerCount', { count: group.containers.length });
  return (
    <View style={styles.header}>
      <View accessible role="heading" aria-label={`${title}, ${countText}`} style={styles.titleRow}>
        <AppText variant="section" style={styles.title}>
          {title}
        </AppText>
        <Badge label={String(group.containers.length)} tone={tone} />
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
  const items = groups.flatMap((group): ReviewListItem[] => [
    { group },
    ...group.containers.map((container) => ({ group, container })),
  ]);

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
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingTop: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
});
