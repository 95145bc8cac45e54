/** The title, activity and steps of an SOP, with Save. */

import { useSelector } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';

import type { Sop } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { useSaveSop } from '../../hooks/useSaveSop';
import { createSopValues, SOP_SCHEMA } from '../../utils/sopForm';
import { hasVersionConflict } from '../../utils/versionConflict';
import Banner from '../common/Banner';
import Column from '../common/Column';
import ScreenFooter from '../common/ScreenFooter';
import Section from '../common/Section';
import SettingsGroup from '../common/SettingsGroup';
import { createValidationOptions, useAppForm } from '../forms/useAppForm';
import VersionConflictFooter from '../forms/VersionConflictFooter';
import ActivitySelectField from './ActivitySelectField';
import DraftStepList from './DraftStepList';

interface SopFormProps {
  sop?: Sop;
}

export default function SopForm({ sop }: SopFormProps): ReactElement {
  const navigation = useAppNavigation();
  const saveMutation = useSaveSop(sop?.id);
  const [editId] = useState(useDevice().generateUuid);
  const form = useAppForm({
    defaultValues: createSopValues(sop, editId),
    ...createValidationOptions(SOP_SCHEMA),
    onSubmit: ({ value }) =>
      saveMutation.mutate(value, { onSuccess: () => closeEditor('SOP saved') }),
  });
  const closeEditor = useCloseEditor(useSelector(form.store, (state) => !state.isDefaultValue));
  const baseVersion = useSelector(form.store, (state) => state.values.baseVersion);
  const hasActivity = useSelector(form.store, (state) => state.values.activityId !== null);
  const hasConflict =
    sop &&
    hasVersionConflict(sop, baseVersion, editId) &&
    (saveMutation.isIdle || saveMutation.isError);

  const header = (
    <Column gap="lg">
      <form.AppField name="title">
        {(field) => <field.TextField label="Title" placeholder="For example, Deal with a spill" />}
      </form.AppField>
      <form.AppField name="activityId">
        {(field) => <ActivitySelectField value={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
      {hasActivity && (
        <SettingsGroup>
          <form.AppField name="requestAcknowledgement">
            {(field) => (
              <field.SwitchRow
                icon="eye-outline"
                title="Ask people to read it"
                subtitle="Everyone with the job role is notified, and confirms."
              />
            )}
          </form.AppField>
        </SettingsGroup>
      )}
      <Section title="Steps" />
    </Column>
  );

  const actions = hasConflict ? (
    <VersionConflictFooter
      onViewNewer={() =>
        navigation.push('SopViewer', { sopId: sop.id, baseVersion: baseVersion ?? undefined })
      }
      onKeepEdit={() => {
        saveMutation.reset();
        form.setFieldValue('baseVersion', sop.version);
      }}
    />
  ) : (
    <form.AppForm>
      <form.SaveFooter label="Save SOP" mutation={saveMutation} />
    </form.AppForm>
  );

  return (
    <form.AppField name="steps">
      {({ state, handleChange }) => (
        <>
          <DraftStepList steps={state.value} onChange={handleChange} header={header} />
          <ScreenFooter>
            {state.meta.errors[0] && <Banner tone="error" message={state.meta.errors[0].message} />}
            {actions}
          </ScreenFooter>
        </>
      )}
    </form.AppField>
  );
}
