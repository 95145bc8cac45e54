/** The sign-in methods. Each successful sign-in starts the session, and the navigator follows. */
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type {
  AuthMethods,
  PasswordSignInInput,
  PhoneCodeInput,
  PhoneInput,
  SentCode,
  SessionToken,
} from '../api';
import { useDevice } from '../context/DeviceContext';
import type { ApiClient } from '../services/apiClient';
import {
  getAuthMethods,
  sendPhoneCode,
  signInWithGoogle,
  signInWithPassword,
  signInWithPhoneCode,
} from '../services/authService';
import { showToast } from '../utils/toast';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';
import { useSessionActions } from './useSession';

export function useAuthMethods(): UseQueryResult<AuthMethods> {
  const api = useApi();
  return useQuery({ queryKey: ['authMethods'], queryFn: () => getAuthMethods(api) });
}

/** `requestToken` resolves to null when the user cancels. */
function useSignIn<Input = void>(
  requestToken: (api: ApiClient, input: Input) => Promise<SessionToken | null>,
): Mutation<Input> {
  const api = useApi();
  const { completeSignIn } = useSessionActions();
  return useMutation({
    mutationFn: async (input) => {
      const session = await requestToken(api, input);
      if (session) await completeSignIn(session.token);
    },
  });
}

export function useSendPhoneCode(): Mutation<PhoneInput, SentCode> {
  const api = useApi();
  return useMutation({ mutationFn: (input) => sendPhoneCode(api, input) });
}

export function usePhoneSignIn(): Mutation<PhoneCodeInput> {
  return useSignIn(signInWithPhoneCode);
}

export function usePasswordSignIn(): Mutation<PasswordSignInInput> {
  return useSignIn(signInWithPassword);
}

export function useGoogleSignIn(): Mutation<void> {
  const { crashReporter, googleSignIn } = useDevice();
  return useSignIn(async (api) => {
    // The SDK rejects without Google Play services, and for a signing key that has no OAuth client.
    const idToken = await googleSignIn.requestIdToken().catch((error: unknown) => {
      crashReporter.reportError(error);
      showToast('error', 'Google sign-in did not work', 'Try again, or sign in another way.');
      return null;
    });
    return idToken === null ? null : signInWithGoogle(api, idToken);
  });
}
