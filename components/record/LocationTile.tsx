import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/contexts/ThemeContext';
import type { ContainerLocation } from '@/domain/containers/container';
import { formatLocation } from '@/domain/containers/location';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

interface LocationTileProps {
  location: ContainerLocation;
  onPress?: () => void;
}

export function LocationTile({ location, onPress }: LocationTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const label = t('common.fields.location');
  const parts = [location.site, location.shelf, location.position].filter(Boolean);

  return (
    <Card
      aria-label={`${label}: ${formatLocation(location)}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.labelRow}>
        <Icon name="location" size={16} color={colors.primary.accent} />
        <AppText variant="caption" tone="muted" style={styles.label}>
          {label}
        </AppText>
        {onPress && <Icon name="create-outline" size={18} />}
      </View>
      <View style={styles.parts}>
        {parts.map((part, index) => (
          <View key={index} style={styles.part}>
            <AppText
              variant="title"
              tone={index === 0 ? 'default' : 'primary'}
              style={styles.partText}
            >
              {part}
            </AppText>
            {index < parts.length - 1 && <Icon name="chevron-forward" size={18} />}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.sm,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary.accent,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
  // A part moves to the next line whole, instead of breaking inside a word.
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  part: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  partText: { flexShrink: 1 },
}));
