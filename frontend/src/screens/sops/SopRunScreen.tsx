/** Run mode. Captures attach to the route's task, or to one that the member chooses on the way. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { Task } from '../../api';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import CaptureTaskPicker from '../../components/sops/CaptureTaskPicker';
import SopRunner from '../../components/sops/SopRunner';
import StepCaptureCard from '../../components/sops/StepCaptureCard';
import SyncBanner from '../../components/sync/SyncBanner';
import { useDevice } from '../../context/DeviceContext';
import { useRunPosition } from '../../hooks/useRunPosition';
import { useSopContent } from '../../hooks/useSops';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/types';

interface RunProps extends ScreenProps<'SopRun'> {
  onTaskSelect: (taskId: string) => void;
}

function Run({
  navigation,
  route,
  task,
  onTaskSelect,
}: RunProps & { task?: Task | null }): ReactElement {
  const { sopId } = route.params;
  const { haptics } = useDevice();
  const contentQuery = useSopContent(sopId, task?.sopId === sopId ? task.sopVersion : null);
  const [stepId, setStepId] = useRunPosition(sopId, route.params.taskId);

  function finishRun(): void {
    haptics.trigger('success');
    if (task) navigation.popTo('TaskDetail', { taskId: task.id });
    else navigation.goBack();
    setStepId('');
  }

  return (
    <Screen>
      <ScreenHeader
        title={contentQuery.data?.title ?? 'SOP'}
        subtitle={task ? `For ${task.title}` : undefined}
      />
      <SyncBanner taskId={task?.id} />
      <QueryBoundary query={contentQuery} notFoundTitle="This SOP was deleted">
        {({ title, steps }) => (
          <SopRunner
            steps={steps}
            stepId={stepId}
            onStepChange={setStepId}
            onFinish={finishRun}
            renderCapture={(step) =>
              task ? (
                <StepCaptureCard task={task} step={step} />
              ) : (
                <CaptureTaskPicker sopId={sopId} sopTitle={title} onSelect={onTaskSelect} />
              )
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function TaskRun({ taskId, ...runProps }: RunProps & { taskId: string }): ReactElement {
  return <Run {...runProps} task={useTask(taskId).data} />;
}

export default function SopRunScreen(screenProps: ScreenProps<'SopRun'>): ReactElement {
  const [taskId, setTaskId] = useState(screenProps.route.params.taskId);
  const runProps = { ...screenProps, onTaskSelect: setTaskId };
  return taskId ? <TaskRun {...runProps} taskId={taskId} /> : <Run {...runProps} />;
}
