/** The word and tone of each task status. */

import type { TaskStatus, TaskSummary } from '../../api';
import type { Tone } from '../../styles/theme';

interface StatusAppearance {
  label: string;
  tone: Tone;
}

const TASK_STATUSES: Record<TaskStatus, StatusAppearance & { value: TaskStatus }> = {
  open: { value: 'open', label: 'Open', tone: 'neutral' },
  in_progress: { value: 'in_progress', label: 'In progress', tone: 'info' },
  overdue: { value: 'overdue', label: 'Overdue', tone: 'error' },
  returned: { value: 'returned', label: 'Returned', tone: 'warning' },
  submitted: { value: 'submitted', label: 'Submitted', tone: 'violet' },
  approved: { value: 'approved', label: 'Approved', tone: 'success' },
};

export const TASK_STATUS_OPTIONS = Object.values(TASK_STATUSES);

/** "Not done" replaces the status, so that an approved absence never reads as finished work. */
export function getStatusAppearance({
  status,
  isNotDone,
}: Pick<TaskSummary, 'status' | 'isNotDone'>): StatusAppearance {
  if (isNotDone && status === 'submitted') return { label: 'Not done', tone: 'violet' };
  if (isNotDone && status === 'approved') return { label: 'Not done', tone: 'neutral' };
  return TASK_STATUSES[status];
}
