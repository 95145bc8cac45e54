/** Schemas of the review queue: submitted tasks and open queries. */
import { z } from 'zod';

import { checklistItemSchema } from './checklists.js';
import { pageQuerySchema } from './common.js';
import { taskQuerySchema } from './taskQueries.js';
import { taskSummarySchema } from './tasks.js';

export const MAX_REVIEW_VALUE_COUNT = 6;
export const MAX_REVIEW_EXCERPT_LENGTH = 300;

export const reviewTaskFiltersSchema = pageQuerySchema.extend({
  scope: z
    .enum(['direct', 'all'])
    .meta({
      id: 'ReviewScope',
      description:
        "`direct` is the caller's direct reports and, for an Admin, members without a manager.",
    })
    .default('direct'),
});

export const reviewTaskSchema = taskSummarySchema
  .extend({
    noteExcerpt: z
      .string()
      .nullable()
      .meta({ description: 'The start of the Submit note or of the Not done reason.' }),
    values: z.array(checklistItemSchema).meta({
      description: `Up to ${MAX_REVIEW_VALUE_COUNT} numbers and checks that did not pass. The KPI value and exceptions come first.`,
    }),
    valueCount: z.int(),
  })
  .meta({ id: 'ReviewTask' });

export const openTaskQuerySchema = taskQuerySchema
  .pick({ id: true, raisedBy: true, text: true, photoKey: true, createdAt: true })
  .extend({ taskId: z.string(), taskTitle: z.string() })
  .meta({ id: 'OpenTaskQuery' });

export type ReviewTaskFilters = z.output<typeof reviewTaskFiltersSchema>;
export type ReviewTask = z.output<typeof reviewTaskSchema>;
export type OpenTaskQuery = z.output<typeof openTaskQuerySchema>;
