/** Fields that the requests and responses of all task writes share. */
import { z } from 'zod';

export const taskWriteSchema = z.object({
  // Any year is accepted and then clamped, so that a wrong device clock never rejects work.
  performedAt: z.iso
    .datetime({ offset: true })
    .transform((text) => new Date(text))
    .optional()
    .meta({ description: "The device's time of the action. Defaults to the time of receipt." }),
});

export const fieldWriteSchema = taskWriteSchema.extend({
  baseVersion: z
    .int32()
    .min(0)
    .optional()
    .meta({ description: 'The task version that the author saw.' }),
});

export const deviceSopVersionSchema = z.int32().min(1).optional().meta({
  description:
    'The SOP version on the device, kept if this write starts the task. Defaults to the current version.',
});

export const taskVersionsSchema = z.object({
  version: z.int().meta({ description: "The task's version after the request." }),
  previousVersion: z.int().meta({ description: "The task's version before the request." }),
});

export const overwrittenFieldsSchema = z.array(z.string()).meta({
  description: 'Fields that another session changed after baseVersion to a different value.',
});

export type TaskWriteInput = z.output<typeof taskWriteSchema>;
export type TaskVersions = z.output<typeof taskVersionsSchema>;
