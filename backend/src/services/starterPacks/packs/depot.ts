/** The starter pack for a depot. */
import {
  defineTemperatureItem,
  defineTemplate,
  type PackDefinition,
  type PackJobRole,
  type PackKpi,
  type PackSop,
} from '../packDefinition.js';

export const DEPOT_SOPS = {
  forkliftCheck: {
    title: 'Inspect a forklift before use',
    steps: [
      'Park on level ground, lower the forks and take the key out.',
      'Walk round the truck. Look for cuts in the tyres and fluid on the floor.',
      'Check both forks for cracks at the heel, and that the locking pins are seated.',
      'Sit down, fasten the belt and sound the horn.',
      'Raise the mast fully and lower it. It should move without jerking.',
      'If anything fails, hang a red tag on the wheel and hand the key to your supervisor.',
    ],
  },
  putAway: {
    title: 'Put a pallet into the racking',
    steps: [
      'Check that the pallet has no broken boards and that the wrap is tight.',
      'Compare its weight with the load notice at the end of the aisle.',
      'Stop square to the bay before you lift. Never turn with the load raised.',
      'Set it down with the same overhang on the front and back beams.',
      'Lower the forks, look behind you and reverse out.',
    ],
  },
  rackingInspection: {
    title: 'Look over the racking for damage',
    steps: [
      'Close the aisle with a cone at each end.',
      'Look at every upright from the floor to the first beam. Photograph any dent.',
      'Check that each beam has a safety pin at both ends.',
      'Unload a damaged bay and tape it off before you open the aisle.',
    ],
  },
  vanCheck: {
    title: 'Check a van before the route',
    steps: [
      "Start at the driver's door and walk clockwise. Photograph new damage.",
      'Check the tread and sidewall of each tyre.',
      'Switch on the lights and hazards, and walk round again.',
      'Check the oil, coolant and screen wash.',
      'Pull on each load strap, then lock the rear doors.',
      'Test the brakes at walking pace before you reach the gate.',
    ],
  },
  handOver: {
    title: 'Hand over a delivery',
    steps: [
      'Match the name and address to the delivery note before you unload.',
      'Count the parcels together with the customer.',
      'Write any shortage or damage on the note, and photograph it.',
      'Get a signature and a printed name.',
    ],
  },
  spill: {
    title: 'Deal with a spill',
    steps: [
      'Keep people and vehicles away. If you do not know what it is, call your supervisor.',
      'Put on the gloves and goggles from the yellow spill kit.',
      'Cover the nearest drain, then lay pads from the edge of the spill inwards.',
      'Bag the used pads, and tell your supervisor what the kit is missing.',
    ],
  },
} satisfies Record<string, PackSop>;

export const DEPOT_KPIS = {
  palletsMoved: {
    name: 'Pallets moved',
    unit: 'pallets',
    target: 50,
    direction: 'higher',
    period: 'daily',
  },
  putAwayAccuracy: {
    name: 'Put-away accuracy',
    unit: '%',
    target: 98,
    direction: 'higher',
    period: 'weekly',
  },
  stockDamaged: {
    name: 'Stock damaged',
    unit: 'cases',
    target: 4,
    direction: 'lower',
    period: 'monthly',
  },
  deliveriesOnTime: {
    name: 'Deliveries on time',
    unit: '%',
    target: 95,
    direction: 'higher',
    period: 'daily',
  },
  fuelUse: { name: 'Fuel use', unit: 'l/100 km', target: 11, direction: 'lower', period: 'weekly' },
  safetyWalks: {
    name: 'Safety walks',
    unit: 'walks',
    target: 5,
    direction: 'higher',
    period: 'weekly',
  },
} satisfies Record<string, PackKpi>;

