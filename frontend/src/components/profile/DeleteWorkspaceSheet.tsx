/** Asks the sole member to type the workspace's name, because leaving deletes the workspace. */
import { useState, type ReactElement } from 'react';

import type { LeaveMutation } from '../../hooks/useAccount';
import { useCurrentWorkspace } from '../../hooks/useSession';
import { getErrorMessage } from '../../services/errorMessages';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

interface DeleteWorkspaceSheetProps {
  mutation: LeaveMutation;
  onClose: () => void;
}

function ConfirmationForm({ mutation }: { mutation: LeaveMutation }): ReactElement {
  const { name } = useCurrentWorkspace();
  const [typedName, setTypedName] = useState('');
  return (
    <>
      <AppText tone="secondary">
        You are its only member, so {name} is deleted with all of its tasks, photos, SOPs and KPIs.
        This cannot be undone.
      </AppText>
      <TextField
        label="Workspace name"
        hint={`Type “${name}” to confirm.`}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        value={typedName}
        onChangeText={setTypedName}
        autoCorrect={false}
      />
      <Button
        variant="danger"
        label="Delete workspace"
        isBusy={mutation.isPending}
        isDisabled={typedName.trim() === ''}
        onPress={() => mutation.mutate(typedName)}
      />
    </>
  );
}

export default function DeleteWorkspaceSheet({
  mutation,
  onClose,
}: DeleteWorkspaceSheetProps): ReactElement {
  return (
    <Sheet isOpen onClose={onClose} title="Delete the workspace?">
      <ConfirmationForm mutation={mutation} />
    </Sheet>
  );
}
