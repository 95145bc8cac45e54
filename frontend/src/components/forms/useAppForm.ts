/** TanStack Form with the app's bound fields and its validation timing. */

import { createFormHook, revalidateLogic } from '@tanstack/react-form';

import { showToast } from '../../utils/toast';
import {
  BoundChipGroup,
  BoundDateTimeField,
  BoundDecimalField,
  BoundMultiSelectField,
  BoundSelectField,
  BoundSwitchRow,
  BoundTextField,
  BoundWeekdayPicker,
} from './boundFields';
import { fieldContext, formContext } from './formContext';
import SaveFooter from './SaveFooter';
import SubmitButton from './SubmitButton';

interface ValidationOptions<Schema> {
  validationLogic: ReturnType<typeof revalidateLogic>;
  validators: { onDynamic: Schema };
  onSubmitInvalid: () => void;
}

export const { useAppForm, withFieldGroup, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    ChipGroup: BoundChipGroup,
    DateTimeField: BoundDateTimeField,
    DecimalField: BoundDecimalField,
    MultiSelectField: BoundMultiSelectField,
    SelectField: BoundSelectField,
    SwitchRow: BoundSwitchRow,
    TextField: BoundTextField,
    WeekdayPicker: BoundWeekdayPicker,
  },
  formComponents: { SaveFooter, SubmitButton },
});

/** Validates with `schema` on submit, and on every change after the first attempt. */
export function createValidationOptions<Schema>(schema: Schema): ValidationOptions<Schema> {
  return {
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    // The invalid field may be scrolled out of view.
    onSubmitInvalid: () => showToast('info', 'Check the highlighted fields'),
  };
}
