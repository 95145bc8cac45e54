/** Removing a member: the end of their access, and the handover of their work. */
import { describe, expect, it } from 'vitest';

import { deliverPushes } from '../../src/services/notifications/deliverPushes.js';
import { createTestKpi, listKpiTasks, runKpiJob, submitKpiValue } from '../support/kpis.js';
import { listUnreadTypes } from '../support/notifications.js';
import { getBody, getOutcome } from '../support/requests.js';
import { createTestSeries, runSeriesJob } from '../support/series.js';
import { signInByPhone } from '../support/signIn.js';
import { connectTestSocket } from '../support/sockets.js';
import {
  createTestTask,
  DUE_AT,
  getTestTask,
  listTestEvents,
  submitTestTask,
} from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestMember, createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

function removeMember(admin: TestMember, member: { id: string }, successor?: TestMember) {
  return admin.api.delete(`/members/${member.id}`).query({ successorId: successor?.id });
}

async function getManagerId(member: TestMember) {
  return (await getBody(member, '/me')).member.managerId;
}

describe('access', () => {
  it('returns MEMBER_REMOVED to the next request and handshake', async () => {
    const { admin, employee } = await createTestWorkspace(server);
    await employee.api.get('/tasks').expect(200);

    await removeMember(admin, employee).expect(204);

    expect(await getOutcome(employee.api.get('/tasks'))).toBe('403 MEMBER_REMOVED');
    expect(await getOutcome(employee.api.get('/me'))).toBe('403 MEMBER_REMOVED');
    await expect(connectTestSocket(server.url, employee.token)).rejects.toThrow('MEMBER_REMOVED');
  });

  it('closes an open socket without a further event', async () => {
    const { admin, employee } = await createTestWorkspace(server);
    const { socket, events } = await connectTestSocket(server.url, employee.token);
    const task = await createTestTask(employee);
    await socket.emitWithAck('task:join', task.id);
    await expect.poll(() => events).toMatchObject([{ name: 'task:updated' }]);

    await removeMember(admin, employee).expect(204);
    await admin.api.post(`/tasks/${task.id}/comments`).send({ body: 'Mine now' }).expect(201);

    await expect.poll(() => socket.connected).toBe(false);
    expect(events).toHaveLength(1);
  });

  it('drops their pending pushes', async () => {
    const { admin, employee, colleague } = await createTestWorkspace(server);
    for (const { api, id } of [employee, colleague]) {
      await api.put('/me/push-token').send({ token: id, platform: 'ios' }).expect(204);
      await createTestTask(admin, { assigneeId: id });
    }

    await removeMember(admin, employee).expect(204);
    await deliverPushes(server.dependencies);

    expect(server.fakes.pushes).toMatchObject([{ memberId: colleague.id }]);
  });

  it('refuses new tasks for them', async () => {
    const { admin, employee } = await createTestWorkspace(server);
    await removeMember(admin, employee).expect(204);
    const input = { title: 'Sweep bay 2', dueAt: DUE_AT, assigneeId: employee.id };

    expect(await getOutcome(admin.api.post('/tasks').send(input))).toBe('422 MEMBER_NOT_ACTIVE');
  });

  it('lets them sign in again and join another workspace, but not with the old session', async () => {
    async function joinNewWorkspace(phone?: string) {
      const { admin } = await createTestWorkspace(server);
      const { code } = (await admin.api.post('/invites').send({})).body;
      const { api, account } = await signInByPhone(server, phone);
      await api.post('/workspaces/join').send({ code }).expect(200);
      return { admin, api, account, member: (await api.get('/me')).body.member };
    }
    const first = await joinNewWorkspace();
    await removeMember(first.admin, first.member).expect(204);

    const second = await joinNewWorkspace(first.account.phone);

    expect(second.member.workspaceId).toBe(second.admin.workspaceId);
    expect(await getOutcome(first.api.get('/me'))).toBe('403 MEMBER_REMOVED');
  });
});

