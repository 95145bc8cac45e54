/** Schemas of the task lists' filters. */
import { z } from 'zod';

import {
  createIdListSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampInputSchema,
} from './common.js';
import { taskStatusSchema } from './tasks.js';

const MAX_BATCH_SIZE = 100;

export const taskListQuerySchema = pageQuerySchema.extend({
  scope: z
    .enum(['assigned', 'following', 'team', 'everyone'])
    .meta({ id: 'TaskScope' })
    .default('everyone'),
  status: z
    .enum([...taskStatusSchema.options, 'unfinished', 'takeable'])
    .optional()
    .meta({
      description:
        "`unfinished` is every status except approved. `takeable` is another member's unstarted, non-private task on an asset.",
    }),
  assigneeId: idSchema.optional(),
  assetId: idSchema.optional(),
  text: createTextSchema(0, 120).optional(),
  dueFrom: timestampInputSchema.optional(),
  dueBefore: timestampInputSchema.optional(),
  order: z.enum(['asc', 'desc']).default('asc').meta({ description: 'Direction of dueAt.' }),
});

export const taskBatchQuerySchema = z.object({
  ids: z
    .string()
    .meta({ description: `At most ${MAX_BATCH_SIZE} task ids, separated by commas.` })
    .transform((text) => text.split(','))
    .pipe(createIdListSchema(MAX_BATCH_SIZE)),
});

export type TaskListQuery = z.output<typeof taskListQuerySchema>;
