import type { TextStyle } from 'react-native';

/** The family name under which the app loads Space Grotesk. */
export const BRAND_FONT_FAMILY = 'SpaceGrotesk_700Bold';

export const TYPOGRAPHY = {
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 25, fontWeight: '600' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 17 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  wordmark: { fontSize: 26, lineHeight: 32, fontFamily: BRAND_FONT_FAMILY, letterSpacing: -0.6 },
  largeNumber: { fontSize: 24, lineHeight: 32, fontFamily: BRAND_FONT_FAMILY },
  number: { fontSize: 15, lineHeight: 22, fontFamily: BRAND_FONT_FAMILY },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
