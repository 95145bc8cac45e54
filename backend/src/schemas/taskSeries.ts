/** Schemas of a series of recurring tasks. */
import { z } from 'zod';

import { dateSchema, timestampSchema } from './common.js';
import { periodTypeSchema, recurrenceRuleSchema } from './recurrence.js';

export const taskSeriesSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    creatorId: z.string(),
    assigneeId: z.string(),
    assetId: z.string().nullable(),
    recurrence: periodTypeSchema,
    recurrenceRule: recurrenceRuleSchema,
    dueTime: z.string().meta({ description: "HH:mm:ss in the workspace's time zone." }),
    pause: z
      .object({ from: z.string(), until: z.string() })
      .nullable()
      .meta({ description: 'The current or upcoming pause. Both dates are inclusive.' }),
    stoppedAt: timestampSchema.nullable(),
    canEdit: z.boolean(),
  })
  .meta({ id: 'TaskSeries' });

export const pauseInputSchema = z
  .object({ from: dateSchema, until: dateSchema })
  .refine(({ from, until }) => from <= until, {
    path: ['until'],
    error: 'until must not be before from',
  })
  .meta({ id: 'SeriesPauseInput' });

export type TaskSeries = z.output<typeof taskSeriesSchema>;
export type PauseInput = z.output<typeof pauseInputSchema>;
