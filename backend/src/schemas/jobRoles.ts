/** Schemas of a job role with its skills and activities. */
import { z } from 'zod';

import {
  createIdListSchema,
  createTextSchema,
  hasUniqueValues,
  idSchema,
  nameSchema,
} from './common.js';

const MAX_ENTRY_COUNT = 100;

const skillSchema = z.object({ name: nameSchema, level: z.int().min(1).max(5) });

const activitySchema = z
  .object({ id: z.string(), name: z.string(), sopIds: z.array(z.string()) })
  .meta({ id: 'Activity' });

export const jobRoleSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    responsibilities: z.array(z.string()),
    skills: z.array(z.object({ name: z.string(), level: z.int() }).meta({ id: 'Skill' })),
    activities: z.array(activitySchema),
    memberCount: z.int(),
  })
  .meta({ id: 'JobRole' });

export const myRoleSchema = z.object({ jobRole: jobRoleSchema.nullable() }).meta({ id: 'MyRole' });

export const jobRoleUsageSchema = z
  .object({ memberCount: z.int(), inviteCount: z.int(), kpiCount: z.int() })
  .meta({ id: 'JobRoleUsage' });

const activityInputSchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
  sopIds: createIdListSchema(MAX_ENTRY_COUNT)
    .optional()
    .meta({ description: 'Without it, an existing activity keeps its SOPs.' }),
});

const editableFieldsSchema = z.object({
  name: nameSchema,
  responsibilities: z.array(createTextSchema(1, 1000)).max(MAX_ENTRY_COUNT).optional(),
  skills: z.array(skillSchema).max(MAX_ENTRY_COUNT).optional(),
  activities: z
    .array(activityInputSchema)
    .max(MAX_ENTRY_COUNT)
    .refine(
      (activities) => hasUniqueValues(activities.flatMap(({ id }) => id ?? [])),
      'ids must be unique',
    )
    .optional(),
});

export const createJobRoleSchema = editableFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreateJobRoleInput' });

export const updateJobRoleSchema = editableFieldsSchema
  .partial()
  .meta({ id: 'UpdateJobRoleInput' });

export type Skill = z.output<typeof skillSchema>;
export type Activity = z.output<typeof activitySchema>;
export type ActivityInput = z.output<typeof activityInputSchema>;
export type JobRole = z.output<typeof jobRoleSchema>;
export type JobRoleUsage = z.output<typeof jobRoleUsageSchema>;
export type CreateJobRoleInput = z.output<typeof createJobRoleSchema>;
export type UpdateJobRoleInput = z.output<typeof updateJobRoleSchema>;
