import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { BAR_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface SummaryTileProps {
  icon: IconName;
  tone: Tone;
  count: number;
  caption: string;
  isActive?: boolean;
  onPress?: () => void;
}

export function SummaryTile({
  icon,
  tone,
  count,
  caption,
  isActive,
  onPress,
}: SummaryTileProps): ReactNode {
  const { accent, tint } = useColors()[tone];
  const countText = count.toLocaleString('en-US');
  const label = `${caption} ${countText}`;
  return (
    <Card
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tile, { borderLeftColor: accent }, isActive && { backgroundColor: tint }]}
    >
      <View accessible={!onPress} aria-label={onPress ? undefined : label}>
        <View style={styles.valueRow}>
          <Icon name={icon} size={16} color={accent} />
          <AppText variant="section" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {countText}
          </AppText>
        </View>
        <AppText variant="caption" tone={isActive ? tone : 'muted'}>
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

export function SummaryTileRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, borderLeftWidth: 3, paddingHorizontal: 10, paddingVertical: SPACING.sm },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
