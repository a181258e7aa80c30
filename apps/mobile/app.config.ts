import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { colors } from '@floodlit/client/theme';

const APP_ID = 'app.floodlit.members';

export default {
  name: 'Floodlit',
  slug: 'floodlit',
  scheme: 'floodlit',
  description: 'Your league, live from both arenas',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.page,
    },
    // Expo's template asks for these, and the app uses none of them.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', themeColor: colors.page, favicon: './assets/favicon.png' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: colors.page }],
  ],
  experiments: { baseUrl: '/app' },
} satisfies ExpoConfig;
