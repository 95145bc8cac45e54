/** The reviewer's action bar: Return with a note, and Approve with or without one. */

import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Task } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTaskActions } from '../../hooks/useTaskActions';
import { showToast } from '../../utils/toast';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import ScreenFooter from '../common/ScreenFooter';
import Sheet from '../common/Sheet';
import NoteForm from './NoteForm';

interface ReviewerActionsProps {
  task: Task;
}

type Decision = 'approve' | 'return';

const DECISION_TOASTS: Record<Decision, string> = {
  approve: 'Task approved',
  return: 'Task returned',
};

export default function ReviewerActions({ task }: ReviewerActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const { approveTask, returnTask } = useTaskActions();
  const [openSheet, setOpenSheet] = useState<Decision | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const closeSheet = (): void => setOpenSheet(null);

  async function saveDecision(decision: Decision, note = ''): Promise<boolean> {
    setIsSaving(true);
    const isSaved = await (decision === 'approve' ? approveTask : returnTask)(task, note);
    setIsSaving(false);
    if (!isSaved) return false;

    showToast('success', DECISION_TOASTS[decision]);
    // A reviewer who came from the queue goes on with it.
    if (navigation.getState().routes.at(-2)?.name === 'Review') navigation.goBack();
    return true;
  }

  return (
    <ScreenFooter>
      <Row>
        <Button
          variant="outline"
          icon="arrow-undo"
          label="Return"
          onPress={() => setOpenSheet('return')}
          style={styles.button}
        />
        <Button
          icon="checkmark"
          label="Approve"
          isBusy={isSaving}
          onPress={() => void saveDecision('approve')}
          style={styles.button}
        />
        <IconButton
          variant="tinted"
          icon="create-outline"
          label="Approve with a note"
          onPress={() => setOpenSheet('approve')}
        />
      </Row>
      <Sheet
        isOpen={openSheet === 'return'}
        onClose={closeSheet}
        title="Return this task"
        subtitle="Its answers are kept, so that they can be corrected."
      >
        <NoteForm
          draftKey={`review:${task.id}`}
          label="Note"
          placeholder="What needs to change?"
          requiredMessage="Say what needs to change."
          submitLabel="Return task"
          onSubmit={(note) => saveDecision('return', note)}
        />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'approve'}
        onClose={closeSheet}
        title="Approve this task"
        subtitle="An approved task can no longer be changed."
      >
        <NoteForm
          draftKey={`review:${task.id}`}
          label="Note"
          placeholder="Feedback for the record (optional)"
          submitLabel="Approve task"
          onSubmit={(note) => saveDecision('approve', note)}
        />
      </Sheet>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
