/** Creates workspaces and members through the API. Each test makes its own, so tests are independent. */
import { randomInt } from 'node:crypto';

import { createApiSession, type ApiSession } from './server/apiSession';
import { getApiUrl, listServerLines } from './server/testServer';

/** `api` is an axios instance signed in as this member, on a session apart from the app's. */
export interface TestMember extends ApiSession {
  id: string;
  displayName: string;
  phone: string;
}

interface MemberOptions {
  displayName: string;
  appRole?: 'admin' | 'manager' | 'employee';
  managerId?: string;
  jobRoleId?: string;
}

/** A number in E.164 format under area code 555, which is not assigned. */
export function generatePhone() {
  return `+1555${randomInt(2_000_000, 10_000_000)}`;
}

export async function signInThroughApi(phone: string) {
  return createApiSession(await getApiUrl(), phone, listServerLines);
}

async function createMember(displayName: string, path: string, body: object): Promise<TestMember> {
  const phone = generatePhone();
  const session = await signInThroughApi(phone);
  await session.api.post(path, { displayName, ...body });
  const { data } = await session.api.get('/me');
  return { ...session, id: data.member.id, displayName, phone };
}

export async function addTestMember(admin: TestMember, { displayName, ...invite }: MemberOptions) {
  const { data } = await admin.api.post('/invites', { appRole: 'employee', ...invite });
  return createMember(displayName, '/workspaces/join', { code: data.code });
}

/** The only member of a new workspace. */
export function createSoleAdmin(timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone) {
  return createMember('Ada Admin', '/workspaces', {
    name: 'North Depot',
    contactEmail: 'office@example.com',
    contactPhone: generatePhone(),
    timeZone,
  });
}

/** An Admin, a Manager, and two Employees who report to that Manager. */
export async function createTestWorkspace({ timeZone }: { timeZone?: string } = {}) {
  const admin = await createSoleAdmin(timeZone);
  const manager = await addTestMember(admin, { displayName: 'Max Manager', appRole: 'manager' });
  const [employee, colleague] = await Promise.all([
    addTestMember(admin, { displayName: 'Eve Employee', managerId: manager.id }),
    addTestMember(admin, { displayName: 'Cal Colleague', managerId: manager.id }),
  ]);
  return { admin, manager, employee, colleague };
}
