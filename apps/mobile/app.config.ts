import type { ExpoConfig } from 'expo/config';

const BAND = '#2A2178';
const { APP_ID = 'org.fieldservice.app', APP_NAME = 'Field Service', EAS_PROJECT_ID } = process.env;
// A Google key is limited to one platform's app, so each has its own.
const mapKeys = {
  androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
  iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
};
const microphonePermission = 'Records the voice notes and clips that you choose to make.';

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'field-service',
  scheme: 'fieldservice',
  version: '0.1.0',
  icon: './public/icon.png',
  userInterfaceStyle: 'automatic',
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', monochromeImage: './assets/mark.png', backgroundColor: BAND },
    // A copy put on another phone would hold visits outside the company's reach.
    allowBackup: false,
    // The form's own Back goes a step back, which the system's preview of leaving would belie.
    predictiveBackGestureEnabled: false,
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  web: { output: 'single' },
  plugins: [
    // One bundle on the web, so that losing the signal just after the first load leaves no screen missing.
    ['expo-router', { asyncRoutes: false }],
    'expo-background-task',
    './plugins/no-device-transfer.ts',
    ['expo-notifications', { icon: './assets/mark.png', color: BAND, enableRemoteNotifications: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BAND }],
    [
      'expo-camera',
      { cameraPermission: 'Takes photos of outlets and equipment, and reads serial numbers.', microphonePermission },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundRecording: false, enableBackgroundPlayback: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Notes where a visit and its photos were made, while you use the app.',
        locationFullAccuracyPermission: 'A visit needs an exact position to show that you were at the outlet.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'hi', 'bn', 'ta', 'es'] }],
    ['react-native-maps', mapKeys],
  ],
  extra: {
    hasMaps: { android: Boolean(mapKeys.androidGoogleMapsApiKey), ios: Boolean(mapKeys.iosGoogleMapsApiKey) },
    eas: { projectId: EAS_PROJECT_ID },
  },
  // Only the web build lives under a path.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
};

export default config;
