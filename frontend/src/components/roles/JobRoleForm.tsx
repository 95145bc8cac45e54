/** The fields of a job role, with Save and Delete. */

import { useSelector } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';

import type { JobRole } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { useDeleteJobRole, useSaveJobRole } from '../../hooks/useJobRoles';
import { convertToJobRoleInput, createJobRoleValues } from '../../utils/jobRoleForm';
import Button from '../common/Button';
import FormContent from '../common/FormContent';
import { useAppForm } from '../forms/useAppForm';
import ActivityFields from './ActivityFields';
import { JOB_ROLE_FORM_OPTIONS } from './jobRoleFormOptions';
import ResponsibilityFields from './ResponsibilityFields';
import SkillFields from './SkillFields';

interface JobRoleFormProps {
  jobRole: JobRole | undefined;
  otherJobRoles: JobRole[];
}

export default function JobRoleForm({ jobRole, otherJobRoles }: JobRoleFormProps): ReactElement {
  const [newId] = useState(useDevice().generateUuid);
  const saveMutation = useSaveJobRole(jobRole?.id, newId);
  const form = useAppForm({
    ...JOB_ROLE_FORM_OPTIONS,
    defaultValues: createJobRoleValues(jobRole),
    onSubmit: ({ value }) =>
      saveMutation.mutate(convertToJobRoleInput(value), {
        onSuccess: () => closeEditor('Job role saved'),
      }),
  });
  const closeEditor = useCloseEditor(useSelector(form.store, (state) => !state.isDefaultValue));
  const { confirmDelete, isDeleting } = useDeleteJobRole(() => closeEditor('Job role deleted'));

  function validateName({ value }: { value: string }): string | undefined {
    const isTaken = otherJobRoles.some(
      ({ id, name }) => id !== newId && name.toLowerCase() === value.trim().toLowerCase(),
    );
    return isTaken ? 'Another job role has this name.' : undefined;
  }

  return (
    <FormContent
      footer={
        <form.AppForm>
          <form.SaveFooter label="Save job role" mutation={saveMutation} />
        </form.AppForm>
      }
    >
      <form.AppField name="name" validators={{ onDynamic: validateName }}>
        {(field) => <field.TextField label="Name" placeholder="For example, Forklift operator" />}
      </form.AppField>
      <ResponsibilityFields form={form} />
      <ActivityFields form={form} />
      <SkillFields form={form} />
      {jobRole && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete job role"
          isBusy={isDeleting}
          onPress={() => confirmDelete(jobRole)}
        />
      )}
    </FormContent>
  );
}
