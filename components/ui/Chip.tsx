import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { FILL_COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isActive?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isActive = false,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = isActive ? FILL_COLORS.text : colors.text;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-selected={isActive}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {({ pressed }) => (
        <View style={[styles.chip, isActive && styles.active, pressed && styles.pressed]}>
          {icon && <Icon name={icon} size={16} color={isActive ? color : undefined} />}
          <AppText variant="secondary" numberOfLines={1} style={[styles.label, { color }]}>
            {label}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.chip,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { backgroundColor: FILL_COLORS.primary, borderColor: FILL_COLORS.primary },
  pressed: { opacity: 0.6 },
  label: { flexShrink: 1, fontWeight: '500' },
}));
