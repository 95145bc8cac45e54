/** Routes before sign-in, for an account that has no workspace, and for email links. */

import type { ReactElement } from 'react';

import type { SentCode } from '../../api';
import CreateWorkspaceScreen from '../../screens/auth/CreateWorkspaceScreen';
import EmailLinkScreen from '../../screens/auth/EmailLinkScreen';
import EmailSentScreen from '../../screens/auth/EmailSentScreen';
import JoinWorkspaceScreen from '../../screens/auth/JoinWorkspaceScreen';
import PasswordSignInScreen from '../../screens/auth/PasswordSignInScreen';
import PhoneCodeScreen from '../../screens/auth/PhoneCodeScreen';
import RequestEmailLinkScreen from '../../screens/auth/RequestEmailLinkScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import SetPasswordScreen from '../../screens/settings/SetPasswordScreen';
import type { EmailLink, EmailLinkRequest } from '../../utils/emailLinks';
import { RootStack } from '../RootStack';

export type AuthParamList = {
  SignIn: undefined;
  PhoneCode: SentCode;
  PasswordSignIn: { email: string };
  JoinWorkspace: undefined;
  CreateWorkspace: undefined;
  RequestEmailLink: { action: EmailLinkRequest['action']; email?: string };
  EmailSent: EmailLinkRequest;
  EmailLink: EmailLink;
};

export const SIGNED_OUT_SCREENS = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="PhoneCode" component={PhoneCodeScreen} />
    <RootStack.Screen name="PasswordSignIn" component={PasswordSignInScreen} />
  </>
);

export const NO_WORKSPACE_SCREENS = (
  <>
    <RootStack.Screen name="JoinWorkspace" component={JoinWorkspaceScreen} />
    <RootStack.Screen name="CreateWorkspace" component={CreateWorkspaceScreen} />
    <RootStack.Screen name="SetPassword" component={SetPasswordScreen} />
  </>
);

/** These exist in every session state. A change of `sessionKey` closes all but `EmailLink`. */
export function renderEmailLinkScreens(sessionKey: string): ReactElement {
  return (
    <>
      <RootStack.Group navigationKey={sessionKey}>
        <RootStack.Screen name="RequestEmailLink" component={RequestEmailLinkScreen} />
        <RootStack.Screen name="EmailSent" component={EmailSentScreen} />
      </RootStack.Group>
      <RootStack.Screen name="EmailLink" component={EmailLinkScreen} />
    </>
  );
}
