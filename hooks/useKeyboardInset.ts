import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent, type KeyboardMetrics, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The height at the bottom of the window that the keyboard covers, or else the safe-area inset.
 * Unlike `KeyboardAvoidingView`, it includes a keyboard that was open before the caller mounted.
 */
export function useKeyboardInset(): number {
  const insets = useSafeAreaInsets();
  const [metrics, setMetrics] = useState<KeyboardMetrics | undefined>(() =>
    Keyboard.isVisible() ? Keyboard.metrics() : undefined,
  );

  useEffect(() => {
    function handleShow(event: KeyboardEvent): void {
      Keyboard.scheduleLayoutAnimation(event);
      setMetrics(event.endCoordinates);
    }
    const handleHide = (): void => setMetrics(undefined);

    // iOS sends the `Will` events before its animation. Android sends only the `Did` events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setMetrics(endCoordinates)),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  const keyboardHeight = metrics?.height ?? 0;
  // Android's keyboard height excludes the navigation bar, and iOS's includes the home indicator.
  return Platform.OS === 'android'
    ? keyboardHeight + insets.bottom
    : Math.max(keyboardHeight, insets.bottom);
}
