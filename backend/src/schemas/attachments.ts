/** Schemas of the photos and voice notes attached to a task. */
import { z } from 'zod';

import { idSchema, timestampSchema } from './common.js';
import { mediaSchema } from './media.js';
import { taskVersionsSchema, taskWriteSchema } from './taskWrites.js';

export const MAX_SUBMISSION_PHOTO_COUNT = 10;

export const attachmentSchema = mediaSchema
  .extend({
    id: z.string(),
    stepId: z
      .string()
      .nullable()
      .meta({ description: 'The SOP step of a capture; null for a photo of the submission.' }),
    createdBy: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'TaskAttachment' });

export const attachmentInputSchema = taskWriteSchema
  .extend({
    id: idSchema.optional(),
    mediaKey: idSchema,
    stepId: idSchema.nullable().default(null),
  })
  .meta({ id: 'TaskAttachmentInput' });

export const attachmentResultSchema = attachmentSchema
  .extend(taskVersionsSchema.shape)
  .meta({ id: 'TaskAttachmentResult' });

export const attachmentParamsSchema = z.object({ id: idSchema, attachmentId: idSchema });

export type TaskAttachment = z.output<typeof attachmentSchema>;
export type AttachmentInput = z.output<typeof attachmentInputSchema>;
