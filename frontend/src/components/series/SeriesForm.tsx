/** The fields of a series' future tasks, and Save. */

import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import type { ReactElement } from 'react';

import type { TaskSeries } from '../../api';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { useUpdateSeries } from '../../hooks/useSeries';
import { buildTaskChanges, createEditedTaskValues, TASK_FORM_SCHEMA } from '../../utils/taskForm';
import type { EditedTask } from '../../utils/taskForm';
import FormContent from '../common/FormContent';
import { createValidationOptions, useAppForm } from '../forms/useAppForm';
import TaskFields from '../taskEditor/TaskFields';

interface SeriesFormProps {
  series: TaskSeries;
}

export default function SeriesForm({ series }: SeriesFormProps): ReactElement {
  const updateMutation = useUpdateSeries(series.id);
  // Changes are relative to the series as the member saw it, not to live updates.
  const [nextTask] = useState<EditedTask>({
    ...series,
    dueAt: series.nextDueAt,
    kpiId: null,
    status: 'open',
  });
  const [defaultValues] = useState(() => createEditedTaskValues(nextTask));
  const form = useAppForm({
    defaultValues,
    ...createValidationOptions(TASK_FORM_SCHEMA),
    onSubmit: ({ value }) =>
      updateMutation.mutate(buildTaskChanges(defaultValues, value), {
        onSuccess: () => closeEditor('Future tasks changed'),
      }),
  });
  const closeEditor = useCloseEditor(useSelector(form.store, (state) => !state.isDefaultValue));

  return (
    <FormContent
      footer={
        <form.AppForm>
          <form.SaveFooter mutation={updateMutation} />
        </form.AppForm>
      }
    >
      <TaskFields form={form} task={nextTask} isDateEditable={false} />
    </FormContent>
  );
}
