/** An HTTP and WebSocket proxy between one app and the server. It logs requests and injects faults. */
import {
  createServer,
  request as sendRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { connect, type Socket } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';

import { listenOnLoopback } from './listenOnLoopback';

interface ProxiedRequest {
  method: string;
  /** With the query string. */
  path: string;
}

/** `dropResponse` lets the server commit, then closes the connection. An object is the proxy's own response. */
type NetworkFault = 'dropRequest' | 'dropResponse' | 'hang' | { status: number; html: string };

type FaultSelector = (request: ProxiedRequest) => NetworkFault | undefined;

function forwardRequest(
  apiUrl: string,
  request: IncomingMessage,
  response: ServerResponse,
  shouldDropResponse: boolean,
) {
  const options = {
    method: request.method,
    headers: request.headers,
    path: request.url,
    agent: false,
  };
  const upstream = sendRequest(apiUrl, options, (upstreamResponse) => {
    if (shouldDropResponse) response.destroy();
    else
      upstreamResponse.pipe(
        response.writeHead(upstreamResponse.statusCode!, {
          ...upstreamResponse.headers,
          connection: 'close',
        }),
      );
  });
  upstream.on('error', () => response.destroy());
  response.on('close', () => upstream.destroy());
  request.pipe(upstream);
}

function forwardUpgrade(apiUrl: string, request: IncomingMessage, socket: Duplex) {
  const { hostname, port } = new URL(apiUrl);
  const upstream = connect(Number(port), hostname);
  const headerLines = Object.entries(request.headers).map(
    ([name, value]) => `${name}: ${String(value)}`,
  );
  upstream.write([`GET ${request.url!} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
  pipeline(socket, upstream, socket, () => upstream.destroy());
}

export async function startNetworkProxy(apiUrl: string) {
  const requests: ProxiedRequest[] = [];
  const sockets = new Set<Socket>();
  let isReachable = true;
  let selectFault: FaultSelector | null = null;

  const server = createServer((request, response) => {
    const proxiedRequest = { method: request.method!, path: request.url! };
    requests.push(proxiedRequest);
    const fault = selectFault?.(proxiedRequest);
    if (typeof fault === 'object')
      response.writeHead(fault.status, { 'Content-Type': 'text/html' }).end(fault.html);
    else if (fault === 'dropRequest') response.destroy();
    else if (fault !== 'hang') forwardRequest(apiUrl, request, response, fault === 'dropResponse');
  });
  server.on('upgrade', (request, socket) => forwardUpgrade(apiUrl, request, socket));
  server.on('connection', (socket) => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
    if (!isReachable) socket.destroy();
  });

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: await listenOnLoopback(server),
    requests,
    dropConnections,
    setReachable: (value: boolean) => {
      isReachable = value;
      if (!isReachable) dropConnections();
    },
    /** `selector` is called for each request. Pass null to stop injecting faults. */
    injectFaults: (selector: FaultSelector | null) => {
      selectFault = selector;
    },
    close: () => {
      server.close();
      dropConnections();
    },
  };
}

export type NetworkProxy = Awaited<ReturnType<typeof startNetworkProxy>>;
