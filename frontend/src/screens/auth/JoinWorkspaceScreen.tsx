/** The first screen of an account without a membership. */
import type { ReactElement } from 'react';
import * as v from 'valibot';

import { OWN_NAME_INPUT_PROPS } from '../../components/auth/inputProps';
import ErrorBanner from '../../components/common/ErrorBanner';
import FormContent from '../../components/common/FormContent';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SettingsGroup from '../../components/common/SettingsGroup';
import SettingsRow from '../../components/common/SettingsRow';
import { createValidationOptions, useAppForm } from '../../components/forms/useAppForm';
import DeleteAccountRow from '../../components/profile/DeleteAccountRow';
import SignOutRow from '../../components/profile/SignOutRow';
import { useCurrentAccount } from '../../hooks/useSession';
import { useJoinWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/types';
import { getFieldErrorMessage } from '../../services/errorMessages';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NAME_LENGTH,
} from '../../utils/validation';

const SCHEMA = v.object({
  code: createRequiredTextSchema('Enter your invite code.', 40),
  displayName: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export default function JoinWorkspaceScreen({
  navigation,
}: ScreenProps<'JoinWorkspace'>): ReactElement {
  const { formattedPhone, email } = useCurrentAccount();
  const joinMutation = useJoinWorkspace();
  const form = useAppForm({
    defaultValues: { code: '', displayName: '' },
    ...createValidationOptions(SCHEMA),
    onSubmit: ({ value }) => joinMutation.mutate(value),
  });
  const codeError = getFieldErrorMessage(joinMutation.error, 'code');

  return (
    <Screen>
      <ScreenHeader
        title="Join workspace"
        subtitle={`Signed in with ${formattedPhone ?? email ?? 'Google'}`}
      />
      <FormContent>
        <form.AppField name="code">
          {(field) => (
            <field.TextField
              label="Invite code"
              icon="key-outline"
              hint="The 8 characters that your Admin gave you."
              error={codeError}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <form.AppField name="displayName">
          {(field) => <field.TextField {...OWN_NAME_INPUT_PROPS} />}
        </form.AppField>
        {codeError ? null : <ErrorBanner error={joinMutation.error} />}
        <form.AppForm>
          <form.SubmitButton label="Join" isBusy={joinMutation.isPending} />
        </form.AppForm>
        <SettingsGroup title="No invite?">
          <SettingsRow
            title="Create workspace"
            subtitle="Set up Stepwell for your company"
            icon="business-outline"
            onPress={() => navigation.navigate('CreateWorkspace')}
          />
        </SettingsGroup>
        <SettingsGroup title="Account">
          <SignOutRow />
          <DeleteAccountRow />
        </SettingsGroup>
      </FormContent>
    </Screen>
  );
}
