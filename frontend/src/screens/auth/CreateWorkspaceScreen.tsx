/** Creates a workspace, with the signed-in account as its Admin. */
import type { ReactElement } from 'react';
import * as v from 'valibot';

import TimeZoneField from '../../components/admin/TimeZoneField';
import WorkspaceContactFields from '../../components/admin/WorkspaceContactFields';
import { OWN_NAME_INPUT_PROPS } from '../../components/auth/inputProps';
import ErrorBanner from '../../components/common/ErrorBanner';
import FormContent from '../../components/common/FormContent';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { createValidationOptions, useAppForm } from '../../components/forms/useAppForm';
import { useDevice } from '../../context/DeviceContext';
import { useCurrentAccount } from '../../hooks/useSession';
import { useCreateWorkspace } from '../../hooks/useWorkspace';
import { getFieldErrorMessage } from '../../services/errorMessages';
import { WORKSPACE_CONTACT_SCHEMA } from '../../utils/accountValidation';
import { createOptionalTextSchema, MAX_NAME_LENGTH } from '../../utils/validation';

const SCHEMA = v.object({
  contact: WORKSPACE_CONTACT_SCHEMA,
  timeZone: v.pipe(v.string(), v.nonEmpty('Pick your time zone.')),
  displayName: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export default function CreateWorkspaceScreen(): ReactElement {
  const locale = useDevice().getLocale();
  const { formattedPhone, email } = useCurrentAccount();
  const createMutation = useCreateWorkspace();
  const phoneError = getFieldErrorMessage(createMutation.error, 'contactPhone');
  const timeZoneError = getFieldErrorMessage(createMutation.error, 'timeZone');
  const form = useAppForm({
    defaultValues: {
      contact: { name: '', contactEmail: email ?? '', contactPhone: formattedPhone ?? '' },
      timeZone: locale.timeZone,
      displayName: '',
    },
    ...createValidationOptions(SCHEMA),
    onSubmit: ({ value: { contact, ...values } }): void =>
      createMutation.mutate(
        { ...contact, ...values, region: locale.regionCode ?? undefined },
        { onError: handleError },
      ),
  });

  /** The server refuses a phone's zone that is an offset or a legacy name, such as GMT+05:30. */
  function handleError(error: Error): void {
    if (getFieldErrorMessage(error, 'timeZone')) form.setFieldValue('timeZone', '');
  }

  return (
    <Screen>
      <ScreenHeader title="Create workspace" subtitle="You will be its Admin" />
      <FormContent
        footer={
          <form.AppForm>
            {phoneError || timeZoneError ? null : <ErrorBanner error={createMutation.error} />}
            <form.SubmitButton label="Create" isBusy={createMutation.isPending} />
          </form.AppForm>
        }
      >
        <WorkspaceContactFields form={form} fields="contact" phoneError={phoneError} />
        <form.AppField name="timeZone">
          {() => (
            <TimeZoneField
              suggestedTimeZones={timeZoneError ? [] : [locale.timeZone]}
              hint="Recurring tasks and KPI periods follow it."
            />
          )}
        </form.AppField>
        <form.AppField name="displayName">
          {(field) => <field.TextField {...OWN_NAME_INPUT_PROPS} />}
        </form.AppField>
      </FormContent>
    </Screen>
  );
}
