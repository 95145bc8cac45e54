/** Schemas of an SOP, its steps and its versions. */
import { z } from 'zod';

import {
  hasUniqueValues,
  idSchema,
  nameSchema,
  requiredLongTextSchema,
  timestampSchema,
} from './common.js';
import { mediaSchema } from './media.js';
import {
  baseVersionSchema,
  editIdInputSchema,
  editIdSchema,
  versionNumberSchema,
} from './versions.js';

const MAX_STEP_COUNT = 200;

const sopStepSchema = z
  .object({
    id: z.string(),
    order: z.int(),
    text: z.string(),
    mediaKey: z.string().nullable(),
    mediaType: mediaSchema.shape.type.nullable(),
    mediaDurationMs: z.int().nullable(),
  })
  .meta({ id: 'SopStep' });

export const capturedStepSchema = sopStepSchema
  .pick({ id: true, order: true, text: true })
  .extend({ sopTitle: z.string() })
  .meta({ id: 'CapturedStep' });

export const sopSummarySchema = z
  .object({
    id: z.string(),
    title: z.string(),
    activityId: z
      .string()
      .nullable()
      .meta({ description: 'The first activity that was linked to it.' }),
    version: z.int(),
    stepCount: z.int(),
    updatedAt: timestampSchema,
    updatedBy: z.string(),
    requiredVersion: z
      .int()
      .nullable()
      .meta({ description: 'The newest version that members were asked to acknowledge.' }),
    acknowledgedVersion: z
      .int()
      .nullable()
      .meta({ description: 'The newest version that the caller acknowledged.' }),
    isAcknowledgementPending: z.boolean(),
    editId: editIdSchema,
  })
  .meta({ id: 'SopSummary' });

export const sopSchema = sopSummarySchema
  .extend({
    isDeleted: z
      .boolean()
      .meta({ description: 'A deleted SOP stays readable while a task links to it.' }),
    steps: z.array(sopStepSchema),
  })
  .meta({ id: 'Sop' });

export const sopVersionSummarySchema = z
  .object({
    version: z.int(),
    title: z.string(),
    stepCount: z.int(),
    createdBy: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'SopVersionSummary' });

export const sopVersionSchema = sopVersionSummarySchema
  .extend({ steps: z.array(sopStepSchema) })
  .meta({ id: 'SopVersion' });

export const sopVersionParamsSchema = z.object({
  id: idSchema,
  version: z.coerce.number().pipe(versionNumberSchema),
});

export const sopUsageSchema = z
  .object({ jobRoleNames: z.array(z.string()), unfinishedTaskCount: z.int(), seriesCount: z.int() })
  .meta({ id: 'SopUsage' });

const sopStepInputSchema = z.object({
  id: idSchema
    .optional()
    .meta({ description: 'Pass the id of a step that stays, so that versions can be compared.' }),
  text: requiredLongTextSchema,
  mediaKey: idSchema.nullish(),
});

const editableFieldsSchema = z.object({
  title: nameSchema,
  activityId: idSchema.nullish(),
  steps: z
    .array(sopStepInputSchema)
    .min(1)
    .max(MAX_STEP_COUNT)
    .refine((steps) => hasUniqueValues(steps.flatMap(({ id }) => id ?? [])), 'ids must be unique'),
  requestAcknowledgement: z.boolean().optional(),
  editId: editIdInputSchema,
});

export const createSopSchema = editableFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreateSopInput' });

export const updateSopSchema = editableFieldsSchema
  .partial()
  .extend({ baseVersion: baseVersionSchema })
  .meta({ id: 'UpdateSopInput' });

export type SopStep = z.output<typeof sopStepSchema>;
export type SopStepInput = z.output<typeof sopStepInputSchema>;
export type CapturedStep = z.output<typeof capturedStepSchema>;
export type SopSummary = z.output<typeof sopSummarySchema>;
export type Sop = z.output<typeof sopSchema>;
export type SopVersionSummary = z.output<typeof sopVersionSummarySchema>;
export type SopVersion = z.output<typeof sopVersionSchema>;
export type SopUsage = z.output<typeof sopUsageSchema>;
export type CreateSopInput = z.output<typeof createSopSchema>;
export type UpdateSopInput = z.output<typeof updateSopSchema>;
