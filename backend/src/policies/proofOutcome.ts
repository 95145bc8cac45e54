/** Decides what the record says of one expected check. */
import type { ProofOutcome } from '../schemas/proof.js';
import type { TaskStatus } from '../schemas/tasks.js';

export interface ExpectedCheck {
  /** The task's status, or the reason for which the occurrence has no task. */
  status: TaskStatus | 'deleted' | 'moved' | 'paused';
  isNotDone: boolean;
  dueAt: Date;
  /** The earliest due time that had already passed when an edit replaced it. */
  lapsedDueAt: Date | null;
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
  moved: 'Moved',
  paused: 'Paused',
};

export function getProofOutcome(
  { status, isNotDone, dueAt, lapsedDueAt, performedAt }: ExpectedCheck,
  now: Date,
): ProofOutcome {
  if (status === 'deleted' || status === 'moved' || status === 'paused') return status;
  if (performedAt === null) return dueAt < now ? 'missed' : 'upcoming';
  if (status !== 'submitted' && status !== 'approved') return 'returned';
  if (isNotDone) return 'not_done';
  return performedAt > dueAt || performedAt > (lapsedDueAt ?? dueAt) ? 'late' : 'done';
}
