import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { Card, type CardProps } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

export interface ListRowProps extends CardProps {
  icon: IconName;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
}

/** A card with an icon tile. `children` are its lines of text. */
export function ListRow({
  icon,
  tone,
  trailing,
  children,
  style,
  ...cardProps
}: ListRowProps): ReactNode {
  const chevron = cardProps.onPress && <Icon name="chevron-forward" size={18} />;
  return (
    <Card {...cardProps} style={[styles.row, style]}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.lines}>{children}</View>
      {trailing === undefined ? chevron : trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.row, padding: SPACING.row },
  lines: { flex: 1, gap: 2 },
});
