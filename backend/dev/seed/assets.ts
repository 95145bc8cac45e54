/** Seeds the demo's vehicles, machines and places. */
import { randomUUID } from 'node:crypto';

import { insertAssets } from '../../src/services/assets/writeAssets.js';
import type { DemoWorkspace } from './workspace.js';

export const DEMO_ASSETS = {
  van1: { id: randomUUID(), name: 'Van 1', type: 'vehicle', location: 'North yard' },
  van2: { id: randomUUID(), name: 'Van 2', type: 'vehicle', location: 'North yard' },
  van3: { id: randomUUID(), name: 'Van 3', type: 'vehicle', location: 'North yard' },
  forklift1: { id: randomUUID(), name: 'Forklift 1', type: 'machine', location: 'Dock 1' },
  forklift2: { id: randomUUID(), name: 'Forklift 2', type: 'machine', location: 'Dock 4' },
  wrapper: { id: randomUUID(), name: 'Pallet wrapper', type: 'machine', location: 'Packing area' },
  coldRoom: {
    id: randomUUID(),
    name: 'Cold room',
    type: 'place',
    location: 'Warehouse, east side',
  },
  dock3: { id: randomUUID(), name: 'Dock 3', type: 'place', location: 'Loading bay' },
} as const;

export function seedAssets(demo: DemoWorkspace): Promise<void> {
  return insertAssets(demo.getContext('dana'), Object.values(DEMO_ASSETS));
}
