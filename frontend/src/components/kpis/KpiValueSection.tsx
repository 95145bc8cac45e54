/** The KPI value that an approved report produced, which a manager can correct. */

import type { ReactElement } from 'react';

import type { Task } from '../../api';
import { useFormatters } from '../../hooks/useFormatters';
import { useKpiValue } from '../../hooks/useKpiResults';
import ListCard from '../common/ListCard';
import Section from '../common/Section';
import CorrectValueButton from './CorrectValueButton';
import KpiOutcomeBadge from './KpiOutcomeBadge';

interface KpiValueSectionProps {
  task: Task;
}

export default function KpiValueSection({ task }: KpiValueSectionProps): ReactElement | null {
  const { formatNumber } = useFormatters();
  const { data: point } = useKpiValue(task.id);
  if (!point?.result) return null;

  const { value, target, isCorrected } = point.result;
  const unit = task.checklistItems.find((item) => item.isKpiSource)?.unit;
  return (
    <Section title="KPI value">
      <ListCard
        icon="stats-chart-outline"
        title={formatNumber(value, unit)}
        subtitle={`Target ${formatNumber(target, unit)}${isCorrected ? ' · Corrected, see History' : ''}`}
        trailing={<KpiOutcomeBadge point={point} />}
      >
        {task.permissions.canReview && (
          <CorrectValueButton taskId={task.id} kpiName={task.title} value={value} unit={unit} />
        )}
      </ListCard>
    </Section>
  );
}
