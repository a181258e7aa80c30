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
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: { package: APP_ID },
  web: { bundler: 'metro', output: 'single', themeColor: colors.page },
  plugins: [['expo-secure-store', { faceIDPermission: false }]],
  experiments: { baseUrl: '/app' },
} satisfies ExpoConfig;
