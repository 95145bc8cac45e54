/** Locks a series, and decides who may change it. */
import type { Selectable, SelectQueryBuilder, UpdateObject } from 'kysely';

import type { Database } from '../../db/database.js';
import type { DB, TaskSeries } from '../../db/tables.generated.js';
import { ApiError } from '../../errors.js';
import type { Caller } from '../../policies/members.js';
import type { TaskWriteInput } from '../../schemas/taskWrites.js';
import type { MemberContext } from '../context.js';
import { lockCalendar, type WorkspaceCalendar } from '../generation/workspaceCalendar.js';
import { isManagedBy } from '../members/team.js';
import { writeTask, type LockedTaskWrite } from '../tasks/writeTask.js';
import { runTransaction } from '../transaction.js';

export type SeriesRow = Selectable<TaskSeries>;

export interface SeriesWithRelations extends SeriesRow {
  isAssigneeManaged: boolean;
}

export interface LockedSeries extends SeriesWithRelations {
  calendar: WorkspaceCalendar;
}

export function selectSeries({
  db,
  caller,
}: MemberContext): SelectQueryBuilder<DB, 'taskSeries', SeriesWithRelations> {
  return db
    .selectFrom('taskSeries')
    .selectAll()
    .select(isManagedBy(caller, 'taskSeries.assigneeId').as('isAssigneeManaged'))
    .where('workspaceId', '=', caller.workspaceId);
}

/** Returns undefined if the series has been stopped. */
export async function lockSeries(
  context: MemberContext,
  seriesId: string,
): Promise<LockedSeries | undefined> {
  const calendar = await lockCalendar(context, context.caller.workspaceId);
  const series = await selectSeries(context)
    .where('id', '=', seriesId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return series.stoppedAt ? undefined : { ...series, calendar };
}

export async function updateSeriesRow(
  db: Database,
  series: Pick<SeriesRow, 'workspaceId' | 'id'>,
  values: UpdateObject<DB, 'taskSeries'>,
): Promise<void> {
  await db
    .updateTable('taskSeries')
    .set(values)
    .where('workspaceId', '=', series.workspaceId)
    .where('id', '=', series.id)
    .execute();
}

/** As `writeTask`, but locks the task's series first and passes it unless it has been stopped. */
export function writeTaskAndSeries<Result>(
  context: MemberContext,
  taskId: string,
  input: TaskWriteInput,
  apply: (write: LockedTaskWrite, series: LockedSeries | undefined) => Promise<Result>,
): Promise<Result | undefined> {
  return runTransaction(context, async (transaction) => {
    const unlockedTask = await transaction.db
      .selectFrom('tasks')
      .select('seriesId')
      .where('workspaceId', '=', context.caller.workspaceId)
      .where('id', '=', taskId)
      .executeTakeFirst();
    const seriesId = unlockedTask?.seriesId;
    const series = seriesId ? await lockSeries(transaction, seriesId) : undefined;

    return writeTask(transaction, taskId, input, async (write) => {
      // A concurrent edit can make the task recurring between the read above and the task lock.
      const newSeriesId = seriesId ? null : write.task.seriesId;
      return apply(write, newSeriesId ? await lockSeries(write, newSeriesId) : series);
    });
  });
}

export function canEditSeries(caller: Caller, series: SeriesWithRelations): boolean {
  return series.creatorId === caller.id || series.isAssigneeManaged;
}

export function assertCanEditSeries(caller: Caller, series: SeriesWithRelations): void {
  if (!canEditSeries(caller, series)) {
    throw new ApiError('FORBIDDEN', `member ${caller.id} may not edit series ${series.id}`);
  }
}

/** As `lockSeries`, but throws if the series has been stopped or the caller may not edit it. */
export async function lockEditableSeries(
  context: MemberContext,
  seriesId: string,
): Promise<LockedSeries> {
  const series = await lockSeries(context, seriesId);
  if (!series) throw new ApiError('SERIES_STOPPED', `series ${seriesId} has been stopped`);
  assertCanEditSeries(context.caller, series);
  return series;
}
