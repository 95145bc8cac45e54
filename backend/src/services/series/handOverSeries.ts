/** Moves the series of a member who is removed to another member. */
import type { Dependencies } from '../context.js';

/** followerIds stay as they are, because task generation leaves out inactive followers. */
export async function handOverSeries(
  { db }: Dependencies,
  { workspaceId, fromId, toId }: { workspaceId: string; fromId: string; toId: string },
): Promise<void> {
  for (const column of ['assigneeId', 'creatorId'] as const) {
    await db
      .updateTable('taskSeries')
      .set(column, toId)
      .where('workspaceId', '=', workspaceId)
      .where(column, '=', fromId)
      .where('stoppedAt', 'is', null)
      .execute();
  }
}
