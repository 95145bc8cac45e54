/** The sheet in which a task is delegated. */

import type { ReactElement } from 'react';

import type { Task } from '../../api';
import { useMemberLookup } from '../../hooks/useMembers';
import Sheet from '../common/Sheet';
import DelegateForm from './DelegateForm';

interface DelegateSheetProps {
  task: Task;
  isOpen: boolean;
  onClose: () => void;
}

export default function DelegateSheet({ task, isOpen, onClose }: DelegateSheetProps): ReactElement {
  const { getMemberName } = useMemberLookup();
  const assigneeName = task.permissions.canPerform ? 'You' : getMemberName(task.assigneeId);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Delegate this task"
      subtitle={`${assigneeName} will still be told of every change.`}
    >
      <DelegateForm task={task} onDelegated={onClose} />
    </Sheet>
  );
}
