/**
 * Shares one real server between all Jest workers, which ask a control endpoint for its address
 * and output. The first request starts it, so a run of unit tests needs no PostgreSQL.
 */
import { createServer } from 'node:http';

import { startDevServer, type DevServer } from './devServer';
import { listenOnLoopback } from './listenOnLoopback';

let devServer: Promise<DevServer> | undefined;

const controlServer = createServer((request, response) => {
  const linePrefix = decodeURIComponent(request.url!.slice(1));
  devServer ??= startDevServer({ isSeeded: false });
  devServer.then(
    ({ apiUrl, outputLines }) => {
      const lines = outputLines.filter((line) => line.startsWith(linePrefix));
      response.end(JSON.stringify({ apiUrl, lines }));
    },
    (error: unknown) => response.end(JSON.stringify({ error: String(error) })),
  );
});

export async function stopTestServer() {
  controlServer.close();
  const [result] = await Promise.allSettled([Promise.resolve(devServer)]);
  if (result.status === 'fulfilled') await result.value?.stop();
}

export default async function startControlServer() {
  process.env.TEST_CONTROL_URL = await listenOnLoopback(controlServer);
}
