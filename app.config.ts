import type { ExpoConfig } from 'expo/config';
import appVersion from './src/domain/appVersion.json';

const APPLICATION_ID = 'app.custodyscheduleplanner';
const LIGHT_BACKGROUND = '#FAF8F5';
const DARK_BACKGROUND = '#141316';
const ICON_BACKGROUND = '#1D1B20';

/** A development build needs the network to reach Metro. */
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

/** Expo's Android template adds these, and `permissions: []` removes none of them. */
const TEMPLATE_PERMISSIONS = [
  'INTERNET',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

/** Apple's reason codes for the APIs that React Native and the Expo modules call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1',
};

const config: ExpoConfig = {
  name: 'Custody Schedule Planner',
  slug: 'custody-schedule-planner',
  version: appVersion.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reason]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    // Auto Backup would upload the database to Google.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    blockedPermissions: TEMPLATE_PERMISSIONS.filter(
      (name) => !(isDevelopmentBuild && name === 'INTERNET'),
    ).map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND,
    },
  },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'nb'] }],
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
