/** Calls any operation on a fixture workspace, and reverts the database after each call. */
import { startTestServer, type TestServer } from '../testServer.js';
import { buildRequest } from './buildRequest.js';
import { createCredentials } from './credentials.js';
import { createDatabaseSnapshot } from './databaseSnapshot.js';
import type { Fixture } from './fixture.js';
import type { Operation } from './operations.js';
import { sendRequest } from './sendRequest.js';
import type { RequestValues } from './validValues.js';

/** Starts a test server that has every sign-in method. */
export async function startRouteServer() {
  const identity = { subject: 'google-subject', verifiedEmail: null, name: null };
  const server = await startTestServer({
    integrations: { googleTokenVerifier: { verify: () => Promise.resolve(identity) } },
  });
  return { server, credentials: await createCredentials(server) };
}

/** Call it once every fixture exists, because it reverts each later change. */
export async function createRouteClient(server: TestServer, fixture: Fixture) {
  const { revertChanges } = await createDatabaseSnapshot(server);

  async function sendWithoutRevert(operation: Operation, overrides: RequestValues) {
    const request = buildRequest(operation, fixture, overrides);
    return { request, ...(await sendRequest(server.url, operation, request)) };
  }

  async function callOperation(operation: Operation, overrides: RequestValues = {}) {
    const response = await sendWithoutRevert(operation, overrides);
    return { ...response, changedRows: await revertChanges() };
  }

  return { callOperation, sendWithoutRevert, revertChanges };
}

type RouteClient = Awaited<ReturnType<typeof createRouteClient>>;
export type CallResult = Awaited<ReturnType<RouteClient['callOperation']>>;
