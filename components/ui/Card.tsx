import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

export interface CardProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-selected'
> {
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style, ...pressableProps }: CardProps): ReactNode {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Pressable
      {...pressableProps}
      role={pressableProps.role ?? 'button'}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.card, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    boxShadow: colors.cardShadow,
  },
  pressed: { backgroundColor: colors.pressed },
}));
