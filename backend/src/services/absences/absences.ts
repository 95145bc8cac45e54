/** Lists, creates and cancels absences. A member manages their own, and those of their team. */
import { sql, type RawBuilder } from 'kysely';

import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { ApiError, createFieldError, createNotFoundError } from '../../errors.js';
import type { Absence, AbsenceInput } from '../../schemas/absences.js';
import { idSchema, type PageQuery } from '../../schemas/common.js';
import type { MemberContext } from '../context.js';
import { reconcileMemberKpiTasks } from '../kpis/reconcileMemberKpiTasks.js';
import { lockAssignee } from '../tasks/assignees.js';
import { runTransaction } from '../transaction.js';
import { lockWorkspace } from '../workspaces/workspaces.js';
import { MAX_BACKDATED_DAY_COUNT } from './absenceExpressions.js';
import { applyAbsences } from './applyAbsences.js';
import { returnCoveredTasks } from './coverDelegations.js';

type NewAbsence = Omit<Absence, 'id'>;

function selectLocalDate({ caller, clock }: MemberContext): RawBuilder<string> {
  return sql`(
    select (${clock.now()}::timestamptz at time zone time_zone)::date
    from workspaces where id = ${caller.workspaceId}
  )`;
}

export async function listAbsences(
  context: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<Absence>> {
  let query = context.db
    .selectFrom('absences')
    .selectAll()
    .where('workspaceId', '=', context.caller.workspaceId)
    .where('endDate', '>=', selectLocalDate(context));
  if (cursor) query = query.where('id', '>', decodeCursor(cursor, idSchema));
  const absences = await query
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return createPage(absences, limit, (absence) => absence.id);
}

async function authorizeAbsenceChange(
  context: MemberContext,
  memberId: string,
): Promise<{ isManaged: boolean }> {
  const { isManaged } = await lockAssignee(context, 'memberId', memberId);
  if (!isManaged && memberId !== context.caller.id) {
    throw new ApiError('FORBIDDEN', `member ${memberId} is not the caller or in their team`);
  }
  return { isManaged };
}

/** Backdating moves missed work to the cover, so only a manager can go back beyond yesterday. */
async function assertStartAllowed(
  context: MemberContext,
  startDate: string,
  isManaged: boolean,
): Promise<void> {
  const dayCount = isManaged ? MAX_BACKDATED_DAY_COUNT : 1;
  const { minDate } = await context.db
    .selectNoFrom(sql<string>`${selectLocalDate(context)} - ${dayCount}::integer`.as('minDate'))
    .executeTakeFirstOrThrow();
  if (startDate < minDate) {
    throw createFieldError(
      'ABSENCE_TOO_EARLY',
      'startDate',
      `startDate ${startDate} is before ${minDate}`,
    );
  }
}

async function assertNoOverlap({ db }: MemberContext, absence: NewAbsence): Promise<void> {
  const { memberId, coverId, startDate, endDate } = absence;
  const overlaps = await db
    .selectFrom('absences')
    .select('memberId')
    .where('memberId', 'in', [memberId, coverId])
    .where('startDate', '<=', endDate)
    .where('endDate', '>=', startDate)
    .execute();
  const detail = `has an absence that overlaps ${startDate}..${endDate}`;
  if (overlaps.some((overlap) => overlap.memberId === memberId)) {
    throw new ApiError('ABSENCE_OVERLAP', `member ${memberId} ${detail}`);
  }
  if (overlaps.length > 0) throw new ApiError('COVER_AWAY', `cover ${coverId} ${detail}`);
}

export function createAbsence(context: MemberContext, input: AbsenceInput): Promise<Absence> {
  const { caller, clock } = context;
  const values = { ...input, memberId: input.memberId ?? caller.id };
  return runTransaction(context, async (transaction) => {
    if (values.coverId === values.memberId) {
      throw createFieldError('VALIDATION_FAILED', 'coverId', 'coverId must differ from memberId');
    }
    // The lock keeps two members from concurrently choosing each other as cover.
    await lockWorkspace(transaction.db, caller.workspaceId);
    const { isManaged } = await authorizeAbsenceChange(transaction, values.memberId);
    await lockAssignee(transaction, 'coverId', values.coverId);
    await assertStartAllowed(transaction, values.startDate, isManaged);
    await assertNoOverlap(transaction, values);

    const absence = await transaction.db
      .insertInto('absences')
      .values({ ...values, workspaceId: caller.workspaceId, createdAt: clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await applyAbsences(transaction, [absence.memberId]);
    return absence;
  });
}

export function cancelAbsence(context: MemberContext, id: string): Promise<void> {
  const { workspaceId } = context.caller;
  return runTransaction(context, async (transaction) => {
    await lockWorkspace(transaction.db, workspaceId);
    const absence = await transaction.db
      .deleteFrom('absences')
      .where((eb) => eb.and({ workspaceId, id }))
      .returningAll()
      .executeTakeFirstOrThrow(() => createNotFoundError('absence', id));
    await authorizeAbsenceChange(transaction, absence.memberId);
    await returnCoveredTasks(transaction, absence);
    await reconcileMemberKpiTasks(transaction, { workspaceId, id: absence.memberId });
  });
}
