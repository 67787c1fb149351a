import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import type { ContainerSummary } from '@/domain/containers/container';

import { ContainerRow } from '../containers/ContainerRow';
import { CardList } from '../ui/CardList';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

interface MoveSelectionListProps {
  containers: readonly ContainerSummary[];
  onRemove: (containerId: string) => void;
}

export function MoveSelectionList({ containers, onRemove }: MoveSelectionListProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <CardList
      data={containers}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ContainerRow
          container={item}
          trailing={
            <IconButton
              icon="close"
              color={colors.secondaryText}
              label={t('storeroom.move.remove', { labelNo: item.labelNo })}
              onPress={() => onRemove(item.id)}
              style={styles.removeButton}
            />
          }
        />
      )}
      ListEmptyComponent={<Notice message={t('storeroom.move.empty')} />}
    />
  );
}

const styles = StyleSheet.create({
  removeButton: { marginHorizontal: -SPACING.row },
});
