/** Routes of the settings area. */

import SettingsScreen from '../../screens/settings/SettingsScreen';
import SyncScreen from '../../screens/settings/SyncScreen';
import { RootStack } from '../RootStack';

export type SettingsParamList = {
  Settings: undefined;
  Sync: undefined;
};

export const SETTINGS_SCREENS = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Sync" component={SyncScreen} />
  </>
);
