/** The tone of each outcome of an expected check, and the totals of a report. */

import type { ProofOutcome, ProofRow } from '../../api';
import type { Tone } from '../../styles/theme';

export const OUTCOME_TONES: Record<ProofOutcome, Tone> = {
  done: 'success',
  late: 'warning',
  missed: 'error',
  not_done: 'violet',
  returned: 'warning',
  upcoming: 'neutral',
  deleted: 'error',
  moved: 'warning',
  paused: 'neutral',
};

export function countOutcome(rows: ProofRow[], outcome: ProofOutcome): number {
  return rows.filter((row) => row.outcome === outcome).length;
}
