/** Sign-in with an email address and password. */
import type { ReactElement } from 'react';
import * as v from 'valibot';

import CountdownButton from '../../components/auth/CountdownButton';
import { EMAIL_INPUT_PROPS } from '../../components/auth/inputProps';
import PasswordField from '../../components/auth/PasswordField';
import Button from '../../components/common/Button';
import ErrorBanner from '../../components/common/ErrorBanner';
import FormContent from '../../components/common/FormContent';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { createValidationOptions, useAppForm } from '../../components/forms/useAppForm';
import { useCountdown } from '../../hooks/useCountdown';
import { usePasswordSignIn } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../navigation/types';
import { EMAIL_SCHEMA } from '../../utils/accountValidation';

const SCHEMA = v.object({
  email: EMAIL_SCHEMA,
  password: v.pipe(v.string(), v.nonEmpty('Enter your password.')),
});

export default function PasswordSignInScreen({
  navigation,
  route,
}: ScreenProps<'PasswordSignIn'>): ReactElement {
  const signInMutation = usePasswordSignIn();
  const cooldown = useCountdown();
  const form = useAppForm({
    defaultValues: { email: route.params.email, password: '' },
    ...createValidationOptions(SCHEMA),
    onSubmit: ({ value }) => signInMutation.mutate(value, { onError: cooldown.startFromError }),
  });

  function handleForgotPress(): void {
    const { email } = form.state.values;
    navigation.push('RequestEmailLink', { action: 'reset-password', email });
  }

  return (
    <Screen>
      <ScreenHeader title="Sign in with a password" />
      <FormContent>
        <form.AppField name="email">
          {(field) => (
            <field.TextField {...EMAIL_INPUT_PROPS} label="Email" autoComplete="username" />
          )}
        </form.AppField>
        <form.AppField name="password">
          {() => <PasswordField label="Password" autoComplete="current-password" />}
        </form.AppField>
        <ErrorBanner error={signInMutation.error} />
        <CountdownButton
          label="Sign in"
          waitingLabel="Try again"
          countdown={cooldown}
          isBusy={signInMutation.isPending}
          onPress={() => void form.handleSubmit()}
        />
        <Button variant="ghost" label="Forgot password?" onPress={handleForgotPress} />
      </FormContent>
    </Screen>
  );
}
