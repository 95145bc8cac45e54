/** The fields that the task editor and the series editor share. */

import type { ChecklistTemplate } from '../../api';
import { copyItemDefinition } from '../../utils/checklistRules';
import { EMPTY_TASK_VALUES } from '../../utils/taskForm';
import type { EditedTask } from '../../utils/taskForm';
import { isTaskToDo } from '../../utils/taskRules';
import Banner from '../common/Banner';
import { withForm } from '../forms/useAppForm';
import TaskAssetField from './TaskAssetField';
import TaskAssigneeField from './TaskAssigneeField';
import TaskChecklistField from './TaskChecklistField';
import TaskScheduleFields from './TaskScheduleFields';
import TaskSopField from './TaskSopField';
import TaskVisibilityFields from './TaskVisibilityFields';
import TemplateShortcut from './TemplateShortcut';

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
    function fillEmptyTitle({ name }: ChecklistTemplate): void {
      form.setFieldValue('title', (title) => title || name);
    }

    function startFromTemplate(template: ChecklistTemplate): void {
      form.setFieldValue('checklistItems', template.items.map(copyItemDefinition));
      fillEmptyTitle(template);
    }

    return (
      <>
        {!task && (
          <form.Subscribe selector={({ values }) => values.checklistItems.length > 0}>
            {(hasChecklist) => (
              <TemplateShortcut hasChecklist={hasChecklist} onSelect={startFromTemplate} />
            )}
          </form.Subscribe>
        )}
        <form.AppField name="title">
          {(field) => <field.TextField label="Title" placeholder="What needs doing?" />}
        </form.AppField>
        <form.AppField name="description">
          {(field) => <field.TextField label="Description" placeholder="Optional" multiline />}
        </form.AppField>
        <form.AppField name="assigneeId">{() => <TaskAssigneeField task={task} />}</form.AppField>
        <form.AppField name="assetIds">{() => <TaskAssetField task={task} />}</form.AppField>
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
            {() => <TaskChecklistField onTemplateApplied={fillEmptyTitle} />}
          </form.AppField>
        )}
        <form.AppField name="sopId">{() => <TaskSopField />}</form.AppField>
        <TaskVisibilityFields form={form} isAlwaysPrivate={Boolean(task?.kpiId)} />
      </>
    );
  },
});
