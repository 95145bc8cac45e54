/** A task's status, due time, people and description. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Task } from '../../api';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberLookup } from '../../hooks/useMembers';
import { useReportedPeriod } from '../../hooks/useReportedPeriod';
import { lowercaseRelativeDay } from '../../utils/formatters';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Column from '../common/Column';
import Row from '../common/Row';
import SyncBadge from '../sync/SyncBadge';
import TaskStatusBadge from '../tasks/TaskStatusBadge';

interface TaskFieldsCardProps {
  task: Task;
}

/** A longer title may be truncated in the header, so the card repeats it. */
const MAX_HEADER_TITLE_LENGTH = 36;

export default function TaskFieldsCard({ task }: TaskFieldsCardProps): ReactElement {
  const { formatDateTime } = useFormatters();
  const { getMemberName } = useMemberLookup();
  const reportedPeriod = useReportedPeriod(task);
  const assigneeName = getMemberName(task.assigneeId);

  return (
    <Card>
      {task.title.length > MAX_HEADER_TITLE_LENGTH && (
        <AppText variant="title">{task.title}</AppText>
      )}
      <Row wrap>
        <AppText
          weight="600"
          tone={task.status === 'overdue' ? 'error' : 'primary'}
          style={styles.dueTime}
        >
          {`Due ${lowercaseRelativeDay(formatDateTime(task.dueAt))}`}
        </AppText>
        {task.isPrivate && <Badge icon="lock-closed" label="Private" />}
        <TaskStatusBadge task={task} />
      </Row>
      {task.description ? <AppText selectable>{task.description}</AppText> : null}
      {/* Single lines keep the height constant, so the sync badge never moves the checklist. */}
      <Row gap="md">
        <Avatar name={assigneeName} />
        <Column flex={1} gap="none">
          <AppText
            weight="600"
            numberOfLines={1}
            accessibilityLabel={`Assigned to ${assigneeName}`}
          >
            {assigneeName}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {task.kpiId
              ? `KPI report ${reportedPeriod ?? ''}`
              : `Created by ${getMemberName(task.creatorId)}`}
          </AppText>
        </Column>
        <SyncBadge taskId={task.id} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dueTime: { flexGrow: 1 },
});
