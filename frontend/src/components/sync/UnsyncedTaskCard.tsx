/** A task's unsent changes. If one was refused: the reason, and what the member can do about it. */
import { useState, type ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getMessageForCode } from '../../services/errorMessages';
import type { OutboxOperation } from '../../sync/outbox/operation';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import OperationRow from './OperationRow';
import RecoveryActions from './RecoveryActions';
import SyncBadge from './SyncBadge';

interface UnsyncedTaskCardProps {
  taskId: string;
  operations: readonly OutboxOperation[];
}

const COLLAPSED_ROW_COUNT = 8;

export default function UnsyncedTaskCard({
  taskId,
  operations,
}: UnsyncedTaskCardProps): ReactElement {
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const failure = operations.find((operation) => operation.failure)?.failure;
  const visibleOperations = operations.filter(
    (operation, index) => isExpanded || index < COLLAPSED_ROW_COUNT || operation.failure,
  );
  const title = operations.at(-1)?.taskTitle ?? '';

  return (
    <Card>
      <Row gap="md">
        <Column flex={1} gap="xs">
          <AppText variant="title" accessibilityRole="header">
            {title}
          </AppText>
          <Row>
            <SyncBadge taskId={taskId} />
          </Row>
        </Column>
        <IconButton
          icon="chevron-forward"
          label={`Open task: ${title}`}
          onPress={() => navigation.navigate('TaskDetail', { taskId })}
        />
      </Row>
      {failure && <Banner tone="error" message={getMessageForCode(failure.code)} />}
      {visibleOperations.map((operation) => (
        <OperationRow key={operation.id} operation={operation} />
      ))}
      {visibleOperations.length < operations.length && (
        <Button
          variant="ghost"
          size="small"
          label={`Show all ${operations.length} changes`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {failure && <RecoveryActions taskId={taskId} />}
    </Card>
  );
}
