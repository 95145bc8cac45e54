/** A write that waits for a task's lock must see everything that the lock's holder committed. */
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import type { Test } from 'supertest';
import { expect, it } from 'vitest';

import type { Database } from '../../src/db/database.js';
import { waitForBlockedStatement } from '../support/locks.js';
import { createTestSeries } from '../support/series.js';
import { answerTestItem, createTestTask, getTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { admin, manager, employee, colleague } = await createTestWorkspace(server);

function lockRow(db: Database, table: 'tasks' | 'members', id: string) {
  return db.selectFrom(table).select('id').where('id', '=', id).forUpdate().execute();
}

/** Each request starts its statement before the previous one commits. They commit in order. */
async function queueOnTaskLock(taskId: string, requests: Test[]) {
  const responses: Promise<unknown>[] = [];
  await server.db.transaction().execute(async (transaction) => {
    await lockRow(transaction, 'tasks', taskId);
    for (const request of requests) {
      responses.push(request.then());
      await waitForBlockedStatement(server.db, responses.length);
    }
  });
  await Promise.all(responses);
}

function delegateToColleague(taskId: string) {
  return manager.api.post(`/tasks/${taskId}/delegate`).send({ toId: colleague.id, reason: 'Busy' });
}

it('keeps both of two members who follow a task at the same time', async () => {
  const task = await createTestTask(employee);

  await queueOnTaskLock(
    task.id,
    [admin, colleague].map(({ api, id }) =>
      api.put(`/tasks/${task.id}/followers/${id}`).expect(200),
    ),
  );

  expect((await getTestTask(employee, task.id)).followerIds).toHaveLength(2);
});

it('accepts a query from the assignee of a private task that is being delegated', async () => {
  const task = await createTestTask(manager, { assigneeId: employee.id, isPrivate: true });

  await queueOnTaskLock(task.id, [
    delegateToColleague(task.id).expect(200),
    employee.api.post(`/tasks/${task.id}/queries`).send({ text: 'Which bay?' }).expect(201),
  ]);

  expect((await getTestTask(manager, task.id)).queries).toHaveLength(1);
});

it('refuses a query from a follower who is being removed from a private task', async () => {
  const task = await createTestTask(employee, { isPrivate: true, followerIds: [colleague.id] });

  await queueOnTaskLock(task.id, [
    employee.api.delete(`/tasks/${task.id}/followers/${colleague.id}`).expect(200),
    colleague.api.post(`/tasks/${task.id}/queries`).send({ text: 'Which bay?' }).expect(404),
  ]);

  expect((await getTestTask(employee, task.id)).queries).toEqual([]);
});

it('refuses a tick from the assignee of a task that is being delegated', async () => {
  const checklistItems = [{ label: 'Brakes', kind: 'tick', required: true }];
  const task = await createTestTask(manager, { assigneeId: employee.id, checklistItems });

  await queueOnTaskLock(task.id, [
    delegateToColleague(task.id).expect(200),
    answerTestItem(employee, task, { checked: true }).expect(403),
  ]);

  expect((await getTestTask(manager, task.id)).checklistItems[0].checked).toBe(false);
});

it('keeps a task that receives a comment while its series is being paused', async () => {
  const series = await createTestSeries(server);
  const taskId = series.task.id;
  const pause = { from: '2027-03-01', until: '2027-03-31' };

  await queueOnTaskLock(taskId, [
    series.employee.api.post(`/tasks/${taskId}/comments`).send({ body: 'Oil leak' }).expect(201),
    series.manager.api.put(`${series.seriesPath}/pause`).send(pause).expect(200),
  ]);

  expect((await getTestTask(series.manager, taskId)).comments).toHaveLength(1);
});

it('answers a deadlock with a 503 that leaves the Idempotency-Key unused', async () => {
  const task = await createTestTask(manager, { assigneeId: employee.id });
  const key = randomUUID();
  const postComment = () =>
    manager.api.post(`/tasks/${task.id}/comments`).set('Idempotency-Key', key).send({ body: 'Hi' });

  // The removal of a member takes its locks in this order, and a comment in the opposite one.
  await server.db.transaction().execute(async (transaction) => {
    await sql`set local deadlock_timeout = '1min'`.execute(transaction);
    await lockRow(transaction, 'members', employee.id);
    const response = postComment().expect(503).expect('Retry-After', '2').then();
    await waitForBlockedStatement(server.db);
    await Promise.all([lockRow(transaction, 'tasks', task.id), response]);
  });
  await postComment().expect(201);

  expect((await getTestTask(manager, task.id)).comments).toHaveLength(1);
});
