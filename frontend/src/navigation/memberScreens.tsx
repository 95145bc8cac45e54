/** The stack screens of a workspace member, collected from each area. */

import { ABSENCE_SCREENS, type AbsenceParamList } from './areas/absenceScreens';
import { ASSET_SCREENS, type AssetParamList } from './areas/assetScreens';
import { CONTENT_SCREENS, type ContentParamList } from './areas/contentScreens';
import { KPI_SCREENS, type KpiParamList } from './areas/kpiScreens';
import { SETTINGS_SCREENS, type SettingsParamList } from './areas/settingsScreens';
import { TASK_SCREENS, type TaskParamList } from './areas/taskScreens';
import { TASK_DETAIL_SCREENS, type TaskDetailParamList } from './areas/taskDetailScreens';

export type MemberParamList = AbsenceParamList &
  AssetParamList &
  ContentParamList &
  KpiParamList &
  SettingsParamList &
  TaskParamList &
  TaskDetailParamList;

export const MEMBER_SCREENS = (
  <>
    {ABSENCE_SCREENS}
    {ASSET_SCREENS}
    {CONTENT_SCREENS}
    {KPI_SCREENS}
    {SETTINGS_SCREENS}
    {TASK_SCREENS}
    {TASK_DETAIL_SCREENS}
  </>
);
