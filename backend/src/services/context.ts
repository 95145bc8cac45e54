/** What a service function receives as its first argument. */
import type pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config.js';
import type { Database } from '../db/database.js';
import type { MediaStore } from '../integrations/mediaStore.js';
import type { Integrations } from '../integrations/types.js';
import type { Metrics } from '../metrics/metrics.js';
import type { Caller } from '../policies/members.js';
import type { EventPublisher } from './eventPublisher.js';

export interface Clock {
  now(): Date;
}

export interface Dependencies {
  config: Config;
  pool: pg.Pool;
  db: Database;
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
  /** Aborted when the process starts to drain. */
  shutdownSignal: AbortSignal;
  mediaStore: MediaStore;
  integrations: Integrations;
  eventPublisher: EventPublisher;
}

interface Session {
  id: string;
  accountId: string;
}

/** A signed-in account, which may not have a membership yet. */
export interface AccountContext extends Dependencies {
  session: Session;
  caller: Caller | null;
}

export interface MemberContext extends AccountContext {
  caller: Caller;
  idempotencyKey?: string;
}
