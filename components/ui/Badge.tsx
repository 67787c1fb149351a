import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[tone].tint }]}>
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.badge, paddingHorizontal: SPACING.sm, paddingVertical: 3 },
});
