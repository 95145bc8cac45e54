/** Schemas of the comments on a task. */
import { z } from 'zod';

import { createIdListSchema, idSchema, requiredLongTextSchema, timestampSchema } from './common.js';
import { taskVersionsSchema, taskWriteSchema } from './taskWrites.js';

const MAX_MENTION_COUNT = 200;

export const commentSchema = z
  .object({
    id: z.string(),
    parentId: z.string().nullable(),
    authorId: z.string(),
    body: z.string(),
    mentionIds: z.array(z.string()),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Comment' });

export const commentInputSchema = taskWriteSchema
  .extend({
    id: idSchema.optional(),
    parentId: idSchema.nullable().default(null),
    body: requiredLongTextSchema,
    mentionIds: createIdListSchema(MAX_MENTION_COUNT).default([]),
  })
  .meta({ id: 'CommentInput' });

export const commentResultSchema = commentSchema
  .extend(taskVersionsSchema.shape)
  .meta({ id: 'CommentResult' });

export type Comment = z.output<typeof commentSchema>;
export type CommentInput = z.output<typeof commentInputSchema>;
