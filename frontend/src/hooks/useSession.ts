/** The session and the signed-in account, member and workspace. */
import { useState } from 'react';

import type { Me } from '../api';
import { useSessionManager } from '../context/SessionContext';
import { getMessageForCode } from '../services/errorMessages';
import {
  selectMe,
  selectSessionStatus,
  selectSignOutReason,
  type SessionStatus,
  type SignOutReason,
} from '../store/slices/sessionSlice';
import type { SessionManager } from '../sync/session/SessionManager';
import { useAppSelector } from './useAppStore';

type SessionActions = Pick<SessionManager, 'completeSignIn' | 'refreshSession' | 'eraseSession'>;

const SIGN_OUT_NOTICES: Record<SignOutReason, string> = {
  sessionExpired: getMessageForCode('UNAUTHENTICATED'),
  memberRemoved: getMessageForCode('MEMBER_REMOVED'),
  memberRemovedWithUnsentWork:
    'No access to this workspace. Work that had not been sent was deleted from this phone.',
};

export function useSessionStatus(): SessionStatus {
  return useAppSelector(selectSessionStatus);
}

export function useIsAdmin(): boolean {
  return useAppSelector((state) => selectMe(state)?.member?.appRole === 'admin');
}

export function useSessionActions(): SessionActions {
  return useSessionManager();
}

/** Text for the sign-in screen when the server ended the session, else null. */
export function useSignOutNotice(): string | null {
  const reason = useAppSelector(selectSignOutReason);
  return reason && SIGN_OUT_NOTICES[reason];
}

/** Falls back to the value at mount: a sheet that is closing can render again after sign-out. */
function useMeField<Field extends keyof Me>(field: Field): NonNullable<Me[Field]> {
  const currentValue = useAppSelector((state) => selectMe(state)?.[field]);
  const [initialValue] = useState(currentValue);
  const value = currentValue ?? initialValue;
  if (!value) throw new Error(`The session has no ${field}`);
  return value;
}

export function useCurrentAccount(): Me['account'] {
  return useMeField('account');
}

export function useCurrentMember(): NonNullable<Me['member']> {
  return useMeField('member');
}

export function useCurrentWorkspace(): NonNullable<Me['workspace']> {
  return useMeField('workspace');
}
