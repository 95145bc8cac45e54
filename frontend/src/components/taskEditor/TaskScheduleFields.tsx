/** When a task is due, and how it repeats. */

import { useSelector } from '@tanstack/react-form';

import type { Recurrence } from '../../api';
import { formatCount } from '../../utils/formatters';
import { WEEKDAY_OPTIONS } from '../../utils/recurrence';
import { buildRecurrenceRule, EMPTY_TASK_VALUES } from '../../utils/taskForm';
import Column from '../common/Column';
import Row from '../common/Row';
import Section from '../common/Section';
import SelectField from '../common/SelectField';
import type { SelectOption } from '../common/selectOption';
import { withForm } from '../forms/useAppForm';
import RecurrenceSummary from './RecurrenceSummary';

const MAX_INTERVAL = 60;

const RECURRENCE_OPTIONS: SelectOption<Recurrence>[] = [
  { value: 'none', label: 'Never' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

const INTERVAL_RULE_FIELDS = {
  weekly: {
    intervalOptions: createNumberOptions(MAX_INTERVAL, (count) => formatCount(count, 'week')),
    dayField: 'weekday',
    dayLabel: 'Weekday',
    dayOptions: WEEKDAY_OPTIONS,
  },
  monthly: {
    intervalOptions: createNumberOptions(MAX_INTERVAL, (count) => formatCount(count, 'month')),
    dayField: 'dayOfMonth',
    dayLabel: 'Day of month',
    dayOptions: createNumberOptions(31, (day) => (day === 31 ? '31 (last day)' : `${day}`)),
  },
} as const;

function createNumberOptions(
  count: number,
  formatLabel: (value: number) => string,
): SelectOption<number>[] {
  return Array.from({ length: count }, (_value, index) => ({
    value: index + 1,
    label: formatLabel(index + 1),
  }));
}

export default withForm({
  defaultValues: EMPTY_TASK_VALUES,
  props: { canRepeat: true, isNewTask: true, isDateEditable: true },
  render: function TaskScheduleFields({ form, canRepeat, isNewTask, isDateEditable }) {
    const values = useSelector(form.store, (state) => state.values);
    const recurrence = canRepeat ? values.recurrence : 'none';
    const rule = buildRecurrenceRule({ ...values, recurrence });
    const ruleFields =
      recurrence === 'weekly' || recurrence === 'monthly' ? INTERVAL_RULE_FIELDS[recurrence] : null;

    return (
      <Section title="When">
        <form.AppField name="dueAt">
          {(field) => (
            <field.DateTimeField label="Due" mode={isDateEditable ? 'datetime' : 'time'} />
          )}
        </form.AppField>
        {canRepeat && (
          <form.AppField name="recurrence">
            {(field) => <field.ChipGroup label="Repeat" options={RECURRENCE_OPTIONS} />}
          </form.AppField>
        )}
        {recurrence === 'daily' && (
          <form.AppField name="weekdays">
            {(field) => <field.WeekdayPicker label="On these days" />}
          </form.AppField>
        )}
        {ruleFields && (
          <Row gap="md" align="flex-start">
            <Column flex={1}>
              <form.AppField name="interval">
                {(field) => (
                  <field.SelectField label="Every" options={ruleFields.intervalOptions} />
                )}
              </form.AppField>
            </Column>
            <Column flex={1}>
              <SelectField
                label={ruleFields.dayLabel}
                options={ruleFields.dayOptions}
                value={rule?.[ruleFields.dayField] ?? null}
                onChange={(day) => form.setFieldValue(ruleFields.dayField, day)}
              />
            </Column>
          </Row>
        )}
        {rule && rule.weekdays?.length !== 0 && (
          <RecurrenceSummary values={values} isNewTask={isNewTask} />
        )}
      </Section>
    );
  },
});
