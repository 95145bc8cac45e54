/** Selects and approves several submissions together. Each approval goes through the outbox. */

import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ReviewTask } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useTaskActions } from '../../hooks/useTaskActions';
import { formatCount } from '../../utils/formatters';
import { canBulkApprove } from '../../utils/submissions';
import { showToast } from '../../utils/toast';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Row from '../common/Row';
import ScreenFooter from '../common/ScreenFooter';

interface BulkApprovalBarProps {
  tasks: ReviewTask[];
  selectedTasks: ReviewTask[];
  onSelect: (tasks: ReviewTask[]) => void;
}

export default function BulkApprovalBar({
  tasks,
  selectedTasks,
  onSelect,
}: BulkApprovalBarProps): ReactElement | null {
  const { haptics } = useDevice();
  const { approveTask } = useTaskActions();
  const [isSaving, setIsSaving] = useState(false);
  const selectableTasks = tasks.filter(canBulkApprove);
  const excludedCount = tasks.length - selectableTasks.length;
  const isAllSelected = selectedTasks.length === selectableTasks.length;
  if (selectableTasks.length === 0) return null;

  async function approveSelectedTasks(): Promise<void> {
    setIsSaving(true);
    const results = await Promise.all(selectedTasks.map((task) => approveTask(task)));
    setIsSaving(false);
    if (!results.every(Boolean)) return;
    haptics.trigger('success');
    showToast('success', `${formatCount(results.length, 'task')} approved`);
  }

  return (
    <ScreenFooter>
      {excludedCount > 0 && (
        <AppText variant="caption" tone="secondary" align="center">
          {`Review ${formatCount(excludedCount, 'flagged or not-done task')} separately.`}
        </AppText>
      )}
      <Row align="stretch">
        <Button
          variant="outline"
          label={isAllSelected ? 'Clear' : 'Select all'}
          onPress={() => onSelect(isAllSelected ? [] : selectableTasks)}
          style={styles.button}
        />
        <Button
          icon="checkmark-done"
          label={selectedTasks.length > 0 ? `Approve ${selectedTasks.length}` : 'Approve'}
          isDisabled={selectedTasks.length === 0}
          isBusy={isSaving}
          onPress={() => void approveSelectedTasks()}
          style={styles.button}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
