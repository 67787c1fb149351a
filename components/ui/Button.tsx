import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { FILL_COLORS, type ThemeColors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ButtonVariant = 'primary' | 'outline' | 'danger' | 'text' | 'dangerText';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLarge?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  fill?: string;
  pressedFill: string;
  content: string;
}

function getButtonColors(variant: ButtonVariant, colors: ThemeColors): ButtonColors {
  switch (variant) {
    case 'primary':
      return {
        fill: FILL_COLORS.primary,
        pressedFill: FILL_COLORS.primaryPressed,
        content: FILL_COLORS.text,
      };
    case 'danger':
      return {
        fill: FILL_COLORS.danger,
        pressedFill: FILL_COLORS.dangerPressed,
        content: FILL_COLORS.text,
      };
    case 'dangerText':
      return { pressedFill: colors.error.tint, content: colors.error.text };
    default:
      return { pressedFill: colors.primary.tint, content: colors.primary.text };
  }
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, isLarge, isLoading, isDisabled } = props;
  const colors = useColors();
  const { fill, pressedFill, content } = getButtonColors(variant, colors);

  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isLarge && styles.large,
        variant === 'outline' && [styles.outline, { borderColor: colors.primary.accent }],
        { backgroundColor: pressed ? pressedFill : fill },
        isDisabled && styles.disabled,
        props.style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={content} />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      <AppText variant="rowTitle" style={[styles.label, { color: content }]}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: 52 },
  outline: { borderWidth: 1.5 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});