describe('handover', () => {
  it('gives unfinished tasks to the successor, with a history entry and a notification', async () => {
    const { admin, manager, employee, colleague } = await createTestWorkspace(server);
    const task = await createTestTask(manager, { assigneeId: employee.id });

    await removeMember(admin, employee, colleague).expect(204);

    expect((await getTestTask(admin, task.id)).assigneeId).toBe(colleague.id);
    expect(await listUnreadTypes(colleague)).toEqual(['new_task']);
    expect(await listTestEvents(admin, task.id)).toContainEqual(
      expect.objectContaining({
        changes: [{ field: 'assigneeId', oldValue: employee.id, newValue: colleague.id }],
      }),
    );
  });

  it('keeps a submission under their name until a reviewer returns it', async () => {
    const { admin, manager, employee } = await createTestWorkspace(server);
    const task = await createTestTask(manager, { assigneeId: employee.id });
    await submitTestTask(employee, task.id);

    await removeMember(admin, employee).expect(204);
    expect((await getTestTask(admin, task.id)).assigneeId).toBe(employee.id);

    await manager.api.post(`/tasks/${task.id}/return`).send({ note: 'Redo' }).expect(200);
    expect((await getTestTask(admin, task.id)).assigneeId).toBe(manager.id);
  });

  it('generates their series for the removing Admin by default', async () => {
    const { admin, employee, listTasks } = await createTestSeries(server);

    await removeMember(admin, employee).expect(204);
    await runSeriesJob(server, '2027-03-02T00:00:00Z');

    expect(await listTasks()).toMatchObject([{ assigneeId: admin.id }, { assigneeId: admin.id }]);
  });

  it('keeps their approved KPI task and generates no more', async () => {
    const { admin, employee, approveValue } = await createTestKpi(server);
    const approvedTaskId = await approveValue(40);
    await runKpiJob(server, '2027-03-02T00:00:00Z');

    await removeMember(admin, employee).expect(204);
    await runKpiJob(server, '2027-03-03T00:00:00Z');

    const tasks = server.db.selectFrom('tasks').select('id').where('assigneeId', '=', employee.id);
    expect(await tasks.execute()).toEqual([{ id: approvedTaskId }]);
  });

  it('lets the successor resolve their open queries', async () => {
    const { admin, manager, employee, colleague } = await createTestWorkspace(server);
    const task = await createTestTask(manager, { assigneeId: employee.id });
    const path = `/tasks/${task.id}/queries`;
    const { body: taskQuery } = await employee.api.post(path).send({ text: 'Which?' }).expect(201);

    await removeMember(admin, manager, colleague).expect(204);

    const request = colleague.api.post(`${path}/${taskQuery.id}/resolve`).send({ answer: 'Both' });
    expect(await getOutcome(request)).toBe('200');
  });

  it('promotes a successor from their own team into their position', async () => {
    const { admin, manager, otherManager, employee, workspaceId } =
      await createTestWorkspace(server);
    const deputy = await createTestMember(server, workspaceId, { appRole: 'manager', manager });
    await admin.api.patch(`/members/${manager.id}`).send({ managerId: otherManager.id });

    await removeMember(admin, manager, deputy).expect(204);

    expect(await getManagerId(employee)).toBe(deputy.id);
    expect(await getManagerId(deputy)).toBe(otherManager.id);
  });

  it('gives the team and its KPI submissions to the Admin if the successor is an employee', async () => {
    const { admin, manager, employee, colleague } = await createTestKpi(server);

    await removeMember(admin, manager, colleague).expect(204);
    await submitKpiValue(employee, 40);

    expect(await getManagerId(employee)).toBe(admin.id);
    expect(await listUnreadTypes(admin)).toEqual(['approval']);
  });

  it('does not make the successor the creator of their own KPI task', async () => {
    const { admin, manager, employee, colleague } = await createTestKpi(server);
    await admin.api.patch(`/members/${colleague.id}`).send({ appRole: 'manager' }).expect(200);

    await removeMember(admin, manager, colleague).expect(204);

    expect(await listKpiTasks(colleague)).toMatchObject([{ creatorId: admin.id }]);
    expect(await listKpiTasks(employee)).toMatchObject([{ creatorId: colleague.id }]);
  });

  it('leaves them no task from requests that run concurrently with the removal', async () => {
    const { admin, manager, employee } = await createTestWorkspace(server);
    const input = { title: 'Sweep bay 2', dueAt: DUE_AT, assigneeId: employee.id };
    async function createTasksUntilRefused() {
      let status = 201;
      while (status === 201) ({ status } = await manager.api.post('/tasks').send(input));
      expect(status).toBe(422);
    }
    await createTestTask(manager, input);

    await Promise.all([
      ...Array.from({ length: 4 }, createTasksUntilRefused),
      removeMember(admin, employee).expect(204),
    ]);

    const tasks = server.db.selectFrom('tasks').select('id').where('assigneeId', '=', employee.id);
    expect(await tasks.execute()).toEqual([]);
  });
});

describe('refusals', () => {
  it('refuses a Manager, and the removal of the last Admin', async () => {
    const { admin, manager, employee } = await createTestWorkspace(server);

    expect(await getOutcome(removeMember(manager, employee))).toBe('403 FORBIDDEN');
    expect(await getOutcome(removeMember(admin, admin))).toBe('409 LAST_ADMIN');
  });

  it('keeps the member if successorId is not another active member', async () => {
    const { admin, employee, colleague } = await createTestWorkspace(server);
    await removeMember(admin, colleague).expect(204);

    for (const successor of [employee, colleague, (await createTestWorkspace(server)).admin]) {
      await removeMember(admin, employee, successor).expect(422);
    }
    expect(await getOutcome(employee.api.get('/tasks'))).toBe('200');
  });
});
