/** The demo depot's checklist templates. */
import { checklistTemplateInputSchema } from '../../src/schemas/checklistTemplates.js';
import { createChecklistTemplate } from '../../src/services/checklists/checklistTemplates.js';
import {
  COLD_ROOM_CHECKLIST,
  FORKLIFT_CHECKLIST,
  STOCK_COUNT_CHECKLIST,
  VAN_CHECKLIST,
} from './demoChecklists.js';
import type { DemoWorkspace } from './workspace.js';

const DEMO_TEMPLATES = [
  { name: 'Forklift pre-use check', items: FORKLIFT_CHECKLIST },
  { name: 'Van walk-around check', items: VAN_CHECKLIST },
  { name: 'Cold room round', items: COLD_ROOM_CHECKLIST },
  { name: 'Stock count', items: STOCK_COUNT_CHECKLIST },
];

export async function seedChecklistTemplates(demo: DemoWorkspace): Promise<void> {
  for (const template of DEMO_TEMPLATES) {
    await createChecklistTemplate(
      demo.getContext('dana'),
      checklistTemplateInputSchema.parse(template),
    );
  }
}
