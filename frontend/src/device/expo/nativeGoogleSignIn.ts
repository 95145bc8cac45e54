/** `GoogleSignInAdapter` on Google's native sign-in SDKs. */
import type * as GoogleSdk from '@react-native-google-signin/google-signin';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import type { GoogleSignInAdapter } from '../googleSignIn';

export interface GoogleClientIds {
  /** The audience of the ID token, which the server checks. */
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

/** `importSdk` is called on demand: the import throws in Expo Go, which lacks the native module. */
export function createNativeGoogleSignIn(
  clientIds: GoogleClientIds,
  importSdk: () => Promise<typeof GoogleSdk>,
): GoogleSignInAdapter {
  const hasPlatformClient = Platform.OS === 'android' || Boolean(clientIds.iosClientId);
  return {
    isAvailable: Boolean(clientIds.webClientId) && hasPlatformClient && !isRunningInExpoGo(),
    requestIdToken: async () => {
      const { GoogleSignin } = await importSdk();
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices();
      // Otherwise the next person on a shared phone would get the previous account with no chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      if (response.data.idToken === null)
        throw new Error('Google returned no idToken for webClientId');
      return response.data.idToken;
    },
  };
}
