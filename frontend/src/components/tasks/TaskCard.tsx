/** A task in a list: title, status, due time, asset, assignee, sync state and checklist progress. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TaskSummary } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Column from '../common/Column';
import IconLabel from '../common/IconLabel';
import IconTile from '../common/IconTile';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import TaskStatusBadge from './TaskStatusBadge';
import { getStatusAppearance } from './taskStatuses';
import { useTaskCardContent } from './useTaskCardContent';

interface TaskCardProps {
  task: TaskSummary;
}

export default function TaskCard({ task }: TaskCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { tile, details, badges } = useTaskCardContent(task);
  const hasProgress = task.checklistItemCount > 0 && !task.isNotDone;
  const progressLabel = `${task.filledItemCount} of ${task.checklistItemCount}`;
  const accessibilityLabels = [getStatusAppearance(task), ...details, ...badges].map(
    ({ label }) => label,
  );

  return (
    <Card
      accessibilityLabel={[task.title, ...accessibilityLabels].join(', ')}
      aria-valuetext={hasProgress ? `Checklist ${progressLabel}` : undefined}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    >
      <Row gap="md" align="flex-start">
        <IconTile icon={tile.icon} tone={tile.tone} />
        <Column flex={1} gap="xs">
          <Row wrap align="flex-start">
            <AppText variant="title" numberOfLines={3} style={styles.title}>
              {task.title}
            </AppText>
            <TaskStatusBadge task={task} />
          </Row>
          <Row wrap gap="md" rowGap="xs">
            {details.map((detail) => (
              <IconLabel key={detail.icon} {...detail} />
            ))}
            {badges.map((badge) => (
              <Badge key={badge.icon} {...badge} />
            ))}
          </Row>
          {hasProgress && (
            <ProgressBar
              label="Checklist"
              valueLabel={progressLabel}
              fraction={task.filledItemCount / task.checklistItemCount}
              tone={task.filledItemCount === task.checklistItemCount ? 'success' : 'accent'}
            />
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // With large text the badge no longer fits beside this basis, and wraps below the title.
  title: { flexGrow: 1, flexBasis: '55%', paddingTop: 2 },
});
