/** An operator's SMS and push gateway on loopback, which records what it receives. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

export async function startWebhookReceiver() {
  const smsMessages: { phone: string; text: string }[] = [];
  const pushes: { memberId: string; title: string; taskId: string | null }[] = [];
  const server = express()
    .post('/:channel', express.json(), (request, response) => {
      (request.params.channel === 'sms' ? smsMessages : pushes).push(request.body);
      response.status(204).end();
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, smsMessages, pushes, stop: () => server.close() };
}
