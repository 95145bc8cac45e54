/** Deletes a task once the member has confirmed it. */

import type { SeriesScope, Task } from '../api';
import { useDevice } from '../context/DeviceContext';
import type { DialogsAdapter } from '../device/dialogs';
import { isSeriesTask } from '../utils/taskRules';
import { useTaskActions } from './useTaskActions';

const DELETION_MESSAGE = 'Its answers, photos and comments are deleted too.';

async function chooseDeletionScope(
  dialogs: DialogsAdapter,
  task: Task,
): Promise<SeriesScope | null> {
  if (isSeriesTask(task)) {
    return dialogs.chooseOption<SeriesScope>({
      title: 'Delete this repeating task?',
      message: DELETION_MESSAGE,
      options: [
        { value: 'this', label: 'This task', isDestructive: true },
        { value: 'future', label: 'This and future tasks', isDestructive: true },
      ],
    });
  }
  const isConfirmed = await dialogs.confirm({
    title: 'Delete this task?',
    message: DELETION_MESSAGE,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  return isConfirmed ? 'this' : null;
}

/** The returned function resolves to whether the task was deleted. */
export function useDeleteTask(): (task: Task) => Promise<boolean> {
  const { dialogs } = useDevice();
  const { deleteTask } = useTaskActions();
  return async (task) => {
    const scope = await chooseDeletionScope(dialogs, task);
    return scope !== null && deleteTask(task, scope);
  };
}
