/** The fields of a new or edited task, and Save. It works offline. */

import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import type { ReactElement } from 'react';

import type { Task } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSaveTask } from '../../hooks/useSaveTask';
import { useCurrentMember } from '../../hooks/useSession';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import {
  createEditedTaskValues,
  createNewTaskValues,
  TASK_FORM_SCHEMA,
} from '../../utils/taskForm';
import type { TaskFormValues } from '../../utils/taskForm';
import { showToast } from '../../utils/toast';
import FormContent from '../common/FormContent';
import { createValidationOptions, useAppForm } from '../forms/useAppForm';
import TaskFields from './TaskFields';

interface TaskFormProps {
  /** Undefined for a new task. */
  task?: Task;
  /** The asset that a new task starts with. */
  assetId?: string;
  /** The recurrence that a new task starts with. */
  recurrence?: Task['recurrence'];
}

export default function TaskForm({
  task: latestTask,
  assetId,
  recurrence = 'none',
}: TaskFormProps): ReactElement {
  const navigation = useAppNavigation();
  const member = useCurrentMember();
  const { saveNewTasks, saveEditedTask } = useSaveTask();
  // Changes and `baseVersion` are relative to the task as the member saw it, not to live updates.
  const [task] = useState(latestTask);
  const [defaultValues] = useState(() =>
    task
      ? createEditedTaskValues(task)
      : { ...createNewTaskValues(member.id, assetId, new Date()), recurrence },
  );

  const form = useAppForm({
    defaultValues,
    ...createValidationOptions(TASK_FORM_SCHEMA),
    onSubmit: ({ value }): Promise<void> =>
      task ? submitEdit(task, value) : submitNewTasks(value),
  });
  const assetCount = useSelector(form.store, (state) => state.values.assetIds.length);
  const { disableGuard } = useUnsavedChangesGuard(
    useSelector(form.store, (state) => !state.isDefaultValue),
  );

  async function submitEdit(editedTask: Task, values: TaskFormValues): Promise<void> {
    if (!(await saveEditedTask(editedTask, values))) return;
    disableGuard();
    navigation.goBack();
  }

  async function submitNewTasks(values: TaskFormValues): Promise<void> {
    const taskIds = await saveNewTasks(values);
    const [taskId] = taskIds;
    if (!taskId || taskIds.length < values.assetIds.length) {
      // Keep only the assets that have no task yet, so that saving again doubles nothing.
      form.setFieldValue('assetIds', values.assetIds.slice(taskIds.length));
      return;
    }

    disableGuard();
    if (taskIds.length === 1) {
      navigation.replace('TaskDetail', { taskId });
    } else {
      showToast('success', `${taskIds.length} tasks created`, 'One for each asset.');
      navigation.goBack();
    }
  }

  const submitLabel = assetCount > 1 ? `Save ${assetCount} tasks` : 'Save task';

  return (
    <FormContent
      footer={
        <form.AppForm>
          <form.SubmitButton label={submitLabel} />
        </form.AppForm>
      }
    >
      <TaskFields form={form} task={task} isDateEditable />
    </FormContent>
  );
}
