/** Sets the dates on which this member, or one of their team, is away, and who covers. */

import { useSelector } from '@tanstack/react-form';
import { max } from 'date-fns/max';
import { useState } from 'react';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import { useColleagueOptions } from '../../components/absences/useColleagueOptions';
import Banner from '../../components/common/Banner';
import FormContent from '../../components/common/FormContent';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { createValidationOptions, useAppForm } from '../../components/forms/useAppForm';
import { createMemberOption } from '../../components/tasks/taskOptions';
import { useCreateAbsence } from '../../hooks/useAbsences';
import { useMembers } from '../../hooks/useMembers';
import { useCurrentMember } from '../../hooks/useSession';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/types';
import type { DateRange } from '../../utils/absences';
import { formatIsoDate } from '../../utils/formatters';

const ABSENCE_SCHEMA = v.pipe(
  v.object({ memberId: v.string(), firstDay: v.date(), lastDay: v.date(), coverId: v.string() }),
  v.forward(
    v.check(
      ({ memberId, coverId }) => coverId !== '' && coverId !== memberId,
      'Choose who covers.',
    ),
    ['coverId'],
  ),
);

function getDateRange({ firstDay, lastDay }: v.InferInput<typeof ABSENCE_SCHEMA>): DateRange {
  return { startDate: formatIsoDate(firstDay), endDate: formatIsoDate(lastDay) };
}

export default function AbsenceEditorScreen({
  navigation,
}: ScreenProps<'AbsenceEditor'>): ReactElement {
  const currentMember = useCurrentMember();
  const membersQuery = useMembers();
  const createMutation = useCreateAbsence();
  const [today] = useState(() => new Date());

  const form = useAppForm({
    defaultValues: { memberId: currentMember.id, firstDay: today, lastDay: today, coverId: '' },
    ...createValidationOptions(ABSENCE_SCHEMA),
    onSubmit: ({ value }): void => {
      const input = { memberId: value.memberId, coverId: value.coverId, ...getDateRange(value) };
      createMutation.mutate(input, { onSuccess: closeEditor });
    },
  });
  const values = useSelector(form.store, (state) => state.values);
  const { disableGuard } = useUnsavedChangesGuard(
    useSelector(form.store, (state) => !state.isDefaultValue),
  );
  const coverOptions = useColleagueOptions(values.memberId, getDateRange(values));
  const memberOptions = (membersQuery.data ?? [])
    .filter(({ id, isInMyTeam }) => id === currentMember.id || isInMyTeam)
    .map(createMemberOption);

  function closeEditor(): void {
    disableGuard();
    navigation.goBack();
  }

  function handleFirstDayChange({ value: firstDay }: { value: Date }): void {
    form.setFieldValue('lastDay', (lastDay) => max([firstDay, lastDay]));
  }

  return (
    <Screen>
      <ScreenHeader title="Add time away" />
      <FormContent
        footer={
          <form.AppForm>
            <form.SaveFooter mutation={createMutation} />
          </form.AppForm>
        }
      >
        {memberOptions.length > 1 && (
          <form.AppField name="memberId">
            {(field) => (
              <field.SelectField
                label="Who is away"
                icon="person-outline"
                options={memberOptions}
              />
            )}
          </form.AppField>
        )}
        <form.AppField name="firstDay" listeners={{ onChange: handleFirstDayChange }}>
          {(field) => <field.DateTimeField label="First day" mode="date" />}
        </form.AppField>
        <form.AppField name="lastDay">
          {(field) => (
            <field.DateTimeField label="Last day" mode="date" minimumDate={values.firstDay} />
          )}
        </form.AppField>
        <form.AppField name="coverId">
          {(field) => (
            <field.SelectField
              label="Covered by"
              icon="swap-horizontal"
              placeholder="Choose a person"
              emptyText="Nobody else is in this workspace yet."
              options={coverOptions}
              optionsQuery={membersQuery}
            />
          )}
        </form.AppField>
        <Banner message="Tasks due on these days go to the cover, including private tasks and ones created later. KPI reports are skipped, or wait for the first working day back." />
      </FormContent>
    </Screen>
  );
}
