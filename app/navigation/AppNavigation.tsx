import { PortalHost, PortalProvider } from '@gorhom/portal';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactNode, use, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DialogHost } from '@/components/ui/DialogHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { ThemeContext, useColors } from '@/contexts/ThemeContext';
import { useOverlayStore } from '@/stores/overlayStore';

import { TabNavigator } from './TabNavigator';

function useNavigationTheme(): Theme {
  const baseTheme = use(ThemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, background, card, text, border } = useColors();
  return useMemo(
    () => ({
      ...baseTheme,
      colors: { ...baseTheme.colors, primary: primary.accent, background, card, text, border },
    }),
    [baseTheme, primary, background, card, text, border],
  );
}

/** The tabs, with overlays and toasts above them. */
export function AppNavigation(): ReactNode {
  const hasOverlay = useOverlayStore((state) => state.openCount > 0);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      // A screen that mounts while the keyboard is open would not avoid it.
      onStateChange={() => Keyboard.dismiss()}
    >
      <PortalProvider shouldAddRootHost={false}>
        <View aria-hidden={hasOverlay} collapsable={false} style={styles.screens}>
          <TabNavigator />
        </View>
        <DialogHost />
        <PortalHost name="root" />
      </PortalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
