/** Endpoints of the sign-in methods. */
import type {
  AuthMethods,
  PasswordSignInInput,
  PhoneCodeInput,
  PhoneInput,
  SentCode,
  SessionToken,
  SignInLinkInput,
} from '../api';
import type { ApiClient } from './apiClient';

export async function getAuthMethods(api: ApiClient): Promise<AuthMethods> {
  return (await api.get<AuthMethods>('/auth/methods')).data;
}

export async function sendPhoneCode(api: ApiClient, input: PhoneInput): Promise<SentCode> {
  return (await api.post<SentCode>('/auth/phone/start', input)).data;
}

export async function signInWithPhoneCode(
  api: ApiClient,
  input: PhoneCodeInput,
): Promise<SessionToken> {
  return (await api.post<SessionToken>('/auth/phone/verify', input)).data;
}

export async function sendSignInLink(api: ApiClient, input: SignInLinkInput): Promise<void> {
  await api.post('/auth/email/start', input);
}

export async function signInWithEmailLink(api: ApiClient, token: string): Promise<SessionToken> {
  return (await api.post<SessionToken>('/auth/email/verify', { token })).data;
}

export async function signInWithPassword(
  api: ApiClient,
  input: PasswordSignInInput,
): Promise<SessionToken> {
  return (await api.post<SessionToken>('/auth/email/login', input)).data;
}

export async function signInWithGoogle(api: ApiClient, idToken: string): Promise<SessionToken> {
  return (await api.post<SessionToken>('/auth/google', { idToken })).data;
}
