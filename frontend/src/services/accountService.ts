/** Endpoints that change the signed-in account. */
import type { PhoneCodeInput, UpdateMeInput } from '../api';
import type { ApiClient } from './apiClient';

export async function updateMe(api: ApiClient, input: UpdateMeInput): Promise<void> {
  await api.patch('/me', input);
}

export async function addPhone(api: ApiClient, input: PhoneCodeInput): Promise<void> {
  await api.put('/me/phone', input);
}

export async function sendConfirmationLink(api: ApiClient, email: string): Promise<void> {
  await api.post('/me/email/start', { email });
}

export async function addEmail(api: ApiClient, token: string): Promise<void> {
  await api.put('/me/email', { token });
}

export async function setPassword(api: ApiClient, password: string): Promise<void> {
  await api.put('/me/password', { password });
}

export async function leaveWorkspace(
  api: ApiClient,
  workspaceName: string | undefined,
): Promise<void> {
  await api.delete('/me/membership', { params: { workspaceName } });
}

export async function deleteAccount(
  api: ApiClient,
  workspaceName: string | undefined,
): Promise<void> {
  await api.delete('/me', { params: { workspaceName } });
}
