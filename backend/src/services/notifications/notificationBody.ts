/** The SQL that puts the actor's current name before the stored text of a notification. */
import { sql } from 'kysely';

export const NOTIFICATION_BODY = sql<string>`concat_ws(' ', (
  select display_name from members
  where workspace_id = notifications.workspace_id and id = notifications.actor_id
), notifications.body)`;
