/** The buttons of a KPI card: the selected period's report and correction, and the report to fill in. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { KpiDashboardCard, KpiPoint } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentMember } from '../../hooks/useSession';
import Button from '../common/Button';
import Row from '../common/Row';
import CorrectValueButton from './CorrectValueButton';

interface KpiCardActionsProps {
  card: KpiDashboardCard;
  point: KpiPoint;
  isOwnDashboard: boolean;
}

export default function KpiCardActions({
  card: { kpi, points },
  point,
  isOwnDashboard,
}: KpiCardActionsProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { appRole } = useCurrentMember();
  const { taskId, result } = point;
  const unreportedPoint = [point, points.at(-1)].find(
    (candidate) => candidate?.status === 'no_report' && candidate.taskId,
  );
  const unreportedTaskId = isOwnDashboard ? unreportedPoint?.taskId : null;
  // Only a member's managers can open their dashboard, and only an Admin corrects their own value.
  const canCorrect = !isOwnDashboard || appRole === 'admin';
  if (!taskId && !unreportedTaskId) return null;

  return (
    <Row wrap>
      {taskId && taskId !== unreportedTaskId && (
        <Button
          variant="outline"
          size="small"
          label="Open report"
          accessibilityLabel={`Open report: ${kpi.name}`}
          onPress={() => navigation.navigate('TaskDetail', { taskId })}
          style={styles.button}
        />
      )}
      {taskId && result && canCorrect && (
        <CorrectValueButton
          key={taskId}
          taskId={taskId}
          kpiName={kpi.name}
          value={result.value}
          unit={kpi.unit}
          style={styles.button}
        />
      )}
      {unreportedTaskId && (
        <Button
          variant="secondary"
          size="small"
          label="Enter value"
          accessibilityLabel={`Enter value: ${kpi.name}`}
          onPress={() => navigation.navigate('TaskDetail', { taskId: unreportedTaskId })}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
