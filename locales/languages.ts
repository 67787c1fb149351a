export const LANGUAGES = ['ja', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The first of the device's languages that the app has, or English. */
export function selectLanguage(deviceLanguageCodes: readonly string[]): Language {
  const supportedLanguages = deviceLanguageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  return supportedLanguages[0] ?? 'en';
}
