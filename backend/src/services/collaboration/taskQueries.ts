/** Raises and resolves the queries on a task. */
import { ApiError, createNotFoundError } from '../../errors.js';
import { assertTaskPermission } from '../../policies/taskPermissions.js';
import type { RaiseQueryInput, ResolveQueryInput, TaskQuery } from '../../schemas/taskQueries.js';
import type { TaskVersions } from '../../schemas/taskWrites.js';
import type { MemberContext } from '../context.js';
import { generateResourceId } from '../idempotency.js';
import { getReferencedMedia } from '../media/readMedia.js';
import { getTaskAudience } from '../tasks/changedTasks.js';
import {
  applyTaskChange,
  findRepeatedResult,
  writeTask,
  type TaskWrite,
} from '../tasks/writeTask.js';

type TaskQueryResult = TaskQuery & TaskVersions;

async function recordQueryChange(write: TaskWrite, query: TaskQuery): Promise<TaskQueryResult> {
  const { task, eventPublisher } = write;
  const type = query.status === 'open' ? 'query_raised' : 'query_resolved';
  const versions = await applyTaskChange(
    write,
    {},
    { type, subjectId: query.id, note: query.answer ?? query.text, addresseeIds: [query.raisedBy] },
  );
  write.afterCommit(() => {
    eventPublisher.publish(getTaskAudience(task), 'query:changed', {
      taskId: task.id,
      version: versions.version,
      queryId: query.id,
    });
  });
  return { ...query, ...versions };
}

function findRepeatedQuery(
  context: MemberContext,
  taskId: string,
  queryId: string,
): Promise<TaskQueryResult | undefined> {
  return findRepeatedResult(context, taskId, (task) =>
    task.queries.find(({ id }) => id === queryId),
  );
}

export async function raiseTaskQuery(
  context: MemberContext,
  taskId: string,
  input: RaiseQueryInput,
): Promise<TaskQueryResult | undefined> {
  const { id = generateResourceId(context), text, photoKey } = input;
  const result = await writeTask(context, taskId, input, async (write) => {
    const { db, caller, performedAt } = write;
    if (photoKey) await getReferencedMedia(write, photoKey, 'image');
    const query = await db
      .insertInto('taskQueries')
      .values({
        workspaceId: caller.workspaceId,
        taskId,
        id,
        raisedBy: caller.id,
        text,
        photoKey,
        createdAt: performedAt,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return recordQueryChange(write, query);
  });
  return result ?? findRepeatedQuery(context, taskId, id);
}

export async function resolveTaskQuery(
  context: MemberContext,
  taskId: string,
  queryId: string,
  input: ResolveQueryInput,
): Promise<TaskQueryResult | undefined> {
  const result = await writeTask(context, taskId, input, async (write) => {
    const { db, caller, task, performedAt } = write;
    assertTaskPermission(caller, task, 'canEdit');
    const key = { workspaceId: caller.workspaceId, taskId, id: queryId };
    const { status } = await db
      .selectFrom('taskQueries')
      .select('status')
      .where((eb) => eb.and(key))
      .executeTakeFirstOrThrow(() => createNotFoundError('query', queryId));
    if (status === 'resolved')
      throw new ApiError('QUERY_ALREADY_RESOLVED', `query ${queryId} is already resolved`);

    const query = await db
      .updateTable('taskQueries')
      .set({
        status: 'resolved',
        answer: input.answer,
        resolvedBy: caller.id,
        resolvedAt: performedAt,
      })
      .where((eb) => eb.and(key))
      .returningAll()
      .executeTakeFirstOrThrow();
    return recordQueryChange(write, query);
  });
  return result ?? findRepeatedQuery(context, taskId, queryId);
}
