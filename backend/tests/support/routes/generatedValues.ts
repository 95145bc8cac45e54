/** Values that a field's schema should refuse, and values at the edges of what it accepts. */
import type { Field } from './operations.js';
import { createRawValue } from './sendRequest.js';

const NESTING_DEPTH = 5000;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

export const NESTED_ARRAYS = createRawValue('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH));

const INVALID_TEXTS = ['nul\0character', 'lone\ud800surrogate', ' '];
const INVALID_NUMBERS = [-1, 0.5, 2 ** 31, 1e308, createRawValue('1e999')];
const INVALID_DATES = ['0000-01-01', '9999-12-31', '99999-01-01', '2027-02-30'];
const INVALID_URL_VALUES = [createRawValue('%E0%A4%A'), ['repeated', 'parameter']];
const INVALID_FILES = [
  '',
  'Name,Type\nnul\0,vehicle',
  'Name,Type\n"truncated',
  Uint8Array.of(0xff, 0xd8, 0xff),
].map((content) => new Blob([content]));
const CURSOR_KEYS = [
  2 ** 53 - 1,
  'nul\0',
  UNKNOWN_ID,
  [2 ** 31, UNKNOWN_ID],
  ['nul\0'],
  ['nul\0', UNKNOWN_ID],
  ['0000-01-01T00:00:00Z', UNKNOWN_ID],
  ['2027-03-01T00:00:00Z', 'nul\0'],
];

function encodeCursor(key: unknown) {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

function listInvalidValuesOfType({ path, schema: { type, format, enum: options } }: Field) {
  if (path === 'query.cursor') return ['not a cursor', ...CURSOR_KEYS.map(encodeCursor)];
  if (format === 'binary') return INVALID_FILES;
  if (format === 'date') return INVALID_DATES;
  if (format === 'date-time') return INVALID_DATES.map((date) => `${date}T00:00:00+23:59`);
  if (format === 'uuid' || options) return ['nul\0character'];
  if (type === 'integer' || type === 'number') return INVALID_NUMBERS;
  return type === 'string' ? INVALID_TEXTS : [];
}

export function listInvalidValues(field: Field): unknown[] {
  const wrongTypes = field.path.startsWith('body.') ? [null, NESTED_ARRAYS] : INVALID_URL_VALUES;
  return [...wrongTypes, ...listInvalidValuesOfType(field)];
}

export function listBoundaryValues({ schema }: Field): unknown[] {
  const { type, format, minimum = 0, maximum = 1, maxLength } = schema;
  if (schema.enum) return schema.enum;
  if (format === 'date') return ['2000-01-01', '2199-12-31'];
  if (format === 'date-time')
    return ['2000-01-01T00:00:00+23:59', '2199-12-31T23:59:59.9999-23:59'];
  if (type === 'boolean') return [true, false];
  if (type === 'integer') return [minimum, maximum];
  if (type === 'number') return [minimum, maximum, 0, Number.MIN_VALUE];
  if (type === 'array') return [[]];
  return maxLength ? ['\'"\\%_&|!:*(<😀', 'İ'.repeat(Math.min(maxLength, 1000))] : [];
}
