/** Retry, "Copy to a new task" and Discard, for a task with a refused change. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSyncRecovery } from '../../hooks/useSyncRecovery';
import Button from '../common/Button';
import Column from '../common/Column';
import Row from '../common/Row';

interface RecoveryActionsProps {
  taskId: string;
}

export default function RecoveryActions({ taskId }: RecoveryActionsProps): ReactElement {
  const { canCopy, isCopying, copyChanges, retryChanges, discardChanges } = useSyncRecovery(taskId);
  return (
    <Column gap="sm">
      {canCopy && (
        <Button
          label="Copy to a new task"
          icon="copy-outline"
          isBusy={isCopying}
          onPress={copyChanges}
        />
      )}
      <Row gap="sm">
        <Button
          label="Retry"
          icon="refresh"
          variant={canCopy ? 'outline' : 'primary'}
          isDisabled={isCopying}
          style={styles.button}
          onPress={retryChanges}
        />
        <Button
          label="Discard"
          icon="trash-outline"
          variant="outline"
          isDisabled={isCopying}
          style={styles.button}
          onPress={discardChanges}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
