/** The badge of an app role. */
import type { ReactElement } from 'react';

import type { AppRole } from '../../api';
import type { Tone } from '../../styles/theme';
import { APP_ROLE_LABELS } from '../../utils/appRoles';
import Badge from '../common/Badge';

interface AppRoleBadgeProps {
  appRole: AppRole;
}

const APP_ROLE_TONES: Record<AppRole, Tone> = {
  admin: 'violet',
  manager: 'info',
  employee: 'neutral',
};

export default function AppRoleBadge({ appRole }: AppRoleBadgeProps): ReactElement {
  return <Badge label={APP_ROLE_LABELS[appRole]} tone={APP_ROLE_TONES[appRole]} />;
}
