/** Schemas of a KPI's definition. */
import { z } from 'zod';

import { checklistDefinitionInputSchema, checklistItemDefinitionSchema } from './checklists.js';
import { createTextSchema, decimalSchema, idSchema, nameSchema } from './common.js';
import { periodTypeSchema } from './recurrence.js';

const MAX_GRACE_HOURS = 720;

const directionSchema = z.enum(['higher', 'lower']).meta({ id: 'KpiDirection' });

export const kpiSummarySchema = z
  .object({
    id: z.string(),
    jobRoleId: z.string(),
    name: z.string(),
    unit: z.string(),
    target: z.number(),
    direction: directionSchema,
    period: periodTypeSchema,
    isArchived: z.boolean(),
  })
  .meta({ id: 'KpiSummary' });

export const kpiSchema = kpiSummarySchema
  .extend({
    sourceItemLabel: z.string(),
    checklistItems: z.array(checklistItemDefinitionSchema),
    graceHours: z.int(),
    hasTasks: z.boolean().meta({ description: 'Once true, period cannot change.' }),
  })
  .meta({ id: 'Kpi' });

const editableFieldsSchema = z.object({
  jobRoleId: idSchema,
  name: nameSchema,
  target: decimalSchema.min(0),
  period: periodTypeSchema,
  unit: createTextSchema(0, 120).optional(),
  direction: directionSchema.optional(),
  sourceItemLabel: nameSchema.optional().meta({ description: 'Defaults to name.' }),
  checklistItems: checklistDefinitionInputSchema
    .optional()
    .meta({ description: 'Defaults to one required number item named by sourceItemLabel.' }),
  graceHours: z.int().min(0).max(MAX_GRACE_HOURS).optional(),
});

export const createKpiSchema = editableFieldsSchema.meta({ id: 'CreateKpiInput' });

export const updateKpiSchema = editableFieldsSchema
  .partial()
  .extend({ isArchived: z.boolean().optional() })
  .meta({ id: 'UpdateKpiInput' });

export type KpiSummary = z.output<typeof kpiSummarySchema>;
export type Kpi = z.output<typeof kpiSchema>;
export type CreateKpiInput = z.output<typeof createKpiSchema>;
export type UpdateKpiInput = z.output<typeof updateKpiSchema>;
