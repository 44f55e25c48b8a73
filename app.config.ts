// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import englishPermissions from './assets/permissions/en.json';
import { withRequiredSettings } from './scripts/withRequiredSettings';
import { darkColors, lightColors } from './src/theme/tokens';

const APPLICATION_ID = 'app.koupe';
// App Store Connect rejects a binary that links a protected API without its purpose string, even if
// the app never calls it (ITMS-90683). A prompt is `false` only where no library links the API.
const prompts = englishPermissions.ios;

const config: ExpoConfig = {
  name: 'Koupé',
  slug: 'koupe',
  scheme: 'koupe',
  version: '2.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app.png',
  locales: {
    en: './assets/permissions/en.json',
    el: './assets/permissions/el.json',
    nl: './assets/permissions/nl.json',
  },
  extra: {
    apiUrl: process.env.KOUPE_API_URL,
    hasIosMapsKey: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY),
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // expo-calendar links the full-access API, but omits its string under `writeOnlyAccess`.
      NSCalendarsFullAccessUsageDescription: prompts.NSCalendarsFullAccessUsageDescription,
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // Cached lists hold addresses and phone numbers, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: lightColors.secondary,
    },
    // Libraries declare these. The app opens the system's event editor, schedules no notification
    // and draws no overlay.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Without the scene life cycle, an app built with Xcode 27 crashes at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'el', 'nl'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 120,
        backgroundColor: lightColors.secondary,
        dark: { backgroundColor: darkColors.background },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: lightColors.secondary,
        defaultChannel: 'default',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: prompts.NSCameraUsageDescription,
        photosPermission: prompts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: prompts.NSMotionUsageDescription,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: prompts.NSCalendarsUsageDescription,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: prompts.NSCalendarsWriteOnlyAccessUsageDescription,
        remindersPermission: prompts.NSRemindersUsageDescription,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
};

export default withRequiredSettings(config);
