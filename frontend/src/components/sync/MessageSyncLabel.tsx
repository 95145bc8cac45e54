/** Marks a comment or a query that the server does not have yet. */
import type { ReactElement } from 'react';

import { useMessageSyncStatus } from '../../hooks/useOutbox';
import IconLabel from '../common/IconLabel';

interface MessageSyncLabelProps {
  taskId: string;
  messageId: string;
}

const STATUS_LABELS = {
  pending: { label: 'Waiting to send', icon: 'cloud-upload-outline' },
  failed: { label: 'Not sent', icon: 'alert-circle-outline', tone: 'error' },
} as const;

export default function MessageSyncLabel({
  taskId,
  messageId,
}: MessageSyncLabelProps): ReactElement | null {
  const status = useMessageSyncStatus(taskId, messageId);
  return status === 'synced' ? null : <IconLabel {...STATUS_LABELS[status]} />;
}
