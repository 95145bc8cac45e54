/** The step at which a run of an SOP stopped. It survives leaving the screen and a restart. */
import { useDraft } from './useDraft';

/** `stepId` is '' before a run starts and after it finishes. */
export function useRunPosition(
  sopId: string,
  taskId = 'none',
): [stepId: string, setStepId: (stepId: string) => void] {
  return useDraft(`sopRun:${sopId}:${taskId}`);
}
