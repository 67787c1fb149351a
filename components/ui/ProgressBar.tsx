import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { createThemedStyles, useColors } from '@/contexts/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'primary' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[tone].accent;
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: 3 },
}));
