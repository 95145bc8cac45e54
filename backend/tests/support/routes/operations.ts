/** Reads every operation, and the fields of its request, from openapi.json. */
import { readFileSync } from 'node:fs';

import type { Access } from '../../../src/http/access.js';

export interface Schema {
  $ref?: string;
  anyOf?: Schema[];
  type?: string;
  format?: string;
  pattern?: string;
  enum?: string[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

interface OperationObject {
  operationId: string;
  'x-access': Access;
  parameters?: { in: string; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

/** `path` is relative to the request, such as `params.id` or `body.steps.0.text`. */
export interface Field {
  path: string;
  schema: Schema;
}

const document: {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, Schema> };
} = JSON.parse(readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'));

/** Follows a reference, and takes the first alternative of a nullable schema. */
export function resolveSchema(schema: Schema): Schema {
  const name = schema.$ref?.split('/').at(-1);
  const target = name ? document.components.schemas[name] : schema.anyOf?.[0];
  return target ? resolveSchema(target) : schema;
}

function listFields({ items, properties = {} }: Schema, prefix = ''): Field[] {
  return Object.entries(items ? { 0: items } : properties).flatMap(([name, child]) => {
    const field = { path: prefix + name, schema: resolveSchema(child) };
    return [field, ...listFields(field.schema, `${field.path}.`)];
  });
}

function createParameterSchema({ parameters = [] }: OperationObject, location: string): Schema {
  const matches = parameters.filter((parameter) => parameter.in === location);
  return {
    properties: Object.fromEntries(matches.map(({ name, schema }) => [name, schema])),
    required: matches.filter(({ required }) => required).map(({ name }) => name),
  };
}

function parseOperation(method: string, path: string, source: OperationObject) {
  const [contentType, content] = Object.entries(source.requestBody?.content ?? {})[0] ?? [];
  const requestSchema: Schema = {
    properties: {
      params: createParameterSchema(source, 'path'),
      query: createParameterSchema(source, 'query'),
      ...(content && { body: content.schema }),
    },
    required: ['params', 'query', 'body'],
  };
  return {
    id: source.operationId,
    method: method.toUpperCase(),
    path,
    access: source['x-access'],
    contentType,
    requestSchema,
    fields: listFields(requestSchema).filter((field) => field.path.includes('.')),
  };
}

export type Operation = ReturnType<typeof parseOperation>;

export const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, source]) => parseOperation(method, path, source)),
);

export function getOperation(operationId: string) {
  const operation = operations.find(({ id }) => id === operationId);
  if (!operation) throw new Error(`openapi.json has no operation ${operationId}`);
  return operation;
}

export function isIdField({ path, schema }: Field) {
  return schema.format === 'uuid' || path === 'query.ids' || path === 'params.code';
}
