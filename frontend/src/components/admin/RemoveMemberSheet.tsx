/** Confirms a member's removal, and asks who takes over their work. */
import { useState, type ReactElement } from 'react';

import type { Member } from '../../api';
import { useRemoveMember } from '../../hooks/useMemberAdministration';
import { useCurrentMember } from '../../hooks/useSession';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import SelectField from '../common/SelectField';
import Sheet from '../common/Sheet';
import { createMemberOption } from '../tasks/taskOptions';

interface RemoveMemberSheetProps {
  isOpen: boolean;
  onClose: () => void;
  member: Member;
  successors: Member[];
  onRemoved: () => void;
}

export default function RemoveMemberSheet({
  isOpen,
  onClose,
  member,
  successors,
  onRemoved,
}: RemoveMemberSheetProps): ReactElement {
  const [successorId, setSuccessorId] = useState(useCurrentMember().id);
  const removeMutation = useRemoveMember(member.id);

  function handleRemoved(): void {
    onClose();
    onRemoved();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={`Remove ${member.displayName}?`}>
      <AppText tone="secondary">
        They are signed out at once, and work not yet sent from their phone is lost. Their history
        stays.
      </AppText>
      <SelectField
        label="Hand over to"
        icon="swap-horizontal-outline"
        hint="Gets their unfinished and recurring tasks, open queries and team."
        options={successors.map(createMemberOption)}
        value={successorId}
        onChange={setSuccessorId}
      />
      <ErrorBanner error={removeMutation.error} />
      <Button
        variant="danger"
        label="Remove and hand over"
        isBusy={removeMutation.isPending}
        onPress={() => removeMutation.mutate(successorId, { onSuccess: handleRemoved })}
      />
    </Sheet>
  );
}
