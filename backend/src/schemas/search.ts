/** Schemas of the search across tasks, comments, SOPs, playbook pages and assets. */
import { z } from 'zod';

import { assetSchema } from './assets.js';
import { createTextSchema, timestampSchema } from './common.js';
import { taskSummarySchema } from './tasks.js';

const DEFAULT_RESULT_COUNT = 5;
const MAX_RESULT_COUNT = 50;

const searchTextSchema = createTextSchema(0, 120).meta({
  description: 'Each word must start a word of the record. Order, case and accents are ignored.',
});

export const searchQuerySchema = z.object({
  text: searchTextSchema,
  kind: z
    .enum(['tasks', 'comments', 'sops', 'playbookPages', 'assets'])
    .meta({ id: 'SearchKind' })
    .optional()
    .meta({ description: 'Searches one kind, and leaves the others empty.' }),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_RESULT_COUNT)
    .default(DEFAULT_RESULT_COUNT)
    .meta({ description: 'The maximum number of results of each kind.' }),
});

const excerptSchema = z
  .string()
  .nullable()
  .meta({ description: 'The body text around its first match. Null if only the title matches.' });

const taskMatchSchema = taskSummarySchema
  .pick({
    id: true,
    title: true,
    status: true,
    assigneeId: true,
    assetId: true,
    dueAt: true,
    recurrence: true,
    isNotDone: true,
  })
  .extend({ excerpt: excerptSchema })
  .meta({
    id: 'TaskMatch',
    description: 'Of the equal tasks of one series or KPI and assignee, only the latest is listed.',
  });

const commentMatchSchema = z
  .object({
    id: z.string(),
    taskId: z.string(),
    taskTitle: z.string(),
    authorId: z.string(),
    createdAt: timestampSchema,
    excerpt: excerptSchema,
  })
  .meta({ id: 'CommentMatch' });

const sopMatchSchema = z
  .object({ id: z.string(), title: z.string(), excerpt: excerptSchema })
  .meta({ id: 'SopMatch' });

const playbookPageMatchSchema = z
  .object({ id: z.string(), title: z.string(), section: z.string(), excerpt: excerptSchema })
  .meta({ id: 'PlaybookPageMatch' });

const assetMatchSchema = assetSchema
  .pick({ id: true, name: true, type: true, location: true })
  .meta({ id: 'AssetMatch' });

function createMatchListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; hasMore: z.ZodBoolean }> {
  return z.object({ items: z.array(itemSchema), hasMore: z.boolean() });
}

export const searchResultsSchema = z
  .object({
    tasks: createMatchListSchema(taskMatchSchema),
    comments: createMatchListSchema(commentMatchSchema),
    sops: createMatchListSchema(sopMatchSchema),
    playbookPages: createMatchListSchema(playbookPageMatchSchema),
    assets: createMatchListSchema(assetMatchSchema),
  })
  .meta({ id: 'SearchResults' });

export type SearchQuery = z.output<typeof searchQuerySchema>;
export type SearchResults = z.output<typeof searchResultsSchema>;
export type SearchKind = keyof SearchResults;
export type Matches<Kind extends SearchKind> = SearchResults[Kind]['items'];
