/** A write whose connection closes while the server is still authorizing it. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as sendRequest } from 'node:http';

import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';

import { readUpload } from '../../src/http/requestBody.js';
import { createTestTask, getTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const { manager } = await createTestWorkspace(server);

const ROUND_COUNT = 10;

async function sendPatchAndDisconnect(path: string, idempotencyKey: string, body: object) {
  const request = sendRequest(server.url + path, {
    method: 'PATCH',
    agent: false,
    headers: { authorization: `Bearer ${manager.token}`, 'idempotency-key': idempotencyKey },
  });
  request.end(JSON.stringify(body), () => request.destroy());
  await once(request, 'error');
}

it('applies the retry of an edit whose connection closed before its body was read', async () => {
  const task = await createTestTask(manager);
  const path = `/tasks/${task.id}`;

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    const idempotencyKey = randomUUID();
    const edit = { description: `Bay ${roundIndex}` };
    await sendPatchAndDisconnect(path, idempotencyKey, edit);
    // This round trip lets the first request reach its transaction ahead of the retry.
    await getTestTask(manager, task.id);

    await manager.api.patch(path).set('Idempotency-Key', idempotencyKey).send(edit).expect(200);

    expect(await getTestTask(manager, task.id)).toMatchObject(edit);
  }
});

it('rejects an upload whose connection closed before its body was read', async () => {
  const errors: unknown[] = [];
  const app = express().use(async (request, response) => {
    request.socket.destroy();
    await new Promise((resolve) => request.once('close', resolve));
    await readUpload(request, response, 1024).catch((error: unknown) => errors.push(error));
  });

  const upload = supertest(app).post('/').attach('file', Buffer.from('Name'), 'assets.csv');

  await expect(upload).rejects.toThrow();
  await expect.poll(() => errors).toMatchObject([{ code: 'MALFORMED_REQUEST' }]);
});
