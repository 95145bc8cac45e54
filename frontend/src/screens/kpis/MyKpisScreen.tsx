/** The KPIs tab: the signed-in member's dashboard. */

import type { ReactElement } from 'react';

import KpiDashboard from '../../components/kpis/KpiDashboard';

export default function MyKpisScreen(): ReactElement {
  return <KpiDashboard />;
}
