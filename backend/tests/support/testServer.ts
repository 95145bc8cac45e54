/** Starts the real server on its own database, with fake senders and a settable clock. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';

import { cloneDatabase, dropDatabase } from '../../dev/databases.js';
import { createFakeIntegrations } from '../../dev/fakeIntegrations.js';
import { parseConfig } from '../../src/config.js';
import { createIntegrations } from '../../src/integrations/createIntegrations.js';
import type { Integrations } from '../../src/integrations/types.js';
import { startServer } from '../../src/startServer.js';

/** A Monday. The clock is fixed at this time at the start of each test. */
export const START_TIME = '2027-03-01T09:00:00.000Z';

interface TestServerOptions {
  environment?: Record<string, string>;
  integrations?: Integrations;
  /** Uses the integrations that `environment` configures, in place of the fakes. */
  hasProductionIntegrations?: boolean;
}

function createTestClock() {
  let time = new Date(START_TIME);
  return {
    now: () => time,
    setTime(isoTime: string) {
      time = new Date(isoTime);
    },
    advanceTime(milliseconds: number) {
      time = new Date(time.getTime() + milliseconds);
    },
  };
}

/** Call at the top level of a test file. The job runner is off unless `JOB_CONCURRENCY` is set. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { environment, integrations, hasProductionIntegrations } = options;
  const config = parseConfig({
    DATABASE_URL: await cloneDatabase(inject('templateDatabaseUrl')),
    SESSION_SECRET: 'test-only-session-secret-test-only',
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'stepwell-media-')),
    PORT: '0',
    PUBLIC_URL: 'https://stepwell.example',
    JOB_CONCURRENCY: '0',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const clock = createTestClock();
  const fakes = createFakeIntegrations(() => undefined);
  const baseIntegrations = hasProductionIntegrations ? createIntegrations(config) : fakes;
  const server = await startServer(config, { ...baseIntegrations, ...integrations }, clock);
  const url = `http://127.0.0.1:${server.port}`;

  beforeEach(() => {
    clock.setTime(START_TIME);
  });
  afterAll(async () => {
    await server.stop();
    await dropDatabase(config.DATABASE_URL);
    await rm(config.MEDIA_DIRECTORY, { recursive: true, force: true });
  });

  function createClient(token?: string) {
    const client = supertest.agent(url);
    return token ? client.auth(token, { type: 'bearer' }) : client;
  }

  const { dependencies } = server;
  return { url, clock, fakes, dependencies, db: dependencies.db, createClient };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
