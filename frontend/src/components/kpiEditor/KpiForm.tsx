/** The fields of a KPI, with Save and Archive. */

import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import type { Kpi } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { useSaveKpi } from '../../hooks/useKpis';
import { PERIOD_LABELS } from '../../utils/kpiDisplay';
import {
  buildKpiInput,
  createKpiFormValues,
  KPI_SCHEMA,
  NEW_KPI_VALUES,
} from '../../utils/kpiForm';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Column from '../common/Column';
import FormContent from '../common/FormContent';
import Row from '../common/Row';
import { createValidationOptions, useAppForm } from '../forms/useAppForm';
import KpiChecklistField from './KpiChecklistField';
import KpiJobRoleField from './KpiJobRoleField';

interface KpiFormProps {
  kpi?: Kpi;
}

const DIRECTION_OPTIONS = [
  { value: 'higher', label: 'Higher is better', icon: 'trending-up' },
  { value: 'lower', label: 'Lower is better', icon: 'trending-down' },
] as const;

const PERIOD_OPTIONS = Object.entries(PERIOD_LABELS).map(([value, label]) => ({ value, label }));

export default function KpiForm({ kpi }: KpiFormProps): ReactElement {
  const { dialogs } = useDevice();
  const saveMutation = useSaveKpi(kpi?.id);
  const form = useAppForm({
    defaultValues: kpi ? createKpiFormValues(kpi) : NEW_KPI_VALUES,
    ...createValidationOptions(KPI_SCHEMA),
    onSubmit: ({ value }) =>
      saveMutation.mutate(
        { ...buildKpiInput(value), isArchived: false },
        { onSuccess: handleSaved },
      ),
  });
  const { name, unit } = useSelector(form.store, (state) => state.values);
  const closeEditor = useCloseEditor(useSelector(form.store, (state) => !state.isDefaultValue));

  function handleSaved({ isArchived }: Kpi): void {
    closeEditor(isArchived ? 'KPI archived' : 'KPI saved');
  }

  async function archiveKpi(savedKpi: Kpi): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Archive “${savedKpi.name}”?`,
      message: 'Nobody is asked to report it any more. Its past values stay in reports.',
      confirmLabel: 'Archive',
      isDestructive: true,
    });
    if (isConfirmed)
      saveMutation.mutate({ ...savedKpi, isArchived: true }, { onSuccess: handleSaved });
  }

  return (
    <FormContent
      footer={
        <form.AppForm>
          <form.SaveFooter
            label={kpi?.isArchived ? 'Restore KPI' : 'Save KPI'}
            mutation={saveMutation}
          />
        </form.AppForm>
      }
    >
      {kpi?.isArchived && (
        <Banner
          icon="archive-outline"
          message="This KPI is archived. Restore it to ask for reports again."
        />
      )}
      <form.AppField name="name">
        {(field) => <field.TextField label="Name" placeholder="For example, Pallets moved" />}
      </form.AppField>
      <form.AppField name="jobRoleId">{() => <KpiJobRoleField />}</form.AppField>
      <Row gap="md" align="flex-start">
        <Column flex={1}>
          <form.AppField name="target">
            {(field) => (
              <field.DecimalField
                label="Target"
                min={0}
                hint={kpi ? 'Past values keep their target.' : undefined}
              />
            )}
          </form.AppField>
        </Column>
        <Column flex={1}>
          <form.AppField name="unit">
            {(field) => (
              <field.TextField label="Unit" placeholder="pallets" autoCapitalize="none" />
            )}
          </form.AppField>
        </Column>
      </Row>
      <form.AppField name="direction">
        {(field) => <field.ChipGroup label="Direction" options={DIRECTION_OPTIONS} />}
      </form.AppField>
      <form.AppField name="period">
        {(field) => (
          <field.ChipGroup
            label="Period"
            options={PERIOD_OPTIONS}
            isDisabled={kpi?.hasTasks}
            hint="This cannot change once the KPI has reports."
          />
        )}
      </form.AppField>
      <form.AppField name="graceHours">
        {(field) => (
          <field.DecimalField
            label="Grace hours"
            min={0}
            unit="hours"
            hint="Time to report after the period ends, for example after a night shift."
          />
        )}
      </form.AppField>
      <form.AppField name="checklistItems">
        {() => <KpiChecklistField name={name} unit={unit} />}
      </form.AppField>
      {kpi && !kpi.isArchived && (
        <Button
          variant="danger"
          icon="archive-outline"
          label="Archive KPI"
          isDisabled={saveMutation.isPending}
          onPress={() => void archiveKpi(kpi)}
        />
      )}
    </FormContent>
  );
}
