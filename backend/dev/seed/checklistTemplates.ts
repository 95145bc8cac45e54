/** The demo depot's checklist templates. */
import { createChecklistTemplate } from '../../src/services/checklists/checklistTemplates.js';
import { DEPOT_PACK } from '../../src/services/starterPacks/packs/depot.js';
import type { DemoWorkspace } from './workspace.js';

export async function seedChecklistTemplates(demo: DemoWorkspace): Promise<void> {
  for (const template of DEPOT_PACK.checklistTemplates) {
    await createChecklistTemplate(demo.getContext('dana'), template);
  }
}
