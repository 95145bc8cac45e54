/** The demo's one-off tasks, which cover every status. */
import type { DEMO_ASSETS } from './assets.js';
import {
  COLD_ROOM_CHECKLIST,
  FORKLIFT_CHECKLIST,
  STOCK_COUNT_CHECKLIST,
  VAN_CHECKLIST,
  type DemoChecklistItem,
} from './demoChecklists.js';
import type { DemoMemberKey } from './demoMembers.js';
import type { DemoSopKey } from './demoSops.js';
import type { PhotoScene } from './photos.js';

export interface DemoTask {
  title: string;
  description?: string;
  creator: DemoMemberKey;
  assignee: DemoMemberKey;
  dueInHours: number;
  asset?: keyof typeof DEMO_ASSETS;
  sop?: DemoSopKey;
  checklist?: DemoChecklistItem[];
  /** A submitted task has every item answered. */
  answeredItemCount?: number;
  comments?: { author: DemoMemberKey; body: string; mention?: DemoMemberKey }[];
  query?: { text: string; photo?: PhotoScene; answer?: string };
  delegation?: { to: DemoMemberKey; reason: string };
  submittedNote?: string;
  review?: { decision: 'approve' | 'return'; note: string };
}

export const DEMO_TASKS: DemoTask[] = [
  {
    title: 'Forklift 2 pre-shift check',
    sop: 'forkliftCheck',
    asset: 'forklift2',
    description: 'Do this before the first lift. Tag the truck out if anything fails.',
    creator: 'marcus',
    assignee: 'tomas',
    dueInHours: 2,
    checklist: FORKLIFT_CHECKLIST,
    answeredItemCount: 3,
    comments: [
      {
        author: 'aisha',
        body: '@Tomás Rivera the brakes felt soft at the end of my shift.',
        mention: 'tomas',
      },
      { author: 'tomas', body: 'Thanks. I will try them on the ramp before I load anything.' },
    ],
    query: {
      text: 'Charger 1 is taken. Can I use the one by dock 4?',
      answer: 'Yes, it was tested last week.',
    },
  },
  {
    title: 'Cold room temperature check',
    asset: 'coldRoom',
    creator: 'marcus',
    assignee: 'tomas',
    dueInHours: 4,
    checklist: COLD_ROOM_CHECKLIST,
  },
  {
    title: 'Clear the fire exit by dock 3',
    asset: 'dock3',
    description: 'Empty pallets are stacked against the door.',
    creator: 'marcus',
    assignee: 'tomas',
    dueInHours: -2,
  },
  {
    title: 'Count stock in aisle C',
    creator: 'marcus',
    assignee: 'tomas',
    dueInHours: 3,
    checklist: STOCK_COUNT_CHECKLIST,
    submittedNote: 'Counted from the floor.',
    review: { decision: 'return', note: 'The top level is missing. Please count it too.' },
  },
  {
    title: 'Replace the floor markings in bay 2',
    creator: 'marcus',
    assignee: 'tomas',
    dueInHours: 50,
  },
  {
    title: 'Restock the packing benches',
    creator: 'marcus',
    assignee: 'tomas',
    dueInHours: 26,
    delegation: { to: 'ben', reason: 'I am on the loading dock all day tomorrow.' },
  },
  {
    title: 'Forklift 1 pre-shift check',
    sop: 'forkliftCheck',
    asset: 'forklift1',
    creator: 'marcus',
    assignee: 'aisha',
    dueInHours: 1,
    checklist: FORKLIFT_CHECKLIST,
    submittedNote: 'All fine. Topped up the battery water.',
  },
  {
    title: 'Inspect the racking in aisle F',
    sop: 'rackingInspection',
    creator: 'marcus',
    assignee: 'ben',
    dueInHours: 28,
    query: {
      text: 'One upright is dented near the floor. Should I unload the bay?',
      photo: 'racking',
    },
  },
  {
    title: 'Cold room check after the power cut',
    asset: 'coldRoom',
    creator: 'marcus',
    assignee: 'ben',
    dueInHours: -24,
    checklist: COLD_ROOM_CHECKLIST,
    submittedNote: 'The room stayed in range.',
    review: { decision: 'approve', note: 'Thanks for the quick check.' },
  },
  {
    title: 'Van 3 walk-round',
    sop: 'vanCheck',
    asset: 'van3',
    creator: 'priya',
    assignee: 'lena',
    dueInHours: 1,
    checklist: VAN_CHECKLIST,
    submittedNote: 'Needs a bulb before the afternoon run.',
  },
  {
    title: 'Van 1 walk-round',
    sop: 'vanCheck',
    asset: 'van1',
    creator: 'priya',
    assignee: 'omar',
    dueInHours: 5,
    checklist: VAN_CHECKLIST,
  },
  {
    title: 'Hand in the signed delivery notes',
    creator: 'priya',
    assignee: 'grace',
    dueInHours: -20,
  },
  { title: "Plan next week's shifts", creator: 'dana', assignee: 'marcus', dueInHours: 5 },
  {
    title: 'Spot-check the stock in aisle A',
    creator: 'dana',
    assignee: 'marcus',
    dueInHours: 3,
    checklist: STOCK_COUNT_CHECKLIST,
    answeredItemCount: 1,
  },
  {
    title: 'Book the yearly service for the vans',
    creator: 'dana',
    assignee: 'priya',
    dueInHours: 72,
  },
  { title: 'Renew the site insurance', creator: 'dana', assignee: 'dana', dueInHours: 6 },
];
