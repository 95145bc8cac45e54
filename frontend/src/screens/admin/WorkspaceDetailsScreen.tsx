/** Edits the workspace's name, contact details, time zone and working days. */
import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import WorkspaceContactFields from '../../components/admin/WorkspaceContactFields';
import FormContent from '../../components/common/FormContent';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { createValidationOptions, useAppForm } from '../../components/forms/useAppForm';
import { useDevice } from '../../context/DeviceContext';
import { useCurrentWorkspace } from '../../hooks/useSession';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useTimeZones, useUpdateWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/types';
import { WORKSPACE_CONTACT_SCHEMA } from '../../utils/accountValidation';

const SCHEMA = v.object({
  contact: WORKSPACE_CONTACT_SCHEMA,
  timeZone: v.string(),
  workingDays: v.pipe(v.array(v.number()), v.nonEmpty('Pick at least one day.')),
});

export default function WorkspaceDetailsScreen({
  navigation,
}: ScreenProps<'WorkspaceDetails'>): ReactElement {
  const locale = useDevice().getLocale();
  const { name, contactEmail, contactPhone, timeZone, workingDays } = useCurrentWorkspace();
  const timeZones = new Set([timeZone, locale.timeZone, ...(useTimeZones().data ?? [])]);
  const saveMutation = useUpdateWorkspace();
  const form = useAppForm({
    defaultValues: { contact: { name, contactEmail, contactPhone }, timeZone, workingDays },
    ...createValidationOptions(SCHEMA),
    onSubmit: ({ value: { contact, ...schedule } }) =>
      saveMutation.mutate(
        { ...contact, ...schedule, region: locale.regionCode ?? undefined },
        { onSuccess: closeEditor },
      ),
  });
  const { disableGuard } = useUnsavedChangesGuard(
    useSelector(form.store, (state) => !state.isDefaultValue),
  );

  function closeEditor(): void {
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title="Workspace details" />
      <FormContent
        footer={
          <form.AppForm>
            <form.SaveFooter mutation={saveMutation} />
          </form.AppForm>
        }
      >
        <WorkspaceContactFields form={form} fields="contact" />
        <form.AppField name="timeZone">
          {(field) => (
            <field.SelectField
              label="Time zone"
              icon="globe-outline"
              hint="Recurring tasks and KPI periods follow it. Existing tasks keep their times."
              options={[...timeZones].map((value) => ({ value, label: value.replace(/_/g, ' ') }))}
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
