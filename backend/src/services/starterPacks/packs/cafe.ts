/** The starter pack for a café. */
import {
  defineTemperatureItem,
  defineTemplate,
  type PackDefinition,
  type PackSop,
} from '../packDefinition.js';

const SOPS = {
  espresso: {
    title: 'Dial in the espresso',
    steps: [
      'Let the machine warm up for 20 minutes, then flush each group.',
      'Grind and throw away one dose, to clear yesterday’s coffee.',
      'Weigh 18 g into a dry basket. Level it and tamp flat.',
      'Pull 36 g of espresso and time it. Aim for 25 to 32 seconds.',
      'If it ran fast, grind finer. If it ran slow, grind coarser. Change nothing else.',
      'Taste it, and repeat until you would be glad to serve it.',
    ],
  },
  machine: {
    title: 'Clean the coffee machine',
    steps: [
      'Knock out every basket and brush the group heads.',
      'Fit the blind basket with half a teaspoon of cleaning powder. Run for 10 seconds, five times.',
      'Rinse the basket, and repeat with water until no foam comes out.',
      'Soak the baskets and steam tips for 15 minutes. Keep the handles out of the water.',
      'Purge and wipe the steam wands, and wash the drip tray.',
    ],
  },
  allergy: {
    title: 'Serve a customer with an allergy',
    steps: [
      'Ask what they must avoid, and write it on the order.',
      'Check the allergen sheet and the packet. Never answer from memory.',
      'If you cannot be sure, say so and offer something else.',
      'Wash your hands. Use a clean board, knife, jug and cloth.',
      'Carry the order on its own, and name the allergy as you hand it over.',
      'If someone has a swollen face or trouble breathing, call the emergency number at once.',
    ],
  },
  delivery: {
    title: 'Take in a food delivery',
    steps: [
      'Check the goods against the order while the driver waits.',
      'Hold a clean probe between two chilled packs. Refuse them above 5 °C.',
      'Refuse anything thawed, torn, leaking or past its date, and write it on the note.',
      'Put chilled and frozen food away within 15 minutes, behind the older stock.',
      'Store raw food below food that is ready to eat.',
    ],
  },
  probe: {
    title: 'Take a food temperature',
    steps: [
      'Clean the probe with a sanitising wipe.',
      'Push it into the thickest part, away from the tray.',
      'Wait until the number stops changing, and record what it shows.',
      'If it is out of range, take the food off sale and tell the shift lead.',
      'Wipe the probe again before you put it away.',
    ],
  },
} satisfies Record<string, PackSop>;

export const CAFE_PACK: PackDefinition = {
  name: 'Café',
  summary: 'Opening and closing, food safety, allergens and good coffee.',
  sops: Object.values(SOPS),
  jobRoles: [
    {
      name: 'Barista',
      responsibilities: [
        'Make every drink to the recipe',
        'Keep the bar and the machine clean through the day',
        'Ask about allergies with every food order',
      ],
      activities: [
        { name: 'Opening the bar', sops: [SOPS.espresso] },
        { name: 'Serving', sops: [SOPS.allergy] },
        { name: 'Closing the bar', sops: [SOPS.machine] },
      ],
      skills: [
        { name: 'Espresso', level: 4 },
        { name: 'Steaming milk', level: 4 },
        { name: 'Allergen awareness', level: 3 },
      ],
      kpis: [
        { name: 'Drinks remade', unit: 'drinks', target: 5, direction: 'lower', period: 'weekly' },
      ],
    },
    {
      name: 'Kitchen assistant',
      responsibilities: [
        'Keep food covered, dated and at a safe temperature',
        'Check each delivery before it is signed for',
        'Clean as you go',
      ],
      activities: [
        { name: 'Deliveries', sops: [SOPS.delivery] },
        { name: 'Preparing food', sops: [SOPS.probe, SOPS.allergy] },
      ],
      skills: [
        { name: 'Food hygiene', level: 4 },
        { name: 'Allergen awareness', level: 4 },
        { name: 'Knife skills', level: 2 },
      ],
      kpis: [{ name: 'Food waste', unit: 'kg', target: 8, direction: 'lower', period: 'weekly' }],
    },
    {
      name: 'Café shift lead',
      responsibilities: [
        'Open and close on time',
        'Act on every temperature that is out of range',
        'Keep the allergen sheet true to the menu',
      ],
      activities: [{ name: 'Food safety round', sops: [SOPS.probe, SOPS.delivery, SOPS.allergy] }],
      skills: [
        { name: 'Food hygiene', level: 5 },
        { name: 'Handling complaints', level: 4 },
        { name: 'First aid', level: 3 },
      ],
      kpis: [
        {
          name: 'Average wait at the busiest hour',
          unit: 'minutes',
          target: 4,
          direction: 'lower',
          period: 'weekly',
        },
        {
          name: 'Customer complaints',
          unit: 'complaints',
          target: 2,
          direction: 'lower',
          period: 'monthly',
        },
      ],
    },
  ],
  checklistTemplates: [
    defineTemplate('Café opening', [
      { label: 'Hands washed and clean apron on', kind: 'tick' },
      { label: 'Hand basin has hot water, soap and towels', kind: 'pass_fail' },
      { label: 'No sign of pests', kind: 'pass_fail' },
      { label: 'All food is labelled and in date', kind: 'pass_fail' },
      { label: 'Allergen sheet matches today’s menu', kind: 'tick' },
      {
        label: 'Espresso shot time',
        kind: 'number',
        unit: 's',
        min: 0,
        max: 120,
        expectedMin: 25,
        expectedMax: 32,
      },
      { label: 'Photo of the counter', kind: 'photo', required: false },
    ]),
    defineTemplate('Food temperatures', [
      defineTemperatureItem('Milk fridge', 1, 5),
      defineTemperatureItem('Kitchen fridge', 1, 5),
      defineTemperatureItem('Chilled display', 1, 5),
      defineTemperatureItem('Freezer', null, -18),
      defineTemperatureItem('Hot food on display', 63, null),
      { label: 'What you did about a reading out of range', kind: 'text', required: false },
    ]),
    defineTemplate('Café closing', [
      { label: 'Coffee machine and grinder cleaned', kind: 'tick' },
      { label: 'Open food covered, dated and chilled', kind: 'tick' },
      { label: 'Food thrown away', kind: 'number', unit: 'kg', min: 0 },
      { label: 'Surfaces sanitised, floor mopped and bins out', kind: 'tick' },
      { label: 'Ovens and grills are off, and fridges are running', kind: 'pass_fail' },
      { label: 'Photo of the kitchen', kind: 'photo' },
      { label: 'Doors locked and alarm set', kind: 'tick' },
    ]),
  ],
  playbookPage: {
    section: 'Food safety',
    title: 'How we keep food safe',
    topics: [
      {
        heading: 'Before you start',
        points: [
          'Wash your hands for 20 seconds when you arrive, after a break, and after touching raw food, money or bins.',
          'Tie back long hair, and cover a cut with a blue plaster.',
          'After sickness or diarrhoea, stay home until you have been well for 48 hours.',
        ],
      },
      {
        heading: 'Temperatures',
        points: [
          'Keep fridges at 1 to 5 °C, and freezers at -18 °C or colder.',
          'Reheat food once only, to 75 °C in the middle. Hold it at 63 °C or hotter.',
          'Where local food rules are stricter, follow them.',
        ],
      },
      {
        heading: 'When something is wrong',
        points: [
          'Record the real reading, even a bad one. It is how a failing fridge gets found.',
          'If you doubt a food, take it off sale and ask the shift lead.',
        ],
      },
    ],
  },
};
