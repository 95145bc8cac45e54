/** A KPI value's percent of target in the colour of its band, or why there is no value. */

import type { ReactElement } from 'react';

import type { KpiPoint } from '../../api';
import { formatPointOutcome, getPointTone } from '../../utils/kpiDisplay';
import Badge from '../common/Badge';

interface KpiOutcomeBadgeProps {
  point: KpiPoint;
}

export default function KpiOutcomeBadge({ point }: KpiOutcomeBadgeProps): ReactElement {
  return <Badge label={formatPointOutcome(point)} tone={getPointTone(point)} />;
}
