// Lets the config plugins be TypeScript modules that import one another.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import englishStrings from './locales/native/en.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.tanafuda';
/** Each upload to a store needs a higher number. */
const BUILD_NUMBER = 1;
const PRIMARY_COLOR = '#2563eb';
const DARK_BACKGROUND_COLOR = '#151718';

const config: ExpoConfig = {
  name: 'Tanafuda',
  slug: 'tanafuda',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  updates: { enabled: false },
  locales: { en: './locales/native/en.json', ja: './locales/native/ja.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Debug and release builds share this file, and a debug build reaches Metro over the LAN.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: englishStrings.ios.NSLocalNetworkUsageDescription,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: true,
    softwareKeyboardLayoutMode: 'resize',
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      // A themed icon takes only the alpha channel, and the foreground is a single colour.
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // The template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-background-task',
    [
      'expo-camera',
      {
        cameraPermission: englishStrings.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: PRIMARY_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    './plugins/withAndroidBackupRules.ts',
    './plugins/withAndroidNetworkSecurity.ts',
    './plugins/withoutMlKitTelemetry.ts',
  ],
};

export default config;
