/** Lists and posts the comments on a task. */
import { z } from 'zod';

import { isAnyOf } from '../../db/expressions.js';
import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { createFieldError } from '../../errors.js';
import type { Comment, CommentInput } from '../../schemas/comments.js';
import type { PageQuery } from '../../schemas/common.js';
import type { TaskVersions } from '../../schemas/taskWrites.js';
import type { MemberContext } from '../context.js';
import { generateResourceId } from '../idempotency.js';
import { getTaskAudience } from '../tasks/changedTasks.js';
import { assertTaskVisible, canSeeTask } from '../tasks/taskVisibility.js';
import {
  applyTaskChange,
  attemptTaskWrite,
  findRepeatedResult,
  selectTaskWithoutLock,
  writeTask,
  type TaskWrite,
} from '../tasks/writeTask.js';

/** Lists the comments in order of arrival, so that a reply always follows its parent. */
export async function listComments(
  context: MemberContext,
  taskId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Comment>> {
  await assertTaskVisible(context, taskId);
  const comments = await context.db
    .selectFrom('comments')
    .selectAll()
    .where('workspaceId', '=', context.caller.workspaceId)
    .where('taskId', '=', taskId)
    .where('taskVersion', '>', cursor ? decodeCursor(cursor, z.int32()) : 0)
    .orderBy('taskVersion')
    .limit(limit + 1)
    .execute();
  return createPage(comments, limit, (comment) => comment.taskVersion);
}

async function assertMentionsAllowed({ db, task }: TaskWrite, mentionIds: string[]): Promise<void> {
  if (mentionIds.length === 0) return;
  const members = await db
    .selectFrom('members')
    .select(['id', 'workspaceId', 'appRole'])
    .where('workspaceId', '=', task.workspaceId)
    .where(isAnyOf('id', mentionIds))
    .execute();
  for (const mentionId of mentionIds) {
    const member = members.find(({ id }) => id === mentionId);
    if (!member || (task.isPrivate && !(await canSeeTask(db, member, task.id)))) {
      throw createFieldError(
        'MENTION_NOT_ALLOWED',
        'mentionIds',
        `mentionIds: ${mentionId} is not a member who may see task ${task.id}`,
      );
    }
  }
}

/** Threads have one level, so a reply to a reply joins the thread of its parent. */
async function getThreadId({ db, task }: TaskWrite, parentId: string): Promise<string> {
  const parent = await db
    .selectFrom('comments')
    .select('parentId')
    .where((eb) => eb.and({ workspaceId: task.workspaceId, taskId: task.id, id: parentId }))
    .executeTakeFirstOrThrow(() =>
      createFieldError(
        'INVALID_REFERENCE',
        'parentId',
        `parentId ${parentId} is not a comment on task ${task.id}`,
      ),
    );
  return parent.parentId ?? parentId;
}

async function insertComment(
  write: TaskWrite,
  id: string,
  input: CommentInput,
): Promise<Comment & TaskVersions> {
  const { db, caller, task, eventPublisher, performedAt } = write;
  const { body, mentionIds } = input;
  const { workspaceId, id: taskId } = task;
  await assertMentionsAllowed(write, mentionIds);
  const parentId = input.parentId && (await getThreadId(write, input.parentId));

  const comment = { id, parentId, authorId: caller.id, body, mentionIds, createdAt: performedAt };
  const versions = await applyTaskChange(
    write,
    {},
    { type: 'commented', subjectId: id, commentBody: body, addresseeIds: mentionIds },
    [
      db
        .insertInto('comments')
        .values({ ...comment, workspaceId, taskId, taskVersion: task.version + 1 }),
    ],
  );
  write.afterCommit(() => {
    eventPublisher.publish(getTaskAudience(task), 'comment:created', {
      taskId,
      version: versions.version,
      commentId: id,
    });
  });
  return { ...comment, ...versions };
}

export async function createComment(
  context: MemberContext,
  taskId: string,
  input: CommentInput,
): Promise<(Comment & TaskVersions) | undefined> {
  const { id = generateResourceId(context) } = input;
  const apply = (write: TaskWrite): Promise<Comment & TaskVersions> =>
    insertComment(write, id, input);
  const [task] = await selectTaskWithoutLock(context, { taskId });
  return (
    (task && (await attemptTaskWrite(context, task, input, apply))) ??
    (await writeTask(context, taskId, input, apply)) ??
    findRepeatedResult(context, taskId, ({ comments }) =>
      comments.find((comment) => comment.id === id),
    )
  );
}
