/** The starter pack for a cleaning team. */
import { defineTemplate, type PackDefinition, type PackSop } from '../packDefinition.js';

const SOPS = {
  washroom: {
    title: 'Clean a washroom',
    steps: [
      'Knock, put out the closed sign and put on gloves.',
      'Flush each toilet, apply toilet cleaner and leave it to work.',
      'Empty the bins, and refill soap, towels and paper.',
      'Clean basins, taps and door handles with a yellow cloth. Leave disinfectant on for the time on its label.',
      'Scrub and flush the toilets. Wipe the handles and seats with a red cloth.',
      'Mop towards the door with the red mop. Leave the sign until the floor is dry.',
    ],
  },
  office: {
    title: 'Clean an office',
    steps: [
      'Empty the bins, keeping recycling apart. Carry bags away from your body.',
      'Dust from high to low, working round the room from the door.',
      'Wipe clear desks, switches and handles with a blue cloth. Leave papers and screens alone.',
      'Vacuum from the far corner, with the cable behind you.',
      'Straighten the chairs, close the windows and switch off the lights.',
    ],
  },
  chemical: {
    title: 'Dilute a cleaning chemical',
    steps: [
      'Read the label for the dose and the protection that you need.',
      'Open a door or window, and put on gloves and goggles.',
      'Fill the bottle with cold water first, then add the measured dose.',
      'Never mix two products. Bleach gives off poisonous gas with toilet cleaner or descaler.',
      'Label the bottle with the product and the date, and lock the concentrate away.',
    ],
  },
  lock: {
    title: 'Lock up a client’s site',
    steps: [
      'Rinse the mops and buckets, and lock the cleaning cupboard.',
      'Walk every room. Check that taps are off, windows are shut and nobody is left.',
      'Sign out, and set the alarm.',
      'Lock the door and pull on it.',
      'Keep the key with you, never with the address or the alarm code.',
    ],
  },
  inspect: {
    title: 'Inspect a cleaned site',
    steps: [
      'Arrive soon after the clean, before the rooms are used.',
      'Choose one washroom, the kitchen and two other rooms. Vary them each visit.',
      'Check edges, corners, high ledges and behind the doors.',
      'Photograph anything that was missed.',
      'Tell the cleaner what was good, and agree a day for what needs redoing.',
    ],
  },
} satisfies Record<string, PackSop>;

export const CLEANING_PACK: PackDefinition = {
  name: 'Cleaning team',
  summary: 'Offices, washrooms, safe chemicals and site inspections.',
  sops: Object.values(SOPS),
  jobRoles: [
    {
      name: 'Cleaner',
      responsibilities: [
        'Clean every room on the site’s list',
        'Use the right cloth and chemical for each area',
        'Report damage and low supplies the same day',
      ],
      activities: [
        { name: 'Preparing', sops: [SOPS.chemical] },
        { name: 'Cleaning', sops: [SOPS.office, SOPS.washroom] },
        { name: 'Leaving the site', sops: [SOPS.lock] },
      ],
      skills: [
        { name: 'Safe use of chemicals', level: 3 },
        { name: 'Washroom hygiene', level: 4 },
        { name: 'Floor care', level: 3 },
      ],
      kpis: [
        {
          name: 'Visits finished on time',
          unit: '%',
          target: 95,
          direction: 'higher',
          period: 'weekly',
        },
        {
          name: 'Rooms cleaned again',
          unit: 'rooms',
          target: 1,
          direction: 'lower',
          period: 'monthly',
        },
      ],
    },
    {
      name: 'Cleaning supervisor',
      responsibilities: [
        'Inspect every site at least once a month',
        'Train new cleaners on site',
        'Answer a client’s complaint within one working day',
      ],
      activities: [
        { name: 'Inspections', sops: [SOPS.inspect] },
        { name: 'Training', sops: [SOPS.chemical, SOPS.washroom, SOPS.lock] },
      ],
      skills: [
        { name: 'Safe use of chemicals', level: 5 },
        { name: 'Client care', level: 4 },
        { name: 'Coaching', level: 4 },
      ],
      kpis: [
        {
          name: 'Average inspection score',
          unit: '%',
          target: 90,
          direction: 'higher',
          period: 'monthly',
        },
        {
          name: 'Client complaints',
          unit: 'complaints',
          target: 1,
          direction: 'lower',
          period: 'monthly',
        },
      ],
    },
  ],
  checklistTemplates: [
    defineTemplate('Washroom clean', [
      { label: 'Toilets, basins and mirrors cleaned', kind: 'tick' },
      { label: 'Soap, towels and paper refilled', kind: 'tick' },
      { label: 'Bins emptied and floor mopped', kind: 'tick' },
      { label: 'Taps, flushes and lights work', kind: 'pass_fail' },
      { label: 'No leaks or blocked drains', kind: 'pass_fail' },
      { label: 'Photo of the finished washroom', kind: 'photo' },
    ]),
    defineTemplate('Office clean', [
      { label: 'Bins and recycling emptied', kind: 'tick' },
      { label: 'Desks, handles and switches wiped', kind: 'tick' },
      { label: 'Kitchen sink and worktops cleaned', kind: 'tick' },
      { label: 'Floors vacuumed or mopped', kind: 'tick' },
      {
        label: 'Supplies in the cupboard',
        kind: 'choice',
        options: ['Plenty', 'About a week left', 'Run out'],
      },
      { label: 'Windows shut and doors locked', kind: 'pass_fail' },
      { label: 'Anything to tell the client', kind: 'text', required: false },
    ]),
    defineTemplate('Site inspection', [
      { label: 'Floors are clean to the edges', kind: 'pass_fail' },
      { label: 'Ledges and desks are free of dust', kind: 'pass_fail' },
      { label: 'Washrooms are clean and stocked', kind: 'pass_fail' },
      { label: 'Chemicals are labelled and locked away', kind: 'pass_fail' },
      { label: 'Cables and plugs are undamaged', kind: 'pass_fail' },
      { label: 'Inspection score', kind: 'number', unit: '%', min: 0, max: 100, expectedMin: 90 },
      { label: 'Photo of anything missed', kind: 'photo', required: false },
    ]),
  ],
  playbookPage: {
    section: 'On site',
    title: 'Working on a client’s site',
    topics: [
      {
        heading: 'Cloth and mop colours',
        points: [
          'Red is for toilets and washroom floors.',
          'Yellow is for basins and other washroom surfaces.',
          'Green is for kitchens.',
          'Blue is for offices and everywhere else.',
        ],
      },
      {
        heading: 'The client’s trust',
        points: [
          'Let nobody in, even someone who says that they work there.',
          'Keep papers, screens and people out of your photos.',
          'If you break something, photograph it and tell your supervisor before you leave.',
        ],
      },
      {
        heading: 'Your safety',
        points: [
          'When you work alone, tell your supervisor as you arrive and as you leave.',
          'Never pick up needles or broken glass by hand.',
          'If a chemical gets in your eyes, rinse them for 20 minutes and get medical help. Take the bottle with you.',
        ],
      },
    ],
  },
};
