/** The SOPs of the demo depot. Their ids are fixed, so that other seed data can refer to them. */
import type { DemoMemberKey } from './demoMembers.js';
import type { PhotoScene } from './photos.js';

export interface DemoSop {
  id: string;
  title: string;
  author: DemoMemberKey;
  steps: { text: string; photo?: PhotoScene }[];
}

export const DEMO_SOPS = {
  forkliftCheck: {
    id: '50b00000-0000-4000-8000-000000000001',
    title: 'Inspect a forklift before use',
    author: 'marcus',
    steps: [
      { text: 'Park on level ground, lower the forks and take the key out.' },
      {
        text: 'Walk round the truck. Look for cuts in the tyres and fluid on the floor.',
        photo: 'forklift',
      },
      { text: 'Check both forks for cracks at the heel, and that the locking pins are seated.' },
      { text: 'Sit down, fasten the belt and sound the horn.' },
      { text: 'Raise the mast fully and lower it. It should move without jerking.' },
      {
        text: 'If anything fails, hang a red tag on the wheel and hand the key to your supervisor.',
      },
    ],
  },
  putAway: {
    id: '50b00000-0000-4000-8000-000000000002',
    title: 'Put a pallet into the racking',
    author: 'marcus',
    steps: [
      { text: 'Check that the pallet has no broken boards and that the wrap is tight.' },
      { text: 'Compare its weight with the load notice at the end of the aisle.' },
      { text: 'Stop square to the bay before you lift. Never turn with the load raised.' },
      { text: 'Set it down with the same overhang on the front and back beams.', photo: 'racking' },
      { text: 'Lower the forks, look behind you and reverse out.' },
    ],
  },
  rackingInspection: {
    id: '50b00000-0000-4000-8000-000000000003',
    title: 'Look over the racking for damage',
    author: 'marcus',
    steps: [
      { text: 'Close the aisle with a cone at each end.' },
      { text: 'Look at every upright from the floor to the first beam. Photograph any dent.' },
      { text: 'Check that each beam has a safety pin at both ends.' },
      { text: 'Unload a damaged bay and tape it off before you open the aisle.' },
    ],
  },
  vanCheck: {
    id: '50b00000-0000-4000-8000-000000000004',
    title: 'Check a van before the route',
    author: 'priya',
    steps: [
      {
        text: "Start at the driver's door and walk clockwise. Photograph new damage.",
        photo: 'van',
      },
      { text: 'Check the tread and sidewall of each tyre.' },
      { text: 'Switch on the lights and hazards, and walk round again.' },
      { text: 'Check the oil, coolant and screen wash.' },
      { text: 'Pull on each load strap, then lock the rear doors.' },
      { text: 'Test the brakes at walking pace before you reach the gate.' },
    ],
  },
  handOver: {
    id: '50b00000-0000-4000-8000-000000000005',
    title: 'Hand over a delivery',
    author: 'priya',
    steps: [
      { text: 'Match the name and address to the delivery note before you unload.' },
      { text: 'Count the parcels together with the customer.' },
      { text: 'Write any shortage or damage on the note, and photograph it.' },
      { text: 'Get a signature and a printed name.' },
    ],
  },
  spill: {
    id: '50b00000-0000-4000-8000-000000000006',
    title: 'Deal with a spill',
    author: 'dana',
    steps: [
      {
        text: 'Keep people and vehicles away. If you do not know what it is, call your supervisor.',
      },
      { text: 'Put on the gloves and goggles from the yellow spill kit.' },
      { text: 'Cover the nearest drain, then lay pads from the edge of the spill inwards.' },
      { text: 'Bag the used pads, and tell your supervisor what the kit is missing.' },
    ],
  },
} satisfies Record<string, DemoSop>;

export type DemoSopKey = keyof typeof DEMO_SOPS;
