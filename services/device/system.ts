import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance, DeviceSystem, HapticFeedback } from '../appServices';

const HAPTIC_ACTIONS: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

function ignoreError(): void {
  // A missing vibration or a screen that dims does not affect the action that asked for it.
}

export const system: DeviceSystem = {
  appVersion: nativeApplicationVersion ?? '',

  getLanguageCodes: (): string[] => getLocales().flatMap((locale) => locale.languageCode ?? []),

  getTimeZone: (): string => getCalendars()[0].timeZone ?? 'UTC',

  openSettings,

  triggerHaptic(feedback: HapticFeedback): void {
    HAPTIC_ACTIONS[feedback]().catch(ignoreError);
  },

  acquireWakeLock(): () => void {
    // Each holder has its own tag, so that one release does not end the others' locks.
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
    return (): void => {
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
    };
  },

  setAppearance(appearance: Appearance): void {
    NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },

  hideSplashScreen,
};
