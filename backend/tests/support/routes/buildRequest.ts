/** Derives a valid request from an operation's schema. */
import { DUE_AT } from '../tasks.js';
import { COMMON_TEXT, type Fixture } from './fixture.js';
import { resolveSchema, type Field, type Operation, type Schema } from './operations.js';
import type { RouteRequest } from './sendRequest.js';
import { getValuesByName, getValuesByOperation, type RequestValues } from './validValues.js';

export const VALUES_FILE = 'tests/support/routes/validValues.ts';

function deriveValue({ type, format, pattern, enum: options }: Schema) {
  if (options) return options[0];
  if (format === 'date-time') return DUE_AT;
  if (format === 'date') return DUE_AT.slice(0, 10);
  if (type === 'integer' || type === 'number') return 1;
  if (type === 'boolean') return true;
  return type === 'string' && !pattern ? COMMON_TEXT : undefined;
}

export function getValidValue(operation: Operation, { path, schema }: Field, fixture: Fixture) {
  const names = path.split('.').slice(1);
  const [, resourceName = ''] = operation.path.split('/');
  const name = names.findLast((part) => part !== '0' && part !== 'id') ?? resourceName;
  const value =
    getValuesByOperation(fixture)[operation.id]?.[path] ??
    getValuesByName(fixture)[name] ??
    deriveValue(schema);
  if (value === undefined) {
    throw new Error(
      `${operation.id} has no value for ${path}: add "${name}" to getValuesByName in ${VALUES_FILE}`,
    );
  }
  return value;
}

/** The request has the required fields and those in `overrides`. Its default caller is the Admin. */
export function buildRequest(
  operation: Operation,
  fixture: Fixture,
  overrides: RequestValues,
): RouteRequest {
  const valuesByOperation = getValuesByOperation(fixture);
  const values: RequestValues = Object.assign(
    { token: fixture.admin.token },
    valuesByOperation[operation.id],
    ...Object.keys(overrides).map((path) => valuesByOperation[`${operation.id} ${path}`]),
    overrides,
  );
  const isSet = (path: string) =>
    Object.keys(values).some((key) => `${key}.`.startsWith(`${path}.`));

  function buildObject({ properties = {}, required = [] }: Schema, prefix: string) {
    return Object.fromEntries(
      Object.entries(properties)
        .filter(([name]) => required.includes(name) || isSet(prefix + name))
        .map(([name, schema]) => [name, buildValue(resolveSchema(schema), prefix + name)]),
    );
  }

  function buildValue(schema: Schema, path: string): unknown {
    if (path in values) return values[path];
    if (schema.properties) return buildObject(schema, `${path}.`);
    if (schema.items) {
      const item = buildValue(resolveSchema(schema.items), `${path}.0`);
      return Array.from({ length: values.arrayLength ?? 1 }, () => item);
    }
    return getValidValue(operation, { path, schema }, fixture);
  }

  return {
    token: values.token,
    params: {},
    query: {},
    ...buildObject(operation.requestSchema, ''),
  };
}
