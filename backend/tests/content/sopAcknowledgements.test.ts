/** Asking for an SOP to be read, and the record of who has. */
import { describe, expect, it } from 'vitest';

import { createTestJobRole, createTestSop, saveTestSop } from '../support/content.js';
import { getBody } from '../support/requests.js';
import { START_TIME, startTestServer } from '../support/testServer.js';
import { createTestMember, createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

async function createRequiredSop() {
  const workspace = await createTestWorkspace(server);
  const { id: jobRoleId, activities } = await createTestJobRole(workspace.admin);
  const driver = await createTestMember(server, workspace.workspaceId, { jobRoleId });
  const sop = await createTestSop(workspace.manager, {
    activityId: activities[0].id,
    requestAcknowledgement: true,
  });
  return { ...workspace, jobRoleId, driver, sop };
}

function acknowledgeVersion(member: TestMember, sopId: string, version: number) {
  return member.api.post(`/sops/${sopId}/acknowledge`).send({ version });
}

async function isPending(member: TestMember, sopId: string) {
  return (await getBody(member, `/sops/${sopId}`)).isAcknowledgementPending;
}

describe('SOP acknowledgement', () => {
  it("notifies the members of the SOP's job role once, and nobody else", async () => {
    const { manager, employee, driver, sop } = await createRequiredSop();

    await manager.api
      .post(`/sops/${sop.id}/request-acknowledgement`)
      .send({ version: 1 })
      .expect(200);

    expect((await getBody(driver, '/notifications')).items).toMatchObject([
      { type: 'sop', sopId: sop.id },
    ]);
    expect((await getBody(employee, '/notifications')).items).toEqual([]);
    expect(await isPending(driver, sop.id)).toBe(true);
    expect(await isPending(employee, sop.id)).toBe(false);
  });

  it('keeps the time of the first confirmation', async () => {
    const { manager, driver, sop } = await createRequiredSop();

    await acknowledgeVersion(driver, sop.id, 1).expect(200);
    server.clock.advanceTime(60_000);
    await acknowledgeVersion(driver, sop.id, 1).expect(200);

    expect((await getBody(manager, `/sops/${sop.id}/acknowledgements`)).items).toMatchObject([
      { memberId: driver.id, isAcknowledged: true, acknowledgedAt: START_TIME },
    ]);
  });

  it('does not ask again after an edit without a request', async () => {
    const { manager, driver, sop } = await createRequiredSop();
    await acknowledgeVersion(driver, sop.id, 1).expect(200);

    await saveTestSop(manager, sop, { title: 'Van checks' }).expect(200);

    expect(await isPending(driver, sop.id)).toBe(false);
  });

  it('does not count a confirmation of an older version', async () => {
    const { manager, driver, sop } = await createRequiredSop();
    await saveTestSop(manager, sop, { title: 'Van checks', requestAcknowledgement: true }).expect(
      200,
    );

    await acknowledgeVersion(driver, sop.id, 1).expect(200);

    expect(await isPending(driver, sop.id)).toBe(true);
    expect((await getBody(manager, `/sops/${sop.id}/acknowledgements`)).items).toMatchObject([
      { isAcknowledged: false, acknowledgedVersion: 1 },
    ]);
  });

  it('includes a member who gets the job role after the request', async () => {
    const { workspaceId, manager, jobRoleId, sop } = await createRequiredSop();

    const newDriver = await createTestMember(server, workspaceId, { jobRoleId });

    expect(await isPending(newDriver, sop.id)).toBe(true);
    expect((await getBody(manager, `/sops/${sop.id}/acknowledgements`)).items).toHaveLength(2);
  });

  it('returns 422 for a version that does not exist', async () => {
    const { driver, sop } = await createRequiredSop();

    await acknowledgeVersion(driver, sop.id, 2).expect(422);
  });

  it('returns 422 for a request on an SOP without a job role', async () => {
    const { manager } = await createTestWorkspace(server);
    const sop = await createTestSop(manager);

    const { body } = await saveTestSop(manager, sop, { requestAcknowledgement: true }).expect(422);

    expect(body.error.code).toBe('SOP_WITHOUT_JOB_ROLE');
  });

  it('returns 403 when an Employee lists acknowledgements', async () => {
    const { driver, sop } = await createRequiredSop();

    await driver.api.get(`/sops/${sop.id}/acknowledgements`).expect(403);
  });
});
