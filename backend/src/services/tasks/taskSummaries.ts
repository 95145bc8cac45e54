/** The base query of every task list: the summary columns of the tasks that the caller may see. */
import { sql, type SelectQueryBuilder } from 'kysely';

import type { DB } from '../../db/tables.generated.js';
import type { Caller } from '../../policies/members.js';
import { getTaskPermissions, type TaskRelations } from '../../policies/taskPermissions.js';
import type { TaskSummary } from '../../schemas/tasks.js';
import { isManagedBy, type ViewerContext } from '../members/team.js';
import { isVisibleTo } from './taskExpressions.js';

type TaskSummaryRow = Omit<TaskSummary, 'permissions'> & { isAssigneeManaged: boolean };

export type TaskSummaryQuery = SelectQueryBuilder<DB, 'tasks', TaskSummaryRow>;

export function selectTaskSummaries({ db, caller }: ViewerContext): TaskSummaryQuery {
  return db
    .selectFrom('tasks')
    .select([
      'tasks.id',
      'tasks.title',
      'tasks.creatorId',
      'tasks.assigneeId',
      'tasks.dueAt',
      'tasks.status',
      'tasks.isPrivate',
      'tasks.recurrence',
      'tasks.recurrenceRule',
      'tasks.seriesId',
      'tasks.kpiId',
      'tasks.periodStart',
      'tasks.sopId',
      'tasks.sopVersion',
      'tasks.assetId',
      'tasks.submittedAt',
      'tasks.checklistItemCount',
      'tasks.filledItemCount',
      'tasks.flaggedItemCount',
      'tasks.version',
      sql<boolean>`tasks.not_done_reason is not null`.as('isNotDone'),
      isManagedBy(caller, 'tasks.assigneeId').as('isAssigneeManaged'),
    ])
    .where(isVisibleTo(caller));
}

export function addPermissions<Row extends TaskRelations>(
  caller: Caller,
  row: Row,
): Row & Pick<TaskSummary, 'permissions'> {
  return Object.assign(row, { permissions: getTaskPermissions(caller, row) });
}
