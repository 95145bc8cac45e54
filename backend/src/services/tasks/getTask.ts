/** Reads tasks with their checklist, followers, attachments, queries and comments in one statement. */
import { sql } from 'kysely';

import type { Bind } from '../../db/compiledQueries.js';
import { isAnyId } from '../../db/expressions.js';
import { createPage } from '../../db/pagination.js';
import { createTaskNotFoundError } from '../../errors.js';
import type { TaskAttachment } from '../../schemas/attachments.js';
import type { Comment } from '../../schemas/comments.js';
import { DEFAULT_PAGE_SIZE } from '../../schemas/common.js';
import type { TaskQuery } from '../../schemas/taskQueries.js';
import type { Task } from '../../schemas/tasks.js';
import { CHECKLIST_ITEM_COLUMNS } from '../checklists/checklistItems.js';
import type { MemberContext } from '../context.js';
import { FAULT_REPORTS, parseFaultReport } from '../faults/faultReports.js';
import { compilePerAppRole } from '../members/viewerQueries.js';
import { FOLLOWER_IDS, isDelegatedBy } from './taskExpressions.js';
import { addPermissions, selectTaskSummaries } from './taskSummaries.js';

/** A row inside a JSON aggregate, where timestamps are strings. */
type JsonRow<Row> = {
  [Key in keyof Row]: Date extends Row[Key] ? Exclude<Row[Key], Date> | string : Row[Key];
};

const CHECKLIST_ITEMS = sql<Task['checklistItems']>`(select coalesce(json_agg(item), '[]') from (
  select ${CHECKLIST_ITEM_COLUMNS}
  from checklist_items
  where workspace_id = tasks.workspace_id and task_id = tasks.id
  order by "order"
) item)`;

const ATTACHMENTS = sql<
  JsonRow<TaskAttachment>[]
>`(select coalesce(json_agg(attachment), '[]') from (
  select id, step_id as "stepId", media_key as "mediaKey", type, source,
    duration_ms as "durationMs", task_attachments.created_by as "createdBy",
    task_attachments.created_at as "createdAt"
  from task_attachments
  join media on media.workspace_id = tasks.workspace_id and media.key = media_key
  where task_attachments.workspace_id = tasks.workspace_id and task_id = tasks.id
  order by task_attachments.created_at, media.created_at, id
) attachment)`;

const QUERIES = sql<JsonRow<TaskQuery>[]>`(select coalesce(json_agg(query), '[]') from (
  select id, raised_by as "raisedBy", text, photo_key as "photoKey", status, answer,
    resolved_by as "resolvedBy", resolved_at as "resolvedAt", created_at as "createdAt"
  from task_queries
  where workspace_id = tasks.workspace_id and task_id = tasks.id
  order by created_at, id
) query)`;

const COMMENTS = sql<
  JsonRow<Comment & { taskVersion: number }>[]
>`(select coalesce(json_agg(comment), '[]') from (
  select id, parent_id as "parentId", author_id as "authorId", body, mention_ids as "mentionIds",
    created_at as "createdAt", task_version as "taskVersion"
  from comments
  where workspace_id = tasks.workspace_id and task_id = tasks.id
  order by task_version limit ${sql.lit(DEFAULT_PAGE_SIZE + 1)}
) comment)`;

function parseCreatedAt<Row extends { createdAt: string }>(
  row: Row,
): Omit<Row, 'createdAt'> & { createdAt: Date } {
  return { ...row, createdAt: new Date(row.createdAt) };
}

const selectTasks = compilePerAppRole((context, bind: Bind<{ taskIds: string[] }>) =>
  selectTaskSummaries(context)
    .select([
      'description',
      'parentTaskId',
      'startedAt',
      'submittedNote',
      'notDoneReason',
      'reviewerId',
      'reviewedAt',
      'reviewNote',
      'createdAt',
      'updatedAt',
      isDelegatedBy(context.caller).as('isDelegatedByMe'),
      FOLLOWER_IDS.as('followerIds'),
      CHECKLIST_ITEMS.as('checklistItems'),
      ATTACHMENTS.as('attachments'),
      QUERIES.as('queries'),
      COMMENTS.as('comments'),
      FAULT_REPORTS.as('faultReports'),
    ])
    .where(
      isAnyId(
        'tasks.id',
        bind(({ taskIds }) => taskIds),
      ),
    ),
);

/** Leaves out the ids that do not exist or that the caller may not see. */
export async function findTasks(context: MemberContext, taskIds: string[]): Promise<Task[]> {
  const rows = await selectTasks(context, { taskIds });
  return rows.map((row) => {
    const commentPage = createPage(
      row.comments,
      DEFAULT_PAGE_SIZE,
      (comment) => comment.taskVersion,
    );
    return {
      ...addPermissions(context.caller, row),
      attachments: row.attachments.map(parseCreatedAt),
      queries: row.queries.map((query) => ({
        ...parseCreatedAt(query),
        resolvedAt: query.resolvedAt === null ? null : new Date(query.resolvedAt),
      })),
      comments: commentPage.items.map(parseCreatedAt),
      commentsNextCursor: commentPage.nextCursor,
      faultReports: row.faultReports?.map(parseFaultReport),
    };
  });
}

export async function findTask(context: MemberContext, taskId: string): Promise<Task | undefined> {
  const [task] = await findTasks(context, [taskId]);
  return task;
}

export async function getTask(context: MemberContext, taskId: string): Promise<Task> {
  const task = await findTask(context, taskId);
  if (!task) throw createTaskNotFoundError(taskId);
  return task;
}
