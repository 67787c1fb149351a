import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ContainerSummary } from '@/domain/containers/container';
import { formatLocation } from '@/domain/containers/location';

import { ContainerRow } from '../containers/ContainerRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { describeCause } from './reviewCauses';

interface DuplicateRowProps {
  container: ContainerSummary;
  onPress: () => void;
  onRenumber: () => void;
}

/** The button is a sibling of the row, because a screen reader cannot reach a nested one. */
export function DuplicateRow({ container, onPress, onRenumber }: DuplicateRowProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = describeCause('duplicate', t);
  return (
    <Card>
      <ContainerRow
        container={container}
        icon={icon}
        tone={tone}
        onPress={onPress}
        style={styles.row}
      />
      <Button
        variant="text"
        icon="pricetag-outline"
        label={t('review.renumber')}
        accessibilityLabel={`${t('review.renumber')}, ${formatLocation(container)}`}
        onPress={onRenumber}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    borderTopWidth: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    boxShadow: 'none',
  },
});
