/** The assignment rule that the task editor repeats from the server. */

import { canAssignTo } from '../../src/utils/team';

const MEMBERS = [
  { id: 'admin', appRole: 'admin', managerId: null },
  { id: 'director', appRole: 'manager', managerId: null },
  { id: 'supervisor', appRole: 'manager', managerId: 'director' },
  { id: 'driver', appRole: 'employee', managerId: 'supervisor' },
  { id: 'colleague', appRole: 'employee', managerId: 'supervisor' },
] as const;

test.each([
  ['admin', ['admin', 'director', 'supervisor', 'driver', 'colleague']],
  ['director', ['director', 'supervisor', 'driver', 'colleague']],
  ['driver', ['supervisor', 'driver']],
])('lets %s assign to %j', (assignerId, expectedIds) => {
  const assigner = MEMBERS.find(({ id }) => id === assignerId)!;

  const assignees = MEMBERS.filter((member) => canAssignTo(assigner, member, MEMBERS));

  expect(assignees.map(({ id }) => id)).toEqual(expectedIds);
});
