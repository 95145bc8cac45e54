/** Routes of the task lists, the task editor and checklist templates. */

import ChecklistTemplateEditorScreen from '../../screens/checklists/ChecklistTemplateEditorScreen';
import ChecklistTemplatesScreen from '../../screens/checklists/ChecklistTemplatesScreen';
import AllTasksScreen from '../../screens/tasks/AllTasksScreen';
import TaskEditorScreen from '../../screens/tasks/TaskEditorScreen';
import { RootStack } from '../RootStack';

export type TaskParamList = {
  AllTasks: undefined;
  TaskEditor: { taskId?: string; assetId?: string } | undefined;
  ChecklistTemplates: undefined;
  ChecklistTemplateEditor: { templateId?: string } | undefined;
};

export const TASK_SCREENS = (
  <>
    <RootStack.Screen name="AllTasks" component={AllTasksScreen} />
    <RootStack.Screen name="TaskEditor" component={TaskEditorScreen} />
    <RootStack.Screen name="ChecklistTemplates" component={ChecklistTemplatesScreen} />
    <RootStack.Screen name="ChecklistTemplateEditor" component={ChecklistTemplateEditorScreen} />
  </>
);
