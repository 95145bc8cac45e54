/** Compares the steps of two versions of an SOP. Steps are matched by id. */
import type { SopStep, SopSummary } from '../api';
import { indexById } from './indexById';

export type StepChange = 'added' | 'changed' | 'moved' | 'removed';

export interface ComparedStep {
  step: SopStep;
  change: StepChange | null;
  /** The step in the base version. */
  baseStep?: SopStep;
}

/** The longest subsequence that is still in its old order. Every other step counts as moved. */
function findUnmovedSteps(baseStepsInNewOrder: SopStep[]): Set<SopStep> {
  // subsequences[n] is the increasing subsequence of length n + 1 with the lowest last element.
  const subsequences: SopStep[][] = [];
  for (const step of baseStepsInNewOrder) {
    const length = subsequences.filter((steps) => (steps.at(-1)?.order ?? 0) < step.order).length;
    subsequences[length] = [...(subsequences[length - 1] ?? []), step];
  }
  return new Set(subsequences.at(-1));
}

/** Returns `steps` in order, followed by the steps that only `baseSteps` has. */
export function compareSteps(baseSteps: SopStep[], steps: SopStep[]): ComparedStep[] {
  const baseStepsById = indexById(baseSteps);
  const unmovedSteps = findUnmovedSteps(steps.flatMap(({ id }) => baseStepsById.get(id) ?? []));

  const currentSteps = steps.map((step): ComparedStep => {
    const baseStep = baseStepsById.get(step.id);
    if (!baseStep) return { step, change: 'added' };
    if (baseStep.text !== step.text || baseStep.mediaKey !== step.mediaKey) {
      return { step, baseStep, change: 'changed' };
    }
    return { step, baseStep, change: unmovedSteps.has(baseStep) ? null : 'moved' };
  });
  const removedSteps = baseSteps
    .filter(({ id }) => !indexById(steps).has(id))
    .map((step): ComparedStep => ({ step, change: 'removed' }));
  return [...currentSteps, ...removedSteps];
}

/** The version that the member last confirmed, else the one before the version to read. */
export function getAcknowledgementBaseVersion({
  acknowledgedVersion,
  requiredVersion,
}: SopSummary): number | undefined {
  if (acknowledgedVersion !== null) return acknowledgedVersion;
  return requiredVersion !== null && requiredVersion > 1 ? requiredVersion - 1 : undefined;
}
