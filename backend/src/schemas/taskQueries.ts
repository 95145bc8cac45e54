/** Schemas of the queries raised on a task. */
import { z } from 'zod';

import { idSchema, requiredLongTextSchema, timestampSchema } from './common.js';
import { taskVersionsSchema, taskWriteSchema } from './taskWrites.js';

export const taskQuerySchema = z
  .object({
    id: z.string(),
    raisedBy: z.string(),
    text: z.string(),
    photoKey: z.string().nullable(),
    status: z.enum(['open', 'resolved']),
    answer: z.string().nullable(),
    resolvedBy: z.string().nullable(),
    resolvedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'TaskQuery' });

export const raiseQuerySchema = taskWriteSchema
  .extend({
    id: idSchema.optional(),
    text: requiredLongTextSchema,
    photoKey: idSchema.nullable().default(null),
  })
  .meta({ id: 'RaiseTaskQueryInput' });

export const resolveQuerySchema = taskWriteSchema
  .extend({ answer: requiredLongTextSchema })
  .meta({ id: 'ResolveTaskQueryInput' });

export const taskQueryResultSchema = taskQuerySchema
  .extend(taskVersionsSchema.shape)
  .meta({ id: 'TaskQueryResult' });

export const taskQueryParamsSchema = z.object({ id: idSchema, queryId: idSchema });

export type TaskQuery = z.output<typeof taskQuerySchema>;
export type RaiseQueryInput = z.output<typeof raiseQuerySchema>;
export type ResolveQueryInput = z.output<typeof resolveQuerySchema>;
