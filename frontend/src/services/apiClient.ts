/** Creates the axios instance that the services call. An instance is bound to one session token. */
import { create as createAxios, isAxiosError, type AxiosInstance } from 'axios';

import { createConnectionError, isSessionError, type ApiError } from './ApiError';
import type { ConnectionMonitor } from './ConnectionMonitor';
import { findResponseError } from './responseErrors';

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  apiUrl: string;
  token: string | null;
  connection: ConnectionMonitor;
  /** Aborts the requests in progress and refuses later ones. */
  signal?: AbortSignal;
  onSessionError?: (error: ApiError) => void;
}

const REQUEST_TIMEOUT_MS = 20_000;

export function createAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, token, connection, signal, onSessionError } = options;
  const api = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token === null ? {} : createAuthorizationHeaders(token),
    validateStatus: null,
    signal,
  });

  api.interceptors.request.use((request) => {
    if (!connection.hasNetwork()) throw createConnectionError('The device has no network');
    return request;
  });

  api.interceptors.response.use(
    (response) => {
      const error = findResponseError(response);
      connection.setServerReachable(error?.status !== 0);
      if (error === null) return response;
      if (isSessionError(error)) onSessionError?.(error);
      throw error;
    },
    (error: unknown) => {
      if (!isAxiosError(error)) throw error;
      if (error.code !== 'ERR_CANCELED') connection.setServerReachable(false);
      throw createConnectionError(error.message);
    },
  );

  return api;
}
