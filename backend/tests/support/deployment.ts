/** A production build, an empty database and a media directory that any number of processes share. */
import { setMaxListeners } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';
import { afterAll } from 'vitest';

import { createEmptyDatabase, dropDatabase } from '../../dev/databases.js';
import { createDatabase, createPool } from '../../src/db/database.js';
import { buildServer, startServerProcess } from './serverProcess.js';
import { startWebhookReceiver } from './webhookReceiver.js';

export function createClient({ url }: { url: string }, { token }: { token: string }) {
  return supertest.agent(url).auth(token, { type: 'bearer' });
}

/** Call at the top level of a test file. */
export async function createDeployment() {
  const directory = await mkdtemp(path.join(tmpdir(), 'stepwell-deployment-'));
  const [databaseUrl, webhooks] = await Promise.all([
    createEmptyDatabase(),
    startWebhookReceiver(),
    buildServer(directory),
  ]);
  const db = createDatabase(createPool({ connectionString: databaseUrl }, () => undefined));
  const teardownController = new AbortController();
  setMaxListeners(0, teardownController.signal);
  afterAll(async () => {
    teardownController.abort();
    await db.destroy();
    await dropDatabase(databaseUrl);
    await rm(directory, { recursive: true, force: true });
  });

  function startProcess(overrides: Record<string, string> = {}) {
    const environment = {
      DATABASE_URL: databaseUrl,
      SESSION_SECRET: 'test-only-session-secret-test-only',
      MEDIA_DIRECTORY: path.join(directory, 'media'),
      WEBHOOK_SECRET: 'test-only-webhook-secret-test-only',
      SMS_WEBHOOK_URL: `${webhooks.url}/sms`,
      PUSH_WEBHOOK_URL: `${webhooks.url}/push`,
      ...overrides,
    };
    return startServerProcess(directory, environment, teardownController.signal);
  }

  async function createAccount(server: { url: string }): Promise<{ token: string }> {
    const phone = `+${12_025_550_100 + webhooks.smsMessages.length}`;
    await supertest(server.url).post('/auth/phone/start').send({ phone }).expect(200);
    const code = /\d{6}/.exec(webhooks.smsMessages.at(-1)?.text ?? '')?.[0];
    const verification = supertest(server.url).post('/auth/phone/verify').send({ phone, code });
    return (await verification.expect(200)).body;
  }

  /** Signs up an Admin and an invited Employee over HTTP. */
  async function createWorkspace(server: { url: string }) {
    const admin = await createAccount(server);
    const contact = { contactEmail: 'depot@example.com', contactPhone: '+12025550100' };
    await createClient(server, admin)
      .post('/workspaces')
      .send({ name: 'Test Depot', displayName: 'Test Admin', ...contact })
      .expect(201);
    const invite = await createClient(server, admin).post('/invites').send({}).expect(201);

    const account = await createAccount(server);
    await createClient(server, account)
      .post('/workspaces/join')
      .send({ code: invite.body.code, displayName: 'Test Employee' })
      .expect(200);
    const me = await createClient(server, account).get('/me').expect(200);
    return { admin, employee: { ...account, id: String(me.body.member.id) } };
  }

  return { databaseUrl, db, webhooks, startProcess, createWorkspace };
}
