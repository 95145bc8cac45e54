/** The icon of a banner or toast of each tone, so that its meaning does not rest on colour alone. */

import type { ToastTone } from '../../utils/toast';
import type { IconName } from './Icon';

export const NOTICE_ICONS: Record<ToastTone, IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  warning: 'warning',
  error: 'alert-circle',
};
