import { describe, expect, it } from 'vitest';

import type { Task } from '../../src/schemas/tasks.js';
import { createTestJobRole } from '../support/content.js';
import { createTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestMember, createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

async function listAllPages(member: TestMember, query: object) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const { body } = await member.api
      .get('/tasks')
      .query({ ...query, limit: 2, cursor })
      .expect(200);
    ids.push(...body.items.map((task: Task) => task.id));
    cursor = body.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

describe('pages of public, private, followed and KPI tasks', async () => {
  const { workspaceId, admin, manager, otherManager, employee, colleague } =
    await createTestWorkspace(server);
  const team = [employee, colleague];
  while (team.length < 5) team.push(await createTestMember(server, workspaceId, { manager }));
  const members = [manager, otherManager, ...team];

  const { id: jobRoleId } = await createTestJobRole(admin);
  for (const { id } of members)
    await admin.api.patch(`/members/${id}`).send({ jobRoleId }).expect(200);
  await admin.api
    .post('/kpis')
    .send({ jobRoleId, name: 'Parcels', target: 5, period: 'daily' })
    .expect(201);
  for (let index = 0; index < 30; index++) {
    await createTestTask(admin, {
      assigneeId: members[index % members.length]?.id,
      dueAt: `2027-03-0${1 + (index % 4)}T12:00:00Z`,
      isPrivate: index % 3 === 0,
      followerIds: index % 5 === 0 ? [employee.id, manager.id] : [],
    });
  }
  const orderedIds = await listAllPages(admin, { scope: 'everyone' });

  /** Filters task details, which are read without the list's indexes. */
  async function listExpectedIds(member: TestMember, isInScope: (task: Task) => boolean) {
    const { body } = await member.api.get(`/tasks/batch?ids=${orderedIds.join()}`).expect(200);
    return orderedIds.filter((id) =>
      body.items.some((task: Task) => task.id === id && isInScope(task)),
    );
  }

  const isFollowed = (task: Task) => task.followerIds.includes(employee.id);
  const isTeamTask = (task: Task) => team.some(({ id }) => id === task.assigneeId);

  it.each([
    { scope: 'everyone', member: employee, isInScope: () => true },
    { scope: 'everyone', member: manager, isInScope: () => true },
    { scope: 'following', member: employee, isInScope: isFollowed },
    { scope: 'team', member: manager, isInScope: isTeamTask },
  ])(
    'hold scope $scope of $member.displayName in both orders',
    async ({ scope, member, isInScope }) => {
      const expectedIds = await listExpectedIds(member, isInScope);

      expect(expectedIds.length).toBeGreaterThan(4);
      expect(await listAllPages(member, { scope })).toEqual(expectedIds);
      expect(await listAllPages(member, { scope, order: 'desc' })).toEqual(
        expectedIds.toReversed(),
      );
    },
  );
});

it('moves a followed task in the list when its dueAt changes', async () => {
  const { manager, employee } = await createTestWorkspace(server);
  const followerIds = [employee.id];
  const movedTask = await createTestTask(manager, { followerIds });
  const otherTask = await createTestTask(manager, { followerIds, dueAt: '2027-03-02T12:00:00Z' });

  await manager.api
    .patch(`/tasks/${movedTask.id}`)
    .send({ dueAt: '2027-03-03T12:00:00Z' })
    .expect(200);

  expect(await listAllPages(employee, { scope: 'following' })).toEqual([
    otherTask.id,
    movedTask.id,
  ]);
});
