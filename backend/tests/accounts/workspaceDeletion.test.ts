/** A sole member deletes the workspace by leaving it. */
import { readdir } from 'node:fs/promises';

import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { createTestAsset } from '../support/assets.js';
import { createTestJobRole, createTestSop } from '../support/content.js';
import { createTestKpi, listKpiTasks } from '../support/kpis.js';
import { uploadTestPhoto } from '../support/media.js';
import { getOutcome } from '../support/requests.js';
import { answerTestItem, createTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();

type TestWorkspace = Awaited<ReturnType<typeof createTestWorkspace>>;

async function createContent({ admin, manager }: TestWorkspace) {
  const jobRole = await createTestJobRole(admin);
  await admin.api.patch(`/members/${manager.id}`).send({ jobRoleId: jobRole.id }).expect(200);
  const sop = await createTestSop(admin, {
    activityId: jobRole.activities[0].id,
    steps: [{ text: 'Tyres', mediaKey: await uploadTestPhoto(admin) }],
  });
  await admin.api.post(`/sops/${sop.id}/request-acknowledgement`).send({ version: 1 }).expect(200);
  await manager.api.post(`/sops/${sop.id}/acknowledge`).send({ version: 1 }).expect(200);
  const inputsByPath = {
    '/invites': { jobRoleId: jobRole.id, managerId: admin.id },
    '/playbook-pages': { section: 'Safety', title: 'Site rules', bodyHtml: '<p>Walk.</p>' },
    '/checklist-templates': { name: 'Van check', items: [{ label: 'Horn', kind: 'tick' }] },
  };
  for (const [path, input] of Object.entries(inputsByPath)) {
    await admin.api.post(path).send(input).expect(201);
  }
  await admin.api.post('/starter-packs/shop/add').expect(204);
  const asset = await createTestAsset(admin);
  return { sopId: sop.id, assetId: asset.id };
}

async function createTaskRecords(
  { admin, manager, employee, colleague }: TestWorkspace,
  links: object,
) {
  const checklistItems = [{ label: 'Brakes', kind: 'pass_fail' }];
  const fields = { ...links, assigneeId: employee.id, recurrence: 'daily', checklistItems };
  const task = await createTestTask(manager, fields);
  const photoKey = await uploadTestPhoto(employee);
  await answerTestItem(employee, task, { result: 'fail', note: 'Soft', photoKey })
    .set('Idempotency-Key', crypto.randomUUID())
    .expect(200);
  const inputsByAction = {
    attachments: { mediaKey: photoKey },
    comments: { body: 'Parked in bay 2' },
    queries: { text: 'Drive it?', photoKey },
    delegate: { toId: colleague.id, reason: 'Off today' },
  };
  for (const [action, input] of Object.entries(inputsByAction)) {
    await employee.api.post(`/tasks/${task.id}/${action}`).send(input);
  }
  await manager.api.delete(`/tasks/${(await createTestTask(manager, fields)).id}`).expect(204);
  const absence = { startDate: '2027-02-28', endDate: '2027-02-28', coverId: colleague.id };
  await admin.api.post('/absences').send(absence).expect(201);
}

async function createPopulatedWorkspace() {
  const workspace = await createTestKpi(server);
  await workspace.approveValue(40);
  const [kpiTask] = await listKpiTasks(workspace.colleague);
  await workspace.manager.api.delete(`/tasks/${kpiTask.id}`).expect(204);
  await createTaskRecords(workspace, await createContent(workspace));
  return workspace;
}

async function removeOtherMembers(workspace: TestWorkspace) {
  const { admin, employee, colleague, manager, otherManager } = workspace;
  for (const { id } of [employee, colleague, manager, otherManager]) {
    await admin.api.delete(`/members/${id}`).expect(204);
  }
  return workspace;
}

/** Covers every table that has a workspace_id column. */
async function countRowsByTable(workspaceId: string) {
  const tables = (await server.db.introspection.getTables()).filter(({ columns }) =>
    columns.some(({ name }) => name === 'workspace_id'),
  );
  return Promise.all(
    tables.map(async ({ name }) => {
      const statement = sql`select 1 from ${sql.table(name)} where workspace_id = ${workspaceId}`;
      return { name, rowCount: (await statement.execute(server.db)).rows.length };
    }),
  );
}

it.each(['/me/membership', '/me'])("DELETE %s requires the workspace's name", async (path) => {
  const { admin } = await removeOtherMembers(await createTestWorkspace(server));
  const sendConfirmation = (workspaceName?: string) =>
    getOutcome(admin.api.delete(path).query({ workspaceName }));

  expect(await sendConfirmation()).toBe('422 CONFIRMATION_REQUIRED');
  expect(await sendConfirmation('Test')).toBe('422 CONFIRMATION_REQUIRED');
  expect(await sendConfirmation(' test depot ')).toBe('204');
});

it("deletes the workspace's rows in every table and its media, and no other's", async () => {
  const { workspaceId: otherWorkspaceId } = await createPopulatedWorkspace();
  const otherRowCounts = await countRowsByTable(otherWorkspaceId);
  const { admin, workspaceId } = await removeOtherMembers(await createPopulatedWorkspace());
  const rowCountsBefore = await countRowsByTable(workspaceId);

  await admin.api.delete('/me/membership').query({ workspaceName: 'Test Depot' }).expect(204);

  expect(rowCountsBefore.filter(({ rowCount }) => rowCount === 0)).toEqual([]);
  expect((await countRowsByTable(workspaceId)).filter(({ rowCount }) => rowCount > 0)).toEqual([]);
  expect(await countRowsByTable(otherWorkspaceId)).toEqual(otherRowCounts);
  const { MEDIA_DIRECTORY } = server.dependencies.config;
  await expect.poll(() => readdir(MEDIA_DIRECTORY)).toEqual([otherWorkspaceId]);
});
