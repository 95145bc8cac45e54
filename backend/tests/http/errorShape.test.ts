import { describe, expect, it } from 'vitest';

import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const { employee } = await createTestWorkspace(server);

describe('probes', () => {
  it.each(['/health', '/ready'])('answers %s without a token', async (path) => {
    expect((await server.createClient().get(path).expect(200)).body).toEqual({ status: 'ok' });
  });
});

describe('the error shape', () => {
  it.each([
    ['an unknown route', 404, 'NOT_FOUND', () => employee.api.get('/unknown')],
    [
      'a modified token',
      401,
      'UNAUTHENTICATED',
      () => server.createClient(`${employee.token}x`).get('/tasks'),
    ],
    [
      'malformed JSON',
      400,
      'MALFORMED_REQUEST',
      () => employee.api.post('/tasks').type('json').send('{"title":'),
    ],
    ['invalid percent-encoding', 400, 'MALFORMED_REQUEST', () => employee.api.get('/tasks/%E0')],
    [
      'a JSON body over 2 MB',
      413,
      'PAYLOAD_TOO_LARGE',
      () => employee.api.post('/tasks').send({ title: 'a'.repeat(2_100_000) }),
    ],
  ])('answers %s with %i %s', async (_case, expectedStatus, expectedCode, sendRequest) => {
    const response = await sendRequest().expect(expectedStatus);
    expect(response.body).toEqual({ error: { code: expectedCode, message: expect.any(String) } });
  });
});
