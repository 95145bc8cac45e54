/** Creates a job role, or edits the one named by the route. */

import type { ReactElement } from 'react';

import NotFoundState from '../../components/common/NotFoundState';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import JobRoleForm from '../../components/roles/JobRoleForm';
import { useJobRoles } from '../../hooks/useJobRoles';
import type { ScreenProps } from '../../navigation/types';

export default function JobRoleEditorScreen({ route }: ScreenProps<'JobRoleEditor'>): ReactElement {
  const jobRoleId = route.params?.jobRoleId;
  return (
    <Screen>
      <ScreenHeader title={jobRoleId ? 'Edit job role' : 'New job role'} />
      <QueryBoundary query={useJobRoles()} skeleton={<Skeleton shape="field" />}>
        {(jobRoles) => {
          const jobRole = jobRoles.find(({ id }) => id === jobRoleId);
          if (jobRoleId && !jobRole) return <NotFoundState />;
          return (
            <JobRoleForm
              jobRole={jobRole}
              otherJobRoles={jobRoles.filter(({ id }) => id !== jobRoleId)}
            />
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
