/** The depot pack's checklists in the demo. Each item holds the answer that the assignee gives. */
import type { AnswerInput, ChecklistItemDefinition } from '../../src/schemas/checklists.js';
import type { ChecklistTemplateInput } from '../../src/schemas/checklistTemplates.js';
import { DEPOT_TEMPLATES } from '../../src/services/starterPacks/packs/depot.js';
import type { PhotoScene } from './photos.js';

export interface DemoChecklistItem extends Partial<ChecklistItemDefinition> {
  answer?: AnswerInput;
  photo?: PhotoScene;
}

const TICKED: DemoChecklistItem = { answer: { checked: true } };
const PASSED: DemoChecklistItem = { answer: { result: 'pass' } };

function addAnswers(
  { items }: ChecklistTemplateInput,
  answers: DemoChecklistItem[],
): DemoChecklistItem[] {
  return items.map((item, index) => ({ ...item, ...answers[index] }));
}

export const FORKLIFT_CHECKLIST = addAnswers(DEPOT_TEMPLATES.forklift, [
  TICKED,
  TICKED,
  { answer: { numberValue: 86 } },
  PASSED,
  { photo: 'forklift' },
]);

export const VAN_CHECKLIST = addAnswers(DEPOT_TEMPLATES.van, [
  TICKED,
  { answer: { result: 'fail', note: 'Left brake light is out.' } },
  PASSED,
  PASSED,
  { answer: { numberValue: 48_215 } },
  { answer: { textValue: 'Half' } },
  { photo: 'van' },
]);

export const COLD_ROOM_CHECKLIST = addAnswers(DEPOT_TEMPLATES.coldRoom, [
  { answer: { numberValue: 3.5 } },
  TICKED,
  { photo: 'thermometer' },
]);

export const STOCK_COUNT_CHECKLIST = addAnswers(DEPOT_TEMPLATES.stockCount, [
  { answer: { numberValue: 142 } },
  TICKED,
  { answer: { textValue: 'Two pallets in the wrong bay.' } },
  { photo: 'racking' },
]);
