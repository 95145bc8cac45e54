/** Routes of the settings area. */

import SettingsScreen from '../../screens/settings/SettingsScreen';
import { RootStack } from '../RootStack';

export type SettingsParamList = {
  Settings: undefined;
};

export const SETTINGS_SCREENS = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
  </>
);
