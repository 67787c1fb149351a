const COLOR_SCHEMES = ['light', 'dark'] as const;
const LANGUAGES = ['en', 'ja'] as const;

/** An iPhone with a notch and a home indicator, and the first iPhone SE. */
const SCREENS = [
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
];

const VARIANTS = COLOR_SCHEMES.flatMap((colorScheme) =>
  LANGUAGES.flatMap((language) =>
    SCREENS.map((screen) => ({
      name: `${colorScheme}-${language}-${screen.viewport.width}`,
      colorScheme,
      language,
      ...screen,
    })),
  ),
);

export type Variant = (typeof VARIANTS)[number];

/** A filter names any parts of a variant: `dark`, `ja-320` or `light-en-390`. */
export function selectVariants(filters: string[]) {
  if (filters.length === 0) return VARIANTS;
  const variants = filters.flatMap((filter) => {
    const matches = VARIANTS.filter(({ name }) =>
      filter.split('-').every((part) => name.split('-').includes(part)),
    );
    if (matches.length === 0) {
      const names = VARIANTS.map(({ name }) => name).join(', ');
      throw new Error(`--variant ${filter} matches none of ${names}`);
    }
    return matches;
  });
  return [...new Set(variants)];
}
