/** The parts of the account endpoints' answers that the session reads. */

export type AppRole = 'admin' | 'manager' | 'employee';

export interface Member {
  id: string;
  displayName: string;
  appRole: AppRole;
  jobRoleId: string | null;
  managerId: string | null;
  active: boolean;
}

export interface Me {
  account: { id: string };
  member: Member | null;
  workspace: { id: string; name: string; accentColor: string; timeZone: string } | null;
}
