/** The member on whose behalf a request runs. */

export type AppRole = 'admin' | 'manager' | 'employee';

export const APP_ROLE_LABELS: Record<AppRole, string> = {
  admin: 'Admin',
  manager: 'Manager',
  employee: 'Employee',
};

export interface Caller {
  id: string;
  workspaceId: string;
  displayName: string;
  appRole: AppRole;
  managerId: string | null;
  jobRoleId: string | null;
}
