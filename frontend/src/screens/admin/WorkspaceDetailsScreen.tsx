/** Edits the workspace's name, contact details, time zone and working days. */
import { useSelector } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';

import type { UpdateWorkspaceInput } from '../../api';
import TimeZoneField from '../../components/admin/TimeZoneField';
import WorkspaceContactFields from '../../components/admin/WorkspaceContactFields';
import FormContent from '../../components/common/FormContent';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { createValidationOptions, useAppForm } from '../../components/forms/useAppForm';
import { useDevice } from '../../context/DeviceContext';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { useCurrentWorkspace } from '../../hooks/useSession';
import { useUpdateWorkspace } from '../../hooks/useWorkspace';
import { getFieldErrorMessage } from '../../services/errorMessages';
import { WORKSPACE_CONTACT_SCHEMA } from '../../utils/accountValidation';
import { pickChangedFields } from '../../utils/changedFields';

const SCHEMA = v.object({
  contact: WORKSPACE_CONTACT_SCHEMA,
  timeZone: v.string(),
  workingDays: v.pipe(v.array(v.number()), v.nonEmpty('Pick at least one day.')),
});

function buildWorkspaceInput({
  contact,
  ...schedule
}: v.InferInput<typeof SCHEMA>): UpdateWorkspaceInput {
  return { ...contact, ...schedule };
}

export default function WorkspaceDetailsScreen(): ReactElement {
  const locale = useDevice().getLocale();
  const { name, contactEmail, formattedContactPhone, timeZone, workingDays } =
    useCurrentWorkspace();
  const saveMutation = useUpdateWorkspace();
  const phoneError = getFieldErrorMessage(saveMutation.error, 'contactPhone');
  const [defaultValues] = useState({
    contact: { name, contactEmail, contactPhone: formattedContactPhone },
    timeZone,
    workingDays,
  });
  const form = useAppForm({
    defaultValues,
    ...createValidationOptions(SCHEMA),
    onSubmit: ({ value }): void =>
      saveMutation.mutate(
        {
          ...pickChangedFields(buildWorkspaceInput(defaultValues), buildWorkspaceInput(value)),
          region: locale.regionCode ?? undefined,
        },
        { onSuccess: () => closeEditor('Workspace details saved') },
      ),
  });
  const closeEditor = useCloseEditor(useSelector(form.store, (state) => !state.isDefaultValue));

  return (
    <Screen>
      <ScreenHeader title="Workspace details" />
      <FormContent
        footer={
          <form.AppForm>
            <form.SaveFooter
              mutation={phoneError ? { ...saveMutation, error: null } : saveMutation}
            />
          </form.AppForm>
        }
      >
        <WorkspaceContactFields form={form} fields="contact" phoneError={phoneError} />
        <form.AppField name="timeZone">
          {() => (
            <TimeZoneField
              suggestedTimeZones={[timeZone, locale.timeZone]}
              hint="Recurring tasks and KPI periods follow it. Existing tasks keep their times."
            />
          )}
        </form.AppField>
        <form.AppField name="workingDays">
          {(field) => (
            <field.WeekdayPicker
              label="Working days"
              hint="Daily KPI reports are due on these days only."
            />
          )}
        </form.AppField>
      </FormContent>
    </Screen>
  );
}
