/** The depot pack's SOPs in the demo. Their ids are fixed, so that seed data can refer to them. */
import type { PackSop } from '../../src/services/starterPacks/packDefinition.js';
import { DEPOT_SOPS } from '../../src/services/starterPacks/packs/depot.js';
import type { DemoMemberKey } from './demoMembers.js';
import type { PhotoScene } from './photos.js';

export interface DemoSop {
  id: string;
  title: string;
  author: DemoMemberKey;
  steps: { text: string; photo?: PhotoScene }[];
}

function addPhotos(
  { title, steps }: PackSop,
  photosByStepIndex: Record<number, PhotoScene> = {},
): Pick<DemoSop, 'title' | 'steps'> {
  return { title, steps: steps.map((text, index) => ({ text, photo: photosByStepIndex[index] })) };
}

export const DEMO_SOPS = {
  forkliftCheck: {
    id: '50b00000-0000-4000-8000-000000000001',
    author: 'marcus',
    ...addPhotos(DEPOT_SOPS.forkliftCheck, { 1: 'forklift' }),
  },
  putAway: {
    id: '50b00000-0000-4000-8000-000000000002',
    author: 'marcus',
    ...addPhotos(DEPOT_SOPS.putAway, { 3: 'racking' }),
  },
  rackingInspection: {
    id: '50b00000-0000-4000-8000-000000000003',
    author: 'marcus',
    ...addPhotos(DEPOT_SOPS.rackingInspection),
  },
  vanCheck: {
    id: '50b00000-0000-4000-8000-000000000004',
    author: 'priya',
    ...addPhotos(DEPOT_SOPS.vanCheck, { 0: 'van' }),
  },
  handOver: {
    id: '50b00000-0000-4000-8000-000000000005',
    author: 'priya',
    ...addPhotos(DEPOT_SOPS.handOver),
  },
  spill: {
    id: '50b00000-0000-4000-8000-000000000006',
    author: 'dana',
    ...addPhotos(DEPOT_SOPS.spill),
  },
} satisfies Record<string, DemoSop>;

export type DemoSopKey = keyof typeof DEMO_SOPS;
