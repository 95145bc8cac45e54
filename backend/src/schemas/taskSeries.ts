/** Schemas of a series of recurring tasks. */
import { z } from 'zod';

import { dateSchema, timestampSchema } from './common.js';
import { periodTypeSchema, recurrenceRuleSchema } from './recurrence.js';
import { taskSchema, updateTaskSchema } from './tasks.js';

export const taskSeriesSummarySchema = z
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
    nextDueAt: timestampSchema.meta({
      description: 'The first occurrence that has not been created. A pause can still skip it.',
    }),
    stoppedAt: timestampSchema.nullable(),
    canEdit: z.boolean(),
  })
  .meta({ id: 'TaskSeriesSummary' });

export const taskSeriesSchema = taskSeriesSummarySchema
  .extend(
    taskSchema.pick({
      description: true,
      isPrivate: true,
      sopId: true,
      followerIds: true,
      checklistItems: true,
    }).shape,
  )
  .meta({ id: 'TaskSeries' });

export const updateSeriesSchema = updateTaskSchema
  .omit({ scope: true, baseVersion: true, performedAt: true })
  .meta({ id: 'UpdateSeriesInput', description: 'Of dueAt, only the time of day is used.' });

export const pauseInputSchema = z
  .object({ from: dateSchema, until: dateSchema })
  .refine(({ from, until }) => from <= until, {
    path: ['until'],
    error: 'until must not be before from',
  })
  .meta({ id: 'SeriesPauseInput' });

export type TaskSeriesSummary = z.output<typeof taskSeriesSummarySchema>;
export type UpdateSeriesInput = z.output<typeof updateSeriesSchema>;
export type TaskSeries = z.output<typeof taskSeriesSchema>;
export type PauseInput = z.output<typeof pauseInputSchema>;
