/** What a task's card says, as data, so that its accessibility label can say the same. */

import type { TaskSummary } from '../../api';
import { useFormatters } from '../../hooks/useFormatters';
import { useTaskSyncStatus } from '../../hooks/useOutbox';
import type { SyncStatus } from '../../hooks/useOutbox';
import type { Tone } from '../../styles/theme';
import { describeRecurrence } from '../../utils/recurrence';
import type { IconName } from '../common/Icon';

interface CardLabel {
  icon: IconName;
  label: string;
  tone?: Tone;
}

interface TaskCardContent {
  icon: IconName;
  details: CardLabel[];
  badges: CardLabel[];
}

function getBadges(task: TaskSummary, syncStatus: SyncStatus): CardLabel[] {
  const badges: (CardLabel | false)[] = [
    task.isNotDone &&
      task.status === 'submitted' && {
        icon: 'hourglass-outline',
        label: 'Awaiting review',
        tone: 'violet',
      },
    task.flaggedItemCount > 0 && {
      icon: 'flag',
      label: `${task.flaggedItemCount} flagged`,
      tone: 'error',
    },
    syncStatus === 'pending' && {
      icon: 'cloud-upload-outline',
      label: 'Pending sync',
      tone: 'warning',
    },
    syncStatus === 'failed' && { icon: 'alert-circle', label: 'Sync failed', tone: 'error' },
  ];
  return badges.filter((badge) => badge !== false);
}

export function useTaskCardContent(task: TaskSummary): TaskCardContent {
  const { formatDateTime } = useFormatters();
  const syncStatus = useTaskSyncStatus(task.id);

  const details: (CardLabel | false)[] = [
    {
      icon: 'time-outline',
      label: formatDateTime(task.dueAt),
      tone: task.status === 'overdue' ? 'error' : undefined,
    },
    task.recurrence !== 'none' && {
      icon: 'repeat',
      label: describeRecurrence(task.recurrence, task.recurrenceRule),
    },
    task.isPrivate && task.kpiId === null && { icon: 'lock-closed-outline', label: 'Private' },
  ];

  return {
    icon: task.kpiId ? 'stats-chart-outline' : 'clipboard-outline',
    details: details.filter((detail) => detail !== false),
    badges: getBadges(task, syncStatus),
  };
}
