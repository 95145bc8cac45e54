/** Sends the pending pushes in batches, at least once each, and retries failures with backoff. */
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { sql } from 'kysely';

import { toJsonb } from '../../db/expressions.js';
import type { Notification, PushToken } from '../../schemas/notifications.js';
import { SESSION_LIFETIME_MS } from '../auth/sessions.js';
import type { Dependencies } from '../context.js';
import { NOTIFICATION_BODY } from './notificationBody.js';

interface PendingPush extends Pick<Notification, 'memberId' | 'title' | 'body' | 'taskId'> {
  sequenceNumber: number;
  pushAttemptCount: number;
  devices: PushToken[] | null;
}

const BATCH_SIZE = 100;
const MAX_ATTEMPT_COUNT = 8;
const FIRST_RETRY_DELAY = sql`interval '30 seconds'`;

/** Schedules the retry before the attempt, so that a crash during the attempt loses no push. */
async function claimPushes({ db, clock }: Dependencies): Promise<PendingPush[]> {
  const now = clock.now();
  const { rows } = await sql<PendingPush>`
    with due as (
      select workspace_id, member_id, id from notifications
      where push_due_at <= ${now}
      order by push_due_at limit ${sql.lit(BATCH_SIZE)}
      for no key update skip locked
    )
    update notifications
    set push_attempt_count = push_attempt_count + 1,
      push_due_at = ${now}::timestamptz + ${FIRST_RETRY_DELAY} * 2 ^ push_attempt_count
    where (workspace_id, member_id, id) in (select * from due)
    returning member_id, sequence_number, title, task_id, push_attempt_count, (
      select json_agg(json_build_object('token', token, 'platform', platform))
      from members
      join sessions on sessions.account_id = members.auth_uid
      join push_tokens on push_tokens.session_id = sessions.id
      where members.workspace_id = notifications.workspace_id
        and members.id = notifications.member_id and members.active
        and not sessions.is_member_removed
        and sessions.last_used_at >= ${subMilliseconds(now, SESSION_LIFETIME_MS)}
    ) as devices, ${NOTIFICATION_BODY} as body`.execute(db);
  return rows;
}

/** Returns false if the push is to be retried. */
async function attemptPush(
  { integrations, logger }: Dependencies,
  push: PendingPush,
): Promise<boolean> {
  const { memberId, title, body, taskId, devices, pushAttemptCount } = push;
  try {
    if (devices) await integrations.pushSender?.send(memberId, title, body, taskId, devices);
    return true;
  } catch (error) {
    logger.warn({ err: error, memberId, pushAttemptCount }, 'push delivery failed');
    return pushAttemptCount >= MAX_ATTEMPT_COUNT;
  }
}

/** A notification that collapsed during the attempt has a new sequence_number, and stays pending. */
async function completePushes({ db }: Dependencies, pushes: PendingPush[]): Promise<void> {
  if (pushes.length === 0) return;
  const keys = pushes.map(({ memberId, sequenceNumber }) => ({ memberId, sequenceNumber }));
  await sql`
    update notifications set push_due_at = null
    from jsonb_to_recordset(${toJsonb(keys)}) as push ("memberId" uuid, "sequenceNumber" bigint)
    where member_id = push."memberId" and sequence_number = push."sequenceNumber"`.execute(db);
}

export async function deliverPushes(
  dependencies: Dependencies,
  signal?: AbortSignal,
): Promise<void> {
  let pushes: PendingPush[];
  do {
    pushes = await claimPushes(dependencies);
    const results = await Promise.all(pushes.map((push) => attemptPush(dependencies, push)));
    await completePushes(
      dependencies,
      pushes.filter((_push, index) => results[index]),
    );
  } while (pushes.length === BATCH_SIZE && !signal?.aborted);
}
