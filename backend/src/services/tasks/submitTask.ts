/** Submits a task for review, with its answers or as not done. */
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';
import type { Updateable } from 'kysely';

import type { Tasks } from '../../db/tables.generated.js';
import { assertChecklistComplete } from '../../policies/checklist.js';
import { assertTaskPermission } from '../../policies/taskPermissions.js';
import { assertStatusAllows } from '../../policies/taskStatus.js';
import type { NotDoneInput, SubmitTaskInput } from '../../schemas/taskActions.js';
import type { Task } from '../../schemas/tasks.js';
import { listChecklistItems } from '../checklists/checklistItems.js';
import type { MemberContext } from '../context.js';
import { assertNoOpenFault } from '../faults/assertNoOpenFault.js';
import { attachSubmissionPhotos } from './attachments.js';
import { findTask } from './getTask.js';
import { getStartValues } from './startTask.js';
import { applyTaskChange, writeTask, type LockedTaskWrite } from './writeTask.js';

function getSubmissionValues({ task, performedAt }: LockedTaskWrite): Updateable<Tasks> {
  // A review names its submission by submittedAt, so no two submissions may share one.
  const submittedAt = task.submittedAt
    ? max([performedAt, addMilliseconds(task.submittedAt, 1)])
    : performedAt;
  return {
    status: 'submitted',
    submittedAt,
    submittedNote: null,
    notDoneReason: null,
    reviewerId: null,
    reviewedAt: null,
    reviewNote: null,
  };
}

export async function submitTask(
  context: MemberContext,
  taskId: string,
  input: SubmitTaskInput,
): Promise<Task | undefined> {
  await writeTask(context, taskId, input, async (write) => {
    const { db, caller, task } = write;
    assertTaskPermission(caller, task, 'canPerform');
    assertStatusAllows(task, 'submit');
    assertChecklistComplete(await listChecklistItems(db, task));

    await attachSubmissionPhotos(write, input.photoKeys);
    const { note } = input;
    const values = { ...(await getStartValues(write)), ...getSubmissionValues(write) };
    await applyTaskChange(write, { ...values, submittedNote: note }, { type: 'submitted', note });
  });
  return findTask(context, taskId);
}

export async function recordNotDone(
  context: MemberContext,
  taskId: string,
  input: NotDoneInput,
): Promise<Task | undefined> {
  await writeTask(context, taskId, input, async (write) => {
    assertTaskPermission(write.caller, write.task, 'canRecordNotDone');
    assertStatusAllows(write.task, 'recordNotDone');
    await assertNoOpenFault(write);

    const values = { ...getSubmissionValues(write), notDoneReason: input.reason };
    await applyTaskChange(write, values, { type: 'not_done', note: input.reason });
  });
  return findTask(context, taskId);
}
