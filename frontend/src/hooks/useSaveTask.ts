/** Writes the task editor's values to the outbox. */

import type { SeriesScope, Task } from '../api';
import { useDevice } from '../context/DeviceContext';
import type { DialogsAdapter } from '../device/dialogs';
import type { TaskInput } from '../sync/outbox/taskActions';
import { buildNewTaskInputs, buildTaskChanges, createEditedTaskValues } from '../utils/taskForm';
import type { TaskFormValues } from '../utils/taskForm';
import { isSeriesTask } from '../utils/taskRules';
import { useTaskActions } from './useTaskActions';

interface SaveTaskActions {
  /** Resolves to the ids of the new tasks. It stops at the first that the phone cannot store. */
  saveNewTasks: (values: TaskFormValues) => Promise<string[]>;
  /** Resolves to false when the member cancels or the phone cannot store the edit. */
  saveEditedTask: (task: Task, values: TaskFormValues) => Promise<boolean>;
}

async function chooseSeriesScope(
  dialogs: DialogsAdapter,
  changes: Partial<TaskInput>,
): Promise<SeriesScope | null> {
  if (changes.recurrence) {
    const isConfirmed = await dialogs.confirm({
      title: 'Change how this task repeats?',
      message: 'Your changes apply to this and future tasks.',
      confirmLabel: 'Save',
    });
    return isConfirmed ? 'future' : null;
  }
  return dialogs.chooseOption<SeriesScope>({
    title: 'This task repeats',
    message: 'Which tasks should change?',
    options: [
      { value: 'this', label: 'This task' },
      { value: 'future', label: 'This and future tasks' },
    ],
  });
}

export function useSaveTask(): SaveTaskActions {
  const { dialogs } = useDevice();
  const { createTask, editTask } = useTaskActions();

  return {
    saveNewTasks: async (values) => {
      const taskIds: string[] = [];
      for (const input of buildNewTaskInputs(values)) {
        const taskId = await createTask(input);
        if (!taskId) break;
        taskIds.push(taskId);
      }
      return taskIds;
    },
    saveEditedTask: async (task, values) => {
      const changes = buildTaskChanges(createEditedTaskValues(task), values);
      if (Object.keys(changes).length === 0) return true;
      const scope = isSeriesTask(task) ? await chooseSeriesScope(dialogs, changes) : 'this';
      return scope !== null && editTask(task, changes, scope);
    },
  };
}
