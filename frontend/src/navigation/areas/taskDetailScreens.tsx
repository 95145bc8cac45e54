/** Routes for doing, reviewing and proving a task. */

import ProofExportScreen from '../../screens/proof/ProofExportScreen';
import ReviewScreen from '../../screens/review/ReviewScreen';
import TaskDetailScreen from '../../screens/tasks/TaskDetailScreen';
import TaskHistoryScreen from '../../screens/tasks/TaskHistoryScreen';
import { RootStack } from '../RootStack';

export type TaskDetailParamList = {
  TaskDetail: { taskId: string };
  TaskHistory: { taskId: string };
  Review: undefined;
  ProofExport: { subject: { assetId: string } | { seriesId: string }; title: string };
};

export const TASK_DETAIL_SCREENS = (
  <>
    <RootStack.Screen
      name="TaskDetail"
      component={TaskDetailScreen}
      getId={({ params }) => params.taskId}
    />
    <RootStack.Screen name="TaskHistory" component={TaskHistoryScreen} />
    <RootStack.Screen name="Review" component={ReviewScreen} />
    <RootStack.Screen name="ProofExport" component={ProofExportScreen} />
  </>
);
