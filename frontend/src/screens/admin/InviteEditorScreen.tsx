/** Creates an invite code, then shows it at the top of the invite list. */
import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import PositionFields from '../../components/admin/PositionFields';
import FormContent from '../../components/common/FormContent';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { createValidationOptions, useAppForm } from '../../components/forms/useAppForm';
import { useCreateInvite } from '../../hooks/useInvites';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/types';
import { DEFAULT_POSITION, POSITION_SCHEMA } from '../../utils/memberForm';
import { createOptionalTextSchema, MAX_NAME_LENGTH } from '../../utils/validation';

const SCHEMA = v.object({
  displayName: createOptionalTextSchema(MAX_NAME_LENGTH),
  position: POSITION_SCHEMA,
});

export default function InviteEditorScreen({
  navigation,
}: ScreenProps<'InviteEditor'>): ReactElement {
  const createMutation = useCreateInvite();
  const form = useAppForm({
    defaultValues: { displayName: '', position: DEFAULT_POSITION },
    ...createValidationOptions(SCHEMA),
    onSubmit: ({ value: { displayName, position } }) =>
      createMutation.mutate({ displayName, ...position }, { onSuccess: showInvites }),
  });
  const { disableGuard } = useUnsavedChangesGuard(
    useSelector(form.store, (state) => !state.isDefaultValue),
  );

  function showInvites(): void {
    disableGuard();
    navigation.popTo('Invites');
  }

  return (
    <Screen>
      <ScreenHeader title="New invite" />
      <FormContent
        footer={
          <form.AppForm>
            <form.SaveFooter label="Create code" mutation={createMutation} />
          </form.AppForm>
        }
      >
        <form.AppField name="displayName">
          {(field) => (
            <field.TextField
              label="Name"
              icon="person-outline"
              hint="Optional. They can change it when they join."
              autoCapitalize="words"
            />
          )}
        </form.AppField>
        <PositionFields form={form} fields="position" />
      </FormContent>
    </Screen>
  );
}
