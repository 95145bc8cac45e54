/** What a task's card says, as data, so that its accessibility label can say the same. */

import type { TaskSummary } from '../../api';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberLookup } from '../../hooks/useMembers';
import { useTaskSyncStatus } from '../../hooks/useOutbox';
import type { SyncStatus } from '../../hooks/useOutbox';
import { useCurrentMember } from '../../hooks/useSession';
import type { Tone } from '../../styles/theme';
import { describeRecurrence } from '../../utils/recurrence';
import type { IconName } from '../common/Icon';
import { SYNC_BADGES } from '../sync/SyncBadge';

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
    syncStatus !== 'synced' && SYNC_BADGES[syncStatus],
  ];
  return badges.filter((badge) => badge !== false);
}

export function useTaskCardContent(task: TaskSummary): TaskCardContent {
  const { formatDateTime } = useFormatters();
  const { getMemberName } = useMemberLookup();
  const isAssignedToMe = useCurrentMember().id === task.assigneeId;
  const syncStatus = useTaskSyncStatus(task.id);

  const details: (CardLabel | false)[] = [
    {
      icon: 'time-outline',
      label: formatDateTime(task.dueAt),
      tone: task.status === 'overdue' ? 'error' : undefined,
    },
    !isAssignedToMe && { icon: 'person-outline', label: getMemberName(task.assigneeId) },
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
