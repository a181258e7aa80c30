import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { colors } from '@floodlit/client/theme';
import { readBuildSettings } from './buildSettings';

const { APP_ID, BUILD_NUMBER } = readBuildSettings(process.env);

/** Expo's template and the libraries' manifests ask for these, for calls that the app never makes. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

export default {
  name: 'Floodlit',
  slug: 'floodlit',
  scheme: 'floodlit',
  description: 'Your league, live from both arenas',
  version: '0.2.0',
  // Vite builds the web app.
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.page,
    },
    // The cache and the unsent writes hold members' data.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    // iOS 27 aborts an app that has no scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: colors.page }],
    './withLeftToRight.js',
    './withNetworking.js',
  ],
} satisfies ExpoConfig;
