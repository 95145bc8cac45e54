/** The contexts through which bound fields and the submit button reach their form. */

import { createFormHookContexts, useSelector } from '@tanstack/react-form';

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

export { fieldContext, formContext, useFormContext };

/** A schema reports an issue object; a validator function reports a string. */
type FieldError = string | { message: string } | undefined;

export function useFieldBinding<Value>(): FieldBinding<Value> {
  const field = useFieldContext<Value>();
  const value = useSelector(field.store, (state) => state.value);
  const firstError = useSelector(field.store, (state) => state.meta.errors[0] as FieldError);
  return {
    value,
    onChange: field.handleChange,
    error: typeof firstError === 'string' ? firstError : firstError?.message,
  };
}
