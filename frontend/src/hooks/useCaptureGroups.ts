/** A task's Run mode captures with the step that each belongs to. */
import { useQuery } from '@tanstack/react-query';

import type { SopStep, Task } from '../api';
import { listCapturedSteps } from '../services/sopService';
import { TASK_DERIVED_KEY } from '../sync/cache/queryKeys';
import { indexById } from '../utils/indexById';
import { groupCapturesByStep, type CaptureGroup } from '../utils/stepCaptures';
import { useApi } from './useApi';

/** `sopSteps` are those of the task's SOP. The server describes the steps of any other SOP. */
export function useCaptureGroups(task: Task, sopSteps: SopStep[]): CaptureGroup[] {
  const api = useApi();
  const isOtherStep = (stepId: string): boolean => !indexById(sopSteps).has(stepId);
  const { data: capturedSteps = [] } = useQuery({
    queryKey: [...TASK_DERIVED_KEY, 'capturedSteps', task.id],
    queryFn: () => listCapturedSteps(api, task.id),
    enabled: task.attachments.some(({ stepId }) => stepId !== null && isOtherStep(stepId)),
  });
  return groupCapturesByStep(task.attachments, [
    ...sopSteps,
    ...capturedSteps.filter(({ id }) => isOtherStep(id)),
  ]);
}
