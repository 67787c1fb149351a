import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

const ICON_TO_TILE_RATIO = 0.52;

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  isRound = false,
}: IconTileProps): ReactNode {
  const { tint, text } = useColors()[tone];
  const borderRadius = isRound ? size / 2 : RADIUS.control;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tint }]}>
      <Icon name={icon} size={Math.round(size * ICON_TO_TILE_RATIO)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
