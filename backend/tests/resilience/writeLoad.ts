/** Clients that take tasks from creation to approval, and retry as the app's outbox does. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { addDays } from 'date-fns/addDays';

import { createTestImage } from '../support/media.js';

interface WriteLoadOptions {
  urls: string[];
  admin: { token: string };
  employee: { token: string; id: string };
  clientCount: number;
}

const RETRY_DELAY_MS = 25;
const photo = new Blob([Buffer.from(await createTestImage().jpeg().toBuffer())]);

export function startWriteLoad({ urls, admin, employee, clientCount }: WriteLoadOptions) {
  const completedTasks: { id: string; mediaKey: string }[] = [];
  /** The number of attempts by HTTP status or network error code. */
  const outcomeCounts: Record<string, number> = {};
  let attemptCount = 0;
  let isStopping = false;

  function recordOutcome(outcome: string) {
    outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
  }

  /** Resolves to undefined after a network error. */
  async function attemptRequest(path: string, options: RequestInit) {
    try {
      const response = await fetch(`${urls[attemptCount++ % urls.length]}${path}`, options);
      const text = await response.text();
      recordOutcome(String(response.status));
      return { status: response.status, text };
    } catch (error) {
      recordOutcome((error as { cause?: NodeJS.ErrnoException }).cause?.code ?? String(error));
      return undefined;
    }
  }

  async function sendUntilAcknowledged(
    { token }: { token: string },
    method: string,
    path: string,
    body: object = {},
  ) {
    const options = {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Idempotency-Key': randomUUID() },
      body: body instanceof FormData ? body : JSON.stringify(body),
    };
    let response = await attemptRequest(path, options);
    while (!response || response.status >= 500) {
      await sleep(RETRY_DELAY_MS);
      response = await attemptRequest(path, options);
    }
    if (response.status >= 400) throw new Error(`${method} ${path} was refused: ${response.text}`);
    return JSON.parse(response.text);
  }

  // The server generates every id, so only the Idempotency-Key prevents a duplicate.
  async function completeTask() {
    const { id, checklistItems } = await sendUntilAcknowledged(admin, 'POST', '/tasks', {
      title: 'Forklift check',
      assigneeId: employee.id,
      dueAt: addDays(new Date(), 1),
      checklistItems: [{ label: 'Pressure', kind: 'number' }],
    });
    const itemPath = `/tasks/${id}/checklist-items/${checklistItems[0].id}`;
    await sendUntilAcknowledged(employee, 'PATCH', itemPath, { numberValue: 1 });
    await sendUntilAcknowledged(employee, 'PATCH', itemPath, { numberValue: 2 });
    const form = new FormData();
    form.set('file', photo);
    const { mediaKey } = await sendUntilAcknowledged(employee, 'POST', '/media', form);
    await sendUntilAcknowledged(employee, 'POST', `/tasks/${id}/attachments`, { mediaKey });
    await sendUntilAcknowledged(employee, 'POST', `/tasks/${id}/comments`, { body: 'Done' });
    await sendUntilAcknowledged(employee, 'POST', `/tasks/${id}/submit`);
    await sendUntilAcknowledged(admin, 'POST', `/tasks/${id}/approve`);
    completedTasks.push({ id, mediaKey });
  }

  const clients = Promise.all(
    Array.from({ length: clientCount }, async () => {
      while (!isStopping) await completeTask();
    }),
  );

  return {
    completedTasks,
    outcomeCounts,
    /** Resolves once each client has completed its current task. */
    async stop() {
      isStopping = true;
      await clients;
    },
  };
}
