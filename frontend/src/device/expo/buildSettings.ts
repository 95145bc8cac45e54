/** The settings that were compiled into this build. docs/DEVICE_BUILDS.md lists them. */
import Constants from 'expo-constants';

import type { GoogleClientIds } from './nativeGoogleSignIn';

export interface BuildSettings {
  apiUrl: string;
  privacyPolicyUrl: string | null;
  sentryDsn: string | undefined;
  googleClientIds: GoogleClientIds;
}

/** The API on the computer that served this bundle. `hostUri` is `<host>:<port of Metro>`. */
function getBundleHostApiUrl(): string {
  const { hostUri, extra } = Constants.expoConfig ?? {};
  if (!hostUri) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  return `http://${hostUri.replace(/:\d+$/, '')}:${String(extra?.apiPort)}`;
}

export function readBuildSettings(): BuildSettings {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || getBundleHostApiUrl(),
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || null,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    googleClientIds: {
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
  };
}
