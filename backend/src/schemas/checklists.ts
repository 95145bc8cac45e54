/** Schemas of checklist items: their definition, their answer, and both together on a task. */
import { z } from 'zod';

import {
  createTextSchema,
  decimalSchema,
  hasUniqueValues,
  idSchema,
  longTextSchema,
  nameSchema,
} from './common.js';
import { photoSourceSchema } from './media.js';
import {
  deviceSopVersionSchema,
  fieldWriteSchema,
  overwrittenFieldsSchema,
  taskVersionsSchema,
} from './taskWrites.js';

export const MAX_CHECKLIST_ITEM_COUNT = 500;
const MAX_OPTION_COUNT = 50;

const itemKindSchema = z
  .enum(['tick', 'number', 'photo', 'pass_fail', 'text', 'choice'])
  .meta({ id: 'ChecklistItemKind' });
const checkResultSchema = z.enum(['pass', 'fail', 'not_checked']).meta({ id: 'CheckResult' });
const boundSchema = decimalSchema.nullable().default(null);

function isOrderedRange(min: number | null, max: number | null): boolean {
  return min === null || max === null || min <= max;
}

const definitionInputSchema = z
  .object({
    label: nameSchema,
    kind: itemKindSchema,
    required: z.boolean().default(false),
    min: boundSchema,
    max: boundSchema,
    expectedMin: boundSchema,
    expectedMax: boundSchema,
    unit: createTextSchema(0, 120).nullable().default(null),
    options: z
      .array(nameSchema)
      .max(MAX_OPTION_COUNT)
      .refine(hasUniqueValues, 'options must be unique')
      .default([]),
  })
  .refine((item) => isOrderedRange(item.min, item.max), {
    path: ['max'],
    error: 'max must not be less than min',
  })
  .refine((item) => isOrderedRange(item.expectedMin, item.expectedMax), {
    path: ['expectedMax'],
    error: 'expectedMax must not be less than expectedMin',
  })
  .refine((item) => item.kind !== 'choice' || item.options.length >= 2, {
    path: ['options'],
    error: 'a choice item requires at least 2 options',
  });

/** The checklist of a template, series or KPI in a request. */
export const checklistDefinitionInputSchema = z
  .array(definitionInputSchema.meta({ id: 'ChecklistItemDefinitionInput' }))
  .max(MAX_CHECKLIST_ITEM_COUNT);

export const checklistItemInputSchema = definitionInputSchema
  .safeExtend({ id: idSchema.optional() })
  .meta({ id: 'ChecklistItemInput' });

/** The checklist of a task in a request. An item that keeps its id and kind keeps its answer. */
export const checklistInputSchema = z
  .array(checklistItemInputSchema)
  .max(MAX_CHECKLIST_ITEM_COUNT)
  .refine(
    (items) => hasUniqueValues(items.flatMap((item) => item.id ?? [])),
    'item ids must be unique',
  );

export const checklistItemDefinitionSchema = z
  .object({
    label: z.string(),
    kind: itemKindSchema,
    required: z.boolean(),
    min: z.number().nullable(),
    max: z.number().nullable(),
    expectedMin: z.number().nullable(),
    expectedMax: z.number().nullable(),
    unit: z.string().nullable(),
    options: z.array(z.string()),
  })
  .meta({ id: 'ChecklistItemDefinition' });

const answerSchema = z.object({
  checked: z.boolean(),
  numberValue: decimalSchema.nullable(),
  textValue: longTextSchema
    .nullable()
    .meta({ description: 'The answer of a text item, or the selected option of a choice item.' }),
  result: checkResultSchema.nullable(),
  note: longTextSchema.nullable(),
  photoKey: idSchema.nullable(),
});

export const checklistItemSchema = checklistItemDefinitionSchema
  .extend({
    id: z.string(),
    order: z.int(),
    isKpiSource: z.boolean(),
    photoSource: photoSourceSchema.nullable(),
    ...answerSchema.shape,
  })
  .meta({ id: 'ChecklistItem' });

export const checklistItemParamsSchema = z.object({ id: idSchema, itemId: idSchema });

export const answerInputSchema = fieldWriteSchema
  .extend({ ...answerSchema.partial().shape, sopVersion: deviceSopVersionSchema })
  .meta({ id: 'ChecklistAnswerInput' });

export const checklistItemResultSchema = checklistItemSchema
  .extend(taskVersionsSchema.shape)
  .meta({ id: 'ChecklistItemResult' });

export const answerResultSchema = checklistItemResultSchema
  .extend({ overwrittenFields: overwrittenFieldsSchema })
  .meta({ id: 'ChecklistAnswerResult' });

export type ChecklistItemDefinition = z.output<typeof checklistItemDefinitionSchema>;
export type ChecklistItemInput = z.output<typeof checklistItemInputSchema>;
export type ChecklistAnswer = z.output<typeof answerSchema>;
export type ChecklistItem = z.output<typeof checklistItemSchema>;
export type AnswerInput = z.output<typeof answerInputSchema>;
export type AnswerResult = z.output<typeof answerResultSchema>;
