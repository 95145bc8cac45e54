/** The `Idempotency-Key` request header. */
import type { Request } from 'express';
import { z } from 'zod';

import { parseInput } from './validation.js';

export const idempotencyHeadersSchema = z.object({
  'Idempotency-Key': z.string().min(1).max(128).optional(),
});

export function readIdempotencyKey(request: Request): string | undefined {
  const headers = { 'Idempotency-Key': request.headers['idempotency-key'] };
  return parseInput(idempotencyHeadersSchema, headers)['Idempotency-Key'];
}
