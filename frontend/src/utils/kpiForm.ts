/** Converts a KPI to and from its form, and validates that form. */

import * as v from 'valibot';

import type { CreateKpiInput, Kpi } from '../api';
import { CHECKLIST_SCHEMA, NEW_CHECKLIST_ITEM } from './checklistItemForm';
import type { ChecklistItemDraft } from './checklistItemForm';
import { copyItemDefinition } from './checklistRules';
import {
  createNameSchema,
  createOptionalTextSchema,
  MAX_NAME_LENGTH,
  REQUIRED_DECIMAL_SCHEMA,
} from './validation';

const MAX_GRACE_HOURS = 720;
const GRACE_HOURS_MESSAGE = `Enter a whole number from 0 to ${MAX_GRACE_HOURS}.`;

/** In the form, a source item with a blank label or unit follows the KPI's name or unit. */
interface KpiChecklistValues {
  name: string;
  unit: string;
  checklistItems: ChecklistItemDraft[];
}

function getSourceDefaults({ name, unit }: KpiChecklistValues): {
  label: string;
  unit: string | null;
} {
  return { label: name.trim() || 'Value', unit: unit.trim() || null };
}

export function applySourceDefaults(values: KpiChecklistValues): ChecklistItemDraft[] {
  const defaults = getSourceDefaults(values);
  return values.checklistItems.map((item) =>
    item.isKpiSource
      ? { ...item, label: item.label || defaults.label, unit: item.unit ?? defaults.unit }
      : item,
  );
}

export function removeSourceDefaults(values: KpiChecklistValues): ChecklistItemDraft[] {
  const defaults = getSourceDefaults(values);
  return values.checklistItems.map((item) => {
    const label = item.label === defaults.label ? '' : item.label;
    const unit = item.unit === defaults.unit ? null : item.unit;
    return item.isKpiSource ? { ...item, label, unit } : item;
  });
}

function hasUniqueSourceLabel(values: KpiChecklistValues): boolean {
  const numberItems = applySourceDefaults(values).filter(({ kind }) => kind === 'number');
  const sourceLabel = numberItems.find((item) => item.isKpiSource)?.label;
  return numberItems.filter(({ label }) => label === sourceLabel).length === 1;
}

export const KPI_SCHEMA = v.pipe(
  v.object({
    jobRoleId: v.pipe(v.string(), v.nonEmpty('Choose a job role.')),
    name: createNameSchema(),
    unit: createOptionalTextSchema(MAX_NAME_LENGTH),
    target: v.pipe(REQUIRED_DECIMAL_SCHEMA, v.minValue(0, 'A target cannot be negative.')),
    direction: v.picklist(['higher', 'lower']),
    period: v.picklist(['daily', 'weekly', 'monthly']),
    graceHours: v.nullable(
      v.pipe(
        v.number(GRACE_HOURS_MESSAGE),
        v.check(
          (hours) => Number.isInteger(hours) && hours >= 0 && hours <= MAX_GRACE_HOURS,
          GRACE_HOURS_MESSAGE,
        ),
      ),
      0,
    ),
    checklistItems: CHECKLIST_SCHEMA,
  }),
  v.forward(
    v.check(
      ({ target, direction }) => target !== 0 || direction === 'lower',
      'Enter a target above 0.',
    ),
    ['target'],
  ),
  v.forward(
    v.check(
      (values) => hasUniqueSourceLabel(values),
      "Another number has the same label as the KPI's value. Rename one.",
    ),
    ['checklistItems'],
  ),
);

type KpiFormValues = v.InferInput<typeof KPI_SCHEMA>;

export const NEW_KPI_VALUES: KpiFormValues = {
  jobRoleId: '',
  name: '',
  unit: '',
  target: null,
  direction: 'higher',
  period: 'daily',
  graceHours: 0,
  checklistItems: [{ ...NEW_CHECKLIST_ITEM, kind: 'number', isKpiSource: true }],
};

export function createKpiFormValues(kpi: Kpi): KpiFormValues {
  const { id, isArchived, hasTasks, sourceItemLabel, ...fields } = kpi;
  const checklistItems = kpi.checklistItems.map((item) => ({
    ...item,
    isKpiSource: item.kind === 'number' && item.label === sourceItemLabel,
  }));
  return { ...fields, checklistItems: removeSourceDefaults({ ...kpi, checklistItems }) };
}

/** `values` must have passed `KPI_SCHEMA`. */
export function buildKpiInput(values: KpiFormValues): CreateKpiInput {
  const items = applySourceDefaults(values);
  return {
    ...v.parse(KPI_SCHEMA, values),
    sourceItemLabel: items.find((item) => item.isKpiSource)?.label,
    checklistItems: items.map(copyItemDefinition),
  };
}
