/** Decides which failed checks are the same fault, and formats their description. */
import { v5 as uuidV5 } from 'uuid';

import type { ChecklistItem } from '../schemas/checklists.js';
import type { FaultReport } from '../schemas/faults.js';
import type { TaskSummary } from '../schemas/tasks.js';
import { formatReading } from './checklist.js';
import { appendExcerpt } from './excerpts.js';

type SourceTask = Pick<
  TaskSummary,
  'id' | 'assetId' | 'seriesId' | 'kpiId' | 'assigneeId' | 'isPrivate'
>;

export type ReportedAnswer = Pick<FaultReport, 'label' | 'reading' | 'note' | 'photoKey'>;

/**
 * A fault is an item label on an asset; without an asset, on a series, KPI or single task. Private
 * tasks share a fault only with the same assignee's private tasks.
 */
export function calculateFaultKey(task: SourceTask, label: string): string {
  const subjectId = task.assetId ?? task.seriesId ?? task.kpiId ?? task.id;
  const scope = task.isPrivate ? task.assigneeId : 'workspace';
  const normalizedLabel = label.normalize().toLowerCase().replace(/\s+/g, ' ');
  return uuidV5(`${subjectId}/${scope}/${normalizedLabel}`, uuidV5.URL);
}

export function getReportedAnswer(item: ChecklistItem): ReportedAnswer {
  const { label, note, photoKey } = item;
  return { label, reading: formatReading(item), note: note || null, photoKey };
}

/** The rest of a sentence that starts with the reporter's name. */
export function describeFault({ label, reading, note }: ReportedAnswer): string {
  const finding = reading ? `${reading} for “${label}”` : `that “${label}” failed`;
  return appendExcerpt(`reported ${finding}`, note);
}
