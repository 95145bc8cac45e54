/** Chooses one activity of any job role, or none. */

import type { ReactElement } from 'react';

import { useJobRoles } from '../../hooks/useJobRoles';
import SelectField from '../common/SelectField';
import { NONE_OPTION } from '../common/selectOption';

interface ActivitySelectFieldProps {
  value: string | null;
  onChange: (activityId: string | null) => void;
}

export default function ActivitySelectField(fieldProps: ActivitySelectFieldProps): ReactElement {
  const jobRolesQuery = useJobRoles();
  const options = (jobRolesQuery.data ?? []).flatMap((jobRole) =>
    jobRole.activities.map(({ id, name }) => ({ value: id, label: `${jobRole.name} · ${name}` })),
  );
  return (
    <SelectField<string | null>
      label="Activity"
      options={[NONE_OPTION, ...options]}
      optionsQuery={jobRolesQuery}
      hint={
        options.length > 0
          ? 'People with that job role see it under My role.'
          : 'An Admin adds activities under Job roles.'
      }
      {...fieldProps}
    />
  );
}
