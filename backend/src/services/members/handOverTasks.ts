/** Moves a departing member's tasks to their successor, with a history entry on each. */
import { sql } from 'kysely';

import type { Caller } from '../../policies/members.js';
import type { MemberContext } from '../context.js';
import { FOLLOWER_IDS, IS_UNFINISHED } from '../tasks/taskExpressions.js';
import { applyTaskChange, type LockedTask } from '../tasks/writeTask.js';
import type { TransactionHooks } from '../transaction.js';

type MemberField = 'assigneeId' | 'creatorId';

function lockMemberTasks({ db }: MemberContext, member: Caller): Promise<LockedTask[]> {
  return db
    .selectFrom('tasks')
    .selectAll()
    .select([FOLLOWER_IDS.as('followerIds'), sql.lit(false).as('isAssigneeManaged')])
    .where('workspaceId', '=', member.workspaceId)
    .where('id', 'in', (eb) =>
      eb
        .selectFrom('tasks')
        .select('id')
        .where('workspaceId', '=', member.workspaceId)
        .where(IS_UNFINISHED)
        .union(
          eb
            .selectFrom('taskQueries')
            .select('taskId as id')
            .where('workspaceId', '=', member.workspaceId)
            .where('status', '=', sql.lit('open')),
        ),
    )
    .where((eb) => eb.or({ assigneeId: member.id, creatorId: member.id }))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Submitted work and KPI reports keep their assignee. Queries are addressed to the creator. */
function getHandoverFields(task: LockedTask, memberId: string): MemberField[] {
  const isReassignable = !task.kpiId && task.status !== 'submitted' && task.status !== 'approved';
  const fields: MemberField[] = isReassignable ? ['assigneeId', 'creatorId'] : ['creatorId'];
  return fields.filter((field) => task[field] === memberId);
}

export async function handOverTasks(
  transaction: MemberContext & TransactionHooks,
  member: Caller,
  successorId: string,
): Promise<void> {
  const performedAt = transaction.clock.now();
  for (const task of await lockMemberTasks(transaction, member)) {
    const fields = getHandoverFields(task, member.id);
    if (fields.length === 0) continue;
    await applyTaskChange(
      { ...transaction, task, performedAt },
      Object.fromEntries(fields.map((field) => [field, successorId])),
      {
        type: 'edited',
        note: 'Handed over from a member who left the workspace.',
        changes: fields.map((field) => ({ field, oldValue: member.id, newValue: successorId })),
      },
    );
  }
}
