import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Tone } from '@/constants/colors';
import { type TextVariant, TYPOGRAPHY } from '@/constants/typography';
import { useColors } from '@/contexts/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone | 'default' | 'muted';
}

export function AppText({
  variant = 'body',
  tone = 'default',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const plainColor = tone === 'muted' ? colors.secondaryText : colors.text;
  const color = tone === 'default' || tone === 'muted' ? plainColor : colors[tone].text;
  return <Text {...textProps} style={[TYPOGRAPHY[variant], { color }, style]} />;
}
