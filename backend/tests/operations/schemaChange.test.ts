/** A process that keeps running while a newer one migrates the database. */
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { createTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });

it('replaces a connection whose prepared statement a new column has invalidated', async () => {
  const { employee } = await createTestWorkspace(server);
  const task = await createTestTask(employee);
  const startTask = () => employee.api.post(`/tasks/${task.id}/start`);
  await startTask().expect(200);

  await sql`alter table tasks add column priority integer`.execute(server.db);

  expect([(await startTask()).status, (await startTask()).status]).toEqual([503, 200]);
});
