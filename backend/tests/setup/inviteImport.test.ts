import { describe, expect, it } from 'vitest';

import { upsertAccount } from '../../src/services/account/accounts.js';
import { createSession } from '../../src/services/auth/sessions.js';
import { uploadCsv } from '../support/imports.js';
import { startTestServer } from '../support/testServer.js';
import { createTestMember, createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

async function createImportFixture() {
  const workspace = await createTestWorkspace(server, 'Europe/Berlin');
  const response = await workspace.admin.api
    .post('/job-roles')
    .send({ name: 'Driver' })
    .expect(201);
  return { ...workspace, jobRoleId: response.body.id };
}

function listInvites({ workspaceId }: TestMember) {
  return server.db
    .selectFrom('invites')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('displayName')
    .execute();
}

async function joinWithFirstInvite(admin: TestMember, phone: string) {
  const [invite] = await listInvites(admin);
  const accountId = await upsertAccount(server.dependencies, 'phone', phone);
  const api = server.createClient((await createSession(server.dependencies, accountId)).token);
  await api.post('/workspaces/join').send({ code: invite?.code, displayName: 'Annie' });
  return api;
}

describe('invite import', () => {
  it('resolves the app role, job role and manager by name', async () => {
    const { admin, manager, jobRoleId } = await createImportFixture();
    await uploadCsv(
      admin,
      'invites',
      'Employee,App role,Job title,Reports to\nAnn Lee,,driver,test manager\nBo Chen,MANAGER,n/a,-',
    ).expect(200);
    expect(await listInvites(admin)).toMatchObject([
      { displayName: 'Ann Lee', appRole: 'employee', jobRoleId, managerId: manager.id },
      { displayName: 'Bo Chen', appRole: 'manager', jobRoleId: null, managerId: null },
    ]);
  });

  it.each([
    'Last name,First name\nLee,Ann',
    'Name,Surname\nAnn,Lee',
    'Full name,First name,Last name\nAnn Lee,Ann,Lee',
  ])('reads the full name from %j', async (content) => {
    const { admin } = await createImportFixture();
    expect((await uploadCsv(admin, 'invites/preview', content)).body.newRows).toMatchObject([
      { name: 'Ann Lee' },
    ]);
  });

  it('reads a Role cell as a job role, or else as an app role', async () => {
    const { admin, jobRoleId } = await createImportFixture();
    await uploadCsv(admin, 'invites', 'Name,Role\nAnn,Driver\nBo,Manager');
    expect(await listInvites(admin)).toMatchObject([
      { appRole: 'employee', jobRoleId },
      { appRole: 'manager', jobRoleId: null },
    ]);
  });

  it.each(['Ann,Employee\nBo,Manager', 'App role\nEmployee\nManager'])(
    'does not take the value Employee for a header in %j',
    async (content) => {
      const { admin } = await createImportFixture();
      const response = await uploadCsv(admin, 'invites', content);
      expect(response.body.error.code).toBe('CSV_HEADER_MISSING');
    },
  );

  it('reports unknown and ambiguous references', async () => {
    const { admin, workspaceId } = await createImportFixture();
    await createTestMember(server, workspaceId, {
      displayName: 'Other Manager',
      appRole: 'manager',
    });
    const content =
      'Name,App role,Job role,Manager\nA,boss\nB,,Pilot\nC,,,Test Employee\nD,,,Other Manager';
    expect((await uploadCsv(admin, 'invites/preview', content)).body.errors).toEqual([
      { line: 2, code: 'UNKNOWN_APP_ROLE', value: 'boss' },
      { line: 3, code: 'UNKNOWN_JOB_ROLE', value: 'Pilot' },
      { line: 4, code: 'UNKNOWN_MANAGER', value: 'Test Employee' },
      { line: 5, code: 'AMBIGUOUS_MANAGER', value: 'Other Manager' },
    ]);
  });

  it('skips members and open invites', async () => {
    const { admin } = await createImportFixture();
    await Promise.all(
      [1, 2].map(() => uploadCsv(admin, 'invites', 'Name\nAnn Lee\nTest Employee').expect(200)),
    );
    expect(await listInvites(admin)).toMatchObject([{ displayName: 'Ann Lee' }]);
  });

  it('skips a person who joined under another name', async () => {
    const { admin } = await createImportFixture();
    await uploadCsv(admin, 'invites', 'Name\nAnn Lee');
    await joinWithFirstInvite(admin, '+12025550150');
    await uploadCsv(admin, 'invites', 'Name\nAnn Lee').expect(200);
    expect(await listInvites(admin)).toMatchObject([{ usedBy: expect.any(String) }]);
  });

  it('erases the name on a used invite with the account', async () => {
    const { admin } = await createImportFixture();
    await uploadCsv(admin, 'invites', 'Name\nAnn Lee');
    const api = await joinWithFirstInvite(admin, '+12025550151');
    await api.delete('/me').expect(204);
    expect(await listInvites(admin)).toMatchObject([{ displayName: null }]);
  });

  it('invites a person again after their code has expired', async () => {
    const { admin } = await createImportFixture();
    await uploadCsv(admin, 'invites', 'Name\nAnn Lee');
    server.clock.setTime('2027-03-09T09:00:00Z');
    expect((await uploadCsv(admin, 'invites', 'Name\nAnn Lee')).body.newRowCount).toBe(1);
  });
});

describe('invite export', () => {
  it('lists each code, with a formula escaped and the expiry in the workspace time zone', async () => {
    const { admin } = await createImportFixture();
    await uploadCsv(admin, 'invites', 'Name,Job role,Manager\n=1+1,Driver,Test Manager');
    expect((await admin.api.get('/invites/csv')).text).toMatch(
      /Name,Code,App role,Job role,Manager,Expires\r\n'=1\+1,\w{4}-\w{4},Employee,Driver,Test Manager,2027-03-08 10:00\r\n$/,
    );
  });

  it('adds nothing when it is imported', async () => {
    const { admin } = await createImportFixture();
    await uploadCsv(admin, 'invites', 'Name\n=1+1\n"Müller, Zoë"');
    const { text } = await admin.api.get('/invites/csv');
    expect((await uploadCsv(admin, 'invites', text)).body).toMatchObject({
      newRowCount: 0,
      duplicateRowCount: 2,
    });
  });
});
