/** Who is signed in. `SessionManager` is the only writer. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Me } from '../../api';

export type SessionStatus = 'restoring' | 'signedOut' | 'noWorkspace' | 'member';

/** Why the server ended the session. */
export type SignOutReason = 'sessionExpired' | 'memberRemoved' | 'memberRemovedWithUnsentWork';

interface SessionState {
  status: SessionStatus;
  me: Me | null;
  signOutReason: SignOutReason | null;
}

const INITIAL_STATE: SessionState = { status: 'restoring', me: null, signOutReason: null };

const sessionSlice = createSlice({
  name: 'session',
  initialState: INITIAL_STATE,
  reducers: {
    sessionLoaded: (_state, { payload: me }: PayloadAction<Me>): SessionState => ({
      status: me.member ? 'member' : 'noWorkspace',
      me,
      signOutReason: null,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<SignOutReason | null>): SessionState => ({
      status: 'signedOut',
      me: null,
      signOutReason: payload,
    }),
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectMe: (state) => state.me,
    selectAccentColor: (state) => state.me?.workspace?.accentColor,
    selectSignOutReason: (state) => state.signOutReason,
  },
});

export const { sessionLoaded, sessionEnded } = sessionSlice.actions;
export const { selectSessionStatus, selectMe, selectAccentColor, selectSignOutReason } =
  sessionSlice.selectors;
export const sessionReducer = sessionSlice.reducer;
