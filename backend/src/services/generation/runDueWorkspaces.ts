/** Runs a generation job in each workspace whose local date has reached the job's cursor. */
import type { RawBuilder } from 'kysely';

import { getLocalDate } from '../../policies/calendar.js';
import type { Dependencies } from '../context.js';

/** `earliestRunDate` is a subquery on `workspaces.id`. A failing workspace does not stop the others. */
export async function runDueWorkspaces(
  { db, clock, logger }: Dependencies,
  earliestRunDate: RawBuilder<string | null>,
  generateTasks: (workspaceId: string, today: string) => Promise<void>,
): Promise<void> {
  const workspaces = await db
    .selectFrom('workspaces')
    .select(['id', 'timeZone', earliestRunDate.as('runDate')])
    .execute();
  for (const { id, timeZone, runDate } of workspaces) {
    if (runDate === null) continue;
    try {
      const today = getLocalDate(clock.now(), timeZone);
      if (runDate <= today) await generateTasks(id, today);
    } catch (error) {
      logger.error({ err: error, workspaceId: id }, 'task generation failed');
    }
  }
}
