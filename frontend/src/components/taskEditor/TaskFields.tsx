/** The fields that the task editor and the series editor share. */

import { EMPTY_TASK_VALUES } from '../../utils/taskForm';
import type { EditedTask } from '../../utils/taskForm';
import { isTaskToDo } from '../../utils/taskRules';
import Banner from '../common/Banner';
import Section from '../common/Section';
import { withForm } from '../forms/useAppForm';
import TaskAssetField from './TaskAssetField';
import TaskAssigneeField from './TaskAssigneeField';
import TaskChecklistField from './TaskChecklistField';
import TaskScheduleFields from './TaskScheduleFields';
import TaskSopField from './TaskSopField';
import TaskVisibilityFields from './TaskVisibilityFields';

interface TaskFieldsProps {
  /** Undefined for a new task. */
  task?: EditedTask;
  isDateEditable: boolean;
}

const DEFAULT_PROPS: TaskFieldsProps = { isDateEditable: true };

export default withForm({
  defaultValues: EMPTY_TASK_VALUES,
  props: DEFAULT_PROPS,
  render: function TaskFields({ form, task, isDateEditable }) {
    return (
      <>
        <form.AppField name="title">
          {(field) => <field.TextField label="Title" placeholder="What needs doing?" />}
        </form.AppField>
        <form.AppField name="description">
          {(field) => <field.TextField label="Description" placeholder="Optional" multiline />}
        </form.AppField>
        <form.AppField name="assigneeId">{() => <TaskAssigneeField task={task} />}</form.AppField>
        <TaskScheduleFields
          form={form}
          canRepeat={!task?.kpiId}
          isNewTask={!task}
          isDateEditable={isDateEditable}
        />
        {task && !isTaskToDo(task) ? (
          <Banner message="The checklist of a submitted task cannot change until the task is returned." />
        ) : (
          <form.AppField name="checklistItems">
            {() => (
              <TaskChecklistField
                onTemplateApplied={({ name }) =>
                  form.setFieldValue('title', (title) => title || name)
                }
              />
            )}
          </form.AppField>
        )}
        <Section title="Linked to">
          <form.AppField name="assetIds">{() => <TaskAssetField task={task} />}</form.AppField>
          <form.AppField name="sopId">{() => <TaskSopField />}</form.AppField>
        </Section>
        <TaskVisibilityFields form={form} isAlwaysPrivate={Boolean(task?.kpiId)} />
      </>
    );
  },
});