export const DEPOT_JOB_ROLES = {
  operator: {
    name: 'Forklift operator',
    responsibilities: [
      'Unload and put away each delivery on the day it arrives',
      'Drive only a truck that has passed its check',
      'Report damage to stock or racking at once',
    ],
    activities: [
      { name: 'Start of shift', sops: [DEPOT_SOPS.forkliftCheck] },
      { name: 'Goods in', sops: [DEPOT_SOPS.putAway] },
      { name: 'Housekeeping', sops: [DEPOT_SOPS.rackingInspection, DEPOT_SOPS.spill] },
    ],
    skills: [
      { name: 'Counterbalance truck', level: 4 },
      { name: 'Manual handling', level: 3 },
      { name: 'Stock counting', level: 2 },
    ],
    kpis: [DEPOT_KPIS.palletsMoved, DEPOT_KPIS.putAwayAccuracy, DEPOT_KPIS.stockDamaged],
  },
  driver: {
    name: 'Delivery driver',
    responsibilities: [
      'Deliver every order complete and within its time slot',
      'Keep the van roadworthy and clean',
      'Bring back a signed note for each stop',
    ],
    activities: [
      { name: 'Before the route', sops: [DEPOT_SOPS.vanCheck] },
      { name: 'On the route', sops: [DEPOT_SOPS.handOver, DEPOT_SOPS.spill] },
    ],
    skills: [
      { name: 'Defensive driving', level: 4 },
      { name: 'Securing a load', level: 3 },
      { name: 'Customer care', level: 3 },
    ],
    kpis: [DEPOT_KPIS.deliveriesOnTime, DEPOT_KPIS.fuelUse],
  },
  supervisor: {
    name: 'Shift supervisor',
    responsibilities: [
      'Plan each shift and cover absences',
      "Review the day's checks before the shift ends",
      'Take unsafe equipment out of use',
    ],
    activities: [{ name: 'Safety walk', sops: [DEPOT_SOPS.rackingInspection, DEPOT_SOPS.spill] }],
    skills: [
      { name: 'Risk assessment', level: 4 },
      { name: 'Coaching', level: 4 },
      { name: 'First aid', level: 3 },
    ],
    kpis: [DEPOT_KPIS.safetyWalks],
  },
} satisfies Record<string, PackJobRole>;

export const DEPOT_TEMPLATES = {
  forklift: defineTemplate('Forklift pre-use check', [
    { label: 'Tyres and forks show no damage', kind: 'tick' },
    { label: 'Horn, lights and reversing alarm work', kind: 'tick' },
    { label: 'Battery charge', kind: 'number', unit: '%', min: 0, max: 100, expectedMin: 30 },
    { label: 'Brakes hold on the ramp', kind: 'pass_fail' },
    { label: 'Photo of the truck', kind: 'photo' },
  ]),
  van: defineTemplate('Van walk-around check', [
    { label: 'Mirrors and windscreen are clean', kind: 'tick' },
    { label: 'Lights and indicators', kind: 'pass_fail' },
    { label: 'Tyres and wheels', kind: 'pass_fail' },
    { label: 'Brakes and steering', kind: 'pass_fail' },
    { label: 'Odometer', kind: 'number', unit: 'km', min: 0 },
    { label: 'Fuel level', kind: 'choice', options: ['Full', 'Half', 'Reserve'], required: false },
    { label: 'Photo of the van', kind: 'photo' },
  ]),
  coldRoom: defineTemplate('Cold room round', [
    defineTemperatureItem('Air temperature', 2, 5),
    { label: 'Door seals are intact', kind: 'tick' },
    { label: 'Photo of the thermometer', kind: 'photo' },
  ]),
  stockCount: defineTemplate('Stock count', [
    { label: 'Pallets counted', kind: 'number', min: 0 },
    { label: 'Every pallet label can be read', kind: 'tick' },
    { label: 'Differences found', kind: 'text', required: false },
    { label: 'Photo of the aisle', kind: 'photo', required: false },
  ]),
};

export const DEPOT_PACK: PackDefinition = {
  name: 'Depot',
  summary: 'Vehicle and forklift checks, racking, deliveries and spills.',
  sops: Object.values(DEPOT_SOPS),
  jobRoles: Object.values(DEPOT_JOB_ROLES),
  checklistTemplates: Object.values(DEPOT_TEMPLATES),
  playbookPage: {
    section: 'Safety',
    title: 'Daily checks and defects',
    topics: [
      {
        heading: 'Before you drive',
        points: [
          'Scan the code on the van or truck, and do its check while you stand beside it.',
          'Record what you find. Nobody is blamed for a failed check.',
        ],
      },
      {
        heading: 'When something fails',
        points: [
          'Mark the item as failed, say what is wrong and add a photo.',
          'A fault in the brakes, steering, tyres, lights or forks means that it does not move. Give the key to your supervisor.',
          'Only a supervisor puts it back into use.',
        ],
      },
      {
        heading: 'At the end of the shift',
        points: [
          'Report every knock and near miss, even one that left no mark.',
          'Refuel or plug in, park in the marked bay and return the key.',
        ],
      },
    ],
  },
};
