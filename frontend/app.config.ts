import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const GREEN = '#3FD46B';

const SOUNDS = ['./assets/sounds/offer.wav', './assets/sounds/notice.wav'];

const LOCATION_REASON = {
  en: 'Your position sets your pickup. In driver mode, it shows riders where your car is while you are online, also when the app is in the background.',
  fr: 'Votre position indique votre point de départ. En mode chauffeur, elle montre votre voiture aux passagers quand vous êtes en ligne, même en arrière-plan.',
};

/** What the template and the libraries ask for by default, and the app never uses. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const ANDROID_PERMISSIONS = [
  // The location task's jobs are persisted, which Android refuses without this: the first fix would crash the app.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // Without it, the notice of a driver's expected arrival can come minutes late.
  'android.permission.SCHEDULE_EXACT_ALARM',
];

const HIGHEST_BUILD_NUMBER = 2_100_000_000;

/** The stores refuse a number that they have seen, so the default rises by itself: minutes since 2026 began. */
function buildNumber(setting: string | undefined): number {
  if (!setting) return Math.floor((Date.now() - Date.UTC(2026, 0)) / 60_000);
  if (/^[1-9]\d*$/.test(setting) && Number(setting) <= HIGHEST_BUILD_NUMBER) return Number(setting);
  throw new Error(`BUILD_NUMBER must be a whole number from 1 to ${HIGHEST_BUILD_NUMBER}, not "${setting}".`);
}

export default function appConfig(): ExpoConfig {
  // eslint-disable-next-line expo/no-env-var-destructuring -- this file runs in Node, where nothing is inlined
  const { APP_ID = 'com.example.ridehailing', BUILD_NUMBER, GOOGLE_MAPS_API_KEY, WEB_BASE_URL } = process.env;
  const build = buildNumber(BUILD_NUMBER);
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
    ios: { bundleIdentifier: APP_ID, buildNumber: String(build), config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      versionCode: build,
      // A backup would carry the saved trips to another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: GREEN,
      },
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: UNUSED_PERMISSIONS,
    },
    web: { output: 'single', favicon: './assets/logo.png' },
    // Only the web build sets it: on a phone it would misplace every picture.
    experiments: { baseUrl: WEB_BASE_URL },
    plugins: [
      // Built with the iOS 27 SDK, an app without a scene manifest crashes at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      './plugins/no-background-fetch.js',
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_REASON.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
          isAndroidForegroundServiceEnabled: true,
          isIosBackgroundLocationEnabled: true,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      './plugins/local-notifications-only.js',
      ['expo-notifications', { icon: './assets/notification-icon.png', color: GREEN, sounds: SOUNDS }],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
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
