/** The values and rules of the job role editor. */
import * as v from 'valibot';

import type { CreateJobRoleInput, JobRole } from '../api';
import { createNameSchema, createRequiredTextSchema } from './validation';

export const MAX_ROLE_ENTRY_COUNT = 100;
const MAX_RESPONSIBILITY_LENGTH = 1000;

export const JOB_ROLE_SCHEMA = v.object({
  name: createNameSchema(),
  responsibilities: v.array(
    createRequiredTextSchema('Enter a responsibility, or remove it.', MAX_RESPONSIBILITY_LENGTH),
  ),
  activities: v.array(
    v.object({
      id: v.string(),
      name: createNameSchema('Name the activity, or delete it.'),
      sopIds: v.pipe(
        v.array(v.string()),
        v.maxLength(MAX_ROLE_ENTRY_COUNT, `Choose up to ${MAX_ROLE_ENTRY_COUNT} SOPs.`),
      ),
      /** `sopIds` as it was loaded. Undefined for a new activity. */
      baseSopIds: v.optional(v.array(v.string())),
    }),
  ),
  skills: v.array(
    v.object({ name: createNameSchema('Name the skill, or remove it.'), level: v.number() }),
  ),
});

export type JobRoleValues = v.InferInput<typeof JOB_ROLE_SCHEMA>;

export const EMPTY_JOB_ROLE: JobRoleValues = {
  name: '',
  responsibilities: [],
  activities: [],
  skills: [],
};

export function createJobRoleValues(jobRole: JobRole | undefined): JobRoleValues {
  if (!jobRole) return EMPTY_JOB_ROLE;
  const { name, responsibilities, skills, activities } = jobRole;
  return {
    name,
    responsibilities,
    skills,
    activities: activities.map((activity) => ({ ...activity, baseSopIds: activity.sopIds })),
  };
}

/** Omits unedited `sopIds`, so that an SOP which was linked during the edit stays linked. */
export function convertToJobRoleInput(values: JobRoleValues): CreateJobRoleInput {
  return {
    ...values,
    activities: values.activities.map(({ sopIds, baseSopIds, ...activity }) => ({
      ...activity,
      sopIds: sopIds.join() === baseSopIds?.join() ? undefined : sopIds,
    })),
  };
}
