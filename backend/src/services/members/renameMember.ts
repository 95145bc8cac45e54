/** Changes a member's name, also in the mentions and cover reasons that hold a copy of it. */
import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { toJsonb } from '../../db/expressions.js';
import { appendExcerpt } from '../../policies/excerpts.js';
import type { Caller } from '../../policies/members.js';
import { renameMention } from '../../policies/mentions.js';
import type { Dependencies } from '../context.js';
import { runTransaction } from '../transaction.js';

type MemberKey = Pick<Caller, 'workspaceId' | 'id'>;

interface NameChange extends MemberKey {
  oldName: string;
  newName: string;
}

interface TextChange {
  taskId: string;
  oldText: string;
  newText: string;
}

async function renameInMentions(
  db: Database,
  { workspaceId, id, oldName, newName }: NameChange,
): Promise<TextChange[]> {
  const otherNames = sql<string[]>`array(
    select display_name from members
    where workspace_id = comments.workspace_id and id = any(mention_ids) and id <> ${id}
  )`;
  const comments = await db
    .selectFrom('comments')
    .select(['id', 'taskId', 'body as oldText', otherNames.as('otherNames')])
    .where('workspaceId', '=', workspaceId)
    .where(sql<boolean>`mention_ids <> '{}' and mention_ids @> ${[id]}`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const changes = comments.map((comment) => ({
    ...comment,
    newText: renameMention(comment.oldText, oldName, newName, comment.otherNames),
  }));
  await sql`
    update comments set body = "newText"
    from jsonb_to_recordset(${toJsonb(changes)}) as change (id uuid, "taskId" uuid, "newText" text)
    where workspace_id = ${workspaceId} and task_id = "taskId" and comments.id = change.id
  `.execute(db);
  return changes;
}

/** The reason of a delegation to a cover starts with the absent member's name. */
async function renameInCoverReasons(
  db: Database,
  { workspaceId, id, oldName, newName }: NameChange,
): Promise<TextChange[]> {
  const { rows } = await sql<TextChange>`
    with change as (
      select task_id, id, reason as old_text,
        ${newName}::text || substr(reason, length(${oldName}::text) + 1) as new_text
      from delegations
      where delegated_by = ${id} and absence_id is not null
        and starts_with(reason, ${oldName}::text || ' is away')
    ), updated_delegations as (
      update delegations set reason = new_text from change
      where workspace_id = ${workspaceId} and delegations.task_id = change.task_id
        and delegations.id = change.id
    ), updated_events as (
      update task_events set note = new_text from change
      where workspace_id = ${workspaceId} and task_events.task_id = change.task_id
        and actor_id is null and note = old_text
    )
    select task_id, old_text, new_text from change`.execute(db);
  return rows;
}

async function replaceNotificationExcerpts(
  db: Database,
  workspaceId: string,
  changes: TextChange[],
): Promise<void> {
  const excerpts = changes.map(({ taskId, oldText, newText }) => ({
    taskId,
    oldText: appendExcerpt('', oldText),
    newText: appendExcerpt('', newText),
  }));
  await sql`
    update notifications set body = left(body, -length("oldText")) || "newText"
    from jsonb_to_recordset(${toJsonb(excerpts)})
      as excerpt ("taskId" uuid, "oldText" text, "newText" text)
    where workspace_id = ${workspaceId} and task_id = "taskId"
      and event_type in ('commented', 'delegated') and right(body, length("oldText")) = "oldText"
  `.execute(db);
}

export function renameMember(
  dependencies: Dependencies,
  { workspaceId, id }: MemberKey,
  newName: string,
): Promise<void> {
  return runTransaction(dependencies, async ({ db }) => {
    const { displayName: oldName } = await db
      .selectFrom('members')
      .select('displayName')
      .where((eb) => eb.and({ workspaceId, id }))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (oldName === newName) return;

    await db
      .updateTable('members')
      .set({ displayName: newName })
      .where((eb) => eb.and({ workspaceId, id }))
      .execute();
    const nameChange = { workspaceId, id, oldName, newName };
    await replaceNotificationExcerpts(db, workspaceId, [
      ...(await renameInMentions(db, nameChange)),
      ...(await renameInCoverReasons(db, nameChange)),
    ]);
  });
}
