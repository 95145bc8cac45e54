/** Routes of KPI results and of the Admin's KPI editor. */

import KpiEditorScreen from '../../screens/kpis/KpiEditorScreen';
import KpiExportScreen from '../../screens/kpis/KpiExportScreen';
import KpiListScreen from '../../screens/kpis/KpiListScreen';
import MemberKpisScreen from '../../screens/kpis/MemberKpisScreen';
import TeamPerformanceScreen from '../../screens/kpis/TeamPerformanceScreen';
import { RootStack } from '../RootStack';

export type KpiParamList = {
  TeamPerformance: undefined;
  MemberKpis: { memberId: string; date?: string };
  /** Without params, the team is selected. */
  KpiExport: { memberId: string } | undefined;
  KpiList: undefined;
  KpiEditor: { kpiId: string } | undefined;
};

export const KPI_SCREENS = (
  <>
    <RootStack.Screen name="TeamPerformance" component={TeamPerformanceScreen} />
    <RootStack.Screen name="MemberKpis" component={MemberKpisScreen} />
    <RootStack.Screen name="KpiExport" component={KpiExportScreen} />
    <RootStack.Screen name="KpiList" component={KpiListScreen} />
    <RootStack.Screen name="KpiEditor" component={KpiEditorScreen} />
  </>
);
