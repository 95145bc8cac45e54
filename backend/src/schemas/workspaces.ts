/** Schemas of a workspace and its settings. */
import { z } from 'zod';

import { isTimeZoneName } from '../policies/timeZones.js';
import { emailSchema, phoneSchema, regionSchema } from './auth.js';
import { nameSchema, timestampSchema } from './common.js';
import { inviteCodeSchema, optionalNameSchema } from './members.js';
import { weekdaySchema } from './recurrence.js';

const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZoneName, 'timeZone must be an IANA name such as Europe/Berlin');

const notifyPrefsSchema = z
  .object({
    newTask: z.boolean(),
    update: z.boolean(),
    query: z.boolean(),
    mention: z.boolean(),
    approval: z.boolean(),
  })
  .meta({ id: 'NotifyPrefs' });

export const workspaceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    contactEmail: z.string(),
    contactPhone: z.string(),
    accentColor: z.string(),
    notifyPrefs: notifyPrefsSchema,
    timeZone: z.string(),
    workingDays: z.array(z.int()).meta({ description: 'ISO weekdays: Monday is 1.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Workspace' });

const detailsSchema = z.object({
  name: nameSchema,
  contactEmail: emailSchema,
  contactPhone: phoneSchema,
  region: regionSchema,
});

export const createWorkspaceSchema = detailsSchema
  .extend({ timeZone: timeZoneSchema.default('UTC'), displayName: optionalNameSchema })
  .meta({ id: 'CreateWorkspaceInput' });

export const joinWorkspaceSchema = z
  .object({ code: inviteCodeSchema, displayName: optionalNameSchema })
  .meta({ id: 'JoinWorkspaceInput' });

export const updateWorkspaceSchema = detailsSchema
  .extend({
    timeZone: timeZoneSchema,
    accentColor: z
      .string()
      .trim()
      .regex(/^#[0-9A-Fa-f]{6}$/, 'accentColor must have the format #RRGGBB')
      .toUpperCase(),
    notifyPrefs: notifyPrefsSchema.partial(),
    workingDays: z
      .array(weekdaySchema)
      .min(1)
      .max(7)
      .overwrite((weekdays) => [...new Set(weekdays)].sort((a, b) => a - b)),
  })
  .partial()
  .meta({ id: 'UpdateWorkspaceInput' });

export type NotifyPrefs = z.output<typeof notifyPrefsSchema>;
export type Workspace = z.output<typeof workspaceSchema>;
export type CreateWorkspaceInput = z.output<typeof createWorkspaceSchema>;
export type JoinWorkspaceInput = z.output<typeof joinWorkspaceSchema>;
export type UpdateWorkspaceInput = z.output<typeof updateWorkspaceSchema>;
