import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const GREEN = '#3FD46B';

const LOCATION_REASON = {
  en: 'Your position sets your pickup. In driver mode, it shows riders where your car is while you are online.',
  fr: 'Votre position indique votre point de départ. En mode chauffeur, elle montre votre voiture aux passagers quand vous êtes en ligne.',
};

/** What the template and the libraries ask for by default, and the app never uses. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

export default function appConfig(): ExpoConfig {
  // eslint-disable-next-line expo/no-env-var-destructuring -- this file runs in Node, where nothing is inlined
  const { APP_ID = 'com.example.ridehailing', GOOGLE_MAPS_API_KEY, WEB_BASE_URL } = process.env;
  return {
    name: 'Ride Hailing',
    slug: 'ride-hailing',
    version,
    scheme: 'ridehailing',
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    locales: {
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASON.en } },
      fr: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASON.fr } },
    },
    ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      // A backup would carry the saved trips to another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: GREEN,
      },
      blockedPermissions: UNUSED_PERMISSIONS,
    },
    web: { output: 'single', favicon: './assets/logo.png' },
    // Only the web build sets it: on a phone it would misplace every picture.
    experiments: { baseUrl: WEB_BASE_URL },
    plugins: [
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_REASON.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      './plugins/local-notifications-only.js',
      ['expo-notifications', { icon: './assets/notification-icon.png', color: GREEN }],
      ['expo-localization', { supportedLocales: Object.keys(LOCATION_REASON) }],
      [
        'expo-splash-screen',
        { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: GREEN },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
      './plugins/require-maps-key.js',
    ],
  };
}
