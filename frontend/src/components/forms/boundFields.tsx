/** The common inputs, with their value, change handler and error taken from the enclosing field. */

import type { ComponentProps, ElementType, ReactElement } from 'react';

import ChipGroup from '../common/ChipGroup';
import DateTimeField from '../common/DateTimeField';
import DecimalField from '../common/DecimalField';
import MultiSelectField from '../common/MultiSelectField';
import SelectField from '../common/SelectField';
import SwitchRow from '../common/SwitchRow';
import TextField from '../common/TextField';
import WeekdayPicker from '../common/WeekdayPicker';
import { useFieldBinding } from './formContext';

type UnboundProps<Input extends ElementType> = Omit<ComponentProps<Input>, 'value' | 'onChange'>;

export function BoundTextField(props: UnboundProps<typeof TextField>): ReactElement {
  const { value, onChange, error } = useFieldBinding<string>();
  return (
    <TextField {...props} value={value} onChangeText={onChange} error={error ?? props.error} />
  );
}

/** The field's value is null for blank text, and NaN (which `v.number` rejects) for invalid text. */
export function BoundDecimalField(props: UnboundProps<typeof DecimalField>): ReactElement {
  const { value, onChange, error } = useFieldBinding<number | null>();
  return (
    <DecimalField
      {...props}
      value={value}
      onDraftChange={(draft) => onChange(draft.value)}
      error={error}
    />
  );
}

export function BoundSelectField(props: UnboundProps<typeof SelectField>): ReactElement {
  return <SelectField {...props} {...useFieldBinding<string | number | null>()} />;
}

export function BoundMultiSelectField(props: UnboundProps<typeof MultiSelectField>): ReactElement {
  return <MultiSelectField {...props} {...useFieldBinding<(string | number)[]>()} />;
}

export function BoundChipGroup(props: UnboundProps<typeof ChipGroup>): ReactElement {
  return <ChipGroup {...props} {...useFieldBinding<string | number>()} />;
}

export function BoundDateTimeField(props: UnboundProps<typeof DateTimeField>): ReactElement {
  return <DateTimeField {...props} {...useFieldBinding<Date | null>()} />;
}

export function BoundSwitchRow(props: UnboundProps<typeof SwitchRow>): ReactElement {
  const { value, onChange } = useFieldBinding<boolean>();
  return <SwitchRow {...props} value={value} onChange={onChange} />;
}

export function BoundWeekdayPicker(props: UnboundProps<typeof WeekdayPicker>): ReactElement {
  return <WeekdayPicker {...props} {...useFieldBinding<number[]>()} />;
}
