/** Routes before sign-in, and for an account that has no workspace. */

import SignInScreen from '../../screens/auth/SignInScreen';
import { RootStack } from '../RootStack';

export type AuthParamList = {
  SignIn: undefined;
  JoinWorkspace: undefined;
};

export const SIGNED_OUT_SCREENS = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
  </>
);

export const NO_WORKSPACE_SCREENS = (
  <>
    <RootStack.Screen name="JoinWorkspace" component={SignInScreen} />
  </>
);
