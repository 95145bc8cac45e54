/** Schemas of failed checks and of the open faults that they cause. */
import { z } from 'zod';

import { idSchema, pageQuerySchema, timestampSchema } from './common.js';

export const faultReportSchema = z
  .object({
    id: z.string(),
    sourceTaskId: z.string().nullable().meta({ description: 'Null once that task is deleted.' }),
    label: z.string(),
    reading: z
      .string()
      .nullable()
      .meta({ description: 'The number with its unit. Null for a pass_fail item.' }),
    note: z.string().nullable(),
    photoKey: z.string().nullable(),
    isWithdrawn: z.boolean().meta({ description: 'The answer is no longer flagged.' }),
    reportedBy: z.string(),
    reportedAt: timestampSchema,
  })
  .meta({ id: 'FaultReport' });

export const faultSchema = z
  .object({
    assetId: z.string().nullable(),
    followUp: z
      .object({
        taskId: z.string(),
        assigneeId: z.string(),
        reportCount: z.int(),
        latestReport: faultReportSchema,
      })
      .nullable()
      .meta({ description: 'Null when the caller may not see the follow-up task.' }),
  })
  .meta({ id: 'Fault' });

export const faultListQuerySchema = pageQuerySchema.extend({ assetId: idSchema.optional() });

export type FaultReport = z.output<typeof faultReportSchema>;
export type Fault = z.output<typeof faultSchema>;
export type FaultListQuery = z.output<typeof faultListQuerySchema>;
