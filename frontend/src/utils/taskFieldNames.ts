/** The words that members see for the editable fields of a task. */

const TASK_FIELD_NAMES: Record<string, string> = {
  title: 'title',
  description: 'description',
  dueAt: 'due time',
  assigneeId: 'assignee',
  isPrivate: 'privacy',
  sopId: 'SOP',
  assetId: 'asset',
  recurrence: 'repeat',
  recurrenceRule: 'repeat',
  checklistItems: 'checklist',
  followerIds: 'followers',
};

export function formatTaskFieldNames(fields: string[]): string {
  return [...new Set(fields.map((field) => TASK_FIELD_NAMES[field] ?? 'details'))].join(', ');
}
