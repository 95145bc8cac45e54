/** Serves `GET /metrics` on its own port, so that the public port never exposes it. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { collectDefaultMetrics, type Registry } from 'prom-client';

export async function startMetricsServer(
  registry: Registry,
  port: number,
  host: string,
): Promise<{ port: number; stop(): Promise<void> }> {
  collectDefaultMetrics({ register: registry });
  const server = express()
    .get('/metrics', async (_request, response) => {
      response.type(registry.contentType).send(await registry.metrics());
    })
    .listen(port, host);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
