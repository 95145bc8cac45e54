/** What editing and deleting an SOP mean for the tasks that use it. */
import { describe, expect, it } from 'vitest';

import { uploadTestAudio } from '../support/audio.js';
import { createTestJobRole, createTestSop, saveTestSop } from '../support/content.js';
import { getBody } from '../support/requests.js';
import { createTestTask, getTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();

async function createLinkedTask(taskFields: object = {}) {
  const workspace = await createTestWorkspace(server);
  const { admin, manager, employee } = workspace;
  const jobRole = await createTestJobRole(admin);
  const sop = await createTestSop(manager, { activityId: jobRole.activities[0].id });
  const task = await createTestTask(manager, {
    assigneeId: employee.id,
    sopId: sop.id,
    ...taskFields,
  });
  return { ...workspace, jobRole, sop, task };
}

describe('editing an SOP', () => {
  it('leaves a started task on the version that it began with', async () => {
    const { manager, employee, sop, task } = await createLinkedTask();
    await employee.api.post(`/tasks/${task.id}/start`).expect(200);

    await saveTestSop(manager, sop, { title: 'Lamp check' }).expect(200);

    expect((await getBody(employee, '/tasks/working-set')).items).toMatchObject([
      { sopVersion: 1 },
    ]);
  });

  it('describes a captured step as it was, on a task without that SOP', async () => {
    const { manager, employee, sop, task } = await createLinkedTask({ sopId: null });
    const stepId = sop.steps[1].id;
    const mediaKey = await uploadTestAudio(employee);
    await employee.api.post(`/tasks/${task.id}/attachments`).send({ mediaKey, stepId }).expect(201);
    server.clock.advanceTime(1000);

    await saveTestSop(manager, sop, { steps: [{ id: stepId, text: 'Horn' }] }).expect(200);

    expect((await getBody(manager, `/tasks/${task.id}/captured-steps`)).items).toEqual([
      { id: stepId, order: 1, text: 'Lights', sopTitle: 'Van check' },
    ]);
  });

  it('returns 404 for the captured steps of a task that the caller may not see', async () => {
    const { colleague, task } = await createLinkedTask({ isPrivate: true });

    await colleague.api.get(`/tasks/${task.id}/captured-steps`).expect(404);
  });
});

describe('deleting an SOP', () => {
  it('reports the job roles, tasks and series that use it', async () => {
    const { manager, sop } = await createLinkedTask({ recurrence: 'daily' });

    expect(await getBody(manager, `/sops/${sop.id}/usage`)).toEqual({
      jobRoleNames: ['Driver'],
      unfinishedTaskCount: 1,
      seriesCount: 1,
    });
  });

  it('removes it from the library and its job role, and refuses edits', async () => {
    const { manager, jobRole, sop } = await createLinkedTask();

    await manager.api.delete(`/sops/${sop.id}`).expect(204);

    expect((await getBody(manager, '/sops')).items).toEqual([]);
    expect((await getBody(manager, `/job-roles/${jobRole.id}`)).activities).toMatchObject([
      { sopIds: [] },
    ]);
    await saveTestSop(manager, sop, { title: 'Lamp check' }).expect(404);
  });

  it('keeps it readable for a task that links to it', async () => {
    const { manager, employee, sop, task } = await createLinkedTask();

    await manager.api.delete(`/sops/${sop.id}`).expect(204);

    expect(await getBody(employee, `/sops/${sop.id}`)).toMatchObject({
      isDeleted: true,
      steps: sop.steps,
    });
    await submitTestTask(employee, task.id);
    expect(await getTestTask(manager, task.id)).toMatchObject({ sopId: sop.id, sopVersion: 1 });
  });

  it('creates the next task of a series without it', async () => {
    const { manager, employee, sop, task } = await createLinkedTask({ recurrence: 'daily' });
    await manager.api.delete(`/sops/${sop.id}`).expect(204);

    await submitTestTask(employee, task.id);
    await manager.api.post(`/tasks/${task.id}/approve`).expect(200);

    expect((await getBody(employee, '/tasks?scope=assigned&status=open')).items).toMatchObject([
      { sopId: null },
    ]);
  });

  it('returns 404 afterwards when no task links to it', async () => {
    const { manager, sop } = await createLinkedTask({ sopId: null });

    await manager.api.delete(`/sops/${sop.id}`).expect(204);

    await manager.api.get(`/sops/${sop.id}`).expect(404);
    await manager.api.get(`/sops/${sop.id}/versions/1`).expect(404);
  });
});
