/** The demo's checklists. Each item holds the answer that the assignee gives. */
import type { AnswerInput, ChecklistItemDefinition } from '../../src/schemas/checklists.js';
import type { PhotoScene } from './photos.js';

export interface DemoChecklistItem extends Partial<ChecklistItemDefinition> {
  answer?: AnswerInput;
  photo?: PhotoScene;
}

function createTickItem(label: string): DemoChecklistItem {
  return { label, kind: 'tick', required: true, answer: { checked: true } };
}

export const FORKLIFT_CHECKLIST: DemoChecklistItem[] = [
  createTickItem('Tyres and forks show no damage'),
  createTickItem('Horn, lights and reversing alarm work'),
  {
    label: 'Battery charge',
    kind: 'number',
    required: true,
    min: 0,
    max: 100,
    unit: '%',
    answer: { numberValue: 86 },
  },
  {
    label: 'Brakes hold on the ramp',
    kind: 'pass_fail',
    required: true,
    answer: { result: 'pass' },
  },
  { label: 'Photo of the truck', kind: 'photo', required: true, photo: 'forklift' },
];

export const VAN_CHECKLIST: DemoChecklistItem[] = [
  createTickItem('Mirrors and windscreen are clean'),
  {
    label: 'Lights and indicators',
    kind: 'pass_fail',
    required: true,
    answer: { result: 'fail', note: 'Left brake light is out.' },
  },
  {
    label: 'Odometer',
    kind: 'number',
    required: true,
    min: 0,
    unit: 'km',
    answer: { numberValue: 48_215 },
  },
  {
    label: 'Fuel level',
    kind: 'choice',
    options: ['Full', 'Half', 'Reserve'],
    answer: { textValue: 'Half' },
  },
  { label: 'Photo of the van', kind: 'photo', required: true, photo: 'van' },
];

export const COLD_ROOM_CHECKLIST: DemoChecklistItem[] = [
  {
    label: 'Air temperature',
    kind: 'number',
    required: true,
    min: -30,
    max: 30,
    expectedMin: 2,
    expectedMax: 5,
    unit: '°C',
    answer: { numberValue: 3.5 },
  },
  createTickItem('Door seals are intact'),
  { label: 'Photo of the thermometer', kind: 'photo', required: true, photo: 'thermometer' },
];

export const STOCK_COUNT_CHECKLIST: DemoChecklistItem[] = [
  {
    label: 'Pallets counted',
    kind: 'number',
    required: true,
    min: 0,
    answer: { numberValue: 142 },
  },
  createTickItem('Every pallet label can be read'),
  {
    label: 'Differences found',
    kind: 'text',
    answer: { textValue: 'Two pallets in the wrong bay.' },
  },
  { label: 'Photo of the aisle', kind: 'photo', photo: 'racking' },
];
