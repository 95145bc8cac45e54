/** A task's status, due time, people and description. */

import type { ReactElement } from 'react';

import type { Task } from '../../api';
import { useMemberLookup } from '../../hooks/useMembers';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Column from '../common/Column';
import Row from '../common/Row';

interface TaskFieldsCardProps {
  task: Task;
}

/** A longer title may be truncated in the header, so the card repeats it. */
const MAX_HEADER_TITLE_LENGTH = 36;

export default function TaskFieldsCard({ task }: TaskFieldsCardProps): ReactElement {
  const { getMemberName } = useMemberLookup();
  const assigneeName = getMemberName(task.assigneeId);

  return (
    <Card>
      {task.title.length > MAX_HEADER_TITLE_LENGTH && (
        <AppText variant="title">{task.title}</AppText>
      )}
      {task.description ? <AppText selectable>{task.description}</AppText> : null}
      <Row gap="md">
        <Avatar name={assigneeName} />
        <Column flex={1} gap="none">
          <AppText weight="600" accessibilityLabel={`Assigned to ${assigneeName}`}>
            {assigneeName}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {task.kpiId ? 'KPI report' : `Created by ${getMemberName(task.creatorId)}`}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
