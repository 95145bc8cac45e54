/** Schemas of playbook pages. */
import { z } from 'zod';

import {
  createIdListSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './common.js';
import { baseVersionSchema, editIdInputSchema, editIdSchema } from './versions.js';

export const MAX_PAGE_BYTES = 500 * 1024;
const MAX_PAGE_COUNT = 10_000;

export const pageOrderSchema = z.int32().min(0);

export const playbookPageSummarySchema = z
  .object({
    id: z.string(),
    section: z.string(),
    title: z.string(),
    order: z.int().meta({
      description: 'Position in the whole playbook. Sections are ordered by their first page.',
    }),
    version: z.int(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'PlaybookPageSummary' });

export const playbookPageSchema = playbookPageSummarySchema
  .extend({ bodyHtml: z.string(), editId: editIdSchema })
  .meta({ id: 'PlaybookPage' });

const editableFieldsSchema = z.object({
  section: nameSchema,
  title: nameSchema,
  bodyHtml: createTextSchema(0, MAX_PAGE_BYTES),
  order: pageOrderSchema.max(MAX_PAGE_COUNT).optional(),
  editId: editIdInputSchema,
});

export const createPlaybookPageSchema = editableFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreatePlaybookPageInput' });

export const updatePlaybookPageSchema = editableFieldsSchema
  .partial()
  .extend({ baseVersion: baseVersionSchema })
  .meta({ id: 'UpdatePlaybookPageInput' });

export const playbookOutlineSchema = z
  .object({
    sections: z
      .array(z.object({ name: nameSchema, pageIds: createIdListSchema(MAX_PAGE_COUNT) }))
      .max(MAX_PAGE_COUNT),
  })
  .meta({ id: 'PlaybookOutlineInput' });

export type PlaybookPageSummary = z.output<typeof playbookPageSummarySchema>;
export type PlaybookPage = z.output<typeof playbookPageSchema>;
export type CreatePlaybookPageInput = z.output<typeof createPlaybookPageSchema>;
export type UpdatePlaybookPageInput = z.output<typeof updatePlaybookPageSchema>;
export type PlaybookOutlineInput = z.output<typeof playbookOutlineSchema>;
