/** The filter label, icon and colour of each notification type, in the order of the filter chips. */

import type { NotificationType } from '../../api';
import type { Tone } from '../../styles/theme';
import type { IconName } from '../common/Icon';

export const NOTIFICATION_TYPES: Record<
  NotificationType,
  { label: string; icon: IconName; tone: Tone }
> = {
  new_task: { label: 'New tasks', icon: 'add-circle-outline', tone: 'info' },
  mention: { label: 'Mentions', icon: 'at', tone: 'violet' },
  query: { label: 'Queries', icon: 'help-circle-outline', tone: 'warning' },
  approval: { label: 'Approvals', icon: 'checkmark-done-outline', tone: 'success' },
  fault: { label: 'Faults', icon: 'warning-outline', tone: 'error' },
  update: { label: 'Updates', icon: 'pulse-outline', tone: 'neutral' },
  sop: { label: 'SOPs', icon: 'footsteps-outline', tone: 'info' },
};
