/** Native Google sign-in. */

export interface GoogleSignInAdapter {
  /** False in Expo Go and in a build without a Google client id. */
  isAvailable: boolean;
  /** Shows the account chooser. Resolves to null when cancelled. */
  requestIdToken: () => Promise<string | null>;
}
