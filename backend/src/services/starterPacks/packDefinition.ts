/** The form in which a starter pack is written. */
import {
  checklistTemplateInputSchema,
  type ChecklistTemplateInput,
} from '../../schemas/checklistTemplates.js';
import type { ChecklistItemDefinition } from '../../schemas/checklists.js';
import type { Skill } from '../../schemas/jobRoles.js';
import type { StarterPack } from '../../schemas/setup.js';

export type PackSop = StarterPack['sops'][number];
export type PackKpi = StarterPack['jobRoles'][number]['kpis'][number];

export interface PackJobRole {
  name: string;
  responsibilities: string[];
  activities: { name: string; sops: PackSop[] }[];
  skills: Skill[];
  kpis: PackKpi[];
}

export interface PackDefinition extends Omit<StarterPack, 'id' | 'isAdded'> {
  jobRoles: PackJobRole[];
}

type PackItem = Pick<ChecklistItemDefinition, 'label' | 'kind'> & Partial<ChecklistItemDefinition>;

/** An item is required unless it says otherwise. */
export function defineTemplate(name: string, items: PackItem[]): ChecklistTemplateInput {
  return checklistTemplateInputSchema.parse({
    name,
    items: items.map((item) => ({ required: true, ...item })),
  });
}

/** A reading outside the expected range is accepted and flagged. */
export function defineTemperatureItem(
  label: string,
  expectedMin: number | null,
  expectedMax: number | null,
): PackItem {
  return { label, kind: 'number', unit: '°C', min: -40, max: 120, expectedMin, expectedMax };
}
