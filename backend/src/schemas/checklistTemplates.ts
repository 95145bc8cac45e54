/** Schemas of reusable checklists. */
import { z } from 'zod';

import { checklistDefinitionInputSchema, checklistItemDefinitionSchema } from './checklists.js';
import { idSchema, nameSchema } from './common.js';

export const checklistTemplateSchema = z
  .object({ id: z.string(), name: z.string(), items: z.array(checklistItemDefinitionSchema) })
  .meta({ id: 'ChecklistTemplate' });

export const checklistTemplateInputSchema = z
  .object({ name: nameSchema, items: checklistDefinitionInputSchema.min(1) })
  .meta({ id: 'ChecklistTemplateInput' });

export const createChecklistTemplateInputSchema = checklistTemplateInputSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreateChecklistTemplateInput' });

export type ChecklistTemplate = z.output<typeof checklistTemplateSchema>;
export type ChecklistTemplateInput = z.output<typeof checklistTemplateInputSchema>;
export type CreateChecklistTemplateInput = z.output<typeof createChecklistTemplateInputSchema>;
