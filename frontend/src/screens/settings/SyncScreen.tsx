/** The outbox: every change that the server does not have yet, refused ones first. */
import { useMemo, type ReactElement } from 'react';

import EmptyState from '../../components/common/EmptyState';
import List from '../../components/common/List';
import OfflineBanner from '../../components/common/OfflineBanner';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import StatStrip from '../../components/common/StatStrip';
import UnsyncedTaskCard from '../../components/sync/UnsyncedTaskCard';
import { useOutboxOperations } from '../../hooks/useOutbox';
import { useSynchronize } from '../../hooks/useSynchronize';
import type { OutboxOperation } from '../../sync/outbox/operation';

function countFailures(operations: readonly OutboxOperation[]): number {
  return operations.filter((operation) => operation.failure).length;
}

export default function SyncScreen(): ReactElement {
  const synchronize = useSynchronize();
  const operationsByTaskId = useOutboxOperations();
  const tasks = useMemo(
    () => [...operationsByTaskId].sort(([, a], [, b]) => countFailures(b) - countFailures(a)),
    [operationsByTaskId],
  );
  const allOperations = tasks.flatMap(([, operations]) => operations);
  const failureCount = countFailures(allOperations);

  return (
    <Screen>
      <ScreenHeader title="Sync">
        <StatStrip
          stats={[
            { label: 'Tasks', value: tasks.length },
            { label: 'Waiting', value: allOperations.length - failureCount },
            { label: 'Refused', value: failureCount },
          ]}
        />
      </ScreenHeader>
      <OfflineBanner message="You are offline. Waiting changes are sent when you reconnect." />
      <List
        data={tasks}
        keyExtractor={([taskId]) => taskId}
        onRefresh={synchronize}
        // The key resets the card's state when the list recycles its cell.
        renderItem={({ item: [taskId, operations] }) => (
          <UnsyncedTaskCard key={taskId} taskId={taskId} operations={operations} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title="Everything is synced"
            hint="Work that you do without a connection waits here until it is sent."
          />
        }
      />
    </Screen>
  );
}
