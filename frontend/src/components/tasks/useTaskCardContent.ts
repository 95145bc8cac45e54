/** What a task's card says, as data, so that its accessibility label can say the same. */

import type { TaskSummary } from '../../api';
import { useAssetLookup } from '../../hooks/useAssets';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberLookup } from '../../hooks/useMembers';
import { useTaskSyncStatus } from '../../hooks/useOutbox';
import type { SyncStatus } from '../../hooks/useOutbox';
import { useReportedPeriod } from '../../hooks/useReportedPeriod';
import { useCurrentMember } from '../../hooks/useSession';
import type { Tone } from '../../styles/theme';
import { describeRecurrence } from '../../utils/recurrence';
import { ASSET_TYPES } from '../assets/assetTypes';
import type { IconName } from '../common/Icon';
import { SYNC_BADGES } from '../sync/SyncBadge';

interface CardLabel {
  icon: IconName;
  label: string;
  tone?: Tone;
}

interface TaskCardContent {
  tile: { icon: IconName; tone: Tone };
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
  const findAsset = useAssetLookup();
  const syncStatus = useTaskSyncStatus(task.id);

  const asset = findAsset(task.assetId);
  const defaultIcon = task.kpiId ? 'stats-chart-outline' : 'clipboard-outline';
  const reportedPeriod = useReportedPeriod(task);
  const details: (CardLabel | false)[] = [
    {
      icon: 'time-outline',
      label: formatDateTime(task.dueAt),
      tone: task.status === 'overdue' ? 'error' : undefined,
    },
    reportedPeriod !== null && { icon: 'calendar-outline', label: `Report ${reportedPeriod}` },
    asset !== undefined && { icon: 'cube-outline', label: asset.name },
    !isAssignedToMe && { icon: 'person-outline', label: getMemberName(task.assigneeId) },
    task.recurrence !== 'none' &&
      task.kpiId === null && {
        icon: 'repeat',
        label: describeRecurrence(task.recurrence, task.recurrenceRule),
      },
    task.isPrivate && task.kpiId === null && { icon: 'lock-closed-outline', label: 'Private' },
  ];

  return {
    tile: asset ? ASSET_TYPES[asset.type] : { icon: defaultIcon, tone: 'accent' },
    details: details.filter((detail) => detail !== false),
    badges: getBadges(task, syncStatus),
  };
}
