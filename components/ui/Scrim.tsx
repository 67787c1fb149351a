import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';

/** Dims the app behind a sheet or dialog, which has its own accessible way to close. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  const backgroundColor = useColors().scrim;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    />
  );
}
