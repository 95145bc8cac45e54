/** Signs in through the API, without the app. The result stands for a second device. */
import axios, { isAxiosError } from 'axios';

import { extractSmsCode, waitForLine, type ListLines } from './serverOutput';

/** An axios instance whose errors name the request and include the response body. */
function createApiClient(apiUrl: string, token?: string) {
  const headers = { Connection: 'close', Authorization: token && `Bearer ${token}` };
  const api = axios.create({ baseURL: apiUrl, headers });
  api.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error) || !error.response) throw error;
    const { config, status, data } = error.response;
    throw new Error(
      `${config.method!.toUpperCase()} ${config.url!} returned ${status}: ${JSON.stringify(data)}`,
    );
  });
  return api;
}

export async function createApiSession(apiUrl: string, phone: string, listLines: ListLines) {
  const anonymousApi = createApiClient(apiUrl);
  const linePrefix = `SMS to ${phone}:`;
  const previousCount = (await listLines(linePrefix)).length;
  await anonymousApi.post('/auth/phone/start', { phone });
  const code = extractSmsCode(await waitForLine(listLines, linePrefix, previousCount));
  const { data } = await anonymousApi.post<{ token: string }>('/auth/phone/verify', {
    phone,
    code,
  });
  return { token: data.token, api: createApiClient(apiUrl, data.token) };
}

export type ApiSession = Awaited<ReturnType<typeof createApiSession>>;
