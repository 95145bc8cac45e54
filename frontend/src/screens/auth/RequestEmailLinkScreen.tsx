/** Asks for an email address, sends a link to it and opens the screen that waits for the link. */
import type { ReactElement } from 'react';
import * as v from 'valibot';

import type { EmailLinkAction } from '../../api';
import { EMAIL_INPUT_PROPS } from '../../components/auth/inputProps';
import Button from '../../components/common/Button';
import ErrorBanner from '../../components/common/ErrorBanner';
import FormContent from '../../components/common/FormContent';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { createValidationOptions, useAppForm } from '../../components/forms/useAppForm';
import { useSendEmailLink } from '../../hooks/useEmailLinks';
import type { ScreenProps } from '../../navigation/types';
import { EMAIL_SCHEMA } from '../../utils/accountValidation';

const ACTION_TEXTS: Record<EmailLinkAction, { title: string; hint: string }> = {
  'sign-in': { title: 'Sign in with email', hint: 'We send you a link that signs you in.' },
  'reset-password': {
    title: 'Forgot password',
    hint: 'We send you a link to choose a new password.',
  },
  'confirm-email': { title: 'Add email', hint: 'We send you a link to confirm that it is yours.' },
};

const SCHEMA = v.object({ email: EMAIL_SCHEMA });

export default function RequestEmailLinkScreen({
  navigation,
  route,
}: ScreenProps<'RequestEmailLink'>): ReactElement {
  const { action, email = '' } = route.params;
  const { title, hint } = ACTION_TEXTS[action];
  const sendMutation = useSendEmailLink();
  const form = useAppForm({
    defaultValues: { email },
    ...createValidationOptions(SCHEMA),
    onSubmit: ({ value }) => {
      const request = { action, email: value.email.trim() };
      sendMutation.mutate(request, { onSuccess: () => navigation.navigate('EmailSent', request) });
    },
  });

  return (
    <Screen>
      <ScreenHeader title={title} />
      <FormContent>
        <form.AppField name="email">
          {(field) => (
            <field.TextField {...EMAIL_INPUT_PROPS} label="Email" hint={hint} autoFocus />
          )}
        </form.AppField>
        <ErrorBanner error={sendMutation.error} />
        <form.AppForm>
          <form.SubmitButton label="Send link" isBusy={sendMutation.isPending} />
        </form.AppForm>
        {action === 'sign-in' && (
          <Button
            variant="outline"
            icon="lock-closed-outline"
            label="Use a password"
            onPress={() => navigation.navigate('PasswordSignIn', form.state.values)}
          />
        )}
      </FormContent>
    </Screen>
  );
}
