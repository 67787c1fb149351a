import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { BRAND_FONT_FAMILY } from '@/constants/typography';
import { DisplaySettingsContext } from '@/contexts/DisplaySettingsContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import { createI18n } from '@/locales/createI18n';
import { selectLanguage } from '@/locales/languages';
import type { AppServices } from '@/services/appServices';
import { createDisplaySettingsStore } from '@/stores/displaySettingsStore';

interface DisplayProviderProps extends PropsWithChildren {
  services: AppServices;
}

/** Provides the fonts, language and theme. It needs no database, so a failure screen has them too. */
export function DisplayProvider({ services, children }: DisplayProviderProps): ReactNode {
  const [store] = useState(() => createDisplaySettingsStore(services.preferences));
  const settings = useStore(store);
  useEffect(() => void store.getState().loadSettings(), [store]);
  useEffect(
    () => services.system.setAppearance(settings.appearance),
    [services, settings.appearance],
  );

  // After a `fontError` the system font applies, which is no reason to stop the app.
  const [hasLoadedFonts, fontError] = useFonts({
    [BRAND_FONT_FAMILY]: SpaceGrotesk_700Bold,
    ...Ionicons.font,
  });

  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = settings.appearance === 'system' ? systemScheme : settings.appearance;
  const language =
    settings.language === 'system'
      ? selectLanguage(services.system.getLanguageCodes())
      : settings.language;
  const i18n = useMemo(() => createI18n(language), [language]);

  if (!settings.isLoaded || !(hasLoadedFonts || fontError)) return null;
  return (
    <DisplaySettingsContext value={store}>
      <I18nextProvider i18n={i18n}>
        <ThemeContext value={colorScheme}>
          <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </ThemeContext>
      </I18nextProvider>
    </DisplaySettingsContext>
  );
}
