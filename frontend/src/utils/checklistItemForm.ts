/** Converts a checklist item's definition to and from its form, and validates that form. */

import * as v from 'valibot';

import type { ChecklistItemDefinition } from '../api';
import { copyItemDefinition } from './checklistRules';
import {
  createNameSchema,
  createOptionalTextSchema,
  DECIMAL_SCHEMA,
  MAX_NAME_LENGTH,
} from './validation';

/** An item in an editor. One that is already on a task has its `id`, and so keeps its answer. */
export type ChecklistItemDraft = ChecklistItemDefinition & { id?: string; isKpiSource?: boolean };

export const MAX_CHECKLIST_ITEM_COUNT = 500;
export const CHECKLIST_LIMIT_MESSAGE = `A checklist holds up to ${MAX_CHECKLIST_ITEM_COUNT} items.`;
const MAX_OPTION_COUNT = 50;

const NO_BOUNDS = { min: null, max: null, expectedMin: null, expectedMax: null };

export const NEW_CHECKLIST_ITEM: ChecklistItemDefinition = {
  label: '',
  kind: 'tick',
  required: true,
  ...NO_BOUNDS,
  unit: null,
  options: [],
};

function parseOptions(optionsText: string): string[] {
  return [
    ...new Set(
      optionsText
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean),
    ),
  ];
}

function isOrdered(lowerBound: number | null, upperBound: number | null): boolean {
  return lowerBound === null || upperBound === null || lowerBound <= upperBound;
}

const ANY_BOUND_SCHEMA = v.nullable(v.union([v.number(), v.nan()]));
const BOUND_SCHEMA = v.nullable(DECIMAL_SCHEMA);

// A field that the chosen kind hides accepts any value, because nobody could correct it.
const COMMON_ENTRIES = {
  label: createNameSchema('Enter what to check.'),
  required: v.boolean(),
  min: ANY_BOUND_SCHEMA,
  max: ANY_BOUND_SCHEMA,
  expectedMin: ANY_BOUND_SCHEMA,
  expectedMax: ANY_BOUND_SCHEMA,
  unit: v.string(),
  optionsText: v.string(),
};

const NUMBER_ITEM_SCHEMA = v.pipe(
  v.object({
    ...COMMON_ENTRIES,
    kind: v.literal('number'),
    min: BOUND_SCHEMA,
    max: BOUND_SCHEMA,
    expectedMin: BOUND_SCHEMA,
    expectedMax: BOUND_SCHEMA,
    unit: createOptionalTextSchema(MAX_NAME_LENGTH),
  }),
  v.forward(
    v.check(
      (item) => isOrdered(item.expectedMin, item.expectedMax),
      'This is below the start of the range.',
    ),
    ['expectedMax'],
  ),
  v.forward(
    v.check((item) => isOrdered(item.min, item.max), 'This is below the minimum.'),
    ['max'],
  ),
  v.forward(
    v.check(
      (item) => isOrdered(item.min, item.expectedMin ?? item.expectedMax),
      'This would reject expected readings.',
    ),
    ['min'],
  ),
  v.forward(
    v.check(
      (item) => isOrdered(item.expectedMax ?? item.expectedMin, item.max),
      'This would reject expected readings.',
    ),
    ['max'],
  ),
);

const CHOICE_ITEM_SCHEMA = v.object({
  ...COMMON_ENTRIES,
  kind: v.literal('choice'),
  optionsText: v.pipe(
    v.string(),
    v.transform(parseOptions),
    v.minLength(2, 'Enter at least two different options.'),
    v.maxLength(MAX_OPTION_COUNT, `Enter ${MAX_OPTION_COUNT} options or fewer.`),
    v.everyItem(
      (option) => option.length <= MAX_NAME_LENGTH,
      `Keep each option to ${MAX_NAME_LENGTH} characters.`,
    ),
  ),
});

export const CHECKLIST_ITEM_SCHEMA = v.variant('kind', [
  v.object({ ...COMMON_ENTRIES, kind: v.picklist(['tick', 'pass_fail', 'photo', 'text']) }),
  NUMBER_ITEM_SCHEMA,
  CHOICE_ITEM_SCHEMA,
]);

export const CHECKLIST_SCHEMA = v.pipe(
  v.custom<ChecklistItemDraft[]>(Array.isArray),
  v.maxLength(MAX_CHECKLIST_ITEM_COUNT, CHECKLIST_LIMIT_MESSAGE),
);

type ChecklistItemFormValues = Omit<ChecklistItemDefinition, 'unit' | 'options'> & {
  unit: string;
  optionsText: string;
};

export function createItemFormValues(item: ChecklistItemDefinition): ChecklistItemFormValues {
  const { unit, options, ...fields } = copyItemDefinition(item);
  return { ...fields, unit: unit ?? '', optionsText: options.join('\n') };
}

/** Clears the fields that do not apply to the chosen kind. */
export function buildItemDefinition({
  optionsText,
  ...values
}: ChecklistItemFormValues): ChecklistItemDefinition {
  const isNumber = values.kind === 'number';
  return {
    ...values,
    ...(isNumber ? {} : NO_BOUNDS),
    label: values.label.trim(),
    unit: isNumber ? values.unit.trim() || null : null,
    options: values.kind === 'choice' ? parseOptions(optionsText) : [],
  };
}
