/** Turns a schema violation in a request into a 422 that names each field. */
import type { z } from 'zod';

import { ApiError } from '../errors.js';

const MAX_REPORTED_ISSUE_COUNT = 20;

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const entries = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => [issue.path.join('.') || 'request', issue.message] as const);
  const message = entries.map((entry) => entry.join(': ')).join('; ');
  throw new ApiError('VALIDATION_FAILED', message, { fields: Object.fromEntries(entries) });
}
