/** The production entry point. */
import { ConfigError, parseConfig } from './config.js';
import { createIntegrations } from './integrations/createIntegrations.js';
import { startServer } from './startServer.js';

try {
  const config = parseConfig(process.env);
  const server = await startServer(config, createIntegrations(config));
  server.dependencies.logger.info({ port: server.port }, 'listening');
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.stop());
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
