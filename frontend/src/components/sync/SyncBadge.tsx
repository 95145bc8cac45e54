/** Marks a task whose changes the server does not have yet. */
import type { ReactElement } from 'react';

import { useTaskSyncStatus } from '../../hooks/useOutbox';
import Badge from '../common/Badge';

interface SyncBadgeProps {
  taskId: string;
}

export const SYNC_BADGES = {
  pending: { label: 'Pending sync', tone: 'warning', icon: 'cloud-upload-outline' },
  failed: { label: 'Not synced', tone: 'error', icon: 'alert-circle-outline' },
} as const;

export default function SyncBadge({ taskId }: SyncBadgeProps): ReactElement | null {
  const status = useTaskSyncStatus(taskId);
  return status === 'synced' ? null : <Badge {...SYNC_BADGES[status]} />;
}
