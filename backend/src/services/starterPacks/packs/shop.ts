/** The starter pack for a shop. */
import { defineTemplate, type PackDefinition, type PackSop } from '../packDefinition.js';

const SOPS = {
  open: {
    title: 'Open the shop',
    steps: [
      'Look at the doors and windows from outside. If one has been forced, stay out and call the police.',
      'Go in, lock the door behind you and turn off the alarm.',
      'Switch on the lights, and walk every aisle and fire exit.',
      'Count the float into each till, and test the card reader.',
      'Unlock the door at opening time.',
    ],
  },
  cash: {
    title: 'Cash up a till',
    steps: [
      'Lock the shop door, and take the drawer out of sight of the windows.',
      'Count the cash before you look at the till report.',
      'Set tomorrow’s float aside.',
      'Compare the rest, and the card total, with the report.',
      'If they differ, have a colleague count again. Record the difference and never make it up yourself.',
      'Seal the takings in a dated bag and lock it in the safe.',
    ],
  },
  refund: {
    title: 'Handle a return',
    steps: [
      'Listen first, and ask what went wrong.',
      'Find the sale from the receipt or the card payment.',
      'Check the item, its parts and its packaging.',
      'Offer an exchange, or refund the way the customer paid. Ask the manager if there is no proof of purchase.',
      'Put a good item back on sale. Label a faulty one and keep it in the stockroom.',
    ],
  },
  delivery: {
    title: 'Check in a stock delivery',
    steps: [
      'Count the boxes against the delivery note before you sign.',
      'Photograph any crushed or opened box, and write it on the note.',
      'Check each product and quantity against the order.',
      'Book the stock in, and lock high-value items away first.',
      'Tell the supplier about any difference the same day.',
    ],
  },
  shelf: {
    title: 'Fill a shelf',
    steps: [
      'Keep the trolley to one side, so that a wheelchair can pass.',
      'Take off anything damaged or out of date, and wipe the shelf.',
      'Put new stock behind old, with heavy items low down.',
      'Scan one item to check that the label shows the till’s price.',
      'Turn the products to face forward, and take the packaging away.',
    ],
  },
} satisfies Record<string, PackSop>;

export const SHOP_PACK: PackDefinition = {
  name: 'Shop',
  summary: 'Opening up, the till, returns, deliveries and full shelves.',
  sops: Object.values(SOPS),
  jobRoles: [
    {
      name: 'Sales assistant',
      responsibilities: [
        'Greet every customer and offer help',
        'Take payments and returns accurately',
        'Keep your section full, tidy and correctly priced',
      ],
      activities: [
        { name: 'At the till', sops: [SOPS.refund, SOPS.cash] },
        { name: 'On the shop floor', sops: [SOPS.shelf] },
      ],
      skills: [
        { name: 'Customer care', level: 4 },
        { name: 'Product knowledge', level: 3 },
        { name: 'Cash handling', level: 3 },
      ],
      kpis: [
        {
          name: 'Items per sale',
          unit: 'items',
          target: 2.5,
          direction: 'higher',
          period: 'weekly',
        },
      ],
    },
    {
      name: 'Stock assistant',
      responsibilities: [
        'Check and book in each delivery on the day',
        'Fill gaps before the busy hours',
        'Keep the stockroom safe and in order',
      ],
      activities: [
        { name: 'Deliveries', sops: [SOPS.delivery] },
        { name: 'Filling up', sops: [SOPS.shelf] },
      ],
      skills: [
        { name: 'Stock control', level: 4 },
        { name: 'Manual handling', level: 3 },
      ],
      kpis: [
        {
          name: 'Products in stock on the shelf',
          unit: '%',
          target: 97,
          direction: 'higher',
          period: 'weekly',
        },
      ],
    },
    {
      name: 'Shop manager',
      responsibilities: [
        'Open and close the shop securely',
        'Look into every till and stock difference',
        'Plan cover for the busy hours',
      ],
      activities: [
        { name: 'Opening and closing', sops: [SOPS.open, SOPS.cash] },
        { name: 'Customer problems', sops: [SOPS.refund] },
      ],
      skills: [
        { name: 'Cash handling', level: 5 },
        { name: 'Loss prevention', level: 4 },
        { name: 'Coaching', level: 4 },
      ],
      kpis: [
        {
          name: 'Sales against plan',
          unit: '%',
          target: 100,
          direction: 'higher',
          period: 'weekly',
        },
        {
          name: 'Stock loss',
          unit: '% of sales',
          target: 1,
          direction: 'lower',
          period: 'monthly',
        },
      ],
    },
  ],
  checklistTemplates: [
    defineTemplate('Shop opening', [
      { label: 'Doors, windows and shutters are undamaged', kind: 'pass_fail' },
      { label: 'Aisles and fire exits are clear', kind: 'pass_fail' },
      { label: 'Float in the till', kind: 'number', min: 0 },
      { label: 'Card reader and receipt printer work', kind: 'pass_fail' },
      { label: 'Today’s offers are on display', kind: 'tick' },
      { label: 'Photo of the window', kind: 'photo', required: false },
    ]),
    defineTemplate('Shelf and price check', [
      { label: 'Gaps on the shelves', kind: 'number', min: 0, expectedMax: 5 },
      {
        label: 'Wrong prices in 20 items scanned',
        kind: 'number',
        min: 0,
        max: 20,
        expectedMax: 0,
      },
      { label: 'Nothing on sale is damaged or out of date', kind: 'pass_fail' },
      { label: 'Shelves and displays are stable', kind: 'pass_fail' },
      { label: 'Products to reorder', kind: 'text', required: false },
    ]),
    defineTemplate('Shop closing', [
      { label: 'No customers are left in the shop', kind: 'tick' },
      { label: 'Cash counted', kind: 'number', min: 0 },
      { label: 'Difference from the till report', kind: 'number', expectedMin: -2, expectedMax: 2 },
      { label: 'Takings are in the safe and the drawers are left open', kind: 'tick' },
      { label: 'Back door and windows are locked', kind: 'pass_fail' },
      { label: 'Heaters off and alarm set', kind: 'tick' },
      { label: 'Note for tomorrow', kind: 'text', required: false },
    ]),
  ],
  playbookPage: {
    section: 'Customers',
    title: 'How we look after the shop',
    topics: [
      {
        heading: 'Customers come first',
        points: [
          'Say hello to everyone who comes in, and stop filling shelves to help.',
          'Walk a customer to a product instead of pointing.',
          'Call for a second till when three people are waiting.',
        ],
      },
      {
        heading: 'Money',
        points: [
          'Use only your own till login, and never serve yourself or your family.',
          'Leave a banknote in view until you have counted out the change.',
        ],
      },
      {
        heading: 'Theft and threats',
        points: [
          'Never chase, block or touch anyone. No stock is worth an injury.',
          'If you are threatened, hand over what is asked for, and call the police when it is safe.',
          'Write down the time and what you saw while you remember it.',
        ],
      },
    ],
  },
};
