/** Creates, lists and revokes invite codes. */
import { randomInt } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import { z } from 'zod';

import { toJsonb } from '../../db/expressions.js';
import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { ApiError } from '../../errors.js';
import { timestampInputSchema } from '../../schemas/common.js';
import {
  inviteCodeSchema,
  type CreateInviteInput,
  type Invite,
  type InviteListQuery,
} from '../../schemas/members.js';
import type { MemberContext } from '../context.js';
import { lockJobRole } from '../jobRoles/lockJobRole.js';
import { runTransaction } from '../transaction.js';
import { lockWorkspaceAsAdmin } from '../workspaces/workspaces.js';
import { resolveInviteManager } from './invitedManagers.js';

/** Leaves out the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
const CODE_ALPHABET = 'ACDEFGHJKMNPRTWXY34679';
const CODE_LENGTH = 8;
const INVITE_LIFETIME_HOURS = 7 * 24;

const cursorSchema = z.tuple([timestampInputSchema, inviteCodeSchema]);

function generateInviteCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** The caller holds the workspace lock, and has checked each job role and manager. */
export async function insertInvites(
  context: MemberContext,
  inputs: CreateInviteInput[],
): Promise<Invite[]> {
  if (inputs.length === 0) return [];
  const { db, caller, clock } = context;
  const codes = new Set<string>();
  while (codes.size < inputs.length) codes.add(generateInviteCode());
  const rows = [...codes].map((code, index) => ({ ...inputs[index], code }));
  const { rows: invites } = await sql<Invite>`
    insert into invites
      (workspace_id, created_by, expires_at,
       code, app_role, display_name, job_role_id, manager_id, manager_invite_code)
    select ${caller.workspaceId}, ${caller.id}, ${addHours(clock.now(), INVITE_LIFETIME_HOURS)}, invite.*
    from jsonb_to_recordset(${toJsonb(rows)})
      as invite (code text, "appRole" app_role, "displayName" text, "jobRoleId" uuid,
        "managerId" uuid, "managerInviteCode" text)
    on conflict do nothing
    returning *`.execute(db);

  // An input whose code another invite already has gets a new code.
  const insertedCodes = new Set(invites.map((invite) => invite.code));
  const remainingInputs = inputs.filter((_, index) => !insertedCodes.has(rows[index]?.code ?? ''));
  return [...invites, ...(await insertInvites(context, remainingInputs))];
}

export function createInvite(context: MemberContext, input: CreateInviteInput): Promise<Invite> {
  return runTransaction(context, async (transaction) => {
    await lockWorkspaceAsAdmin(transaction);
    if (input.jobRoleId) await lockJobRole(transaction, input.jobRoleId);
    const manager = await resolveInviteManager(transaction, input);
    const [invite] = await insertInvites(transaction, [{ ...input, ...manager }]);
    if (!invite) throw new Error('insertInvites returned no row for one input');
    return invite;
  });
}

/** Lists the invites that can still be used, newest first. */
export async function listInvites(
  { db, caller, clock }: MemberContext,
  { scope, cursor, limit }: InviteListQuery,
): Promise<Page<Invite>> {
  let query = db
    .selectFrom('invites')
    .selectAll()
    .where('workspaceId', '=', caller.workspaceId)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', clock.now())
    .orderBy('expiresAt', 'desc')
    .orderBy('code', 'desc')
    .limit(limit + 1);
  if (scope === 'managers') query = query.where('appRole', '<>', 'employee');
  if (cursor) {
    const [expiresAt, code] = decodeCursor(cursor, cursorSchema);
    query = query.where(sql<boolean>`(expires_at, code) < (${expiresAt}, ${code})`);
  }
  return createPage(await query.execute(), limit, (invite) => [invite.expiresAt, invite.code]);
}

export function revokeInvite(context: MemberContext, code: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockWorkspaceAsAdmin(transaction);
    await transaction.db
      .deleteFrom('invites')
      .where('workspaceId', '=', context.caller.workspaceId)
      .where('code', '=', code)
      .where('usedBy', 'is', null)
      .returning('code')
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', 'code is not an unused invite'));
  });
}
