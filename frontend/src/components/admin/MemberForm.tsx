/** Edits or removes one member. */
import { useSelector } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';

import type { Member, UpdateMemberInput } from '../../api';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { useUpdateMember } from '../../hooks/useMemberAdministration';
import { useCurrentMember } from '../../hooks/useSession';
import { pickChangedFields } from '../../utils/changedFields';
import { POSITION_SCHEMA } from '../../utils/memberForm';
import { createNameSchema } from '../../utils/validation';
import Avatar from '../common/Avatar';
import Banner from '../common/Banner';
import Button from '../common/Button';
import FormContent from '../common/FormContent';
import ListCard from '../common/ListCard';
import { createValidationOptions, useAppForm } from '../forms/useAppForm';
import PositionFields from './PositionFields';
import RemoveMemberSheet from './RemoveMemberSheet';

interface MemberFormProps {
  member: Member;
  activeMembers: Member[];
}

const SCHEMA = v.object({ displayName: createNameSchema(), position: POSITION_SCHEMA });

function buildMemberInput({
  displayName,
  position,
}: v.InferInput<typeof SCHEMA>): UpdateMemberInput {
  return { displayName, ...position };
}

export default function MemberForm({ member, activeMembers }: MemberFormProps): ReactElement {
  const { id, displayName, appRole, jobRoleId, managerId } = member;
  const isCurrentMember = useCurrentMember().id === id;
  const [isRemoveSheetOpen, setIsRemoveSheetOpen] = useState(false);
  const saveMutation = useUpdateMember(id);
  const [defaultValues] = useState({ displayName, position: { appRole, jobRoleId, managerId } });
  const form = useAppForm({
    defaultValues,
    ...createValidationOptions(SCHEMA),
    onSubmit: ({ value }): void =>
      saveMutation.mutate(
        pickChangedFields(buildMemberInput(defaultValues), buildMemberInput(value)),
        { onSuccess: () => closeEditor('Member saved') },
      ),
  });
  const closeEditor = useCloseEditor(useSelector(form.store, (state) => !state.isDefaultValue));
  const selectedAppRole = useSelector(form.store, (state) => state.values.position.appRole);
  const hasReports = activeMembers.some((report) => report.managerId === id);

  return (
    <FormContent
      footer={
        <form.AppForm>
          <form.SaveFooter mutation={saveMutation} />
        </form.AppForm>
      }
    >
      <ListCard
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={[member.formattedPhone, member.email].filter(Boolean).join('\n')}
      />
      <form.AppField name="displayName">
        {(field) => <field.TextField label="Name" icon="person-outline" autoCapitalize="words" />}
      </form.AppField>
      <PositionFields form={form} fields="position" memberId={id} />
      {hasReports && selectedAppRole === 'employee' && (
        <Banner
          tone="warning"
          message="An Employee cannot have a team. Their team will report to the person under “Reports to”."
        />
      )}
      {!isCurrentMember && (
        <Button
          variant="danger"
          icon="person-remove-outline"
          label="Remove from workspace"
          onPress={() => setIsRemoveSheetOpen(true)}
        />
      )}
      <RemoveMemberSheet
        isOpen={isRemoveSheetOpen}
        onClose={() => setIsRemoveSheetOpen(false)}
        member={member}
        successors={activeMembers.filter(
          (other) => other.id !== id && !(hasReports && other.appRole === 'employee'),
        )}
        onRemoved={() => closeEditor(`${displayName} was removed`)}
      />
    </FormContent>
  );
}
