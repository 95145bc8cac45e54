/** The request that the job role editor sends. */
import { convertToJobRoleInput, createJobRoleValues } from '../../src/utils/jobRoleForm';

const JOB_ROLE = {
  id: 'role',
  name: 'Driver',
  responsibilities: [],
  skills: [],
  memberCount: 0,
  activities: [{ id: 'activity', name: 'Route', sopIds: ['sop'] }],
};

describe('convertToJobRoleInput', () => {
  it('omits unedited sopIds', () => {
    expect(convertToJobRoleInput(createJobRoleValues(JOB_ROLE)).activities).toEqual([
      { id: 'activity', name: 'Route' },
    ]);
  });

  it('includes edited sopIds', () => {
    const values = createJobRoleValues(JOB_ROLE);
    values.activities[0]!.sopIds = [];

    expect(convertToJobRoleInput(values).activities).toEqual([
      { id: 'activity', name: 'Route', sopIds: [] },
    ]);
  });
});
