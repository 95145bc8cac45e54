/** The settings row that deletes the account. */
import type { ReactElement } from 'react';

import { useDeleteAccount } from '../../hooks/useAccount';
import LeaveRow from './LeaveRow';

export default function DeleteAccountRow(): ReactElement {
  const deleteMutation = useDeleteAccount();
  return (
    <LeaveRow
      title="Delete account"
      icon="trash-outline"
      question="Delete your account?"
      consequences="Your name, phone number and email are erased, with any work not yet sent from this phone. Your past work stays under “Former member”. This cannot be undone."
      mutation={deleteMutation}
    />
  );
}
