import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { getValidValue, VALUES_FILE } from '../support/routes/buildRequest.js';
import { createDatabaseSnapshot } from '../support/routes/databaseSnapshot.js';
import { COMMON_TEXT, createFixture } from '../support/routes/fixture.js';
import {
  getOperation,
  isIdField,
  operations,
  type Operation,
} from '../support/routes/operations.js';
import {
  createRouteClient,
  startRouteServer,
  type CallResult,
} from '../support/routes/routeClient.js';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const { server, credentials } = await startRouteServer();
const foreignFixture = await createFixture(server, { credentials, label: 'Rival' });
const foreignIds = new Set((await createDatabaseSnapshot(server)).rows.join().match(UUID_PATTERN));
const ownFixture = await createFixture(server, { credentials, label: 'Own' });
const privateFixture = await createFixture(server, {
  credentials,
  label: 'Shared',
  privateLabel: 'Confidential',
});
const ownClient = await createRouteClient(server, ownFixture);
const privateClient = await createRouteClient(server, privateFixture);

const idCases = operations.flatMap((operation) =>
  operation.fields.filter(isIdField).map((field) => ({
    name: `${operation.id} ${field.path}`,
    operation,
    field,
    isClientGenerated: /^body\b.*\.id$/.test(field.path) || operation.id === 'uploadMedia',
  })),
);

/** Returns the minimal request, one for each option of a list's filters, and a text search. */
function listQueryVariants({ fields }: Operation) {
  const variants = fields
    .filter(({ path }) => path.startsWith('query.'))
    .flatMap(({ path, schema }) =>
      (path === 'query.text' ? [COMMON_TEXT] : (schema.enum ?? [])).map((value) => ({
        [path]: value,
      })),
    );
  return [{}, ...variants];
}

/** An answer may repeat an id that its request contained. */
function listLeaks({ request, headers, text }: CallResult, secrets: string[]) {
  const requestText = JSON.stringify(request);
  return secrets.filter(
    (secret) => (headers + text).includes(secret) && !requestText.includes(secret),
  );
}

function listRowsContaining({ changedRows }: CallResult, ids: string[]) {
  return changedRows.filter((row) => ids.some((id) => row.includes(id)));
}

describe('another workspace', () => {
  const { callOperation } = ownClient;
  const { workspaceId, invite, asset } = foreignFixture;
  const secrets = ['Rival', invite.code, asset.qrCode, ...foreignIds];

  it.each(operations)('is neither read nor changed by $id', async (operation) => {
    for (const values of listQueryVariants(operation)) {
      const result = await callOperation(operation, values);
      expect(listLeaks(result, secrets)).toEqual([]);
      expect(listRowsContaining(result, [workspaceId])).toEqual([]);
    }
  });

  it('is read and changed by its own Admin', async () => {
    const { token } = foreignFixture.admin;
    const search = await callOperation(getOperation('searchWorkspace'), { token });
    const update = await callOperation(getOperation('updateMe'), { token });
    expect(listLeaks(search, secrets)).toEqual(expect.arrayContaining(['Rival', asset.id]));
    expect(listRowsContaining(update, [workspaceId])).not.toEqual([]);
  });

  it.each(idCases)(
    'has its id treated as unknown in $name',
    async ({ name, operation, field, isClientGenerated }) => {
      const callWithId = (id: unknown) => callOperation(operation, { [field.path]: id });
      const unknownResult = await callWithId(randomUUID());
      const control = isClientGenerated
        ? unknownResult
        : await callWithId(getValidValue(operation, field, ownFixture));
      expect(control.status, `${control.text}\nAdd "${name}" to ${VALUES_FILE}`).toBeLessThan(300);

      const result = await callWithId(getValidValue(operation, field, foreignFixture));
      expect(result.status).toBeLessThan(500);
      expect(result.errorCode).toBe(unknownResult.errorCode);
      expect(listLeaks(result, secrets)).toEqual([]);
      // Ids are unique per workspace, so a client-generated one creates a record of the caller's.
      expect(
        isClientGenerated ? listRowsContaining(result, [workspaceId]) : result.changedRows,
      ).toEqual([]);
    },
  );
});

describe.each([
  ['an Employee', privateFixture.employee],
  ["a Manager outside the assignee's chain", privateFixture.otherManager],
])('private tasks and %s', (_role, { token }) => {
  const { callOperation } = privateClient;
  const { admin, task, submittedTask, recurringTask, kpiTaskId, comment, query, attachment } =
    privateFixture;
  const taskIds = [task.id, submittedTask.id, recurringTask.id, recurringTask.seriesId, kpiTaskId];
  const secrets = ['Confidential', ...taskIds, comment.id, query.id, attachment.mediaKey];
  const taskOperations = operations.filter(
    ({ path, access }) => /^\/(tasks|task-series)\/{id}/.test(path) && access === 'member',
  );

  it.each(taskOperations)('$id answers 404', async (operation) => {
    expect(await callOperation(operation, { token })).toMatchObject({
      status: 404,
      changedRows: [],
    });
  });

  it.each(operations.filter(({ access }) => access !== 'public'))(
    '$id neither reads nor changes them',
    async (operation) => {
      const references = idCases
        .filter((idCase) => idCase.operation === operation && !idCase.isClientGenerated)
        .filter(({ field }) => !field.path.startsWith('params.'))
        .map(({ field }) => ({ [field.path]: getValidValue(operation, field, privateFixture) }));
      const assigneeFilters = { 'query.memberId': admin.id, 'query.assigneeId': admin.id };
      for (const values of [...listQueryVariants(operation), assigneeFilters, ...references]) {
        const result = await callOperation(operation, { ...values, token });
        expect(listLeaks(result, secrets)).toEqual([]);
        expect(listRowsContaining(result, taskIds)).toEqual([]);
      }
    },
  );
});
