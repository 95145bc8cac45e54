/** A settings row that ends the membership after a dialog. A sole member must also type a confirmation. */
import { useState, type ReactElement } from 'react';

import { useDevice } from '../../context/DeviceContext';
import type { LeaveMutation } from '../../hooks/useAccount';
import { hasErrorCode } from '../../services/ApiError';
import { getErrorMessage } from '../../services/errorMessages';
import { showToast } from '../../utils/toast';
import type { IconName } from '../common/Icon';
import SettingsRow from '../common/SettingsRow';
import DeleteWorkspaceSheet from './DeleteWorkspaceSheet';

interface LeaveRowProps {
  title: string;
  icon: IconName;
  question: string;
  consequences: string;
  mutation: LeaveMutation;
}

export default function LeaveRow({
  title,
  icon,
  question,
  consequences,
  mutation,
}: LeaveRowProps): ReactElement {
  const { dialogs } = useDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'CONFIRMATION_REQUIRED')) {
      mutation.reset();
      setIsSheetOpen(true);
    } else {
      showToast('error', `Could not ${title.toLowerCase()}`, getErrorMessage(error));
    }
  }

  async function handlePress(): Promise<void> {
    const dialog = { title: question, message: consequences, confirmLabel: title };
    if (await dialogs.confirm({ ...dialog, isDestructive: true })) {
      mutation.mutate(undefined, { onError: handleError });
    }
  }

  return (
    <>
      <SettingsRow
        title={title}
        icon={icon}
        tone="error"
        trailing={false}
        isDisabled={mutation.isPending}
        onPress={() => void handlePress()}
      />
      {isSheetOpen && (
        <DeleteWorkspaceSheet mutation={mutation} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
