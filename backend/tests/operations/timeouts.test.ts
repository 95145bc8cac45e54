/** The request, upload and statement timeouts. */
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { createPools } from '../../src/db/pools.js';
import { MAX_MEDIA_BYTES } from '../../src/schemas/media.js';
import { createTestImage } from '../support/media.js';
import { startPartialPost } from '../support/partialRequests.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer({
  environment: { REQUEST_TIMEOUT_SECONDS: '0.2', LOG_LEVEL: 'silent' },
});
const statementServer = await startTestServer({
  environment: { STATEMENT_TIMEOUT_SECONDS: '2', LOG_LEVEL: 'silent' },
});
const { employee } = await createTestWorkspace(server);

async function sendStalledRequest() {
  return (await startPartialPost(`${server.url}/tasks`, employee.token, '{}')).response;
}

it('answers a retryable 503 and closes the connection after REQUEST_TIMEOUT_SECONDS', async () => {
  expect(await sendStalledRequest()).toMatchObject({
    status: 503,
    headers: { connection: 'close', 'retry-after': '5' },
    body: { error: { code: 'REQUEST_TIMEOUT' } },
  });
});

it('accepts a 10 MB upload that takes longer than REQUEST_TIMEOUT_SECONDS', async () => {
  const photo = await createTestImage().jpeg().toBuffer();
  const form = new FormData();
  form.set('file', new Blob([Buffer.concat([photo], MAX_MEDIA_BYTES)]));
  const upload = await startPartialPost(`${server.url}/media`, employee.token, form);

  await sendStalledRequest();
  upload.completeBody();

  expect(await upload.response).toMatchObject({ status: 201 });
});

it('answers a retryable 503 when a statement exceeds STATEMENT_TIMEOUT_SECONDS', async () => {
  const { admin } = await createTestWorkspace(statementServer);

  const response = await statementServer.db.transaction().execute(async (transaction) => {
    await sql`lock table assets`.execute(transaction);
    return admin.api.get('/assets').expect(503).expect('Retry-After', '2');
  });

  expect(response.body.error.code).toBe('DATABASE_UNAVAILABLE');
});

it.each([
  ['requestPool', { statement: '30s', idle: '1min' }],
  ['jobPool', { statement: '0', idle: '1min' }],
  ['migrationPool', { statement: '0', idle: '0' }],
] as const)('gives %s the timeouts %o', async (poolName, expectedTimeouts) => {
  const pool = createPools(server.dependencies.config, server.dependencies.logger)[poolName];
  const { rows } = await pool
    .query(
      `select current_setting('statement_timeout') as statement,
        current_setting('idle_in_transaction_session_timeout') as idle`,
    )
    .finally(() => pool.end());

  expect(rows).toEqual([expectedTimeouts]);
});
