/** The job role whose members report a KPI. In a workspace without one, it offers to create it. */

import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useJobRoles } from '../../hooks/useJobRoles';
import { formatCount } from '../../utils/formatters';
import Button from '../common/Button';
import SelectField from '../common/SelectField';
import { useFieldBinding } from '../forms/formContext';

export default function KpiJobRoleField(): ReactElement {
  const navigation = useAppNavigation();
  const binding = useFieldBinding<string>();
  const jobRolesQuery = useJobRoles();
  const options = (jobRolesQuery.data ?? []).map(({ id, name, memberCount }) => ({
    value: id,
    label: name,
    description: formatCount(memberCount, 'member'),
  }));

  return (
    <>
      <SelectField
        {...binding}
        label="Job role"
        placeholder="Choose a job role"
        hint="Everyone with this role gets a report to fill in each period."
        emptyText="There are no job roles yet."
        options={options}
        optionsQuery={jobRolesQuery}
      />
      {jobRolesQuery.data?.length === 0 && (
        <Button
          variant="secondary"
          size="small"
          icon="add"
          label="Create a job role"
          onPress={() => navigation.navigate('JobRoleEditor')}
        />
      )}
    </>
  );
}
