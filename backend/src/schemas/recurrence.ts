/** Schemas of a task's recurrence. */
import { z } from 'zod';

/** An ISO weekday: Monday is 1. */
export const weekdaySchema = z.int().min(1).max(7);

export const periodTypeSchema = z.enum(['daily', 'weekly', 'monthly']).meta({ id: 'PeriodType' });

export const recurrenceSchema = z
  .enum(['none', ...periodTypeSchema.options])
  .meta({ id: 'Recurrence' });

export const recurrenceRuleSchema = z
  .strictObject({
    weekdays: z.array(weekdaySchema).min(1).max(7).optional(),
    weekday: weekdaySchema.optional(),
    dayOfMonth: z.int().min(1).max(31).optional(),
    interval: z.int().min(1).max(60).optional(),
  })
  .meta({ id: 'RecurrenceRule' });

/** Whether an edit or a deletion applies to one occurrence, or to it and all later ones. */
export const seriesScopeSchema = z.enum(['this', 'future']).meta({ id: 'SeriesScope' });

export type RecurrenceRule = z.output<typeof recurrenceRuleSchema>;
export type PeriodType = z.output<typeof periodTypeSchema>;
export type SeriesScope = z.output<typeof seriesScopeSchema>;
