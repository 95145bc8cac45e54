/** A task's unsent changes. If one was refused: the reason, and what the member can do about it. */
import { useState, type ReactElement } from 'react';

import { getMessageForCode } from '../../services/errorMessages';
import type { OutboxOperation } from '../../sync/outbox/operation';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import Column from '../common/Column';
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
  const [isExpanded, setIsExpanded] = useState(false);
  const failure = operations.find((operation) => operation.failure)?.failure;
  const visibleOperations = isExpanded ? operations : operations.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card>
      <Row gap="md">
        <Column flex={1}>
          <AppText variant="title" accessibilityRole="header">
            {operations.at(-1)?.taskTitle}
          </AppText>
        </Column>
        <SyncBadge taskId={taskId} />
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
