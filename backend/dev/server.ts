/** The development entry point: the production server with fake senders and a demo workspace. */
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { parseConfig } from '../src/config.js';
import { createGoogleTokenVerifier } from '../src/integrations/googleTokenVerifier.js';
import { startServer } from '../src/startServer.js';
import { DEV_DATABASE_URL, dropDatabase, ensureDatabaseOrExit } from './databases.js';
import { createFakeIntegrations } from './fakeIntegrations.js';
import { formatTestLogins, seedDemoDepot } from './seed/index.js';

const config = parseConfig({
  DATABASE_URL: DEV_DATABASE_URL,
  SESSION_SECRET: 'development-only-session-secret-value',
  MEDIA_DIRECTORY: fileURLToPath(new URL('../.media', import.meta.url)),
  CORS_ORIGINS: '*',
  LOG_LEVEL: 'warn',
  PUBLIC_URL: `http://localhost:${process.env.PORT ?? 4000}`,
  HOURLY_SIGN_IN_REQUESTS_PER_IP: '100000',
  ...process.env,
});

await ensureDatabaseOrExit(config.DATABASE_URL);

const server = await startServer(config, {
  ...createFakeIntegrations(console.log),
  googleTokenVerifier:
    config.GOOGLE_CLIENT_IDS && createGoogleTokenVerifier(config.GOOGLE_CLIENT_IDS),
});
if (!process.argv.includes('--no-seed')) {
  await seedDemoDepot(server.dependencies);
  console.log(formatTestLogins());
}
console.log(`Stepwell API listening on http://localhost:${server.port}`);

// The app's tests pass --ephemeral. Standard input closes when they end, even if they are killed.
if (process.argv.includes('--ephemeral')) {
  await once(process.stdin.resume(), 'end');
  await server.stop();
  await dropDatabase(config.DATABASE_URL);
}
