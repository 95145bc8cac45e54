import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getValidValue } from '../support/routes/buildRequest.js';
import { createFixture } from '../support/routes/fixture.js';
import {
  listBoundaryValues,
  listInvalidValues,
  NESTED_ARRAYS,
} from '../support/routes/generatedValues.js';
import { isIdField, operations, type Operation } from '../support/routes/operations.js';
import { createRouteClient, startRouteServer } from '../support/routes/routeClient.js';
import type { RequestValues } from '../support/routes/validValues.js';

const SEED = 20270301;
const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';
const TRUNCATED_PART =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
const MALFORMED_BODIES = [
  null,
  NESTED_ARRAYS,
  new Blob(['{"truncated":']),
  new Blob(['{}'], { type: 'application/json; charset=unknown' }),
  new Blob([TRUNCATED_PART], { type: MULTIPART_TYPE }),
];

const { server, credentials } = await startRouteServer();
const fixture = await createFixture(server, { credentials, label: 'Own' });
const { sendWithoutRevert, revertChanges } = await createRouteClient(server, fixture);

async function listServerErrors(operation: Operation, inputs: RequestValues[]) {
  const serverErrors: string[] = [];
  for (const input of inputs) {
    const { status, errorCode } = await sendWithoutRevert(operation, input);
    if (status >= 500) serverErrors.push(`${status} for ${JSON.stringify(input).slice(0, 500)}`);
    if (operation.method !== 'GET' && errorCode !== 'VALIDATION_FAILED') await revertChanges();
  }
  return serverErrors;
}

function listBoundedFields({ fields }: Operation) {
  return fields.filter((field) => listBoundaryValues(field).length > 0);
}

/** Returns one input per field, each with a random subset of the fields at a boundary value. */
function generateBoundaryInputs(operation: Operation) {
  const arbitraries = listBoundedFields(operation).map(
    (field) => [field.path, fc.constantFrom(...listBoundaryValues(field))] as const,
  );
  const arbitrary = fc.record(Object.fromEntries(arbitraries), { requiredKeys: [] });
  return fc.sample(arbitrary, { seed: SEED, numRuns: arbitraries.length });
}

function listArrayIdFields({ fields }: Operation) {
  return fields.filter((field) => isIdField(field) && field.path.includes('.0'));
}

describe('no server error', () => {
  it.each(operations.filter(({ fields }) => fields.length > 0))(
    'from $id for one invalid or boundary value',
    async (operation) => {
      const inputs = operation.fields.flatMap((field) =>
        [...listInvalidValues(field), ...listBoundaryValues(field)].map((value) => ({
          [field.path]: value,
        })),
      );
      expect(await listServerErrors(operation, inputs)).toEqual([]);
    },
  );

  it.each(operations.filter((operation) => listBoundedFields(operation).length > 1))(
    'from $id for combined boundary values',
    async (operation) => {
      expect(await listServerErrors(operation, generateBoundaryInputs(operation))).toEqual([]);
    },
  );

  it.each(operations.filter((operation) => listArrayIdFields(operation).length > 0))(
    'from $id for duplicate ids',
    async (operation) => {
      const inputs = listArrayIdFields(operation).map((field) => ({
        [field.path]: getValidValue(operation, field, fixture),
        arrayLength: 2,
      }));
      expect(await listServerErrors(operation, inputs)).toEqual([]);
    },
  );
});

describe('a malformed body', () => {
  it.each(operations.filter(({ contentType }) => contentType))(
    'is refused by $id',
    async (operation) => {
      for (const body of MALFORMED_BODIES) {
        const { errorCode } = await sendWithoutRevert(operation, { body });
        expect(errorCode).toBeOneOf(['MALFORMED_REQUEST', 'VALIDATION_FAILED']);
      }
      expect(await revertChanges()).toEqual([]);
    },
  );
});
