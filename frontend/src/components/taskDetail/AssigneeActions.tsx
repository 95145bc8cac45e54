/** The assignee's action bar: Start or Resume, what is left to fill, and Submit. */

import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { ChecklistItem, Task } from '../../api';
import { useSubmitReadiness } from '../../hooks/useChecklistAnswers';
import { useHasRefusedUpload } from '../../hooks/useOutbox';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ChecklistAnswers } from '../../sync/ChecklistAnswers';
import { formatCount } from '../../utils/formatters';
import { isActionAllowed } from '../../utils/taskRules';
import Button from '../common/Button';
import Row from '../common/Row';
import ScreenFooter from '../common/ScreenFooter';
import RefusedUploadBanner from './RefusedUploadBanner';
import SubmitSheet from './SubmitSheet';

interface AssigneeActionsProps {
  task: Task;
  answers: ChecklistAnswers;
  confirmStart: () => Promise<boolean>;
  onShowItem: (item: ChecklistItem) => void;
}

export default function AssigneeActions({
  task,
  answers,
  confirmStart,
  onShowItem,
}: AssigneeActionsProps): ReactElement {
  const { startTask } = useTaskActions();
  const [isSubmitOpen, setIsSubmitOpen] = useState(false);
  const hasRefusedUpload = useHasRefusedUpload(task.id);
  const { blockingItems, hasUnsavedAnswer, hasTooLongAnswer } = useSubmitReadiness(
    answers,
    task.checklistItems,
  );
  useUnsavedChangesGuard(hasTooLongAnswer);
  const [firstBlockingItem] = blockingItems;
  const isSubmittable = isActionAllowed(task, 'submit');
  const hasStart = !isSubmittable || task.startedAt === null;
  // Submit first saves a typed answer, which starts the task.
  const canSubmit = (isSubmittable || hasUnsavedAnswer) && !firstBlockingItem && !hasRefusedUpload;

  async function handleStartPress(): Promise<void> {
    if (await confirmStart()) await startTask(task);
  }

  async function handleSubmitPress(): Promise<void> {
    if (await answers.saveAllDrafts()) setIsSubmitOpen(true);
  }

  function showItem(item: ChecklistItem): void {
    Keyboard.dismiss();
    onShowItem(item);
  }

  return (
    <ScreenFooter>
      {hasRefusedUpload && <RefusedUploadBanner />}
      <Row align="stretch">
        {hasStart && (
          <Button
            variant={canSubmit ? 'secondary' : 'primary'}
            icon="play"
            label={task.status === 'returned' ? 'Resume' : 'Start'}
            onPress={() => void handleStartPress()}
            style={styles.button}
          />
        )}
        {!hasStart && firstBlockingItem && (
          <Button
            variant="outline"
            label={`${formatCount(blockingItems.length, 'item')} left`}
            accessibilityHint="Scrolls to the first of them"
            onPress={() => showItem(firstBlockingItem)}
            style={styles.button}
          />
        )}
        <Button
          icon="paper-plane"
          label="Submit"
          isDisabled={!canSubmit}
          onPress={() => void handleSubmitPress()}
          style={styles.button}
        />
      </Row>
      <SubmitSheet task={task} isOpen={isSubmitOpen} onClose={() => setIsSubmitOpen(false)} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
