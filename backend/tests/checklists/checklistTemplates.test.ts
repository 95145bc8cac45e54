/** Creating, listing, replacing and deleting checklist templates. */
import { expect, test } from 'vitest';

import { createTestTask, getTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

const TICK_ITEM = { label: 'Horn works', kind: 'tick' };
const TEMPLATE = { name: 'Forklift check', items: [TICK_ITEM] };

async function createTemplate(admin: TestMember, fields: object = {}) {
  return (
    await admin.api
      .post('/checklist-templates')
      .send({ ...TEMPLATE, ...fields })
      .expect(201)
  ).body;
}

async function listTemplates(member: TestMember, query: object = {}) {
  return (await member.api.get('/checklist-templates').query(query).expect(200)).body;
}

test('shows every member the items of a template in their order', async () => {
  const { admin, employee } = await createTestWorkspace(server);
  const items = [
    { label: 'Forks', kind: 'photo', required: true },
    { label: 'Battery', kind: 'number', min: 0, max: 100, expectedMin: 20.5, unit: '%' },
    { label: 'Parked in', kind: 'choice', options: ['Bay 1', 'Bay 2'] },
  ];

  const template = await createTemplate(admin, { items });

  expect(template).toMatchObject({ name: 'Forklift check', items });
  expect((await listTemplates(employee)).items).toEqual([template]);
});

test('creates one template when a request with an id is repeated', async () => {
  const { admin } = await createTestWorkspace(server);
  const id = crypto.randomUUID();
  await createTemplate(admin, { id });

  const response = await admin.api.post('/checklist-templates').send({ ...TEMPLATE, id });

  expect(response.body.error.code).toBe('ALREADY_EXISTS');
  expect((await listTemplates(admin)).items).toMatchObject([{ id }]);
});

test('pages by name without skipping templates that share one', async () => {
  const { admin } = await createTestWorkspace(server);
  for (const name of ['Van', 'Fridge', 'Van']) await createTemplate(admin, { name });

  const firstPage = await listTemplates(admin, { limit: 2 });
  const secondPage = await listTemplates(admin, { limit: 2, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ name: 'Fridge' }, { name: 'Van' }]);
  expect(secondPage).toMatchObject({ items: [{ name: 'Van' }], nextCursor: null });
  expect(secondPage.items[0].id).not.toBe(firstPage.items[1].id);
});

test('replaces the name and items', async () => {
  const { admin } = await createTestWorkspace(server);
  const { id } = await createTemplate(admin);
  const replacement = { name: 'Van check', items: [{ label: 'Brakes', kind: 'pass_fail' }] };

  await admin.api.put(`/checklist-templates/${id}`).send(replacement).expect(200);

  expect((await listTemplates(admin)).items).toMatchObject([{ id, ...replacement }]);
});

test('keeps the checklist of a task when its template is deleted', async () => {
  const { admin } = await createTestWorkspace(server);
  const template = await createTemplate(admin);
  const task = await createTestTask(admin, { checklistItems: template.items });

  await admin.api.delete(`/checklist-templates/${template.id}`).expect(204);

  expect((await listTemplates(admin)).items).toEqual([]);
  expect((await getTestTask(admin, task.id)).checklistItems).toMatchObject([TICK_ITEM]);
});

test('returns 403 for every write by a Manager', async () => {
  const { admin, manager } = await createTestWorkspace(server);
  const { id } = await createTemplate(admin);

  await manager.api.post('/checklist-templates').send(TEMPLATE).expect(403);
  await manager.api.put(`/checklist-templates/${id}`).send(TEMPLATE).expect(403);
  await manager.api.delete(`/checklist-templates/${id}`).expect(403);
});

test('hides a template from the Admin of another workspace', async () => {
  const { id } = await createTemplate((await createTestWorkspace(server)).admin);
  const { admin: otherAdmin } = await createTestWorkspace(server);

  await otherAdmin.api.put(`/checklist-templates/${id}`).send(TEMPLATE).expect(404);
  await otherAdmin.api.delete(`/checklist-templates/${id}`).expect(404);
  expect((await listTemplates(otherAdmin)).items).toEqual([]);
});

test.each([
  [422, 0],
  [201, 500],
  [422, 501],
])('returns %i for a template of %i items', async (expectedStatus, itemCount) => {
  const { admin } = await createTestWorkspace(server);
  const items = Array.from({ length: itemCount }, () => TICK_ITEM);

  await admin.api
    .post('/checklist-templates')
    .send({ ...TEMPLATE, items })
    .expect(expectedStatus);
});
