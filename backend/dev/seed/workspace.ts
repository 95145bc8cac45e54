/** Seeds the demo workspace and its members. */
import { subMinutes } from 'date-fns/subMinutes';

import { createInviteSchema } from '../../src/schemas/members.js';
import { upsertAccount } from '../../src/services/account/accounts.js';
import { addVerifiedIdentifier } from '../../src/services/account/addIdentifier.js';
import { setPassword } from '../../src/services/auth/passwords.js';
import {
  authenticateAccount,
  authenticateMember,
  createSession,
} from '../../src/services/auth/sessions.js';
import type { AccountContext, Dependencies, MemberContext } from '../../src/services/context.js';
import { createInvite } from '../../src/services/invites/invites.js';
import { joinWorkspace } from '../../src/services/invites/joinWorkspace.js';
import type { TransactionHooks } from '../../src/services/transaction.js';
import { createWorkspace } from '../../src/services/workspaces/createWorkspace.js';
import {
  DEMO_ADMIN,
  DEMO_ADMIN_EMAIL,
  DEMO_ADMIN_PASSWORD,
  INVITED_DEMO_MEMBERS,
  type DemoMemberKey,
} from './demoMembers.js';

export interface DemoWorkspace {
  /** When the seed started. */
  now: Date;
  getMemberId(key: DemoMemberKey): string;
  /** The context of a service call that the member made `hoursAgo` hours before `now`. */
  getContext(key: DemoMemberKey, hoursAgo?: number): MemberContext & TransactionHooks;
}

const WORKSPACE_AGE_HOURS = 400 * 24;

async function registerMember(
  dependencies: Dependencies,
  phone: string,
  enterWorkspace: (context: AccountContext) => Promise<unknown>,
): Promise<MemberContext> {
  const accountId = await upsertAccount(dependencies, 'phone', phone);
  const { token } = await createSession(dependencies, accountId);
  await enterWorkspace(await authenticateAccount(dependencies, token));
  return authenticateMember(dependencies, token);
}

function createPastClock(now: Date, hoursAgo: number): Dependencies['clock'] {
  return { now: () => subMinutes(now, hoursAgo * 60) };
}

function createDemoWorkspace(
  transaction: Dependencies & TransactionHooks,
  contexts: Map<DemoMemberKey, MemberContext>,
): DemoWorkspace {
  const now = transaction.clock.now();
  const getContext: DemoWorkspace['getContext'] = (key, hoursAgo = 0) => {
    const context = contexts.get(key);
    if (!context) throw new Error(`demo member ${key} has not joined yet`);
    return { ...transaction, ...context, clock: createPastClock(now, hoursAgo) };
  };
  return { now, getContext, getMemberId: (key) => getContext(key).caller.id };
}

export async function seedWorkspace(
  transaction: Dependencies & TransactionHooks,
): Promise<DemoWorkspace> {
  const contexts = new Map<DemoMemberKey, MemberContext>();
  const demo = createDemoWorkspace(transaction, contexts);
  const dependencies = { ...transaction, clock: createPastClock(demo.now, WORKSPACE_AGE_HOURS) };

  const admin = await registerMember(dependencies, DEMO_ADMIN.phone, (context) =>
    createWorkspace(context, {
      name: 'Riverside Depot',
      contactEmail: 'office@riverside-depot.example',
      contactPhone: '+12025550100',
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      displayName: DEMO_ADMIN.displayName,
    }),
  );
  contexts.set(DEMO_ADMIN.key, admin);
  await addVerifiedIdentifier(admin, 'email', DEMO_ADMIN_EMAIL);
  await setPassword(admin, DEMO_ADMIN_PASSWORD);

  for (const { key, phone, manager, displayName, appRole } of INVITED_DEMO_MEMBERS) {
    const managerId = manager && demo.getMemberId(manager);
    const { code } = await createInvite(admin, createInviteSchema.parse({ appRole, managerId }));
    const member = await registerMember(dependencies, phone, (context) =>
      joinWorkspace(context, { code, displayName }),
    );
    contexts.set(key, member);
  }

  await createInvite(
    demo.getContext('dana', 20),
    createInviteSchema.parse({ displayName: 'Noah Petrov', managerId: demo.getMemberId('marcus') }),
  );
  return demo;
}
