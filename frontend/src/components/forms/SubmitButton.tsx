/** Submits the enclosing form, and is busy while its `onSubmit` or the given mutation is pending. */

import { useSelector } from '@tanstack/react-form';
import type { ComponentProps, ReactElement } from 'react';

import Button from '../common/Button';
import { useFormContext } from './formContext';

type SubmitButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'>;

export default function SubmitButton({
  isBusy = false,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  const form = useFormContext();
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  return (
    <Button
      {...buttonProps}
      isBusy={isBusy || isSubmitting}
      onPress={() => void form.handleSubmit()}
    />
  );
}
