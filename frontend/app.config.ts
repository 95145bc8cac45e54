/** The Expo configuration of the phone app. docs/DEVICE_BUILDS.md lists the variables that it reads. */
import type { ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'app.stepwell.mobile';
const BRAND_COLOR = '#2563EB';
const SPLASH_COLOR = '#0F172A';

const PERMISSION_TEXTS = {
  cameraPermission:
    'Stepwell uses the camera to scan asset QR codes and to take photos for tasks and SOP steps.',
  microphonePermission: 'Stepwell uses the microphone to record voice notes on SOP steps.',
  photosPermission: 'Stepwell adds the photos that you choose to tasks and SOP steps.',
};

/** Expo sets NODE_ENV to `production` when it bundles a release. Both platforms block plain HTTP there. */
function assertReleaseHasApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `A release build needs an https:// URL in EXPO_PUBLIC_API_URL; received "${apiUrl}"`,
    );
  }
}

/** Google returns to an iOS app through a URL scheme that is its client id in reverse. */
function getGoogleSignInPlugins(): Plugins {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** The plugin uploads source maps during a native build, and fails the build without a token. */
function getSentryPlugins(): Plugins {
  return process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : [];
}

export default function createExpoConfig(): ExpoConfig {
  assertReleaseHasApiUrl();
  return {
    name: 'Stepwell',
    slug: 'stepwell',
    scheme: 'stepwell',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: SPLASH_COLOR,
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APPLICATION_ID,
      // A backup would copy a workspace's cached data to the member's personal Google account.
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-audio', { ...PERMISSION_TEXTS, enableBackgroundPlayback: false }],
      ['expo-camera', PERMISSION_TEXTS],
      ['expo-image-picker', PERMISSION_TEXTS],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'tasks' },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: SPLASH_COLOR },
      ],
      ...getGoogleSignInPlugins(),
      ...getSentryPlugins(),
    ],
    extra: { apiPort: process.env.PORT ?? '4000' },
  };
}
