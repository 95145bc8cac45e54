/** The stack screens of a workspace member, collected from each area. */

import { SETTINGS_SCREENS, type SettingsParamList } from './areas/settingsScreens';
import { TASK_SCREENS, type TaskParamList } from './areas/taskScreens';

export type MemberParamList = SettingsParamList & TaskParamList;

export const MEMBER_SCREENS = (
  <>
    {SETTINGS_SCREENS}
    {TASK_SCREENS}
  </>
);
