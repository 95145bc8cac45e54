/** Creates an invite code, then shows it at the top of the invite list. */
import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import type { CreateInviteInput } from '../../api';
import PositionFields from '../../components/admin/PositionFields';
import FormContent from '../../components/common/FormContent';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { createValidationOptions, useAppForm } from '../../components/forms/useAppForm';
import { useCreateInvite, useManagerInvites } from '../../hooks/useInvites';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/types';
import { DEFAULT_POSITION, POSITION_SCHEMA } from '../../utils/memberForm';
import { createOptionalTextSchema, MAX_NAME_LENGTH } from '../../utils/validation';

const SCHEMA = v.object({
  displayName: createOptionalTextSchema(MAX_NAME_LENGTH),
  position: POSITION_SCHEMA,
});

const MEMBER_ID_SCHEMA = v.pipe(v.string(), v.uuid());

function buildInviteInput({
  displayName,
  position: { managerId, ...roles },
}: v.InferInput<typeof SCHEMA>): CreateInviteInput {
  const manager = v.is(MEMBER_ID_SCHEMA, managerId)
    ? { managerId }
    : { managerInviteCode: managerId };
  return { displayName, ...roles, ...manager };
}

export default function InviteEditorScreen({
  navigation,
}: ScreenProps<'InviteEditor'>): ReactElement {
  const createMutation = useCreateInvite();
  const managerInvites = useManagerInvites();
  const form = useAppForm({
    defaultValues: { displayName: '', position: DEFAULT_POSITION },
    ...createValidationOptions(SCHEMA),
    onSubmit: ({ value }) =>
      createMutation.mutate(buildInviteInput(value), { onSuccess: showInvites }),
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
        <PositionFields form={form} fields="position" managerInvites={managerInvites} />
      </FormContent>
    </Screen>
  );
}
