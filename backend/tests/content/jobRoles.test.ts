/** Job roles, their activities and their deletion. */
import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestJobRole, createTestSop } from '../support/content.js';
import { getBody } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';
import { createTestMember, createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();

describe('job roles', () => {
  it("returns the caller's role with its activities in order", async () => {
    const { workspaceId, admin } = await createTestWorkspace(server);
    const sop = await createTestSop(admin);
    const fields = {
      responsibilities: ['Deliver on time'],
      skills: [{ name: 'Reversing', level: 5 }],
      activities: [
        { name: 'Route', sopIds: [sop.id] },
        { name: 'Cleaning', sopIds: [] },
      ],
    };
    const { id: jobRoleId } = await createTestJobRole(admin, fields);
    const driver = await createTestMember(server, workspaceId, { jobRoleId });

    expect(await getBody(driver, '/me/role')).toMatchObject({
      jobRole: { ...fields, memberCount: 1 },
    });
    expect(await getBody(admin, '/me/role')).toEqual({ jobRole: null });
  });

  it('pages by name, ignoring case', async () => {
    const { admin, employee } = await createTestWorkspace(server);
    for (const name of ['Packer', 'driver', 'Cleaner']) await createTestJobRole(admin, { name });

    const firstPage = await getBody(employee, '/job-roles?limit=2');
    const secondPage = await getBody(employee, `/job-roles?limit=2&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ name: 'Cleaner' }, { name: 'driver' }]);
    expect(secondPage).toMatchObject({ items: [{ name: 'Packer' }], nextCursor: null });
  });

  it.each([0, 6, 2.5])('returns 422 for skill level %d', async (level) => {
    const { admin } = await createTestWorkspace(server);

    await admin.api
      .post('/job-roles')
      .send({ name: 'Driver', skills: [{ name: 'Reversing', level }] })
      .expect(422);
  });

  it('returns 409 for a name that another role has', async () => {
    const { admin } = await createTestWorkspace(server);
    await createTestJobRole(admin);

    await admin.api.post('/job-roles').send({ name: ' DRIVER ' }).expect(409);
  });

  it('keeps a client-generated id, and returns 409 when it is repeated', async () => {
    const { admin } = await createTestWorkspace(server);
    const id = randomUUID();
    await createTestJobRole(admin, { id });

    await admin.api.post('/job-roles').send({ id, name: 'Courier' }).expect(409);

    expect((await getBody(admin, '/job-roles')).items).toMatchObject([{ id, name: 'Driver' }]);
  });

  it('returns 403 when a Manager edits a role', async () => {
    const { admin, manager } = await createTestWorkspace(server);
    const { id } = await createTestJobRole(admin);

    await manager.api.patch(`/job-roles/${id}`).send({ name: 'Courier' }).expect(403);
  });

  it('keeps the SOPs of a renamed activity, and unlinks those of a removed one', async () => {
    const { admin } = await createTestWorkspace(server);
    const { id, activities } = await createTestJobRole(admin, {
      activities: [{ name: 'Route' }, { name: 'Cleaning' }],
    });
    const keptSop = await createTestSop(admin, { activityId: activities[0].id });
    const unlinkedSop = await createTestSop(admin, { activityId: activities[1].id });

    const { body } = await admin.api
      .patch(`/job-roles/${id}`)
      .send({ activities: [{ id: activities[0].id, name: 'Driving' }] })
      .expect(200);

    expect(body.activities).toEqual([
      { id: activities[0].id, name: 'Driving', sopIds: [keptSop.id] },
    ]);
    expect(await getBody(admin, `/sops/${unlinkedSop.id}`)).toMatchObject({ activityId: null });
  });

  it('shares one SOP between two roles', async () => {
    const { admin } = await createTestWorkspace(server);
    const driverRole = await createTestJobRole(admin);
    const sop = await createTestSop(admin, { activityId: driverRole.activities[0].id });

    await createTestJobRole(admin, {
      name: 'Mechanic',
      activities: [{ name: 'Service', sopIds: [sop.id] }],
    });

    const expectedRole = { activities: [{ sopIds: [sop.id] }] };
    expect((await getBody(admin, '/job-roles')).items).toMatchObject([expectedRole, expectedRole]);
    expect(await getBody(admin, `/sops/${sop.id}`)).toMatchObject({ activityId: sop.activityId });
  });

  it("returns 422 for another role's activity or another workspace's SOP", async () => {
    const { admin } = await createTestWorkspace(server);
    const { activities } = await createTestJobRole(admin);
    const foreignSop = await createTestSop((await createTestWorkspace(server)).admin);

    await admin.api.post('/job-roles').send({ name: 'Packer', activities }).expect(422);
    await admin.api
      .post('/job-roles')
      .send({ name: 'Packer', activities: [{ name: 'Packing', sopIds: [foreignSop.id] }] })
      .expect(422);

    expect((await getBody(admin, '/job-roles')).items).toMatchObject([
      { name: 'Driver', activities },
    ]);
  });
});

describe('deleting a job role', () => {
  async function createUsedJobRole() {
    const { workspaceId, admin } = await createTestWorkspace(server);
    const { id: jobRoleId } = await createTestJobRole(admin);
    const driver = await createTestMember(server, workspaceId, { jobRoleId });
    await admin.api.post('/invites').send({ appRole: 'employee', jobRoleId }).expect(201);
    const kpi = {
      jobRoleId,
      name: 'Stops',
      unit: 'stops',
      target: 50,
      direction: 'higher',
      period: 'daily',
      sourceItemLabel: 'Stops',
    };
    await admin.api.post('/kpis').send(kpi).expect(201);
    return { admin, driver, jobRoleId, kpi };
  }

  it('reports the members, invites and KPIs that use it', async () => {
    const { admin, jobRoleId } = await createUsedJobRole();

    expect(await getBody(admin, `/job-roles/${jobRoleId}/usage`)).toEqual({
      memberCount: 1,
      inviteCount: 1,
      kpiCount: 1,
    });
  });

  it('unassigns it, archives its KPIs and keeps their tasks', async () => {
    const { admin, driver, jobRoleId } = await createUsedJobRole();

    await admin.api.delete(`/job-roles/${jobRoleId}`).expect(204);

    await admin.api.get(`/job-roles/${jobRoleId}`).expect(404);
    expect((await getBody(driver, '/me')).member.jobRoleId).toBeNull();
    expect((await getBody(admin, '/invites')).items).toMatchObject([{ jobRoleId: null }]);
    expect((await getBody(driver, '/tasks?scope=assigned')).items).toHaveLength(1);
    const kpis = await server.db
      .selectFrom('kpis')
      .select('archivedAt')
      .where('jobRoleId', '=', jobRoleId)
      .execute();
    expect(kpis).toEqual([{ archivedAt: server.clock.now() }]);
  });

  it('frees its name', async () => {
    const { admin, jobRoleId } = await createUsedJobRole();
    await admin.api.delete(`/job-roles/${jobRoleId}`).expect(204);

    expect((await createTestJobRole(admin)).id).not.toBe(jobRoleId);
  });

  it('returns 422 when a KPI is given the deleted role', async () => {
    const { admin, jobRoleId, kpi } = await createUsedJobRole();
    await admin.api.delete(`/job-roles/${jobRoleId}`).expect(204);

    await admin.api.post('/kpis').send(kpi).expect(422);
  });
});
