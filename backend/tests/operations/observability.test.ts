/** Request ids and Prometheus metrics. */
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { createTestTask, getTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const UUID_PATTERN = /^[0-9a-f-]{36}$/;

describe('X-Request-Id', () => {
  it('is generated for a request that has none', async () => {
    const response = await supertest(server.url).get('/unknown');
    expect(response.get('X-Request-Id')).toMatch(UUID_PATTERN);
  });

  it.each([
    ['proxy-id.1', /^proxy-id\.1$/],
    ['has spaces', UUID_PATTERN],
    ['a'.repeat(65), UUID_PATTERN],
  ])('received as "%s" is answered as %s', async (receivedId, expectedPattern) => {
    const response = await supertest(server.url).get('/health').set('X-Request-Id', receivedId);
    expect(response.get('X-Request-Id')).toMatch(expectedPattern);
  });
});

describe('metrics', () => {
  const { registry } = server.dependencies.metrics;

  it('label requests with the route template, never the path', async () => {
    const { employee } = await createTestWorkspace(server);
    const task = await createTestTask(employee);
    await getTestTask(employee, task.id);
    await employee.api.get(`/unknown/${task.id}`).expect(404);

    const text = await registry.metrics();

    expect(text).toContain('_count{method="GET",route="/tasks/:id",status="200"} 1');
    expect(text).toContain('route="unmatched",status="404"');
    expect(text).not.toContain(task.id);
  });

  it('count the active connections of a pool', async () => {
    const text = await server.db.connection().execute(() => registry.metrics());
    expect(text).toContain('stepwell_database_connections{pool="request",state="active"} 1');
  });
});
