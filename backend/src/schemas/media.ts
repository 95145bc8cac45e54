/** Schemas of photo and audio uploads. */
import { z } from 'zod';

import { idSchema } from './common.js';

export const MAX_MEDIA_BYTES = 10 * 1024 * 1024;

export const photoSourceSchema = z.enum(['camera', 'library']).meta({ id: 'PhotoSource' });

export const mediaUploadSchema = z.object({
  mediaKey: idSchema.optional().meta({ description: 'A repeated mediaKey stores nothing.' }),
  source: photoSourceSchema.optional(),
});

export const mediaSchema = z
  .object({
    mediaKey: z.string(),
    type: z.enum(['image', 'audio']).meta({ id: 'MediaType' }),
    source: photoSourceSchema.nullable(),
    durationMs: z.int().nullable(),
  })
  .meta({ id: 'Media' });

export const mediaParamsSchema = z.object({ key: idSchema });
export const mediaQuerySchema = z.object({
  variant: z.enum(['original', 'thumbnail']).default('original'),
});

export type MediaUpload = z.output<typeof mediaUploadSchema>;
export type Media = z.output<typeof mediaSchema>;
