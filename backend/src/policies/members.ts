/** The member on whose behalf a request runs. */

export type AppRole = 'admin' | 'manager' | 'employee';

export interface Caller {
  id: string;
  workspaceId: string;
  displayName: string;
  appRole: AppRole;
  managerId: string | null;
  jobRoleId: string | null;
}
