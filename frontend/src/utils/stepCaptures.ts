/** Groups a task's Run mode captures by SOP step. */
import type { SopStep, TaskAttachment } from '../api';

/** `sopTitle` is set for a step that is not in the task's own SOP. */
export type StepDescription = Pick<SopStep, 'id' | 'order' | 'text'> & { sopTitle?: string };

export interface CaptureGroup {
  stepId: string;
  /** Undefined while the step is not known on this phone. */
  step: StepDescription | undefined;
  captures: TaskAttachment[];
}

/** The groups follow the order of `steps`; groups of unknown steps come last. */
export function groupCapturesByStep(
  attachments: TaskAttachment[],
  steps: StepDescription[],
): CaptureGroup[] {
  const groups = new Map<string, CaptureGroup>(
    steps.map((step) => [step.id, { stepId: step.id, step, captures: [] }]),
  );
  for (const attachment of attachments) {
    const { stepId } = attachment;
    if (stepId === null) continue;
    const group = groups.get(stepId) ?? { stepId, step: undefined, captures: [] };
    group.captures.push(attachment);
    groups.set(stepId, group);
  }
  return [...groups.values()].filter(({ captures }) => captures.length > 0);
}
