/** Decides what the record says of one expected check. */
import type { ProofOutcome } from '../schemas/proof.js';
import type { TaskStatus } from '../schemas/tasks.js';

export interface ExpectedCheck {
  /** The task's status, or the reason for which the occurrence has no task. */
  status: TaskStatus | 'deleted' | 'paused';
  isNotDone: boolean;
  dueAt: Date;
  /** The device's time of the latest submission, so that a late sync is not late work. */
  performedAt: Date | null;
}

export const PROOF_OUTCOME_LABELS: Record<ProofOutcome, string> = {
  done: 'Done',
  late: 'Late',
  missed: 'Missed',
  not_done: 'Not done',
  returned: 'Returned',
  upcoming: 'Not due yet',
  deleted: 'Deleted',
  paused: 'Paused',
};

export function getProofOutcome(
  { status, isNotDone, dueAt, performedAt }: ExpectedCheck,
  now: Date,
): ProofOutcome {
  if (status === 'deleted' || status === 'paused') return status;
  if (performedAt === null) return dueAt < now ? 'missed' : 'upcoming';
  if (status !== 'submitted' && status !== 'approved') return 'returned';
  if (isNotDone) return 'not_done';
  return performedAt > dueAt ? 'late' : 'done';
}
