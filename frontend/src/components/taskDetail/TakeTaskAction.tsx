/** The action bar of a colleague's unstarted task on an asset. */

import type { ReactElement } from 'react';

import type { Task } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useMemberLookup } from '../../hooks/useMembers';
import { useTaskActions } from '../../hooks/useTaskActions';
import Button from '../common/Button';
import ScreenFooter from '../common/ScreenFooter';

interface TakeTaskActionProps {
  task: Task;
}

export default function TakeTaskAction({ task }: TakeTaskActionProps): ReactElement {
  const { dialogs } = useDevice();
  const { getMemberName } = useMemberLookup();
  const { takeTask } = useTaskActions();

  async function handleTakePress(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Take this task from ${getMemberName(task.assigneeId)}?`,
      message: 'It becomes yours, and they will follow it.',
      confirmLabel: 'Take',
    });
    if (isConfirmed) await takeTask(task);
  }

  return (
    <ScreenFooter>
      <Button
        variant="secondary"
        icon="hand-left-outline"
        label="Take this task"
        onPress={() => void handleTakePress()}
      />
    </ScreenFooter>
  );
}
