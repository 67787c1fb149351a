import { Portal } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, use, useEffect, useState } from 'react';
import { Animated, Keyboard, StyleSheet } from 'react-native';

import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { registerOverlay } from '@/stores/overlayStore';

interface OverlayProps extends PropsWithChildren {
  /** Called for the Android back button and the screen reader's escape gesture. */
  onClose: () => void;
}

const FADE_DURATION_MS = 140;

/**
 * Covers the whole app while it is mounted. It is a portal and not a native `Modal`, because iOS
 * cannot present two of those at once and they hide toasts. A portal updates one render late, so
 * the state of a text input belongs inside the overlay, or in a react-hook-form control.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const [opacity] = useState(() => new Animated.Value(0));
  useAndroidBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: false,
    }).start();
    return registerOverlay();
  }, [opacity]);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Animated.View
            role="dialog"
            onAccessibilityEscape={onClose}
            style={[StyleSheet.absoluteFill, { opacity }]}
          >
            {children}
          </Animated.View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
