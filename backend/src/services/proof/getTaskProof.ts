/** The record of one task: its answers and photos, who did what, and when. */
import { sql } from 'kysely';

import { createTaskNotFoundError } from '../../errors.js';
import type { TaskProof } from '../../schemas/proof.js';
import type { FieldChange, TaskEvent } from '../../schemas/taskEvents.js';
import type { MemberContext } from '../context.js';
import { getTask } from '../tasks/getTask.js';
import { getExportMetadata, formatLocalDateTime, selectMemberName } from './proofFields.js';
import { readProofPhotos } from './proofPhotos.js';
import { listProofRows } from './proofRows.js';

type RecordedEvent = TaskProof['events'][number] & Pick<TaskEvent, 'subjectId' | 'changes'>;

const RECORDED_EVENT_TYPES: TaskEvent['type'][] = [
  'created',
  'edited',
  'delegated',
  'started',
  'item_answered',
  'submitted',
  'not_done',
  'returned',
  'approved',
  'kpi_value_corrected',
];

async function listEvents(
  { db, caller }: MemberContext,
  taskId: string,
  timeZone: string,
): Promise<RecordedEvent[]> {
  const events = await db
    .selectFrom('taskEvents')
    .select(['type', 'subjectId', 'changes', 'note', 'performedAt', 'receivedAt'])
    .select(selectMemberName(caller, sql`actor_id`).as('actorName'))
    .where('workspaceId', '=', caller.workspaceId)
    .where('taskId', '=', taskId)
    .where('type', 'in', RECORDED_EVENT_TYPES)
    .orderBy('version')
    .execute();
  return events.map((event) => ({
    ...event,
    changedFields: event.changes.map(({ field }) => field),
    performedAt: formatLocalDateTime(event.performedAt, timeZone),
    receivedAt: formatLocalDateTime(event.receivedAt, timeZone),
  }));
}

function isCorrection({ field, oldValue }: FieldChange): boolean {
  return field !== 'note' && oldValue !== null && oldValue !== false;
}

export async function getTaskProof(context: MemberContext, taskId: string): Promise<TaskProof> {
  const task = await getTask(context, taskId);
  const metadata = await getExportMetadata(context);
  const [summary] = await listProofRows(context, sql`tasks.id = ${taskId}`, metadata.timeZone);
  if (!summary) throw createTaskNotFoundError(taskId);

  const events = await listEvents(context, taskId, metadata.timeZone);
  return {
    ...metadata,
    summary,
    description: task.description,
    events: events.filter(({ type }) => type !== 'item_answered'),
    items: task.checklistItems.map((item) => {
      const answerEvents = events.filter(({ subjectId }) => subjectId === item.id);
      const isCorrected = answerEvents.some(({ changes }) => changes.some(isCorrection));
      return { ...item, lastAnswer: answerEvents.at(-1) ?? null, isCorrected };
    }),
    photos: await readProofPhotos(context, task),
    voiceNoteCount: task.attachments.filter(({ type }) => type === 'audio').length,
  };
}
