/** Inserts workspaces and signed-in members for tests. */
import type { AppRole } from '../../src/policies/members.js';
import { createSession } from '../../src/services/auth/sessions.js';
import type { TestServer } from './testServer.js';

interface MemberOptions {
  displayName?: string;
  appRole?: AppRole;
  manager?: { id: string; managerChainIds: string[] };
  jobRoleId?: string;
}

export async function createTestMember(
  server: TestServer,
  workspaceId: string,
  options: MemberOptions = {},
) {
  const { displayName = 'Test Member', appRole = 'employee', manager, jobRoleId } = options;
  const account = await server.db
    .insertInto('accounts')
    .defaultValues()
    .returning('id')
    .executeTakeFirstOrThrow();
  const member = await server.db
    .insertInto('members')
    .values({
      workspaceId,
      authUid: account.id,
      displayName,
      appRole,
      jobRoleId,
      managerId: manager?.id,
      managerChainIds: manager ? [manager.id, ...manager.managerChainIds] : [],
      createdAt: server.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const { token } = await createSession(server.dependencies, account.id);
  return { ...member, accountId: account.id, token, api: server.createClient(token) };
}

export type TestMember = Awaited<ReturnType<typeof createTestMember>>;

/** `employee` and `colleague` report to `manager`. `otherManager` manages nobody. */
export async function createTestWorkspace(server: TestServer, timeZone = 'UTC') {
  const { id } = await server.db
    .insertInto('workspaces')
    .values({
      name: 'Test Depot',
      contactEmail: 'depot@example.com',
      contactPhone: '+12025550100',
      timeZone,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const addMember = (options: MemberOptions) => createTestMember(server, id, options);

  const manager = await addMember({ displayName: 'Test Manager', appRole: 'manager' });
  return {
    workspaceId: id,
    admin: await addMember({ displayName: 'Test Admin', appRole: 'admin' }),
    manager,
    otherManager: await addMember({ displayName: 'Other Manager', appRole: 'manager' }),
    employee: await addMember({ displayName: 'Test Employee', manager }),
    colleague: await addMember({ displayName: 'Test Colleague', manager }),
  };
}
