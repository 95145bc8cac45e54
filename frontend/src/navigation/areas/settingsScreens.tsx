/** Routes of the settings area. */

import AddPhoneScreen from '../../screens/settings/AddPhoneScreen';
import ProfileScreen from '../../screens/settings/ProfileScreen';
import SetPasswordScreen from '../../screens/settings/SetPasswordScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';
import SyncScreen from '../../screens/settings/SyncScreen';
import { RootStack } from '../RootStack';

export type SettingsParamList = {
  Settings: undefined;
  Sync: undefined;
  Profile: undefined;
  AddPhone: undefined;
  SetPassword: undefined;
};

export const SETTINGS_SCREENS = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Sync" component={SyncScreen} />
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="AddPhone" component={AddPhoneScreen} />
    <RootStack.Screen name="SetPassword" component={SetPasswordScreen} />
  </>
);
