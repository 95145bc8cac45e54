/** Edits a task's fields, checklist and followers. */
import type { Updateable } from 'kysely';

import type { Tasks } from '../../db/tables.generated.js';
import { ApiError } from '../../errors.js';
import { diffFields } from '../../policies/fieldMerge.js';
import { assertTaskPermission } from '../../policies/taskPermissions.js';
import { assertStatusAllows } from '../../policies/taskStatus.js';
import type { UpdateTaskInput, UpdateTaskResult } from '../../schemas/tasks.js';
import { replaceChecklist } from '../checklists/replaceChecklist.js';
import { replaceFollowers } from '../collaboration/followers.js';
import type { MemberContext } from '../context.js';
import { assertNoOpenFault } from '../faults/assertNoOpenFault.js';
import { recordMovedCheck } from '../proof/removedChecks.js';
import { editSeries, type RecurrenceColumns } from '../series/editSeries.js';
import { assignItemIds, listLaterTaskEdits } from '../series/laterTaskEdits.js';
import { writeTaskAndSeries, type LockedSeries } from '../series/seriesAccess.js';
import { assertCanAssignTo } from './assignees.js';
import { findOverwrittenFields } from './findOverwrittenFields.js';
import { findTask } from './getTask.js';
import { findSopVersion } from './startTask.js';
import { applyTaskChange, writeTask, type LockedTaskWrite } from './writeTask.js';

const EDITABLE_COLUMNS = [
  'title',
  'description',
  'assigneeId',
  'dueAt',
  'isPrivate',
  'sopId',
  'assetId',
] as const;

async function assertValuesAllowed(
  write: LockedTaskWrite,
  { assigneeId, isPrivate, assetId }: Updateable<Tasks>,
): Promise<void> {
  const { task } = write;
  if (task.kpiId && (assigneeId || isPrivate === false)) {
    throw new ApiError(
      'FORBIDDEN',
      `assigneeId and isPrivate of KPI task ${task.id} cannot change`,
    );
  }
  if (assetId !== undefined) await assertNoOpenFault(write);
  if (assigneeId) {
    assertStatusAllows(task, 'changeAssignee');
    await assertCanAssignTo(write, assigneeId);
  }
}

/** Returns the columns that change as a consequence of the edited ones. */
async function getDerivedValues(
  write: LockedTaskWrite,
  { dueAt, sopId }: Updateable<Tasks>,
): Promise<Updateable<Tasks>> {
  const { task, clock } = write;
  const values: Updateable<Tasks> = {};
  if (task.status === 'overdue' && dueAt && dueAt > clock.now()) {
    values.status = task.startedAt ? 'in_progress' : 'open';
  }
  if (sopId !== undefined && task.startedAt) values.sopVersion = await findSopVersion(write, sopId);
  return values;
}

/** Returns the overwritten fields. */
async function applyEdit(
  write: LockedTaskWrite,
  input: UpdateTaskInput,
  recurrenceColumns: RecurrenceColumns = {},
): Promise<string[]> {
  const { task } = write;
  const columnDiff = diffFields(task, input, EDITABLE_COLUMNS);
  await assertValuesAllowed(write, columnDiff.values);
  await recordMovedCheck(write, columnDiff.values);
  const checklistDiff =
    input.checklistItems && (await replaceChecklist(write, input.checklistItems));
  const followerIds = input.followerIds ?? task.followerIds;
  const followerChanges = await replaceFollowers(write, followerIds);
  const recurrenceDiff = diffFields(task, recurrenceColumns, ['recurrence', 'recurrenceRule']);

  const changes = [
    ...columnDiff.changes,
    ...recurrenceDiff.changes,
    ...(checklistDiff?.changes ?? []),
    ...followerChanges,
  ];
  if (changes.length === 0) return [];

  const overwrittenFields = await findOverwrittenFields(write, {
    baseVersion: input.baseVersion,
    changes,
  });
  const derivedValues = await getDerivedValues(write, columnDiff.values);
  await applyTaskChange(
    { ...write, task: { ...task, followerIds } },
    { ...columnDiff.values, ...recurrenceColumns, ...checklistDiff?.values, ...derivedValues },
    { type: 'edited', changes },
  );
  return overwrittenFields;
}

async function editTaskAndSeries(
  write: LockedTaskWrite,
  series: LockedSeries | undefined,
  input: UpdateTaskInput,
): Promise<string[]> {
  assertTaskPermission(write.caller, write.task, 'canEdit');
  assertStatusAllows(write.task, 'edit');

  const overwrittenFields = await applyEdit(write, input, await editSeries(write, series, input));
  if (series && input.scope === 'future') {
    const nestedContext = { ...write, idempotencyKey: undefined };
    for (const { taskId, edit } of await listLaterTaskEdits(write, series, input)) {
      await writeTask(nestedContext, taskId, edit, (laterWrite) => applyEdit(laterWrite, edit));
    }
  }
  return overwrittenFields;
}

export async function updateTask(
  context: MemberContext,
  taskId: string,
  input: UpdateTaskInput,
): Promise<UpdateTaskResult | undefined> {
  const overwrittenFields = await writeTaskAndSeries(context, taskId, input, (write, series) =>
    editTaskAndSeries(write, series, assignItemIds(input)),
  );
  const task = await findTask(context, taskId);
  return task && { ...task, overwrittenFields: overwrittenFields ?? [] };
}
