/** An operator's SMS and push gateway on loopback, which records what it receives. */
import express from 'express';

import { startLoopbackServer } from './loopbackServer.js';

export async function startWebhookReceiver() {
  const smsMessages: { phone: string; text: string }[] = [];
  const pushes: { taskId: string | null }[] = [];
  const url = await startLoopbackServer(
    express().post('/:channel', express.json(), (request, response) => {
      (request.params.channel === 'sms' ? smsMessages : pushes).push(request.body);
      response.status(204).end();
    }),
  );
  return { url, smsMessages, pushes };
}
