import { Portal } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, use, useEffect, useId, useState } from 'react';
import { Animated, Keyboard, StyleSheet } from 'react-native';

import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { registerOverlay, useOverlayStore } from '@/stores/overlayStore';

interface OverlayProps extends PropsWithChildren {
  /** Announced by screen readers. */
  title: string;
  /** Called for the Android back button and the screen reader's escape gesture. */
  onClose: () => void;
}

const FADE_DURATION_MS = 140;

/** Counts the calling overlay as open, and returns whether a later one is open above it. */
function useOverlayRegistration(): boolean {
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => {
    const unregister = registerOverlay();
    const depth = useOverlayStore.getState().openCount;
    const unsubscribe = useOverlayStore.subscribe(({ openCount }) =>
      setIsCovered(openCount > depth),
    );
    return () => {
      unsubscribe();
      unregister();
    };
  }, []);
  return isCovered;
}

/**
 * Covers the whole app while it is mounted. It is a portal and not a native `Modal`, because iOS
 * cannot present two of those at once and they hide toasts. A portal updates one render late, so
 * the state of a text input belongs inside the overlay, or in a react-hook-form control.
 */
export function Overlay({ title, onClose, children }: OverlayProps): ReactNode {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const [opacity] = useState(() => new Animated.Value(0));
  const isCovered = useOverlayRegistration();
  // The portal host lists its children without keys, so one overlay would inherit another's state.
  const key = useId();
  useAndroidBackButton(onClose);
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: false,
    }).start();
  }, [opacity]);

  return (
    <Portal>
      <NavigationContext key={key} value={navigation}>
        <NavigationRouteContext value={route}>
          <Animated.View
            role="dialog"
            aria-hidden={isCovered}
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
