/** Routes of search, the task lists, the task editor and checklist templates. */

import ChecklistTemplateEditorScreen from '../../screens/checklists/ChecklistTemplateEditorScreen';
import ChecklistTemplatesScreen from '../../screens/checklists/ChecklistTemplatesScreen';
import SearchScreen from '../../screens/search/SearchScreen';
import AllTasksScreen from '../../screens/tasks/AllTasksScreen';
import SeriesEditorScreen from '../../screens/tasks/SeriesEditorScreen';
import TaskEditorScreen from '../../screens/tasks/TaskEditorScreen';
import { RootStack } from '../RootStack';

export type TaskParamList = {
  SeriesEditor: { seriesId: string };
  Search: undefined;
  AllTasks: undefined;
  TaskEditor: { taskId?: string; assetId?: string; recurrence?: 'daily' } | undefined;
  ChecklistTemplates: undefined;
  ChecklistTemplateEditor: { templateId?: string } | undefined;
};

export const TASK_SCREENS = (
  <>
    <RootStack.Screen name="Search" component={SearchScreen} />
    <RootStack.Screen name="AllTasks" component={AllTasksScreen} />
    <RootStack.Screen name="TaskEditor" component={TaskEditorScreen} />
    <RootStack.Screen name="ChecklistTemplates" component={ChecklistTemplatesScreen} />
    <RootStack.Screen name="ChecklistTemplateEditor" component={ChecklistTemplateEditorScreen} />
    <RootStack.Screen name="SeriesEditor" component={SeriesEditorScreen} />
  </>
);
