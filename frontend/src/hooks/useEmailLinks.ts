/** Sends and redeems email links. */
import { useMutation } from '@tanstack/react-query';

import { useDevice } from '../context/DeviceContext';
import type { ConfirmDialog } from '../device/dialogs';
import { addEmail, sendConfirmationLink } from '../services/accountService';
import { sendSignInLink, signInWithEmailLink } from '../services/authService';
import type { EmailLink, EmailLinkRequest } from '../utils/emailLinks';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';
import { useSessionActions, useSessionStatus } from './useSession';

const SWITCH_ACCOUNT_DIALOG: ConfirmDialog = {
  title: 'You are already signed in',
  message: 'This link signs you out, then signs in with the email address that it was sent to.',
  confirmLabel: 'Use the link',
};

export function useSendEmailLink(): Mutation<EmailLinkRequest> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ email, action }) =>
      action === 'confirm-email'
        ? sendConfirmationLink(api, email)
        : sendSignInLink(api, { email, action }),
  });
}

/** The result is false when a signed-in user declines to switch accounts. */
export function useRedeemEmailLink(): Mutation<EmailLink, boolean> {
  const api = useApi();
  const { dialogs } = useDevice();
  const { completeSignIn, refreshSession } = useSessionActions();
  const isSignedIn = useSessionStatus() !== 'signedOut';
  return useMutation({
    mutationFn: async ({ action, token }) => {
      if (action === 'confirm-email') {
        await addEmail(api, token);
        await refreshSession();
        return true;
      }
      if (isSignedIn && !(await dialogs.confirm(SWITCH_ACCOUNT_DIALOG))) return false;
      await completeSignIn((await signInWithEmailLink(api, token)).token);
      return true;
    },
  });
}
