import { describe, expect, it } from 'vitest';

import { VALUES_FILE } from '../support/routes/buildRequest.js';
import { createFixture } from '../support/routes/fixture.js';
import { operations } from '../support/routes/operations.js';
import { createRouteClient, startRouteServer } from '../support/routes/routeClient.js';
import { createTestMember } from '../support/workspaces.js';

// These lists repeat the product's rules independently of the route definitions, so that a route
// whose `access` is too wide fails.
const PUBLIC_PATH = /^\/(health|ready|auth\/(?!logout).+)$/;
const ACCOUNT_OPERATION_IDS = [
  'addEmail',
  'addPhone',
  'createWorkspace',
  'deleteAccount',
  'getMe',
  'joinWorkspace',
  'listTimeZones',
  'logOut',
  'sendConfirmationLink',
  'setPassword',
  'setPushToken',
];
const EMPLOYEE_WRITE_IDS = [
  'acknowledgeSop',
  'createAbsence',
  'createComment',
  'createTask',
  'leaveWorkspace',
  'markAllNotificationsRead',
  'raiseTaskQuery',
  'takeTask',
  'updateMe',
  'uploadMedia',
];
const MANAGER_WRITE_IDS = [
  ...EMPLOYEE_WRITE_IDS,
  'createSop',
  'deleteSop',
  'requestSopAcknowledgement',
  'updateSop',
];

const { server, credentials } = await startRouteServer();
const fixture = await createFixture(server, { credentials, label: 'Own' });
const removedAdmin = await createTestMember(server, fixture.workspaceId, { appRole: 'admin' });
await fixture.admin.api.delete(`/members/${removedAdmin.id}`).expect(204);
const { callOperation } = await createRouteClient(server, fixture);

const protectedOperations = operations.filter(({ path }) => !PUBLIC_PATH.test(path));
const memberOperations = protectedOperations.filter(
  ({ id }) => !ACCOUNT_OPERATION_IDS.includes(id),
);

describe('a request with only its required fields', () => {
  it.each(operations)('succeeds on $id', async (operation) => {
    const { status, text } = await callOperation(operation);
    const hint = `${text}\nAdd valid values for ${operation.id} to ${VALUES_FILE}`;
    expect(status, hint).toBeLessThan(300);
  });
});

describe.each([
  ['no token', undefined, 'UNAUTHENTICATED', protectedOperations],
  ['a removed member', removedAdmin.token, 'MEMBER_REMOVED', protectedOperations],
  ['no membership', credentials.emailAccountToken, 'MEMBERSHIP_REQUIRED', memberOperations],
])('a request with %s', (_caller, token, errorCode, refusedOperations) => {
  it.each(refusedOperations)(`gets ${errorCode} from $id`, async (operation) => {
    expect(await callOperation(operation, { token })).toMatchObject({ errorCode, changedRows: [] });
  });
});

describe.each([
  ['an Employee', fixture.employee, ['manager', 'admin'], EMPLOYEE_WRITE_IDS],
  ['a Manager', fixture.otherManager, ['admin'], MANAGER_WRITE_IDS],
])('%s with no relation to the records', (_role, { token }, higherLevels, allowedWriteIds) => {
  const forbiddenOperations = memberOperations.filter(({ access }) =>
    higherLevels.includes(access),
  );
  const writes = memberOperations.filter(({ method }) => method !== 'GET');

  it.each(forbiddenOperations)('gets FORBIDDEN from $id', async (operation) => {
    expect(await callOperation(operation, { token })).toMatchObject({ errorCode: 'FORBIDDEN' });
  });

  it.each(writes.filter(({ id }) => allowedWriteIds.includes(id)))(
    'may call $id',
    async (operation) => {
      const { status, text } = await callOperation(operation, { token });
      expect(status, text).toBeLessThan(300);
    },
  );

  it.each(writes.filter(({ id }) => !allowedWriteIds.includes(id)))(
    'changes nothing with $id',
    async (operation) => {
      const { status, changedRows } = await callOperation(operation, { token });
      expect(status).toBeOneOf([403, 404]);
      expect(changedRows).toEqual([]);
    },
  );
});
