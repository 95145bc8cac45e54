/** The job roles of the demo depot, and who has each. */
import type { CreateJobRoleInput } from '../../src/schemas/jobRoles.js';
import type { DemoMemberKey } from './demoMembers.js';
import { DEMO_SOPS } from './demoSops.js';

const { forkliftCheck, putAway, rackingInspection, vanCheck, handOver, spill } = DEMO_SOPS;

export const DEMO_JOB_ROLES: (CreateJobRoleInput & { members: DemoMemberKey[] })[] = [
  {
    name: 'Forklift operator',
    members: ['tomas', 'aisha', 'ben'],
    responsibilities: [
      'Unload and put away each delivery on the day it arrives',
      'Drive only a truck that has passed its check',
      'Report damage to stock or racking at once',
    ],
    activities: [
      { name: 'Start of shift', sopIds: [forkliftCheck.id] },
      { name: 'Goods in', sopIds: [putAway.id] },
      { name: 'Housekeeping', sopIds: [rackingInspection.id, spill.id] },
    ],
    skills: [
      { name: 'Counterbalance truck', level: 4 },
      { name: 'Manual handling', level: 3 },
      { name: 'Stock counting', level: 2 },
    ],
  },
  {
    name: 'Delivery driver',
    members: ['lena', 'omar', 'grace'],
    responsibilities: [
      'Deliver every order complete and within its time slot',
      'Keep the van roadworthy and clean',
      'Bring back a signed note for each stop',
    ],
    activities: [
      { name: 'Before the route', sopIds: [vanCheck.id] },
      { name: 'On the route', sopIds: [handOver.id, spill.id] },
    ],
    skills: [
      { name: 'Defensive driving', level: 4 },
      { name: 'Securing a load', level: 3 },
      { name: 'Customer care', level: 3 },
    ],
  },
  {
    name: 'Shift supervisor',
    members: ['marcus', 'priya'],
    responsibilities: [
      'Plan each shift and cover absences',
      "Review the day's checks before the shift ends",
      'Take unsafe equipment out of use',
    ],
    activities: [{ name: 'Safety walk', sopIds: [rackingInspection.id, spill.id] }],
    skills: [
      { name: 'Risk assessment', level: 4 },
      { name: 'Coaching', level: 4 },
      { name: 'First aid', level: 3 },
    ],
  },
];
