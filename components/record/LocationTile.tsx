import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { ContainerLocation } from '@/domain/containers/container';
import { formatLocation } from '@/domain/containers/location';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

interface LocationTileProps {
  location: ContainerLocation;
  onPress?: () => void;
}

export function LocationTile({ location, onPress }: LocationTileProps): ReactNode {
  const { t } = useTranslation();
  const label = t('common.fields.location');
  const shelfAndPosition = formatLocation({ shelf: location.shelf, position: location.position });

  return (
    <Card
      aria-label={`${label}: ${formatLocation(location)}`}
      onPress={onPress}
      style={styles.tile}
    >
      <IconTile icon="location" size={44} />
      <View style={styles.lines}>
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
        <AppText variant="title">{location.site}</AppText>
        {shelfAndPosition !== '' && (
          <AppText variant="title" tone="primary">
            {shelfAndPosition}
          </AppText>
        )}
      </View>
      {onPress && <Icon name="pencil-outline" size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.row, padding: SPACING.row },
  lines: { flex: 1 },
});
