import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import palette from './src/theme/palette.json';

const setting = (name: string) => process.env[name] || undefined;
const fileIfPresent = (name: string) =>
  existsSync(resolve(__dirname, name)) ? `./${name}` : undefined;

const appId = setting('APP_ID') ?? 'ru.kidsstore.app';
const apiUrl = setting('API_URL');
const mapsKey = setting('GOOGLE_MAPS_ANDROID_KEY');
const firebase = {
  ios: fileIfPresent('GoogleService-Info.plist'),
  android: fileIfPresent('google-services.json'),
};

const TEXTS = {
  en: { name: 'Kids Store', location: 'Your location puts the nearest stores first.' },
  ru: { name: 'Детский магазин', location: 'Геопозиция нужна, чтобы показать ближайшие магазины.' },
};

const { brand } = palette.light;

const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const config: ExpoConfig = {
  name: TEXTS.en.name,
  slug: 'kids-store',
  // Google returns from sign-in to the app id.
  scheme: ['kidsstore', appId],
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(TEXTS).map(([language, { name, location }]) => [
      language,
      {
        ios: { CFBundleDisplayName: name, NSLocationWhenInUseUsageDescription: location },
        android: { app_name: name },
      },
    ])
  ),
  ios: {
    bundleIdentifier: appId,
    googleServicesFile: firebase.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    googleServicesFile: firebase.android,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: brand },
    // A backup would carry the profile and the card's code off the phone.
    allowBackup: false,
    // Libraries and the template ask for these, and the app uses none.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: brand },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: brand }],
    ['expo-localization', { supportedLocales: Object.keys(TEXTS) }],
    ['expo-notifications', { icon: './assets/notification.png', color: brand }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: TEXTS.en.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    [
      'expo-build-properties',
      {
        ios: firebase.ios && {
          useFrameworks: 'static',
          forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
        },
        android: { usesCleartextTraffic: apiUrl?.startsWith('http:') },
      },
    ],
    ...(firebase.ios || firebase.android ? firebasePlugins : []),
  ],
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: {
    apiUrl,
    hasMapsKey: mapsKey !== undefined,
    hasFirebase: { ios: firebase.ios !== undefined, android: firebase.android !== undefined },
    googleClientIds: {
      ios: setting('GOOGLE_IOS_CLIENT_ID'),
      android: setting('GOOGLE_ANDROID_CLIENT_ID'),
    },
  },
};

// Notices are local, so the app does without Apple's push entitlement.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});
