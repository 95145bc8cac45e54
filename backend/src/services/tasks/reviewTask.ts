/** Approves or returns a submitted task. */
import { max } from 'date-fns/max';

import { ApiError } from '../../errors.js';
import { assertTaskPermission } from '../../policies/taskPermissions.js';
import { assertStatusAllows } from '../../policies/taskStatus.js';
import type { ReviewTaskInput } from '../../schemas/taskActions.js';
import type { Task } from '../../schemas/tasks.js';
import type { MemberContext } from '../context.js';
import { insertKpiValue } from '../kpis/kpiValues.js';
import { findActiveMember } from '../members/activeMembers.js';
import { advanceAfterApproval } from '../series/advanceSeries.js';
import { writeTaskAndSeries } from '../series/seriesAccess.js';
import { findTask } from './getTask.js';
import { applyTaskChange, writeTask, type LockedTaskWrite } from './writeTask.js';

async function applyReview(
  write: LockedTaskWrite,
  status: 'approved' | 'returned',
  { expectedSubmittedAt, note }: ReviewTaskInput,
): Promise<void> {
  const { caller, task, performedAt } = write;
  assertTaskPermission(caller, task, 'canReview');
  assertStatusAllows(task, 'review');
  if (expectedSubmittedAt && expectedSubmittedAt.getTime() !== task.submittedAt?.getTime()) {
    throw new ApiError(
      'SUBMISSION_CHANGED',
      `expectedSubmittedAt ${expectedSubmittedAt.toISOString()} is not the submittedAt of task ${task.id}`,
    );
  }
  // A member who has left cannot redo returned work, so it goes to the reviewer.
  const isReassigned =
    status === 'returned' && !task.kpiId && !(await findActiveMember(write, task.assigneeId));
  const assigneeId = isReassigned ? caller.id : task.assigneeId;
  const changes = isReassigned
    ? [{ field: 'assigneeId', oldValue: task.assigneeId, newValue: assigneeId }]
    : [];
  // The reviewer's device clock may be behind the assignee's.
  const reviewedAt = max([performedAt, task.submittedAt ?? performedAt]);
  await applyTaskChange(
    { ...write, performedAt: reviewedAt },
    { status, assigneeId, reviewerId: caller.id, reviewedAt, reviewNote: note },
    { type: status, note, changes },
  );
}

export async function approveTask(
  context: MemberContext,
  taskId: string,
  input: ReviewTaskInput,
): Promise<Task | undefined> {
  await writeTaskAndSeries(context, taskId, input, async (write, series) => {
    await applyReview(write, 'approved', input);
    await insertKpiValue(write);
    if (series) await advanceAfterApproval(write, series);
  });
  return findTask(context, taskId);
}

export async function returnTask(
  context: MemberContext,
  taskId: string,
  input: ReviewTaskInput,
): Promise<Task | undefined> {
  await writeTask(context, taskId, input, (write) => applyReview(write, 'returned', input));
  return findTask(context, taskId);
}
