/** The form values that a member and an invite share. */
import * as v from 'valibot';

export const POSITION_SCHEMA = v.object({
  appRole: v.picklist(['employee', 'manager', 'admin']),
  jobRoleId: v.nullable(v.string()),
  managerId: v.nullable(v.string()),
});

export const DEFAULT_POSITION: v.InferInput<typeof POSITION_SCHEMA> = {
  appRole: 'employee',
  jobRoleId: null,
  managerId: null,
};
