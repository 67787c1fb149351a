import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useColors } from '@/contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  /** Defaults to the secondary text colour. */
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning for a screen reader. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={color ?? colors.secondaryText} aria-hidden />;
}
