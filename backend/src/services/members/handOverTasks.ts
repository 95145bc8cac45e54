/** Updates the assignee and creator of unfinished tasks when a member leaves or changes position. */
import { sql } from 'kysely';

import { isAnyOf } from '../../db/expressions.js';
import type { Caller } from '../../policies/members.js';
import type { MemberContext } from '../context.js';
import {
  CHANGED_TASK_COLUMNS,
  publishTaskUpdate,
  type ChangedTask,
} from '../tasks/changedTasks.js';
import { FOLLOWER_IDS, IS_UNFINISHED } from '../tasks/taskExpressions.js';
import { applyTaskChange, type LockedTask } from '../tasks/writeTask.js';
import type { TransactionHooks } from '../transaction.js';
import { DIRECT_MANAGER_OR_ADMIN_ID } from './team.js';

type MemberField = 'assigneeId' | 'creatorId';

function lockMemberTasks(
  { db }: MemberContext,
  member: Caller,
  { isKpiTask }: { isKpiTask: boolean },
): Promise<LockedTask[]> {
  const isMemberTask = sql<boolean>`workspace_id = ${member.workspaceId}
    and ${member.id} in (assignee_id, creator_id) and (kpi_id is not null) = ${isKpiTask}`;
  return db
    .selectFrom('tasks')
    .selectAll()
    .select([FOLLOWER_IDS.as('followerIds'), sql.lit(false).as('isAssigneeManaged')])
    .where('workspaceId', '=', member.workspaceId)
    .where(
      sql<boolean>`id = any(array(
        select id from tasks where ${isMemberTask} and ${IS_UNFINISHED}
        union
        select task_id from task_queries
        where workspace_id = ${member.workspaceId} and status = 'open'
          and (select true from tasks where ${isMemberTask} and id = task_id)
      ))`,
    )
    .where(isMemberTask)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Submitted work keeps its assignee. Queries are addressed to the creator. */
function getHandoverFields(task: LockedTask, memberId: string): MemberField[] {
  const isReassignable = task.status !== 'submitted' && task.status !== 'approved';
  const fields: MemberField[] = isReassignable ? ['assigneeId', 'creatorId'] : ['creatorId'];
  return fields.filter((field) => task[field] === memberId);
}

export async function handOverTasks(
  transaction: MemberContext & TransactionHooks,
  member: Caller,
  successorId: string,
): Promise<void> {
  const performedAt = transaction.clock.now();
  for (const task of await lockMemberTasks(transaction, member, { isKpiTask: false })) {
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

/**
 * Submissions and queries on a KPI task go to its creator, who must therefore stay the assignee's
 * manager. Call it after the manager chains that include `member` have changed.
 */
export async function updateKpiTaskCreators(
  transaction: MemberContext & TransactionHooks,
  member: Caller,
): Promise<void> {
  const tasks = await lockMemberTasks(transaction, member, { isKpiTask: true });
  const taskIds = tasks.map(({ id }) => id);
  const creatorId = sql`(
    select ${DIRECT_MANAGER_OR_ADMIN_ID} from members
    where members.workspace_id = tasks.workspace_id and members.id = tasks.assignee_id
  )`;
  const { rows: changedTasks } = await sql<ChangedTask>`
    update tasks
    set creator_id = ${creatorId}, version = version + 1, updated_at = ${transaction.clock.now()}
    where workspace_id = ${member.workspaceId} and ${isAnyOf('id', taskIds)}
      and creator_id <> ${creatorId}
    returning ${CHANGED_TASK_COLUMNS}`.execute(transaction.db);
  for (const task of changedTasks) publishTaskUpdate(transaction, task);
}
