/** Creates a fault report from a flagged checklist answer, and updates it when the answer changes. */
import { randomUUID } from 'node:crypto';

import { isItemFlagged } from '../../policies/checklist.js';
import { calculateFaultKey, getReportedAnswer } from '../../policies/faults.js';
import { diffFields } from '../../policies/fieldMerge.js';
import type { ChecklistItem } from '../../schemas/checklists.js';
import type { FaultReport } from '../../schemas/faults.js';
import { applyAbsences } from '../absences/applyAbsences.js';
import type { ChangedTask } from '../tasks/changedTasks.js';
import type { TaskWrite } from '../tasks/writeTask.js';
import { findResponsibleMemberIds, sendFaultAlerts, updateFaultAlerts } from './faultAlerts.js';
import { createFollowUp, lockOpenFollowUp, recordFollowUpEvent } from './followUpTasks.js';

const REVISABLE_FIELDS = ['reading', 'note', 'photoKey', 'isWithdrawn'] as const;

/** Returns the new follow-up, which is with the cover if the responsible member is away. */
async function openFollowUp(
  write: TaskWrite,
  faultKey: string,
  label: string,
): Promise<ChangedTask> {
  const [assigneeId = write.caller.id] = await findResponsibleMemberIds(write);
  const followUp = await createFollowUp(write, { faultKey, label, assigneeId });
  const delegatedTasks = await applyAbsences(write, [assigneeId]);
  return delegatedTasks.findLast(({ id }) => id === followUp.id) ?? followUp;
}

function findReport(
  { db, task }: TaskWrite,
  followUpId: string,
  itemId: string,
): Promise<FaultReport | undefined> {
  return db
    .selectFrom('faultReports')
    .selectAll()
    .where((eb) =>
      eb.and({ workspaceId: task.workspaceId, taskId: followUpId, sourceTaskId: task.id, itemId }),
    )
    .executeTakeFirst();
}

async function addReport(
  write: TaskWrite,
  followUp: ChangedTask,
  item: ChecklistItem,
): Promise<void> {
  const { db, caller, task, performedAt } = write;
  const report = {
    ...getReportedAnswer(item),
    workspaceId: task.workspaceId,
    taskId: followUp.id,
    id: randomUUID(),
    sourceTaskId: task.id,
    itemId: item.id,
    reportedBy: caller.id,
    reportedAt: performedAt,
  };
  await db.insertInto('faultReports').values(report).execute();
  await recordFollowUpEvent(write, followUp, {
    type: 'fault_reported',
    subjectId: report.id,
    subjectLabel: report.label,
    note: report.note,
  });
  await sendFaultAlerts(write, followUp, report);
}

/** A withdrawn report keeps its reading, note and photo, as the record of what was reported. */
async function reviseReport(
  write: TaskWrite,
  followUp: ChangedTask,
  report: FaultReport,
  item: ChecklistItem,
): Promise<void> {
  const revision: Partial<FaultReport> = isItemFlagged(item)
    ? { ...getReportedAnswer(item), isWithdrawn: false }
    : { isWithdrawn: true };
  const { values, changes } = diffFields(report, revision, REVISABLE_FIELDS);
  if (changes.length === 0) return;

  await write.db
    .updateTable('faultReports')
    .set(values)
    .where((eb) =>
      eb.and({ workspaceId: followUp.workspaceId, taskId: followUp.id, id: report.id }),
    )
    .execute();
  await recordFollowUpEvent(write, followUp, {
    type: 'fault_reported',
    subjectId: report.id,
    subjectLabel: report.label,
    changes,
  });
  const notify = report.isWithdrawn ? sendFaultAlerts : updateFaultAlerts;
  await notify(write, followUp, { ...report, ...values });
}

/** Call after each answer. The note and photo of a failure usually arrive in later writes. */
export async function reportFault(
  write: TaskWrite,
  oldItem: ChecklistItem,
  item: ChecklistItem,
): Promise<void> {
  const wasFlagged = isItemFlagged(oldItem);
  if (!wasFlagged && !isItemFlagged(item)) return;

  const faultKey = calculateFaultKey(write.task, item.label);
  const followUp = await lockOpenFollowUp(write, faultKey);
  const report = followUp && (await findReport(write, followUp.id, item.id));
  if (followUp && report) {
    await reviseReport(write, followUp, report, item);
  } else if (!wasFlagged) {
    await addReport(write, followUp ?? (await openFollowUp(write, faultKey, item.label)), item);
  }
}
