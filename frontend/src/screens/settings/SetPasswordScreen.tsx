/** Sets or changes the account's password. */
import type { ReactElement } from 'react';
import * as v from 'valibot';

import PasswordField from '../../components/auth/PasswordField';
import ErrorBanner from '../../components/common/ErrorBanner';
import FormContent from '../../components/common/FormContent';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { createValidationOptions, useAppForm } from '../../components/forms/useAppForm';
import { useSetPassword } from '../../hooks/useAccount';
import { useCurrentAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/toast';

const SCHEMA = v.object({
  password: v.pipe(
    v.string(),
    v.minLength(8, 'Use 8 characters or more.'),
    v.maxLength(200, 'Use 200 characters or fewer.'),
  ),
});

export default function SetPasswordScreen({
  navigation,
}: ScreenProps<'SetPassword'>): ReactElement {
  const { email, hasPassword } = useCurrentAccount();
  const saveMutation = useSetPassword();
  const form = useAppForm({
    defaultValues: { password: '' },
    ...createValidationOptions(SCHEMA),
    onSubmit: ({ value }) => saveMutation.mutate(value.password, { onSuccess: handleSaved }),
  });

  function handleSaved(): void {
    showToast('success', 'Password saved');
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader
        title={hasPassword ? 'Change password' : 'Set password'}
        subtitle={email ?? undefined}
      />
      <FormContent>
        <form.AppField name="password">
          {() => (
            <PasswordField
              label="New password"
              hint="8 characters or more. Saving signs you out on your other phones."
              autoComplete="new-password"
            />
          )}
        </form.AppField>
        <ErrorBanner error={saveMutation.error} />
        <form.AppForm>
          <form.SubmitButton label="Save password" isBusy={saveMutation.isPending} />
        </form.AppForm>
      </FormContent>
    </Screen>
  );
}
