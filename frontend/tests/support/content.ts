/** Creates job roles and SOPs through the API, and opens the SOP library. */
import type { JobRole, Sop } from '../../src/api';
import { openMenuItem } from './interactions';
import type { TestMember } from './workspace';

export async function createTestSop(editor: TestMember, fields: object = {}) {
  const steps = [
    { text: 'Check the tyres' },
    { text: 'Start the engine' },
    { text: 'Sign the log' },
  ];
  return (await editor.api.post<Sop>('/sops', { title: 'Van inspection', steps, ...fields })).data;
}

/** A "Driver" role with one activity for `sop`, given to `members`. */
export async function createDriverRole(admin: TestMember, sop: Sop, members: TestMember[]) {
  const { data: jobRole } = await admin.api.post<JobRole>('/job-roles', {
    name: 'Driver',
    activities: [{ name: 'Start of shift', sopIds: [sop.id] }],
  });
  for (const { id } of members) await admin.api.patch(`/members/${id}`, { jobRoleId: jobRole.id });
  return jobRole;
}

export async function openSopLibrary() {
  await openMenuItem('SOPs');
}
