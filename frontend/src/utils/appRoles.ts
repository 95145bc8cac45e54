/** The names of the app roles on screen. */

import type { AppRole } from '../api';

export const APP_ROLE_LABELS: Record<AppRole, string> = {
  admin: 'Admin',
  manager: 'Manager',
  employee: 'Employee',
};
