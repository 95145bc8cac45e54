/** The HTTP server: its connection timeouts, and the end of keep-alive at shutdown. */
import { createServer, type Server, type ServerResponse } from 'node:http';

import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import type { Express } from 'express';

import type { Dependencies } from '../services/context.js';
import { createMessageClasses } from './messageClasses.js';

const HEADERS_TIMEOUT_MS = 60_000;
// Longer than a proxy's idle timeout, so that the proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

function closeConnectionAfter(response: ServerResponse): void {
  if (response.headersSent) response.on('finish', () => response.req.socket.end());
  else response.setHeader('Connection', 'close');
}

export function createHttpServer({ config, shutdownSignal }: Dependencies, app: Express): Server {
  const openResponses = new Set<ServerResponse>();
  shutdownSignal.addEventListener('abort', () => {
    openResponses.forEach(closeConnectionAfter);
  });

  // Later than any route's timeout. It ends unread request bodies and stalled downloads.
  const connectionTimeoutMs =
    HEADERS_TIMEOUT_MS +
    secondsToMilliseconds(Math.max(config.REQUEST_TIMEOUT_SECONDS, config.UPLOAD_TIMEOUT_SECONDS));
  const options = {
    ...createMessageClasses(app),
    headersTimeout: HEADERS_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    requestTimeout: connectionTimeoutMs,
  };
  return createServer(options, (request, response) => {
    if (shutdownSignal.aborted) closeConnectionAfter(response);
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
    void app(request, response);
  }).setTimeout(connectionTimeoutMs);
}
