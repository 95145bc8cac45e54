/** Creates, lists, revokes and redeems invite codes. */
import { randomInt } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import { z } from 'zod';

import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { ApiError, createFieldError } from '../../errors.js';
import { timestampInputSchema, type PageQuery } from '../../schemas/common.js';
import { inviteCodeSchema, type CreateInviteInput, type Invite } from '../../schemas/members.js';
import type { JoinWorkspaceInput, Workspace } from '../../schemas/workspaces.js';
import type { AccountContext, Dependencies, MemberContext } from '../context.js';
import { runTransaction } from '../transaction.js';
import { lockWorkspace } from '../workspaces/workspaces.js';
import { addMember } from './addMember.js';
import { getChainThroughManager } from './managerChains.js';
import { lockJobRole, lockWorkspaceAsAdmin } from './membershipLocks.js';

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

export function createInvite(context: MemberContext, input: CreateInviteInput): Promise<Invite> {
  return runTransaction(context, async (transaction) => {
    const { db, caller, clock } = transaction;
    await lockWorkspaceAsAdmin(transaction);
    if (input.jobRoleId) await lockJobRole(transaction, input.jobRoleId);
    const [managerId] = await getChainThroughManager(db, caller.workspaceId, input.managerId);
    return db
      .insertInto('invites')
      .values({
        ...input,
        managerId,
        workspaceId: caller.workspaceId,
        code: generateInviteCode(),
        createdBy: caller.id,
        expiresAt: addHours(clock.now(), INVITE_LIFETIME_HOURS),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Lists the invites that can still be used, newest first. */
export async function listInvites(
  { db, caller, clock }: MemberContext,
  { cursor, limit }: PageQuery,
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

function getUsableInvite(
  { db, clock }: Dependencies,
  code: string,
): Promise<Invite & { workspaceId: string }> {
  return db
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', code)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow(() =>
      createFieldError('INVALID_INVITE', 'code', 'code is unknown, used, revoked or expired'),
    );
}

export async function joinWorkspace(
  context: AccountContext,
  { code, displayName }: JoinWorkspaceInput,
): Promise<Workspace> {
  const { workspaceId } = await getUsableInvite(context, code);
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    const workspace = await lockWorkspace(db, workspaceId);
    // Read again under the lock: another request may have used, changed or revoked the invite.
    const invite = await getUsableInvite(transaction, code);
    const member = await addMember(transaction, {
      ...invite,
      displayName: displayName ?? invite.displayName,
    });
    await db
      .updateTable('invites')
      .set({ usedBy: member.id, displayName: null })
      .where('code', '=', code)
      .execute();
    return workspace;
  });
}
