/** The dashboard of a member of the manager's team. */

import type { ReactElement } from 'react';

import KpiDashboard from '../../components/kpis/KpiDashboard';
import type { ScreenProps } from '../../navigation/types';

export default function MemberKpisScreen({ route }: ScreenProps<'MemberKpis'>): ReactElement {
  const { memberId, date } = route.params;
  return <KpiDashboard key={memberId} memberId={memberId} initialDate={date} />;
}
