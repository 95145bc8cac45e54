/** Routes for doing, reviewing and proving a task. */

import TaskDetailScreen from '../../screens/tasks/TaskDetailScreen';
import { RootStack } from '../RootStack';

export type TaskDetailParamList = {
  TaskDetail: { taskId: string };
};

export const TASK_DETAIL_SCREENS = (
  <>
    <RootStack.Screen
      name="TaskDetail"
      component={TaskDetailScreen}
      getId={({ params }) => params.taskId}
    />
  </>
);
