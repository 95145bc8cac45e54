/** The form options that the job role editor shares with its sections. */

import { EMPTY_JOB_ROLE, JOB_ROLE_SCHEMA } from '../../utils/jobRoleForm';
import { createValidationOptions } from '../forms/useAppForm';

export const JOB_ROLE_FORM_OPTIONS = {
  defaultValues: EMPTY_JOB_ROLE,
  ...createValidationOptions(JOB_ROLE_SCHEMA),
};
