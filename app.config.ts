import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import application from './src/constants/application.json';

/** Set by `npm run ios` and `npm run android`. Only this variant may open a socket, for Metro. */
const isDevelopment = process.env.APP_VARIANT === 'development';
/** Both stores require a higher number for every upload. */
const BUILD_NUMBER = 1;

const CAMERA_USAGE = 'The camera photographs your own cards to make a deck on this phone.';
const PHOTOS_USAGE = 'The photos you choose become the cards of your own deck.';
const SAVE_PHOTOS_USAGE = 'Pictures of your readings are saved to your photos when you ask.';

const BLOCKED_PERMISSIONS = [
  ...(isDevelopment ? [] : ['INTERNET']),
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_AUDIO',
];

/** Apple's reason codes for the APIs that React Native, Expo and the widget storage call. */
const REASONS_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  fonts: ['./node_modules/@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'],
  widgets: [
    {
      name: application.androidWidgetName,
      label: 'Today’s cards',
      description: 'Three Lenormand cards, drawn afresh each day.',
      previewImage: './assets/widget-preview.png',
      minWidth: '180dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // The shortest period that Android allows. It covers a midnight alarm that was dropped.
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

export default {
  name: 'Clover & Key',
  slug: 'clover-and-key',
  scheme: application.scheme,
  version: application.version,
  platforms: ['ios', 'android'],
  // The router narrows this to portrait on phones, for every screen except the board.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: application.id,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [application.appGroupId] },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: application.id,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#1F4D3F',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#FAF6EE',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0D1512' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
        recordAudioAndroid: false,
        // Leaves ML Kit out, together with `expo.autolinking` in package.json.
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_USAGE,
        savePhotosPermission: SAVE_PHOTOS_USAGE,
        granularPermissions: [],
      },
    ],
    '@bacons/apple-targets',
    ['react-native-android-widget', ANDROID_WIDGETS],
    './plugins/withMidnightRefresh',
    './plugins/withAndroidPrivacy',
  ],
} satisfies ExpoConfig;
