/** Hashes codes and link tokens for storage. */
import { createHmac } from 'node:crypto';

import type { Config } from '../../config.js';

/** Keyed, because the plain hash of a 6-digit code can be reversed by enumeration. */
export function hashSecret(config: Config, secret: string): string {
  return createHmac('sha256', config.SESSION_SECRET).update(`sign-in:${secret}`).digest('hex');
}
