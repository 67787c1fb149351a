import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/colors';

export type ColorScheme = 'light' | 'dark';

export const ThemeContext = createContext<ColorScheme>('light');

export function useColors(): ThemeColors {
  return use(ThemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet for each theme, and returns the hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[use(ThemeContext)];
  };
}
