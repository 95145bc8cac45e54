/** The words, icon and tone of each type of task event. */

import type { TaskEvent, TaskEventType } from '../api';
import type { Tone } from '../styles/theme';
import type { IconName } from '../components/common/Icon';

interface EventAppearance {
  title: string;
  icon: IconName;
  tone: Tone;
}

export const TASK_EVENT_TYPES: Record<TaskEventType, EventAppearance> = {
  created: { title: 'Created', icon: 'add', tone: 'neutral' },
  edited: { title: 'Edited', icon: 'pencil-outline', tone: 'neutral' },
  started: { title: 'Started', icon: 'play-outline', tone: 'info' },
  item_answered: { title: 'Checklist item', icon: 'checkbox-outline', tone: 'info' },
  attachment_added: { title: 'Attachment added', icon: 'attach', tone: 'info' },
  attachment_removed: { title: 'Attachment removed', icon: 'attach', tone: 'neutral' },
  submitted: { title: 'Submitted', icon: 'paper-plane-outline', tone: 'violet' },
  not_done: { title: 'Marked as not done', icon: 'remove-circle-outline', tone: 'warning' },
  approved: { title: 'Approved', icon: 'checkmark-done', tone: 'success' },
  returned: { title: 'Returned', icon: 'arrow-undo-outline', tone: 'warning' },
  overdue: { title: 'Became overdue', icon: 'alarm-outline', tone: 'error' },
  delegated: { title: 'Delegated', icon: 'swap-horizontal', tone: 'violet' },
  follower_added: { title: 'Follower added', icon: 'eye-outline', tone: 'neutral' },
  follower_removed: { title: 'Follower removed', icon: 'eye-off-outline', tone: 'neutral' },
  commented: { title: 'Commented', icon: 'chatbubble-outline', tone: 'neutral' },
  query_raised: { title: 'Query raised', icon: 'help-circle-outline', tone: 'warning' },
  query_resolved: { title: 'Query resolved', icon: 'checkmark-circle-outline', tone: 'success' },
  kpi_value_corrected: {
    title: 'KPI value corrected',
    icon: 'stats-chart-outline',
    tone: 'warning',
  },
  fault_reported: { title: 'Fault reported', icon: 'flag-outline', tone: 'error' },
};

export function getEventAppearance({ type, subjectLabel }: TaskEvent): EventAppearance {
  const appearance = TASK_EVENT_TYPES[type];
  if (subjectLabel === null) return appearance;
  return {
    ...appearance,
    title: type === 'item_answered' ? subjectLabel : `${appearance.title}: ${subjectLabel}`,
  };
}
