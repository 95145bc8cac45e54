/** The production entry point. */
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';

import { ConfigError, parseConfig } from './config.js';
import { createIntegrations } from './integrations/createIntegrations.js';
import { startServer } from './startServer.js';

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

try {
  const config = parseConfig(process.env);
  const server = await startServer(config, createIntegrations(config));
  const stopSignal = waitForStopSignal();
  const { logger } = server.dependencies;
  logger.info({ port: server.port, metricsPort: server.metricsPort }, 'listening');
  if (!config.SMS_WEBHOOK_URL && !config.SMTP_URL && !config.GOOGLE_CLIENT_IDS) {
    logger.warn('no account can be created: set SMS_WEBHOOK_URL, SMTP_URL or GOOGLE_CLIENT_IDS');
  }

  logger.info({ signal: await stopSignal }, 'draining');
  const { SHUTDOWN_DELAY_SECONDS, SHUTDOWN_TIMEOUT_SECONDS } = config;
  const timeoutMs = secondsToMilliseconds(SHUTDOWN_DELAY_SECONDS + SHUTDOWN_TIMEOUT_SECONDS);
  setTimeout(() => {
    logger.error(`shutdown exceeded SHUTDOWN_TIMEOUT_SECONDS (${SHUTDOWN_TIMEOUT_SECONDS})`);
    process.exit(1);
  }, timeoutMs).unref();
  await server.stop();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
