/** The depot pack's job roles in the demo, and who has each. */
import type { CreateJobRoleInput } from '../../src/schemas/jobRoles.js';
import type { PackJobRole } from '../../src/services/starterPacks/packDefinition.js';
import { DEPOT_JOB_ROLES } from '../../src/services/starterPacks/packs/depot.js';
import type { DemoMemberKey } from './demoMembers.js';
import { DEMO_SOPS } from './demoSops.js';

function createDemoJobRole(
  { name, responsibilities, skills, activities }: PackJobRole,
  members: DemoMemberKey[],
): CreateJobRoleInput & { members: DemoMemberKey[] } {
  return {
    name,
    responsibilities,
    skills,
    members,
    activities: activities.map((activity) => ({
      name: activity.name,
      sopIds: Object.values(DEMO_SOPS)
        .filter((sop) => activity.sops.some(({ title }) => title === sop.title))
        .map((sop) => sop.id),
    })),
  };
}

export const DEMO_JOB_ROLES = [
  createDemoJobRole(DEPOT_JOB_ROLES.operator, ['tomas', 'aisha', 'ben']),
  createDemoJobRole(DEPOT_JOB_ROLES.driver, ['lena', 'omar', 'grace']),
  createDemoJobRole(DEPOT_JOB_ROLES.supervisor, ['marcus', 'priya']),
];
