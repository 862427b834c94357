import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.cloverandkey';

export default {
  name: 'Clover & Key',
  slug: 'clover-and-key',
  scheme: 'cloverkey',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID },
  plugins: [['expo-router', { sitemap: false }]],
} satisfies ExpoConfig;
