/** Records that a task was not done, with the reason in place of its answers. */

import type { ReactElement } from 'react';

import type { Task } from '../../api';
import { useTaskActions } from '../../hooks/useTaskActions';
import Sheet from '../common/Sheet';
import NoteForm from './NoteForm';

interface NotDoneSheetProps {
  task: Task;
  isOpen: boolean;
  onClose: () => void;
}

const COMMON_REASONS = ['Off sick', 'Out of service', 'Not in use'];

export default function NotDoneSheet({ task, isOpen, onClose }: NotDoneSheetProps): ReactElement {
  const { reportNotDone } = useTaskActions();

  async function handleSubmit(reason: string): Promise<boolean> {
    const isSaved = await reportNotDone(task, reason);
    if (isSaved) onClose();
    return isSaved;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Why was it not done?"
      subtitle="The reason goes for review and stays on the record."
    >
      <NoteForm
        draftKey={`notDone:${task.id}`}
        label="Reason"
        placeholder="For example, vehicle in the garage"
        requiredMessage="Enter a reason."
        suggestions={COMMON_REASONS}
        submitLabel="Submit as not done"
        onSubmit={handleSubmit}
      />
    </Sheet>
  );
}
