/** The stack screens of a workspace member, collected from each area. */

import { SETTINGS_SCREENS, type SettingsParamList } from './areas/settingsScreens';

export type MemberParamList = SettingsParamList;

export const MEMBER_SCREENS = <>{SETTINGS_SCREENS}</>;
